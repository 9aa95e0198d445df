import type {Stop} from './Clock';

/** Small services of the operating system. */
export interface Phone {
  /** Opens this app's page in the system's Settings. */
  openSettings(): void;
  openLink(url: string): void;
  /** Alternating milliseconds of rest and vibration. */
  vibrate(pattern: number[]): void;
  /** Keeps the app and its timers running with the screen locked, until stopped. */
  keepRunning(reason: 'location' | 'sensor'): Stop;
  /** Reports whether the phone has a network, soon after the call and at each change. */
  watchOnline(onChange: (online: boolean) => void): Stop;
  onForeground(listener: () => void): Stop;
}
