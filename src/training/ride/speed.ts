import type {TrackPoint} from '../samples';

/** The speed to show at a point: the median of its step and the two beside it, so that one GPS jump never shows. */
export const shownSpeedAt = (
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

export const topSpeedOf = (track: readonly TrackPoint[]): number => {
  let top = 0;
  for (let index = 0; index < track.length; index += 1) {
    const kmh = shownSpeedAt(track, index);
    top = kmh > top ? kmh : top;
  }
  return top;
};
