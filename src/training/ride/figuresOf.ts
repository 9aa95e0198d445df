import {pulseSpeeds} from '../analysis/speedAtPulse';
import {typedFigures} from '../records/session';
import type {Figures} from '../records/session';
import type {Samples} from '../samples';
import {heartFigures} from './heart';
import {recoveryFigures} from './recovery';
import {ridingSeconds} from './ridingTime';
import {topSpeedOf} from './speed';

/** Null for a ride with no usable fixes. */
export const distanceOf = ({track}: Samples): number | null =>
  track.length > 1 ? track[track.length - 1].distanceM : null;

/** The figures of a recorded, trimmed or imported ride. Its duration may be outside a session's limits. */
export const figuresOf = (samples: Samples): Figures => {
  const distanceM = distanceOf(samples);
  const totals = typedFigures(ridingSeconds(samples), distanceM);
  return {
    ...totals,
    // The average is the higher where the fast work lay in a gap in the signal.
    maxSpeedKmh:
      distanceM === null
        ? null
        : Math.max(topSpeedOf(samples.track), totals.avgSpeedKmh ?? 0),
    ...heartFigures(samples),
    ...recoveryFigures(samples),
    ...pulseSpeeds(samples),
  };
};
