import type {Stop} from '../device/Clock';

/** A switch for something that runs until stopped. Setting it as it stands does nothing. */
export const whileOn = (start: () => Stop): ((on: boolean) => void) => {
  let isOn = false;
  let stop: Stop | undefined;
  return on => {
    if (on !== isOn) {
      isOn = on;
      stop?.();
      stop = on ? start() : undefined;
    }
  };
};
