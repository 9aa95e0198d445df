import {simulateRoute} from '../../dev/routes/simulateRoute';
import {figuresOf} from '../../src/training/ride/figuresOf';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {METRES_PER_DEGREE} from '../../src/training/ride/steps';

const straight = metres => ({x: metres, y: 0});
export const readingsOf = (legs, options) =>
  simulateRoute(
    legs.map(([kmh, seconds, changeKmh]) => ({kmh, seconds, changeKmh})),
    {path: straight, ...options},
  ).segments[0];
export const measure = (...segments) =>
  figuresOf(samplesOf({segments}).samples);

/** 1,500 m in 10 minutes. */
export const TROT = readingsOf([[9, 600]]);
export const north =
  metres =>
  ({lat}) => ({lat: lat + metres / METRES_PER_DEGREE});
export const changed = (from, to, change) =>
  TROT.map((reading, second) =>
    second >= from && second <= to
      ? {...reading, ...change(reading, second)}
      : reading,
  );

export const expectNear = (value, wanted, percent) =>
  expect(Math.abs(value - wanted)).toBeLessThanOrEqual(
    (wanted * percent) / 100,
  );
