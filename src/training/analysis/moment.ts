import {HEART_GAP_SEC} from '../ride/heart';
import {indexAt} from '../ride/ridingTime';
import {shownSpeedAt} from '../ride/speed';
import type {Samples} from '../samples';
import {TRACK_GAP_SEC} from './legs';

export type Moment = {
  t: number;
  phase: 'riding' | 'pause' | 'recovery';
  bpm: number | null;
  speedKmh: number | null;
};

/** At the edge of a gap, a sample still speaks for this long. */
const REACH_SEC = 2;

/** The index of the sample nearest to a moment. Null in a gap. */
const nearest = (
  items: readonly {t: number}[],
  t: number,
  gapSec: number,
): number | null => {
  const next = indexAt(items, t);
  const ahead = (items[next]?.t ?? Infinity) - t;
  const behind = t - (items[next - 1]?.t ?? -Infinity);
  if (ahead + behind > gapSec && Math.min(ahead, behind) > REACH_SEC) {
    return null;
  }
  return ahead <= behind ? next : next - 1;
};

const phaseAt = ({finishT, pauses}: Samples, t: number): Moment['phase'] => {
  if (t > finishT) {
    return 'recovery';
  }
  return pauses.some(({fromT, toT}) => fromT < t && t < toT)
    ? 'pause'
    : 'riding';
};

/** The pulse and speed at one second of a ride, where they were measured. */
export const momentAt = (samples: Samples, t: number): Moment => {
  const {heart, track} = samples;
  const phase = phaseAt(samples, t);
  const reading = nearest(heart, t, HEART_GAP_SEC);
  const fix = phase === 'riding' ? nearest(track, t, TRACK_GAP_SEC) : null;
  return {
    t,
    phase,
    bpm: reading === null ? null : heart[reading].bpm,
    speedKmh: fix === null ? null : shownSpeedAt(track, fix),
  };
};
