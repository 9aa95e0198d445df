import fc from 'fast-check';
import {simulateRoute} from '../../dev/routes/simulateRoute';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {METRES_PER_DEGREE} from '../../src/training/ride/steps';

export const SEEDED = {seed: 140, numRuns: 60};

/**
 * Samples with no noise and no lag: a fix every 2 s and a pulse every second.
 * A leg is `{kmh, seconds, bpm}`, and may be `paused` or have its fixes `lost`.
 */
export const exactRide = legs => {
  const ride = {finishT: 0, pauses: [], track: [], heart: []};
  let distanceM = 0;
  const fix = (t, speedKmh) =>
    ride.track.push({
      t,
      lat: 50 + distanceM / METRES_PER_DEGREE,
      lon: 5,
      accuracyM: 4,
      speedKmh,
      distanceM,
    });
  let starting = true;
  for (const {kmh = 0, seconds, bpm, paused, lost} of legs) {
    const fromT = ride.finishT;
    ride.finishT += seconds;
    if (paused) {
      ride.pauses.push({fromT, toT: ride.finishT});
    } else if (starting && !lost) {
      fix(fromT, 0);
    }
    starting = paused;
    for (let t = fromT + 2; t <= ride.finishT && !paused; t += 2) {
      distanceM += ride.track.length > 0 ? (kmh / 3.6) * 2 : 0;
      if (!lost) {
        fix(t, kmh);
      }
    }
    for (let t = fromT; t < ride.finishT && bpm; t++) {
      ride.heart.push({t, bpm});
    }
  }
  return ride;
};

/** Through the GPS filter, with a receiver's error and a pulse that lags. */
export const noisyRide = (legs, options) =>
  samplesOf(simulateRoute(legs, options)).samples;

const anyLeg = fc.record({
  kmh: fc.integer({min: 0, max: 50}),
  seconds: fc.integer({min: 1, max: 200}).map(steps => steps * 2),
  bpm: fc.option(fc.integer({min: 30, max: 230})),
  paused: fc.integer({min: 0, max: 5}).map(n => n === 0),
  lost: fc.integer({min: 0, max: 5}).map(n => n === 0),
});

const WALK = {kmh: 6, seconds: 60};

export const anyRide = fc
  .array(anyLeg, {maxLength: 12})
  .map(legs => exactRide([WALK, ...legs, {...WALK, lost: legs[0]?.lost}]));
