import {CANTER_KMH, FASTEST_KMH, SHORTEST_STEP_SEC, stepBetween} from './steps';
import type {Step, TimedFix} from './steps';

const WORST_ACCURACY_M = 30;

/** How many fixes must agree with each other to start a line. */
const AGREEING_FIXES = 3;
/** What a horse can gain in a second. A real burst beyond it passes one fix later. */
const ACCELERATION_KMH = 9;
/** How long to wait for better when a fix brings no news. */
const PATIENCE_SEC = 8;
/** A fix this many times vaguer than the last, and worse than satellites give, is likely from Wi-Fi or a mast. */
const VAGUER = {times: 2, overM: 10};
/** A silence this long, and this many times the step before it, is a gap in the signal. */
const GAP = {seconds: 20, times: 5};

export type TrustedFixes = {
  /** A line starts here, with no known way from the last fix. */
  anchor(fix: TimedFix): void;
  step(step: Step): void;
};

type FixGate = {
  add(fix: TimedFix): void;
  /** Ends a stretch. The next fixes start a new line. */
  end(): void;
};

export const isUsable = ({lat, lon, accuracyM}: Omit<TimedFix, 't'>): boolean =>
  lat >= -90 &&
  lat <= 90 &&
  lon >= -180 &&
  lon <= 180 &&
  (lat !== 0 || lon !== 0) &&
  (accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M));

/** A receiver with nothing new repeats itself, or falls back on a worse source. */
const bringsNoNews = (fix: TimedFix, last: TimedFix): boolean =>
  (fix.lat === last.lat && fix.lon === last.lon) ||
  (fix.accuracyM !== null &&
    fix.accuracyM > VAGUER.overM &&
    fix.accuracyM > (last.accuracyM ?? Infinity) * VAGUER.times);

/** The steps that still agree once another is added. A leap followed by calm was a bad fix. */
const agreeing = (steps: Step[], next: Step | null): Step[] => {
  if (next === null || next.kmh > FASTEST_KMH) {
    return [];
  }
  return steps.some(step => step.kmh > next.kmh + ACCELERATION_KMH)
    ? [next]
    : [...steps, next];
};

/**
 * Passes on the fixes that a horse could have made.
 * Refused fixes form a rival line, which takes over once enough of them agree.
 * So do the first fixes of a ride and those after a gap, which are often far off.
 */
export const fixGate = (trusted: TrustedFixes): FixGate => {
  let seen: TimedFix | null = null;
  let kept: TimedFix | null = null;
  let keptKmh = 0;
  let keptSeconds = 0;
  let rivalEnd: TimedFix | null = null;
  let beforeRivalEnd: TimedFix | null = null;
  let rivalSteps: Step[] = [];

  const isDue = (fix: TimedFix): boolean =>
    seen === null ||
    fix.t - seen.t >= PATIENCE_SEC ||
    (fix.t - seen.t >= SHORTEST_STEP_SEC && !bringsNoNews(fix, seen));

  const isGap = ({seconds}: Step): boolean =>
    seconds >= GAP.seconds && seconds >= keptSeconds * GAP.times;

  // As time passes any jump looks slow enough, so a much calmer rival is believed first.
  const carriesOn = (step: Step, rival: Step | null): boolean =>
    !isGap(step) &&
    step.kmh <= FASTEST_KMH &&
    step.kmh <= keptKmh + ACCELERATION_KMH * step.seconds &&
    (rival === null || step.kmh <= rival.kmh + ACCELERATION_KMH);

  const keep = (step: Step): void => {
    kept = step.to;
    keptKmh = step.kmh;
    keptSeconds = step.seconds;
    rivalEnd = null;
    trusted.step(step);
  };

  const takeOver = (steps: Step[]): void => {
    const bridge = kept && stepBetween(kept, steps[0].from);
    if (bridge && isGap(bridge) && bridge.kmh <= FASTEST_KMH) {
      keep(bridge);
    } else {
      trusted.anchor(steps[0].from);
    }
    steps.forEach(keep);
  };

  const add = (fix: TimedFix): void => {
    if (!isDue(fix) || !isUsable(fix)) {
      return;
    }
    seen = fix;
    const step = kept && stepBetween(kept, fix);
    const rival = rivalEnd && stepBetween(rivalEnd, fix);
    if (step && carriesOn(step, rival)) {
      return keep(step);
    }
    beforeRivalEnd = rivalEnd;
    rivalEnd = fix;
    rivalSteps = agreeing(rivalSteps, rival);
    if (rivalSteps.length === AGREEING_FIXES - 1) {
      takeOver(rivalSteps);
    }
  };

  /** Slow enough to need no later fixes to bear it out. */
  const isLikely = ({kmh}: Step): boolean =>
    kmh <= FASTEST_KMH &&
    kmh <= Math.max(CANTER_KMH, keptKmh + ACCELERATION_KMH);

  /** Too few fixes follow the gap to start a line. Of two that disagree, the nearer is believed. */
  const crossLastGap = (from: TimedFix, last: TimedFix): void => {
    const direct = stepBetween(from, last);
    const bridge = stepBetween(from, beforeRivalEnd ?? last);
    const onward = beforeRivalEnd && stepBetween(beforeRivalEnd, last);
    const way =
      onward && isLikely(bridge) && isLikely(onward)
        ? [bridge, onward]
        : [bridge.metres < direct.metres ? bridge : direct];
    if (isGap(way[0]) && isLikely(way[0])) {
      way.forEach(keep);
    }
  };

  return {
    add,
    end: () => {
      if (kept && rivalEnd) {
        crossLastGap(kept, rivalEnd);
      }
      seen = kept = rivalEnd = null;
    },
  };
};
