/** A kept GPS fix. `t` is whole real seconds since the start, pauses included. */
export type TrackPoint = {
  t: number;
  /** Null on a point that has a distance and no position, as watches write indoors. */
  lat: number | null;
  lon: number | null;
  /** The speed of the step that ends here. */
  speedKmh: number;
  accuracyM: number | null;
  /** The distance counted from the start up to here. */
  distanceM: number;
};

/** A heart rate reading. After `Samples.finishT` it is recovery, otherwise work. */
export type HrSample = {t: number; bpm: number};

export type Pause = {fromT: number; toT: number};

/** All that was measured on one ride, each list in order of time. */
export type Samples = {
  finishT: number;
  pauses: Pause[];
  track: TrackPoint[];
  heart: HrSample[];
};

/** `Samples` as they are stored and uploaded. */
export type PackedSamples = {track: Uint8Array; heart: Uint8Array};
