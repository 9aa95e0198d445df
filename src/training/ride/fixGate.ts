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
export const GAP = {seconds: 20, times: 5};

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

const isGap = ({seconds}: Step, before: Step): boolean =>
  seconds >= GAP.seconds && seconds >= before.seconds * GAP.times;

/** As time passes any jump looks slow enough, so a much calmer rival is believed first. */
const carriesOn = (step: Step, before: Step, rival: Step | null): boolean =>
  !isGap(step, before) &&
  step.kmh <= FASTEST_KMH &&
  step.kmh <= before.kmh + ACCELERATION_KMH * step.seconds &&
  (rival === null || step.kmh <= rival.kmh + ACCELERATION_KMH);

/**
 * The way over a gap that only one or two fixes follow. With none to bear them
 * out, it must be at a canter or about the speed before the gap. Of two fixes
 * that disagree, the nearer is believed.
 */
const overLastGap = (before: Step, first: TimedFix, last: TimedFix): Step[] => {
  const isLikely = ({kmh}: Step): boolean =>
    kmh <= FASTEST_KMH &&
    kmh <= Math.max(CANTER_KMH, before.kmh + ACCELERATION_KMH);
  const bridge = stepBetween(before.to, first);
  const direct = stepBetween(before.to, last);
  const ways = [
    first === last ? [bridge] : [bridge, stepBetween(first, last)],
    [bridge.metres < direct.metres ? bridge : direct],
  ];
  return ways.find(way => isGap(way[0], before) && way.every(isLikely)) ?? [];
};

/**
 * Passes on the fixes that a horse could have made.
 * Refused fixes form a rival line, which takes over once enough of them agree.
 * So do the first fixes of a ride and those after a gap, which are often far off.
 */
export const fixGate = (trusted: TrustedFixes): FixGate => {
  let seen: TimedFix | null = null;
  let kept: Step | null = null;
  let rivalEnd: TimedFix | null = null;
  let beforeRivalEnd: TimedFix | null = null;
  let rivalSteps: Step[] = [];

  const keep = (step: Step): void => {
    kept = step;
    rivalEnd = null;
    trusted.step(step);
  };

  const takeOver = (steps: Step[]): void => {
    const bridge = kept && stepBetween(kept.to, steps[0].from);
    if (kept && bridge && isGap(bridge, kept) && bridge.kmh <= FASTEST_KMH) {
      keep(bridge);
    } else {
      trusted.anchor(steps[0].from);
    }
    steps.forEach(keep);
  };

  return {
    add: fix => {
      const due =
        seen === null ||
        fix.t - seen.t >= PATIENCE_SEC ||
        (fix.t - seen.t >= SHORTEST_STEP_SEC && !bringsNoNews(fix, seen));
      if (!due || !isUsable(fix)) {
        return;
      }
      seen = fix;
      const step = kept && stepBetween(kept.to, fix);
      const rival = rivalEnd && stepBetween(rivalEnd, fix);
      if (kept && step && carriesOn(step, kept, rival)) {
        return keep(step);
      }
      beforeRivalEnd = rivalEnd;
      rivalEnd = fix;
      rivalSteps = agreeing(rivalSteps, rival);
      if (rivalSteps.length === AGREEING_FIXES - 1) {
        takeOver(rivalSteps);
      }
    },
    end: () => {
      if (kept && rivalEnd) {
        overLastGap(kept, beforeRivalEnd ?? rivalEnd, rivalEnd).forEach(keep);
      }
      seen = kept = rivalEnd = null;
    },
  };
};
