import {sum} from 'simple-statistics';
import type {Spot} from './mercator';
import type {TrackSpot} from './outline';

/** The track has this colour from `fromT` until the next run begins. */
export type ColorRun = {fromT: number; color: string};

type Stroke = {color: string; spots: Spot[]};

/** Each stroke is a native view, so colours that change faster than this allows are sampled. */
const STROKE_BUDGET = 150;

/** Cuts the stretches where the colour changes. Neighbouring strokes share a spot. */
export const strokesOf = (
  stretches: TrackSpot[][],
  runs: readonly ColorRun[],
): Stroke[] => {
  const total = sum(stretches.map(spots => spots.length));
  const shortest = runs.length > STROKE_BUDGET ? total / STROKE_BUDGET : 0;
  const strokes: Stroke[] = [];
  let run = 0;
  for (const spots of stretches) {
    let stroke: Stroke | undefined;
    for (const spot of spots) {
      while (run + 1 < runs.length && runs[run + 1].fromT <= spot.t) {
        run++;
      }
      const {color} = runs[run];
      stroke?.spots.push(spot);
      if (
        !stroke ||
        (color !== stroke.color && stroke.spots.length - 1 >= shortest)
      ) {
        stroke = {color, spots: [spot]};
        strokes.push(stroke);
      }
    }
  }
  return strokes;
};
