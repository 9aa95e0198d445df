import fc from 'fast-check';
import {chartSummary} from '../../../src/training/analysis/chartSummary';
import {momentAt} from '../../../src/training/analysis/moment';
import {wholeSpanOf} from '../../../src/training/analysis/spans';
import {spanBetween, stretchOf} from '../../../src/training/analysis/stretch';
import {tracesOf, valuesOf} from '../../../src/training/analysis/traces';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {anyRide, exactRide, SEEDED} from '../../support/exactRides';

const whole = ride => tracesOf(ride, wholeSpanOf(ride));

const ends = trace => trace.map(piece => [piece[0].t, piece.at(-1).t]);

const RIDE = {
  ...exactRide([
    {kmh: 6, seconds: 300, bpm: 70},
    {kmh: 12, seconds: 100},
    {kmh: 24, seconds: 200, bpm: 150},
    {seconds: 40, paused: true, bpm: 90},
    {kmh: 6, seconds: 260, bpm: 80},
    {seconds: 601, lost: true, bpm: 60},
  ]),
  finishT: 900,
};

test('the pulse breaks where it was lost, and the speed at a pause', () => {
  const {heart, speed, pauses, recovery} = whole(RIDE);
  expect(ends(heart)).toEqual([
    [0, 299],
    [400, 1500],
  ]);
  expect(ends(speed)).toEqual([
    [0, 600],
    [640, 900],
  ]);
  expect(pauses).toEqual([{fromT: 600, toT: 640}]);
  expect(recovery).toEqual({fromT: 900, toT: 1500});
});

test('10 s between readings is a line, and 11 s a gap', () => {
  const heart = [0, 10, 21, 31].map(t => ({t, bpm: 100}));
  const ride = {finishT: 7200, pauses: [], track: [], heart};
  expect(ends(whole(ride).heart)).toEqual([
    [0, 10],
    [21, 31],
  ]);
});

test.each([
  ['a sudden 14 s gallop', Array(7).fill(45)],
  ['a 6 s gallop with its run-up', [23, 34, 45, 45, 45, 34, 23]],
])('a 24 h ride keeps %s and a 2 s peak in a few hundred dots', (_, speeds) => {
  const halfDay = {kmh: 12, seconds: 43_196, bpm: 100};
  const {heart, speed} = whole(
    exactRide([
      halfDay,
      ...speeds.map(kmh => ({kmh, seconds: 2, bpm: 100})),
      {kmh: 12, seconds: 2, bpm: 205},
      halfDay,
    ]),
  );
  expect(Math.max(...valuesOf(speed))).toBe(45);
  expect(Math.max(...valuesOf(heart))).toBe(205);
  expect(valuesOf([...heart, ...speed]).length).toBeLessThan(500);
});

test("any ride's line runs forward and holds its highest and lowest pulse", () => {
  fc.assert(
    fc.property(anyRide, ride => {
      const {heart} = whole(ride);
      const times = heart.flat().map(({t}) => t);
      const pulses = ride.heart.map(({bpm}) => bpm);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
      expect(Math.max(...valuesOf(heart))).toBe(Math.max(...pulses));
      expect(Math.min(...valuesOf(heart))).toBe(Math.min(...pulses));
    }),
    SEEDED,
  );
});

test('the summary says what the chart shows', () => {
  expect(chartSummary(whole(RIDE), 'km')).toBe(
    'Chart of heart rate and speed over 25 min. Heart rate from 60 to 150 bpm. 1 gap in heart rate. Speed up to 24.0 km/h. 1 pause. 10 min of recovery.',
  );
  expect(chartSummary(tracesOf(RIDE, {fromT: 320, toT: 360}), 'mi')).toBe(
    'Chart of speed over 40 s. Speed up to 7.5 mph.',
  );
});

test('a sensor lost for good is a gap, and a pause without readings is not', () => {
  const ride = exactRide([
    {kmh: 6, seconds: 300, bpm: 120},
    {seconds: 300, paused: true},
    {kmh: 6, seconds: 300, bpm: 120},
    {kmh: 6, seconds: 300},
  ]);
  expect(chartSummary(whole(ride), 'km')).toContain(
    'Heart rate steady at 120 bpm. 1 gap in heart rate.',
  );
});

test.each([
  [101, 'riding', 70, 6],
  [350, 'riding', null, 12],
  [620, 'pause', 90, null],
  [1500, 'recovery', 60, null],
])(
  'the cursor at %d s reads %s, %s bpm, %s km/h',
  (t, phase, bpm, speedKmh) => {
    expect(momentAt(RIDE, t)).toEqual({t, phase, bpm, speedKmh});
  },
);

test('a stretch has figures of its own', () => {
  const {samples} = stretchOf(RIDE, {fromT: 420, toT: 570});
  expect(figuresOf(samples)).toMatchObject({
    durationSec: 150,
    distanceM: expect.closeTo(1000),
    maxSpeedKmh: 24,
    avgHr: 150,
  });
});

test.each([
  [300, 200, {fromT: 200, toT: 300}],
  [200, 200, {fromT: 200, toT: 210}],
  [500, 498, {fromT: 490, toT: 500}],
])('a drag from %d s to %d s selects %j', (oneT, otherT, span) => {
  expect(spanBetween(oneT, otherT, {fromT: 100, toT: 500})).toEqual(span);
});
