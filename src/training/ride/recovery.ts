import {median} from 'simple-statistics';
import type {Figures} from '../records/session';
import type {HrSample, Samples} from '../samples';
import {HEART_GAP_SEC} from './heart';
import {within} from './ridingTime';
import type {Span} from './ridingTime';

export const RECOVERY_SEC = 600;
/** `recoveryHr` is the median of so many last seconds. */
const LAST_SEC = 15;
/** The pulse at a moment is the median of the readings this near to it. */
const NEAR_SEC = 5;
/** The pulse has come down once it stays at the target or under it for this long. */
const HELD_SEC = 15;

const medianIn = (heart: HrSample[], span: Span): number | null => {
  const readings = within(heart, span).map(({bpm}) => bpm);
  return readings.length === 0 ? null : Math.round(median(readings));
};

/** A pulse is null where recovery was skipped or the sensor was lost. */
export const recoveryFigures = ({
  heart,
  finishT,
}: Samples): Pick<Figures, 'recovery' | 'recoveryHr'> => {
  const endT = finishT + RECOVERY_SEC;
  if (within(heart, {fromT: finishT + 1, toT: endT}).length === 0) {
    return {recovery: null, recoveryHr: null};
  }
  const after = (seconds: number): number | null =>
    medianIn(heart, {
      fromT: finishT + seconds - NEAR_SEC,
      toT: finishT + seconds + NEAR_SEC,
    });
  return {
    recovery: {
      atFinish: after(0),
      after1: after(60),
      after2: after(120),
      after5: after(300),
    },
    recoveryHr:
      after(RECOVERY_SEC) === null
        ? null
        : medianIn(heart, {fromT: endT - LAST_SEC + 1, toT: endT}),
  };
};

/**
 * Takes the readings from `fromT` on, one at a time. Gives the seconds that the
 * pulse took to come down to the target, or null until it has stayed there.
 */
export const targetTimer = (
  fromT: number,
  targetHr: number,
): ((sample: HrSample) => number | null) => {
  let downSince: number | null = null;
  let lastT = fromT;
  let taken: number | null = null;
  return ({t, bpm}) => {
    if (bpm > targetHr) {
      downSince = null;
    } else if (downSince === null || t - lastT > HEART_GAP_SEC) {
      downSince = t;
    } else if (t - downSince >= HELD_SEC) {
      taken ??= downSince - fromT;
    }
    lastT = t;
    return taken;
  };
};

/** How long into a pause or the recovery the pulse came down to the target. Null if it did not. */
export const secondsToTarget = (
  heart: HrSample[],
  span: Span,
  targetHr: number,
): number | null =>
  within(heart, span).map(targetTimer(span.fromT, targetHr)).at(-1) ?? null;
