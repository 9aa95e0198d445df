import {HALT_BELOW_KMH} from '../records/horse';
import {indexAt} from '../ride/ridingTime';
import type {Samples, TrackPoint} from '../samples';
import {legsOf} from './legs';
import type {Leg} from './legs';
import {loopsOf, meanPulseIn} from './spans';

const MIN_STEADY_SEC = 120;
const PULSE_LAG_SEC = 60;
const TOLERANCE = 0.1;
/** Speed is judged over this long, since single GPS steps vary by more than the tolerance. */
const WINDOW_SEC = 20;

const speedBetween = (from: TrackPoint, to: TrackPoint): number =>
  ((to.distanceM - from.distanceM) / (to.t - from.t)) * 3.6;

/** A window shows a change of speed late. This finds the fix in it where the change began. */
const startOfChange = (
  track: TrackPoint[],
  {first, last}: Leg,
  steadyKmh: number,
): number => {
  const way = Math.sign(speedBetween(track[first], track[last]) - steadyKmh);
  const least = (steadyKmh * TOLERANCE) / 2;
  let index = last;
  while (index > first && (track[index].speedKmh - steadyKmh) * way > least) {
    index--;
  }
  return index;
};

/** Cuts a leg wherever its speed leaves the tolerance. */
const evenParts = (track: TrackPoint[], leg: Leg): Leg[] => {
  const parts: Leg[] = [];
  let first = leg.first;
  let windowFirst = first;
  let lowest = Infinity;
  let highest = 0;
  for (let i = first + 1; i <= leg.last; i++) {
    const point = track[i];
    while (point.t - track[windowFirst + 1].t >= WINDOW_SEC) {
      windowFirst++;
    }
    if (point.t - track[windowFirst].t < WINDOW_SEC) {
      continue;
    }
    const recent = speedBetween(track[windowFirst], point);
    const mean = speedBetween(track[first], point);
    lowest = Math.min(lowest, recent);
    highest = Math.max(highest, recent);
    if (
      Math.abs(recent - mean) > mean * TOLERANCE ||
      highest * (1 - TOLERANCE) > lowest * (1 + TOLERANCE)
    ) {
      const last = startOfChange(track, {first: windowFirst, last: i}, mean);
      parts.push({first, last});
      first = windowFirst = last;
      lowest = Infinity;
      highest = 0;
    }
  }
  return [...parts, {first, last: leg.last}];
};

export type SteadyStretch = {speedKmh: number; bpm: number};

/** The speed and pulse of each steady stretch, after the pulse has caught up with the speed. */
export const steadyStretchesOf = (samples: Samples): SteadyStretch[] => {
  const {track, heart} = samples;
  if (heart.length === 0) {
    return [];
  }
  return loopsOf(samples)
    .flatMap(loop => legsOf(track, loop))
    .flatMap(leg => evenParts(track, leg))
    .filter(({first, last}) => track[last].t - track[first].t >= MIN_STEADY_SEC)
    .flatMap(({first, last}) => {
      const from = track[indexAt(track, track[first].t + PULSE_LAG_SEC)];
      const to = track[last];
      const speedKmh = speedBetween(from, to);
      const bpm = meanPulseIn(samples, {fromT: from.t, toT: to.t});
      return bpm !== null && speedKmh >= HALT_BELOW_KMH
        ? [{speedKmh, bpm}]
        : [];
    });
};
