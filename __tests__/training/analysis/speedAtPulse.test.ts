import {conditioningRoute} from '../../../dev/routes/routes';
import {
  pulseSpeeds,
  speedAtPulse,
} from '../../../src/training/analysis/speedAtPulse';
import {steadyStretchesOf} from '../../../src/training/analysis/steadyStretches';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {exactRide} from '../../support/exactRides';

/** A horse whose pulse is 40 + 5 × km/h: its V140 is 20 km/h and its V200 32. */
const step = (kmh, seconds = 240) => ({kmh, seconds, bpm: 40 + 5 * kmh});

const stretchesOf = legs =>
  steadyStretchesOf(exactRide(legs)).map(({speedKmh, bpm}) => [
    Number(speedKmh.toFixed(1)),
    bpm,
  ]);

describe('a steady stretch', () => {
  test('lasts at least 120 s', () => {
    expect(
      stretchesOf([step(6, 118), step(12, 120), step(18, 118), step(22, 120)]),
    ).toEqual([
      [12, 100],
      [22, 150],
    ]);
  });

  test('drops the first 60 s, while the pulse lags', () => {
    expect(
      stretchesOf([{kmh: 20, seconds: 60, bpm: 90}, step(20, 60)]),
    ).toEqual([[20, 140]]);
  });

  test('stays within 10% of one speed', () => {
    const swinging = (low, high) =>
      [20, low, high, low, high, low, high, low].map(kmh => step(kmh, 30));
    expect(stretchesOf(swinging(19, 21))).toEqual([[20, 140]]);
    expect(stretchesOf(swinging(17, 23))).toEqual([]);
  });

  test.each([
    ['a halt', [step(0)]],
    ['without heart rate', [step(12, 100), {kmh: 12, seconds: 200}]],
    [
      'cut by a pause',
      [step(12, 100), {seconds: 10, paused: true}, step(12, 100)],
    ],
    [
      'cut by lost fixes',
      [step(12, 100), {...step(12), lost: true}, step(12, 100)],
    ],
  ])('is not %s', (_, legs) => {
    expect(stretchesOf(legs)).toEqual([]);
  });
});

test('V140 and V200 lie on the line through the stretches', () => {
  expect(pulseSpeeds(exactRide([6, 14, 24, 30].map(kmh => step(kmh))))).toEqual(
    {v140Kmh: expect.closeTo(20), v200Kmh: expect.closeTo(32)},
  );
});

const fit = (speeds, pulses) =>
  speedAtPulse(
    speeds.map((speedKmh, index) => ({speedKmh, bpm: pulses[index]})),
    140,
  );

test('3 stretches over 6 km/h and 30 bpm, 10 bpm short, are just enough', () => {
  expect(fit([12, 15, 18], [100, 115, 130])).toEqual({kmh: 20});
});

test.each([
  ['fewStretches', [6, 24], [70, 160]],
  ['narrowSpeeds', [18, 21, 23.9], [120, 140, 160]],
  ['narrowPulses', [12, 18, 24], [121, 135, 150]],
  ['poorFit', [6, 12, 24], [160, 130, 70]],
  ['poorFit', [6, 12, 18, 24], [70, 150, 100, 160]],
  ['outOfReach', [6, 12, 18], [69, 99, 129]],
  ['outOfReach', [24, 30, 36], [151, 181, 211]],
])('there is no V140 for %s: %j km/h, %j bpm', (shortfall, speeds, pulses) => {
  expect(fit(speeds, pulses)).toEqual({kmh: null, shortfall});
});

test.each([
  [18, 1.2],
  [22, 1.2],
  [22, 3],
  [26, 2],
])(
  "a ride's figures find a V140 of %d km/h under %d m of GPS error",
  (v140Kmh, errorM) => {
    const {samples} = samplesOf(
      conditioningRoute({v140Kmh, errorM, seed: v140Kmh}),
    );
    expect(Math.abs(figuresOf(samples).v140Kmh / v140Kmh - 1)).toBeLessThan(
      0.02,
    );
  },
);
