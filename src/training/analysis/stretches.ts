import type {HrSample, Samples, TrackPoint} from '../samples';

/** A part of a ride, in real seconds since its start. */
export type Stretch = {fromT: number; toT: number};

/** Over this, nothing is known of the way between two fixes. */
export const TRACK_GAP_SEC = 60;

export const HEART_GAP_SEC = 10;

/** The index of the first sample at or after `t`, or the length when there is none. */
export const indexFrom = (list: {t: number}[], t: number): number => {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (list[middle].t < t) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** The distance counted up to the last fix at or before a whole second. */
export const distanceBy = (track: TrackPoint[], t: number): number =>
  track[indexFrom(track, t + 1) - 1]?.distanceM ?? 0;

/** The riding between the pauses. */
export const loopsOf = ({pauses, finishT}: Samples): Stretch[] =>
  [0, ...pauses.map(pause => pause.toT)]
    .map((fromT, index) => ({fromT, toT: pauses[index]?.fromT ?? finishT}))
    .filter(({fromT, toT}) => toT > fromT);

/** The indexes of two or more fixes in a row with no gap between them. */
export type Leg = {first: number; last: number};

export const legsOf = (track: TrackPoint[], {fromT, toT}: Stretch): Leg[] => {
  const legs: Leg[] = [];
  const end = indexFrom(track, toT + 1);
  let first = indexFrom(track, fromT);
  for (let i = first + 1; i <= end; i++) {
    if (i === end || track[i].t - track[i - 1].t > TRACK_GAP_SEC) {
      if (i - 1 > first) {
        legs.push({first, last: i - 1});
      }
      first = i;
    }
  }
  return legs;
};

/** The mean pulse over some stretches. Null when under half of their time was measured. */
export const meanPulse = (
  heart: HrSample[],
  stretches: Stretch[],
): number | null => {
  let wholeSec = 0;
  let measuredSec = 0;
  let beats = 0;
  for (const {fromT, toT} of stretches) {
    wholeSec += toT - fromT;
    const first = Math.max(0, indexFrom(heart, fromT) - 1);
    for (let i = first; i + 1 < heart.length && heart[i].t < toT; i++) {
      const {t, bpm} = heart[i];
      const nextT = heart[i + 1].t;
      if (nextT - t <= HEART_GAP_SEC) {
        const seconds = Math.min(nextT, toT) - Math.max(t, fromT);
        measuredSec += seconds;
        beats += seconds * bpm;
      }
    }
  }
  return measuredSec > 0 && measuredSec * 2 >= wholeSec
    ? beats / measuredSec
    : null;
};
