import {FASTEST_KMH, SHORTEST_STEP_SEC, stepBetween} from './steps';
import type {Step, TimedFix} from './steps';

export const WORST_ACCURACY_M = 30;

/** How many fixes must agree with each other to start a line. */
const AGREEING_FIXES = 3;
/** What a horse can gain in a second. A real burst beyond it passes one fix later. */
const ACCELERATION_KMH = 9;
/** A receiver with no news repeats itself. For longer than this, the horse is standing. */
const LONGEST_REPEAT_SEC = 8;

export type TrustedFixes = {
  /** A line starts here, with no known way from the last fix. */
  anchor(fix: TimedFix): void;
  step(step: Step): void;
};

export const isUsable = ({lat, lon, accuracyM}: Omit<TimedFix, 't'>): boolean =>
  lat >= -90 &&
  lat <= 90 &&
  lon >= -180 &&
  lon <= 180 &&
  (lat !== 0 || lon !== 0) &&
  (accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M));

/**
 * Passes on the fixes of one unpaused stretch that a horse could have made.
 * Refused fixes form a rival line, which takes over once enough of them agree.
 */
export const fixGate = (trusted: TrustedFixes): ((fix: TimedFix) => void) => {
  let seen: TimedFix | null = null;
  let kept: TimedFix | null = null;
  let keptKmh = 0;
  let rivalEnd: TimedFix | null = null;
  let rivalSteps: Step[] = [];

  const isNews = (fix: TimedFix): boolean =>
    seen === null ||
    fix.t - seen.t >=
      (fix.lat === seen.lat && fix.lon === seen.lon
        ? LONGEST_REPEAT_SEC
        : SHORTEST_STEP_SEC);

  // As time passes any jump looks slow enough, so a much calmer rival is believed first.
  const carriesOn = (step: Step, rival: Step | null): boolean =>
    step.kmh <= FASTEST_KMH &&
    step.kmh <= keptKmh + ACCELERATION_KMH * step.seconds &&
    (rival === null || step.kmh <= rival.kmh + ACCELERATION_KMH);

  const keep = (step: Step): void => {
    kept = step.to;
    keptKmh = step.kmh;
    rivalEnd = null;
    trusted.step(step);
  };

  return fix => {
    if (!isNews(fix) || !isUsable(fix)) {
      return;
    }
    seen = fix;
    const step = kept && stepBetween(kept, fix);
    const rival = rivalEnd && stepBetween(rivalEnd, fix);
    if (step && carriesOn(step, rival)) {
      return keep(step);
    }
    rivalEnd = fix;
    rivalSteps =
      rival && rival.kmh <= FASTEST_KMH ? [...rivalSteps, rival] : [];
    if (rivalSteps.length === AGREEING_FIXES - 1) {
      trusted.anchor(rivalSteps[0].from);
      rivalSteps.forEach(keep);
    }
  };
};
