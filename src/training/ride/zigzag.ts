import type {Step} from './steps';

/** Over a longer step, a change of speed or direction is the horse's own. */
const LONGEST_STEP_SEC = 4;
/** Faster than this, the error is small beside the step. */
const FASTEST_WALK_KMH = 10;
/** The pace follows about the last 10 s of steps, and the noise the last minute. */
const LEARNING = {pace: 0.2, noise: 0.04};
/** A change far beyond the noise so far is a turn or a new pace, and counts as no more than this. */
const OUTLIER = {times: 3, plusKmh: 0.3};
/** The deviation of normal noise, for each unit of mean difference between two of its values. */
const DEVIATION = Math.sqrt(Math.PI) / 2;
const LEAST_FACTOR = 0.7;

const learnt = (noiseKmh: number, changeKmh: number): number => {
  const most = noiseKmh * OUTLIER.times + OUTLIER.plusKmh;
  return (
    noiseKmh + (Math.min(Math.abs(changeKmh), most) - noiseKmh) * LEARNING.noise
  );
};

/**
 * Takes the ridden steps in order, and gives the share of each that the horse
 * made. A receiver's sideways error lengthens a walk's steps, as a side does a
 * hypotenuse. That error is as great along the way as across it, while turns
 * show only across and changes of pace only along, so the lesser is the noise.
 */
export const zigzagFactors = (): ((step: Step) => number) => {
  let previous: Step | null = null;
  let earlier: Step | null = null;
  let paceKmh = 0;
  let alongKmh = 0;
  let acrossKmh = 0;
  return step => {
    paceKmh += (step.kmh - paceKmh) * LEARNING.pace;
    if (step.seconds > LONGEST_STEP_SEC || paceKmh > FASTEST_WALK_KMH) {
      return 1;
    }
    if (previous?.to === step.from && earlier?.to === previous.from) {
      // Neighbouring steps share a fix, and so its error.
      alongKmh = learnt(alongKmh, step.kmh - earlier.kmh);
      acrossKmh = learnt(acrossKmh, step.kmh * step.bend);
    }
    earlier = previous;
    previous = step;
    const sideways = (Math.min(alongKmh, acrossKmh) * DEVIATION) / step.kmh;
    return Math.sqrt(Math.max(LEAST_FACTOR ** 2, 1 - sideways * sideways));
  };
};
