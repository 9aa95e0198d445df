import {HALT_BELOW_KMH} from '../records/horse';
import {stepBetween} from './steps';
import type {Step} from './steps';

/** Steps must lead onward for this long to show that the horse is moving. */
const PROOF_SEC = 5;
/** To end a halt they must also leave the fix's circle of error, which is never taken to be smaller. */
const LEAST_ERROR_M = 8;
/** Nor smaller than this many of the latest steps that doubled back, whatever accuracy the fix claims. */
const JITTER = {times: 4, learning: 0.15, fading: 0.03};
/** A step that nothing has proved by then was drift. */
const LONGEST_DOUBT_SEC = 20;
/** From this length on, a step is a gap in the signal or a sparse recording, and speaks for itself. */
const SPARSE_SEC = 9;
/** The sharpest turn that still leads onward: at a corner, and on a circle that keeps bending one way. */
const SHARPEST_BEND = {corner: Math.PI / 2, circle: (Math.PI * 3) / 4};
/** How much one bend of a circle may differ from the next. */
const EVEN_BEND = Math.PI / 6;

type HaltFilter = {
  add(step: Step): void;
  /** Decides the steps still in doubt, where a line ends. */
  settle(): void;
};

/**
 * Tells riding from the drift of a standing receiver, and reports each step
 * once, in order. Drift is slow or keeps doubling back, while a horse leads
 * onward, even on a small circle. A step in doubt waits for those after it, so
 * the first strides out of a halt count too.
 */
export const haltFilter = (
  report: (step: Step, ridden: boolean) => void,
): HaltFilter => {
  let doubted: Step[] = [];
  let previousBend = 0;
  let moving = false;
  let onwardSec = 0;
  let jitterM = 0;

  const clearsError = ({metres, to}: Step): boolean =>
    metres >=
    Math.max(LEAST_ERROR_M, to.accuracyM ?? 0, jitterM * JITTER.times);

  const noteDirection = (step: Step): boolean => {
    const {bend} = step;
    const brisk = step.kmh >= HALT_BELOW_KMH;
    const sharpness = Math.abs(bend);
    const onward =
      brisk &&
      (sharpness <= SHARPEST_BEND.corner ||
        (sharpness <= SHARPEST_BEND.circle &&
          Math.abs(bend - previousBend) <= EVEN_BEND));
    onwardSec = (onward ? onwardSec : 0) + (brisk ? step.seconds : 0);
    jitterM +=
      onward || step.seconds >= SPARSE_SEC
        ? -jitterM * JITTER.fading
        : (step.metres - jitterM) * JITTER.learning;
    previousBend = bend;
    return onward;
  };

  const isProved = (step: Step, onward: boolean): boolean =>
    (step.seconds >= SPARSE_SEC && clearsError(step)) ||
    (onward &&
      onwardSec >= PROOF_SEC &&
      ((moving && onwardSec * 2 >= step.to.t - doubted[0].from.t) ||
        onwardSec >= LONGEST_DOUBT_SEC ||
        clearsError(stepBetween(doubted[0].from, step.to))));

  const release = (): void => {
    for (const step of doubted) {
      report(step, moving && (step.kmh >= HALT_BELOW_KMH || clearsError(step)));
    }
    doubted = [];
  };

  return {
    add: step => {
      const onward = noteDirection(step);
      if (moving && onward && doubted.length === 0) {
        return report(step, true);
      }
      doubted.push(step);
      if (isProved(step, onward)) {
        moving = true;
        return release();
      }
      while (
        doubted.length > 0 &&
        step.to.t - doubted[0].from.t > LONGEST_DOUBT_SEC
      ) {
        moving = false;
        report(doubted[0], false);
        doubted.shift();
      }
    },
    settle: () => {
      release();
      moving = false;
      onwardSec = 0;
    },
  };
};
