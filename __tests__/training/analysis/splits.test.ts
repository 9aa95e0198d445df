import fc from 'fast-check';
import {sum} from 'simple-statistics';
import {
  distanceSplitsOf,
  loopSplitsOf,
} from '../../../src/training/analysis/splits';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {anyRide, exactRide, SEEDED} from '../../support/exactRides';

const RIDE = exactRide([
  {kmh: 6, seconds: 600, bpm: 70},
  {kmh: 12, seconds: 150, bpm: 100},
  {seconds: 900, paused: true, bpm: 50},
  {kmh: 12, seconds: 150, bpm: 120},
  {kmh: 18, seconds: 100},
]);

const rows = splits =>
  splits.map(({durationSec, distanceM, speedKmh, avgHr}) => [
    durationSec,
    distanceM && Math.round(distanceM),
    speedKmh && Number(speedKmh.toFixed(2)),
    avgHr,
  ]);

test('kilometre splits leave out the time and pulse of a pause', () => {
  expect(rows(distanceSplitsOf(RIDE, 1000))).toEqual([
    [600, 1000, 6, 70],
    [300, 1000, 12, 110],
    [100, 500, 18, null],
  ]);
});

test('a mile ends between two fixes', () => {
  const gallop = exactRide([{kmh: 45, seconds: 200}]);
  expect(rows(distanceSplitsOf(gallop, 1609.344))).toEqual([
    [129, 1609, 45, null],
    [71, 891, 45, null],
  ]);
});

test('a few metres left over make no split of their own', () => {
  const ride = exactRide([{kmh: 9, seconds: 802}]);
  expect(rows(distanceSplitsOf(ride, 1000))).toEqual([
    [400, 1000, 9, null],
    [402, 1005, 9, null],
  ]);
});

test('loops run from pause to pause', () => {
  expect(rows(loopSplitsOf(RIDE))).toEqual([
    [750, 1500, 7.2, 76],
    [250, 1000, 14.4, 120],
  ]);
});

test('without a track there are loops and no splits', () => {
  const indoors = {...RIDE, track: []};
  expect(distanceSplitsOf(indoors, 1000)).toEqual([]);
  expect(rows(loopSplitsOf(indoors))).toEqual([
    [750, null, null, 76],
    [250, null, null, 120],
  ]);
});

test("splits and loops add up to any ride's time and distance", () => {
  fc.assert(
    fc.property(anyRide, ride => {
      const {durationSec, distanceM} = figuresOf(ride);
      for (const splits of [distanceSplitsOf(ride, 1000), loopSplitsOf(ride)]) {
        expect(sum(splits.map(split => split.durationSec))).toBe(durationSec);
        expect(sum(splits.map(split => split.distanceM))).toBeCloseTo(
          distanceM,
        );
      }
    }),
    SEEDED,
  );
});
