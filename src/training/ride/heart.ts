import {MAX_BPM, MIN_BPM} from '../records/fields';
import type {Figures} from '../records/session';
import type {HrSample, Samples} from '../samples';
import {indexAt, ridingSpans} from './ridingTime';

/** Longer than this without a reading is a gap: unmeasured, and drawn as one. */
export const HEART_GAP_SEC = 10;

export const isPulse = (bpm: number): boolean =>
  bpm >= MIN_BPM && bpm <= MAX_BPM;

/** Keeps the first valid reading of each second, and tells whether this was one. */
export const addPulse = (
  heart: HrSample[],
  t: number,
  bpm: number,
): boolean => {
  const kept =
    isPulse(bpm) && (heart.length === 0 || t > heart[heart.length - 1].t);
  if (kept) {
    heart.push({t, bpm: Math.round(bpm)});
  }
  return kept;
};

/** Each reading taken while riding weighs the time to the next one, or to Pause or Finish. */
export const heartFigures = (
  samples: Samples,
): Pick<Figures, 'avgHr' | 'maxHr' | 'bpmSeconds'> => {
  const {heart} = samples;
  const secondsAt = new Array<number>(MAX_BPM + 1).fill(0);
  let [maxHr, measured, beats] = [0, 0, 0];
  for (const {fromT, toT} of ridingSpans(samples)) {
    const first = indexAt(heart, fromT);
    let nextT = toT;
    for (let index = indexAt(heart, toT + 1) - 1; index >= first; index -= 1) {
      const {t, bpm} = heart[index];
      const seconds = nextT - t;
      nextT = t;
      maxHr = bpm > maxHr ? bpm : maxHr;
      if (seconds <= HEART_GAP_SEC) {
        secondsAt[bpm] += seconds;
        measured += seconds;
        beats += bpm * seconds;
      }
    }
  }
  if (measured === 0) {
    return {avgHr: null, maxHr: maxHr || null, bpmSeconds: null};
  }
  const lowestBpm = secondsAt.findIndex(seconds => seconds > 0);
  return {
    avgHr: Math.round(beats / measured),
    maxHr,
    bpmSeconds: {lowestBpm, seconds: secondsAt.slice(lowestBpm, maxHr + 1)},
  };
};
