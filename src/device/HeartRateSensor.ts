import type {Stop} from './Clock';

export type Strap = {id: string; name: string};
export type FoundStrap = Strap & {rssi: number | null};

/** `askable` and `blocked` are the permission's states, as for location. */
export type BluetoothState =
  'ready' | 'off' | 'askable' | 'blocked' | 'unsupported';

export type StrapListener = {
  /** One call for each packet, with the value as sent: it can be 0 or out of range. */
  onPulse(bpm: number): void;
  onBattery(percent: number): void;
  /** The attempt failed or the link dropped. A lost strap does not always cause this call. */
  onDrop(): void;
};

export interface HeartRateSensor {
  /** Reports the present state soon after the call, then each change. Shows no question. */
  watchState(onState: (state: BluetoothState) => void): Stop;
  /** Shows the system's question. The answer arrives through `watchState`. */
  askAccess(): Promise<void>;
  scan(
    onFound: (strap: FoundStrap) => void,
    onError: (error: Error) => void,
  ): Stop;
  /** Makes one attempt to connect. Stopping cancels it or disconnects, and silences the listener. */
  connect(strapId: string, listener: StrapListener): Stop;
}
