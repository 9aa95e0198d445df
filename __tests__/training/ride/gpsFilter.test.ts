import fc from 'fast-check';
import {seededChance} from '../../../dev/routes/chance';
import {arenaOf, circleOf} from '../../../dev/routes/paths';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {METRES_PER_DEGREE} from '../../../src/training/ride/steps';
import {
  changed,
  expectNear,
  measure,
  north,
  readingsOf,
  TROT,
} from '../../support/gpsReadings';

test.each([
  ['nothing wrong', TROT],
  ['a first fix 500 m off', changed(0, 0, north(500))],
  ['the first 20 s 500 m off', changed(0, 20, north(500))],
  ['a first fix 30 m off', changed(0, 0, north(30))],
  [
    'a first fix after a gap 500 m off',
    changed(200, 260, (fix, second) =>
      second < 260 ? {lat: null} : north(500)(fix),
    ),
  ],
  ['a start at 0,0', changed(0, 5, () => ({lat: 0, lon: 0}))],
  ['a minute at 0,0', changed(300, 360, () => ({lat: 0, lon: 0}))],
  ['fixes off the globe', changed(300, 310, () => ({lat: NaN, lon: 400}))],
  ['a jump of 300 m and back', changed(300, 301, north(300))],
  ['a jump under 70 km/h and back', changed(300, 301, north(35))],
  ['a lasting shift of 35 m', changed(300, 600, north(35))],
  ['a lasting shift of 2 km', changed(300, 600, north(2000))],
  [
    '30 s at an accuracy of 31 m',
    changed(300, 330, fix => ({...north(80)(fix), accuracyM: 31})),
  ],
  [
    'Wi-Fi fixes among the satellites’',
    changed(
      10,
      590,
      (fix, second) => second % 10 === 0 && {...north(18)(fix), accuracyM: 20},
    ),
  ],
  [
    'three minutes without signal',
    changed(200, 380, () => ({lat: null, lon: null})),
  ],
  [
    'a receiver that repeats each fix for 5 s',
    changed(0, 600, (fix, second) => ({
      ...TROT[second - (second % 5)],
      at: fix.at,
    })),
  ],
  ['a fix every 15 s', TROT.filter((_, second) => second % 15 === 0)],
  [
    'a way over the date line',
    changed(0, 600, ({lon}) => ({lon: ((lon + 361.67) % 360) - 180})),
  ],
])('1,500 m at 9 km/h is measured through %s', (_, readings) => {
  const {distanceM, maxSpeedKmh, durationSec} = measure(readings);
  expect(durationSec).toBe(600);
  expectNear(distanceM, 1500, 1.2);
  expectNear(maxSpeedKmh, 10, 12);
});

test('a first fix far off adds nothing, though the next comes so late that the leap looks possible', () => {
  const late = changed(0, 39, (fix, second) =>
    second ? {lat: null} : north(500)(fix),
  );
  expectNear(measure(late).distanceM, 1400, 1);
});

describe('a gap with too few fixes after it to start a line', () => {
  const lostFrom400 = (to, readings = TROT) =>
    readings.map((fix, second) =>
      second > 400 && second < to ? {...fix, lat: null} : fix,
    );

  test.each([600, 598])('counts when the signal is back at %i s', back => {
    const {distanceM, maxSpeedKmh} = measure(lostFrom400(back));
    expectNear(distanceM, 1500, 1);
    expectNear(maxSpeedKmh, 10, 12);
  });

  test.each([500, 498])('counts before a pause, from %i s', back => {
    const figures = measure(lostFrom400(back).slice(0, 501), TROT.slice(560));
    expectNear(figures.distanceM, 1350, 1);
  });

  test('counts at a gallop that began before it', () => {
    const gallop = lostFrom400(600, readingsOf([[36, 600]]));
    expectNear(measure(gallop).distanceM, 6000, 1);
  });

  test('keeps the corner at a lone fix in its middle', () => {
    const outAndBack = readingsOf([[9, 600]], {
      path: metres => ({x: Math.min(metres, 2500 - metres), y: 0}),
    }).filter((_, second) => second <= 400 || second % 100 === 0);
    expectNear(measure(outAndBack).distanceM, 1500, 1);
  });

  test.each([598, 600])('leaves out a fix 500 m off at %i s', second => {
    const readings = lostFrom400(598, changed(second, second, north(500)));
    expectNear(measure(readings).distanceM, 1500, 1);
  });

  test.each([600, 598])('adds nothing for fixes 2 km off from %i s', back => {
    const readings = lostFrom400(back, changed(back, 600, north(2000)));
    expectNear(measure(readings).distanceM, 1000, 1);
  });
});

test('a point is kept every 2 s, at an accuracy of up to 30 m', () => {
  const {track} = samplesOf({
    segments: [changed(0, 600, () => ({accuracyM: 30}))],
  }).samples;
  expect(track.map(({t}) => t)).toEqual(
    Array.from({length: 301}, (_, index) => index * 2),
  );
});

test.each([1.2, 3, 5])(
  '40 minutes of standing with an error of %d m add nothing',
  errorM => {
    expect(measure(readingsOf([[0, 2400]], {errorM}))).toMatchObject({
      durationSec: 2400,
      distanceM: 0,
      maxSpeedKmh: 0,
    });
  },
);

test('a standing receiver that leaps by metres at each fix adds under 100 m in 40 minutes', () => {
  const {normal} = seededChance(5);
  const leaping = readingsOf([[0, 2400]]).map(fix => ({
    ...fix,
    ...north(normal() * 3)(fix),
    lon: fix.lon + (normal() * 5) / METRES_PER_DEGREE,
  }));
  expect(measure(leaping).distanceM).toBeLessThan(100);
});

test.each([
  ['wanders by 3 m', 3, 0, 1.5],
  ['wanders by 5 m', 5, 0, 3.5],
  ['leaps by 1 m at each fix', 1.2, 1, 3.5],
])(
  'a walk is not drawn out by a receiver that %s',
  (_, errorM, leapM, percent) => {
    const {normal} = seededChance(5);
    const walk = readingsOf([[6, 1800]], {errorM}).map(fix => ({
      ...fix,
      ...north(normal() * leapM)(fix),
      lon: fix.lon + (normal() * leapM * 1.6) / METRES_PER_DEGREE,
    }));
    expectNear(measure(walk).distanceM, 3000, percent);
  },
);

test('transitions every 10 s on a circle are not taken for noise', () => {
  const legs = Array(45)
    .fill([6, 13, 20, 13].map(kmh => [kmh, 10]))
    .flat();
  expectNear(
    measure(readingsOf(legs, {path: circleOf(20)})).distanceM,
    6500,
    2,
  );
});

test('the first strides out of each halt count', () => {
  const legs = Array(40)
    .fill([
      [6, 12],
      [0, 30],
    ])
    .flat();
  expectNear(measure(readingsOf(legs)).distanceM, 800, 3);
});

test.each([
  [20, 6],
  [20, 12],
  [20, 21],
  [10, 5],
  [10, 11],
  [10, 16],
])('a %i m circle at %i km/h keeps its length', (diameter, kmh) => {
  const readings = readingsOf([[kmh, 360]], {path: circleOf(diameter)});
  expectNear(measure(readings).distanceM, kmh * 100, 2.5);
});

test('a canter round an arena loses under 4% in its corners', () => {
  const readings = readingsOf([[21, 360]], {path: arenaOf(4)});
  expectNear(measure(readings).distanceM, 2100, 4);
});

test('a drive at over 70 km/h adds no distance', () => {
  const drive = changed(300, 600, (fix, second) =>
    north(25 * (Math.min(second, 400) - 300))(fix),
  );
  expectNear(measure(drive).distanceM, 1250, 2);
});

test('nothing is counted across a pause', () => {
  const figures = measure(TROT.slice(0, 201), TROT.slice(400));
  expect(figures.durationSec).toBe(400);
  expectNear(figures.distanceM, 1000, 1);
  expectNear(figures.avgSpeedKmh, 9, 1);
});

test('with no usable fix, time and heart rate are kept and the distance is null', () => {
  expect(
    measure(changed(0, 600, () => ({accuracyM: 65, bpm: 90}))),
  ).toMatchObject({
    durationSec: 600,
    distanceM: null,
    avgSpeedKmh: null,
    maxSpeedKmh: null,
    avgHr: 90,
  });
});

test('any readings give samples in order, with a distance that never falls', () => {
  const maybe = value => fc.option(value, {freq: 4});
  const reading = fc.record({
    at: fc.integer({min: 0, max: 90_000}),
    lat: maybe(fc.integer({min: 0, max: 30}).map(step => 50 + step / 1e5)),
    lon: fc.integer({min: 0, max: 30}).map(step => 4 + step / 1e5),
    accuracyM: maybe(fc.integer({min: -1, max: 40})),
    bpm: maybe(fc.integer({min: 0, max: 300})),
    distanceM: maybe(fc.integer({min: 0, max: 200})),
  });
  const segments = fc.array(
    fc.array(reading, {minLength: 1, maxLength: 40, size: 'max'}),
    {minLength: 1, maxLength: 3},
  );
  const ordered = fc.property(segments, fc.boolean(), (drawn, counted) => {
    const {track, heart, finishT} = samplesOf({
      segments: drawn.map((readings, index) =>
        readings.map(one => ({
          ...one,
          at: one.at + index * 88_000,
          distanceM: counted ? one.distanceM : null,
        })),
      ),
    }).samples;
    for (const list of [track, heart]) {
      expect(
        list.every(({t}, i) => t > (list[i - 1]?.t ?? -1) && t <= finishT),
      ).toBe(true);
    }
    expect(
      track.every(
        (point, i) => point.distanceM >= (track[i - 1]?.distanceM ?? 0),
      ),
    ).toBe(true);
    expect(track.every(({speedKmh}) => speedKmh >= 0 && speedKmh <= 70)).toBe(
      true,
    );
  });
  fc.assert(ordered, {seed: 7, numRuns: 300});
});
