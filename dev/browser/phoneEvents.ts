/** Something that a phone would do and a browser cannot. The panel lists these, and tests read them. */
export type PhoneEvent = {
  kind:
    | 'openSettings'
    | 'openLink'
    | 'shareText'
    | 'vibrate'
    | 'keepRunning'
    | 'stopRunning';
  detail?: string;
};

export const PHONE_EVENT = 'phone-event';

export const announce = (event: PhoneEvent): void => {
  window.parent.dispatchEvent(new CustomEvent(PHONE_EVENT, {detail: event}));
};
