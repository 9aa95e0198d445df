import {indexAt} from '../ride/ridingTime';
import type {Span} from '../ride/ridingTime';
import type {TrackPoint} from '../samples';

/** Over this, nothing is known of the way between two fixes. */
export const TRACK_GAP_SEC = 60;

/** The indexes of two or more fixes in a row with no gap between them. */
export type Leg = {first: number; last: number};

export const legsOf = (track: TrackPoint[], {fromT, toT}: Span): Leg[] => {
  const legs: Leg[] = [];
  const end = indexAt(track, toT + 1);
  let first = indexAt(track, fromT);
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
