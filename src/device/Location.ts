import type {Stop} from './Clock';

export type Fix = {
  /** When the receiver took it, in milliseconds since 1970. */
  at: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
};

/**
 * `askable`: not granted, and the system will still show its question.
 * `blocked`: only the system's Settings can grant it.
 * `approximate`: granted, but too coarse to measure a ride.
 * `off`: location is switched off for the whole phone.
 */
export type LocationAccess =
  'granted' | 'askable' | 'blocked' | 'approximate' | 'off';

export interface Location {
  /** Reads the permission and shows no question. */
  access(): Promise<LocationAccess>;
  /** Shows the system's questions, the one for background location included. */
  askAccess(): Promise<LocationAccess>;
  /** Sends fixes until stopped. `onLost` tells that access was withdrawn or switched off. */
  watch(
    onFix: (fix: Fix) => void,
    onLost: (access: LocationAccess) => void,
  ): Stop;
}
