import fc from 'fast-check';
import {sum} from 'simple-statistics';
import {paceRunsOf, paceTotals} from '../../../src/training/analysis/paces';
import {PACE_PRESETS} from '../../../src/training/records/horse';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {anyRide, exactRide, noisyRide, SEEDED} from '../../support/exactRides';

const runsOf = (ride, limits = PACE_PRESETS.horse) =>
  paceRunsOf(ride, limits).map(({pace, fromT, toT}) => [pace, fromT, toT]);

const pacesOf = (...args) => runsOf(...args).map(([pace]) => pace);

const minuteAt = kmh => ({kmh, seconds: 60});

test('each pace gets its time and distance', () => {
  const ride = exactRide([0, 6, 12, 24, 36, 6].map(minuteAt));
  expect(paceTotals(paceRunsOf(ride, PACE_PRESETS.horse))).toEqual({
    halt: {seconds: 60, distanceM: 0},
    walk: {seconds: 120, distanceM: expect.closeTo(200)},
    trot: {seconds: 60, distanceM: expect.closeTo(200)},
    canter: {seconds: 60, distanceM: expect.closeTo(400)},
    gallop: {seconds: 60, distanceM: expect.closeTo(600)},
    unknown: {seconds: 0, distanceM: 0},
  });
});

test.each([
  [1.4, 'halt', 'halt'],
  [1.6, 'walk', 'walk'],
  [7.5, 'walk', 'trot'],
  [8, 'walk', 'trot'],
  [8.1, 'trot', 'trot'],
  [17, 'trot', 'canter'],
  [17.1, 'canter', 'canter'],
  [28, 'canter', 'gallop'],
  [28.1, 'gallop', 'gallop'],
])('%d km/h is %s for a horse and %s for a pony', (kmh, horse, pony) => {
  const ride = exactRide([minuteAt(kmh)]);
  expect(pacesOf(ride)).toEqual([horse]);
  expect(pacesOf(ride, PACE_PRESETS.pony)).toEqual([pony]);
});

test('steps that keep crossing a limit do not flicker', () => {
  const steps = Array.from({length: 300}, (_, index) => ({
    kmh: [6.6, 8.9, 8.4, 6.9, 7.2][index % 5],
    seconds: 2,
  }));
  expect(runsOf(exactRide(steps))).toEqual([['walk', 0, 600]]);
});

test.each([1, 2, 3, 4, 5])('a noisy receiver adds no pace (seed %d)', seed => {
  const legs = [7.2, 16, 27, 7.2].map(kmh => ({kmh, seconds: 600}));
  expect(pacesOf(noisyRide(legs, {seed, errorM: 2}))).toEqual([
    'walk',
    'trot',
    'canter',
    'walk',
  ]);
});

test('a 14 s gallop counts, and a GPS jump does not', () => {
  const ride = exactRide([
    minuteAt(12),
    {kmh: 45, seconds: 14},
    minuteAt(12),
    {kmh: 65, seconds: 4},
    minuteAt(12),
  ]);
  expect(runsOf(ride)).toEqual([
    ['trot', 0, 60],
    ['gallop', 60, 74],
    ['trot', 74, 198],
  ]);
});

test('a pause has no pace, and time without fixes is not guessed', () => {
  const ride = exactRide([
    {kmh: 6, seconds: 120, lost: true},
    minuteAt(6),
    {seconds: 600, paused: true},
    minuteAt(12),
    {kmh: 12, seconds: 30, lost: true},
    minuteAt(12),
    {kmh: 24, seconds: 300, lost: true},
  ]);
  expect(runsOf(ride)).toEqual([
    ['unknown', 0, 122],
    ['walk', 122, 180],
    ['trot', 780, 930],
    ['unknown', 930, 1230],
  ]);
});

test('a ride without positions has no paces', () => {
  const ride = exactRide([minuteAt(12)]);
  const track = ride.track.map(point => ({...point, lat: null, lon: null}));
  expect(runsOf({...ride, track})).toEqual([]);
});

test("the paces add up to any ride's time and distance", () => {
  fc.assert(
    fc.property(anyRide, ride => {
      const {durationSec, distanceM} = figuresOf(ride);
      const totals = Object.values(
        paceTotals(paceRunsOf(ride, PACE_PRESETS.horse)),
      );
      expect(sum(totals.map(total => total.seconds))).toBe(durationSec);
      expect(sum(totals.map(total => total.distanceM))).toBeCloseTo(distanceM);
    }),
    SEEDED,
  );
});
