import type {TrackPoint} from '../samples';
import {withoutSurge} from './surges';

/** The median of a point's step and the two beside it, so that one GPS jump never shows. */
export const medianSpeedAt = (
  track: readonly TrackPoint[],
  index: number,
): number => {
  const last = track.length - 1;
  if (last < 2) {
    return track[index].speedKmh;
  }
  const middle = index < 1 ? 1 : index < last ? index : last - 1;
  const a = track[middle - 1].speedKmh;
  const b = track[middle].speedKmh;
  const c = track[middle + 1].speedKmh;
  const low = a < b ? a : b;
  const high = a < b ? b : a;
  return c < low ? low : c > high ? high : c;
};

/** The speed to show at a point of a finished ride. */
export const shownSpeedAt = (
  track: readonly TrackPoint[],
  index: number,
): number => withoutSurge(track, index, medianSpeedAt(track, index));

export const topSpeedOf = (track: readonly TrackPoint[]): number => {
  let top = 0;
  let before = Infinity;
  for (let index = 0; index < track.length; index += 1) {
    const {speedKmh} = track[index];
    // Two slower steps of the three settle the median.
    const kmh =
      speedKmh > top || before > top ? medianSpeedAt(track, index) : 0;
    before = speedKmh;
    if (kmh > top) {
      top = Math.max(top, withoutSurge(track, index, kmh));
    }
  }
  return top;
};
