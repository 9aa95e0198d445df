/** What a file or a simulated route says about one moment, before any filter. */
export type Reading = {
  /** Milliseconds since 1970. */
  at: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  bpm: number | null;
  /** The device's own running distance. */
  distanceM: number | null;
};

/** A ride as a device wrote it. The time between two segments is a pause. */
export type Recording = {segments: Reading[][]};
