import {FASTEST_KMH} from './steps';
import type {Step} from './steps';

/** Over a longer step, the bends at its ends say nothing of the way between them. */
const LONGEST_ARC_SEC = 4;

/**
 * Takes the ridden steps in order, and gives how many times longer the way was
 * than each. Straight steps cut a circle short, by 6% at canter on 20 m. A line
 * that bends the same way twice running is taken as an arc of the gentler bend.
 */
export const arcFactors = (): ((step: Step) => number) => {
  let previous: Step | null = null;
  let previousBend = 0;
  return step => {
    const bend =
      previous?.to === step.from && step.seconds <= LONGEST_ARC_SEC
        ? step.bend
        : 0;
    const both = bend * previousBend;
    const half = both > 0 ? (bend * bend < both ? bend : previousBend) / 2 : 0;
    previous = step;
    previousBend = bend;
    return half === 0
      ? 1
      : Math.min(half / Math.sin(half), FASTEST_KMH / step.kmh);
  };
};
