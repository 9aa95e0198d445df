import {
  extent,
  linearRegression,
  linearRegressionLine,
  rSquared,
} from 'simple-statistics';
import type {Figures} from '../records/session';
import type {Samples} from '../samples';
import {steadyStretchesOf} from './steadyStretches';
import type {SteadyStretch} from './steadyStretches';

export const MIN_STRETCHES = 3;
export const MIN_SPEED_SPAN_KMH = 6;
export const MIN_PULSE_SPAN_BPM = 30;
export const MAX_REACH_BPM = 10;
const MIN_R_SQUARED = 0.8;

/** Why a ride gives no speed at a pulse. */
export type Shortfall =
  'fewStretches' | 'narrowSpeeds' | 'narrowPulses' | 'poorFit' | 'outOfReach';

type SpeedAtPulse = {kmh: number} | {kmh: null; shortfall: Shortfall};

const lacking = (shortfall: Shortfall): SpeedAtPulse => ({
  kmh: null,
  shortfall,
});

/** Reads the speed at a pulse from the line fitted to a ride's steady stretches. */
export const speedAtPulse = (
  stretches: SteadyStretch[],
  targetBpm: number,
): SpeedAtPulse => {
  if (stretches.length < MIN_STRETCHES) {
    return lacking('fewStretches');
  }
  const [slowest, fastest] = extent(stretches.map(({speedKmh}) => speedKmh));
  if (fastest - slowest < MIN_SPEED_SPAN_KMH) {
    return lacking('narrowSpeeds');
  }
  const [lowest, highest] = extent(stretches.map(({bpm}) => bpm));
  if (highest - lowest < MIN_PULSE_SPAN_BPM) {
    return lacking('narrowPulses');
  }
  const pairs = stretches.map(({speedKmh, bpm}) => [speedKmh, bpm]);
  const line = linearRegression(pairs);
  if (
    line.m <= 0 ||
    rSquared(pairs, linearRegressionLine(line)) < MIN_R_SQUARED
  ) {
    return lacking('poorFit');
  }
  const kmh = (targetBpm - line.b) / line.m;
  const reach = Math.max(lowest - targetBpm, targetBpm - highest);
  return reach > MAX_REACH_BPM || kmh <= 0 ? lacking('outOfReach') : {kmh};
};

/** The speeds at 140 and 200 bpm, where the ride supports them. */
export const pulseSpeeds = (
  samples: Samples,
): Pick<Figures, 'v140Kmh' | 'v200Kmh'> => {
  const stretches = steadyStretchesOf(samples);
  return {
    v140Kmh: speedAtPulse(stretches, 140).kmh,
    v200Kmh: speedAtPulse(stretches, 200).kmh,
  };
};
