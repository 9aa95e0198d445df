import {pulseSpeeds} from '../analysis/speedAtPulse';
import {typedFigures} from '../records/session';
import type {Figures} from '../records/session';
import type {Samples} from '../samples';
import {heartFigures} from './heart';
import {recoveryFigures} from './recovery';
import {ridingSeconds} from './ridingTime';
import {topSpeedOf} from './speed';

/** The figures of a recorded, trimmed or imported ride. Its duration may be outside a session's limits. */
export const figuresOf = (samples: Samples): Figures => {
  const {track} = samples;
  const tracked = track.length > 1;
  return {
    ...typedFigures(
      ridingSeconds(samples),
      tracked ? track[track.length - 1].distanceM : null,
    ),
    maxSpeedKmh: tracked ? topSpeedOf(track) : null,
    ...heartFigures(samples),
    ...recoveryFigures(samples),
    ...pulseSpeeds(samples),
  };
};
