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

/** Samples are stored in whole steps: a millionth of a degree, 0.1 km/h, 0.1 m. */
export const STEPS_PER = {degree: 1e6, kmh: 10, metre: 10};

// Adding 0 turns -0 into the 0 that storage gives back.
const toStep = (value: number, steps: number): number =>
  Math.round(value * steps) / steps + 0;

/** A point as storage gives it back, so that figures are the same before and after. */
export const atStoredPrecision = (point: TrackPoint): TrackPoint => ({
  t: point.t,
  lat: point.lat === null ? null : toStep(point.lat, STEPS_PER.degree),
  lon: point.lon === null ? null : toStep(point.lon, STEPS_PER.degree),
  speedKmh: toStep(point.speedKmh, STEPS_PER.kmh),
  accuracyM: point.accuracyM === null ? null : toStep(point.accuracyM, 1),
  distanceM: toStep(point.distanceM, STEPS_PER.metre),
});
