import {withoutSurge} from '../ride/surges';
import type {TrackPoint} from '../samples';
import type {Leg} from './legs';

/** A second counts fully against a band when its speed is this far outside it. */
const CLEARLY_OUTSIDE_KMH = 1.5;
/** A change of band costs as much as this many such seconds. */
const CHANGE_COST_SEC = 4;

/**
 * The speed band of each step of a leg, where band `b` runs from `edges[b]` to
 * `edges[b + 1]`. It is the sequence with the least time outside its bands and
 * the fewest changes (Viterbi's method), so noise causes no flicker and a real
 * change shows at the step where it happened.
 */
export const steadyBands = (
  track: TrackPoint[],
  {first, last}: Leg,
  edges: number[],
): Uint8Array => {
  const bands = edges.length - 1;
  const steps = last - first;
  // For the cheapest sequence that ends in each band: its cost, and the step where it entered it.
  const costs = new Float64Array(bands);
  const entries = new Int32Array(bands);
  const cheapestBand = new Uint8Array(steps);
  const cheapestEntry = new Int32Array(steps);
  let cheapest = 0;
  for (let step = 0; step < steps; step++) {
    const index = first + step + 1;
    const {t, speedKmh: stepKmh} = track[index];
    // A surge matters only where it would lift the band.
    const speedKmh =
      stepKmh > edges[cheapest + 1]
        ? withoutSurge(track, index, stepKmh)
        : stepKmh;
    const weight = (t - track[index - 1].t) / CLEARLY_OUTSIDE_KMH;
    const changeCost = costs[cheapest] + CHANGE_COST_SEC;
    cheapest = 0;
    for (let band = 0; band < bands; band++) {
      let cost = costs[band];
      if (changeCost < cost) {
        cost = changeCost;
        entries[band] = step;
      }
      const below = edges[band] - speedKmh;
      const outside = below > 0 ? below : speedKmh - edges[band + 1];
      if (outside > 0) {
        cost +=
          weight *
          (outside < CLEARLY_OUTSIDE_KMH ? outside : CLEARLY_OUTSIDE_KMH);
      }
      costs[band] = cost;
      if (cost < costs[cheapest]) {
        cheapest = band;
      }
    }
    cheapestBand[step] = cheapest;
    cheapestEntry[step] = entries[cheapest];
  }
  for (let end = steps; end > 0; end = cheapestEntry[end - 1]) {
    cheapestBand.fill(cheapestBand[end - 1], cheapestEntry[end - 1], end);
  }
  return cheapestBand;
};
