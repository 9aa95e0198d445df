import {isPlaced} from '../map/trail';
import {HALT_BELOW_KMH} from '../records/horse';
import type {PaceLimits} from '../records/horse';
import type {Span} from '../ride/ridingTime';
import type {Samples} from '../samples';
import {legsOf, TRACK_GAP_SEC} from './legs';
import {distanceBy, loopsOf} from './spans';
import {steadyBands} from './steadyBands';

export const PACES = ['halt', 'walk', 'trot', 'canter', 'gallop'] as const;

/** `unknown` is riding time without fixes. */
export type Pace = (typeof PACES)[number] | 'unknown';

export type PaceRun = Span & {pace: Pace; distanceM: number};

type PaceTotals = Record<Pace, {seconds: number; distanceM: number}>;

/**
 * The riding time of a ride, cut wherever the pace changes. The runs' times and
 * distances add up to the ride's. A ride without positions has none.
 */
export const paceRunsOf = (samples: Samples, limits: PaceLimits): PaceRun[] => {
  const {track} = samples;
  if (!track.some(isPlaced)) {
    return [];
  }
  const edges = [0, HALT_BELOW_KMH, ...limits, Infinity];
  const runs: PaceRun[] = [];
  let fromT = 0;
  let countedM = 0;
  const endRun = (pace: Pace, toT: number, reachedM: number): void => {
    runs.push({fromT, toT, pace, distanceM: reachedM - countedM});
    fromT = toT;
    countedM = reachedM;
  };
  for (const loop of loopsOf(samples)) {
    fromT = loop.fromT;
    for (const leg of legsOf(track, loop)) {
      const head = track[leg.first];
      if (head.t - fromT > TRACK_GAP_SEC) {
        endRun('unknown', head.t, head.distanceM);
      }
      const bands = steadyBands(track, leg, edges);
      for (let step = 1; step < bands.length; step++) {
        if (bands[step] !== bands[step - 1]) {
          const {t, distanceM} = track[leg.first + step];
          endRun(PACES[bands[step - 1]], t, distanceM);
        }
      }
      const tail = track[leg.last];
      const toT = loop.toT - tail.t > TRACK_GAP_SEC ? tail.t : loop.toT;
      endRun(PACES[bands[bands.length - 1]], toT, tail.distanceM);
    }
    if (fromT < loop.toT) {
      endRun('unknown', loop.toT, distanceBy(track, loop.toT));
    }
  }
  return runs;
};

export const paceTotals = (runs: PaceRun[]): PaceTotals => {
  const totals = Object.fromEntries(
    [...PACES, 'unknown'].map(pace => [pace, {seconds: 0, distanceM: 0}]),
  ) as PaceTotals;
  for (const {pace, fromT, toT, distanceM} of runs) {
    totals[pace].seconds += toT - fromT;
    totals[pace].distanceM += distanceM;
  }
  return totals;
};
