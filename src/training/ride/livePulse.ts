import type {Horse} from '../records/horse';
import type {HrSample} from '../samples';
import {targetTimer} from './recovery';
import type {Ride} from './ride';
import {indexAt} from './ridingTime';

export type PulseLimits = Pick<Horse, 'targetHr' | 'ceilingHr'>;

export type PulseReadout = {
  bpm: number | null;
  overCeiling: boolean;
  targetHr: number;
  /** From Pause or Finish until the pulse was down to the target. Null until it is. */
  targetSec: number | null;
};

/** Reads the pulse of a ride whose `heart` is still growing, looking at each reading once. */
export const livePulse = (
  heart: HrSample[],
): ((bpm: number | null, ride: Ride, limits: PulseLimits) => PulseReadout) => {
  let timed = {stoppedT: -1, targetHr: 0};
  let timer = targetTimer(0, 0);
  let next = 0;
  let taken: number | null = null;

  const timeRest = (stoppedT: number, targetHr: number): number | null => {
    if (stoppedT !== timed.stoppedT || targetHr !== timed.targetHr) {
      timed = {stoppedT, targetHr};
      timer = targetTimer(stoppedT, targetHr);
      next = indexAt(heart, stoppedT);
      taken = null;
    }
    for (; next < heart.length; next += 1) {
      taken = timer(heart[next]);
    }
    return taken;
  };

  return (bpm, {phase, stoppedT}, {targetHr, ceilingHr}) => ({
    bpm,
    overCeiling: phase === 'riding' && (bpm ?? 0) > (ceilingHr ?? Infinity),
    targetHr,
    targetSec: phase === 'riding' ? null : timeRest(stoppedT, targetHr),
  });
};
