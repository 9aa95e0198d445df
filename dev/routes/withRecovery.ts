import {RECOVERY_SEC} from '../../src/training/ride/recovery';
import type {Samples} from '../../src/training/samples';

export const STANDING_BPM = 48;

/** A standing horse's pulse, so long after work. A fitter horse has a shorter `settlingSec`. */
export const settledPulse = (
  fromBpm: number,
  seconds: number,
  settlingSec: number = 150,
): number =>
  Math.round(
    STANDING_BPM + (fromBpm - STANDING_BPM) * Math.exp(-seconds / settlingSec),
  );

/** Adds the 10 minutes of pulse after Finish. */
export const withRecovery = (
  samples: Samples,
  settlingSec?: number,
): Samples => {
  const fromBpm = samples.heart.at(-1)?.bpm ?? STANDING_BPM;
  const recovery = Array.from({length: RECOVERY_SEC}, (_, index) => ({
    t: samples.finishT + index + 1,
    bpm: settledPulse(fromBpm, index + 1, settlingSec),
  }));
  return {...samples, heart: [...samples.heart, ...recovery]};
};
