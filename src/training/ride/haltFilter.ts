import {HALT_BELOW_KMH} from '../records/horse';
import {stepBetween} from './steps';
import type {Step} from './steps';

/** Steps must lead onward for this long to show that the horse is moving. */
const PROOF_SEC = 5;
/** To end a halt they must also leave the fix's circle of error, taken to be within these bounds. */
const CLEAR_M = {least: 8, most: 15};
/** A step that nothing has proved by then was drift. */
const LONGEST_DOUBT_SEC = 20;
/** From this length on, a step is a gap in the signal or a sparse recording, and speaks for itself. */
const SPARSE_SEC = 9;

export type HaltFilter = {
  add(step: Step): void;
  /** Decides the steps still in doubt, where a line ends. */
  settle(): void;
};

const clearanceFor = ({to}: Step): number =>
  Math.min(CLEAR_M.most, Math.max(CLEAR_M.least, to.accuracyM ?? 0));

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
  let previous: Step | null = null;
  let moving = false;
  let onwardSec = 0;

  const noteDirection = (step: Step): boolean => {
    const brisk = step.kmh >= HALT_BELOW_KMH;
    const onward =
      brisk &&
      (previous === null ||
        step.east * previous.east + step.north * previous.north >= 0);
    onwardSec = (onward ? onwardSec : 0) + (brisk ? step.seconds : 0);
    previous = step;
    return onward;
  };

  const isProved = (step: Step, onward: boolean): boolean =>
    (step.seconds >= SPARSE_SEC && step.metres >= clearanceFor(step)) ||
    (onward &&
      onwardSec >= PROOF_SEC &&
      (moving ||
        onwardSec >= LONGEST_DOUBT_SEC ||
        stepBetween(doubted[0].from, step.to).metres >= clearanceFor(step)));

  const release = (): void => {
    for (const step of doubted) {
      report(
        step,
        moving &&
          (step.kmh >= HALT_BELOW_KMH || step.metres >= clearanceFor(step)),
      );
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
      previous = null;
      moving = false;
      onwardSec = 0;
    },
  };
};
