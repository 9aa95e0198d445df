import {circleOf} from '../../../dev/routes/paths';
import {paceRunsOf} from '../../../src/training/analysis/paces';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {shownSpeedAt} from '../../../src/training/ride/speed';
import {trimmed} from '../../../src/training/ride/trim';
import {
  changed,
  expectNear,
  measure,
  north,
  readingsOf,
} from '../../support/gpsReadings';

const SEEDS = [1, 2, 3, 4, 5];

/** How far a receiver has slid by a second, given the metres of each 2 s from `start`. */
const slidBy = (second, start, slides) =>
  slides
    .filter((_, step) => second > start + step * 2)
    .reduce((sum, metres) => sum + metres, 0);

describe.each([
  ['for 4 s from the first fix', 0, [18, 20]],
  ['for 16 s from the first fix', 0, Array(8).fill(25)],
  ['for 6 s soon after Start', 8, [13, 22, 24]],
  ['in two lunges as it settles', 4, [12, 19, 19, 10, 18, 25, 22, 18]],
  ['for 8 s in mid-ride', 300, [13, 22, 26, 24]],
  ['out and back in mid-ride', 300, [13, 22, -20, -15]],
])('a receiver that slides %s sets no top speed', (_, start, slides) => {
  const slid = changed(0, 600, (fix, second) =>
    north(slidBy(second, start, slides))(fix),
  );

  test('in its positions, nor a peak in the chart', () => {
    const {samples} = samplesOf({segments: [slid]});
    const {track} = samples;
    const peak = Math.max(
      ...track.map((_point, at) => shownSpeedAt(track, at)),
    );
    expectNear(peak, 10, 12);
    expectNear(figuresOf(samples).maxSpeedKmh, 10, 12);
  });

  test('nor a faster pace', () => {
    const runs = paceRunsOf(samplesOf({segments: [slid]}).samples, [8, 17, 28]);
    expect(runs.filter(({pace}) => /canter|gallop/.test(pace))).toEqual([]);
  });

  test('in its own distance', () => {
    const counted = slid.map((fix, second) => ({
      ...fix,
      distanceM: second * 2.5 + slidBy(second, start, slides.map(Math.abs)),
    }));
    expectNear(measure(counted).maxSpeedKmh, 10, 12);
  });
});

test('a smooth surge that swings round at a gallop sets no top speed', () => {
  const legs = [
    [9, 100],
    [45, 6],
    [9, 100],
  ];
  const swinging = readingsOf(legs, {path: circleOf(40)});
  expect(measure(swinging).maxSpeedKmh).toBeLessThan(25);
});

test.each([
  [
    'a 14 s gallop from the walk',
    50,
    [
      [6, 100],
      [50, 14],
      [6, 100],
    ],
  ],
  [
    'a 14 s gallop with no run-up or pull-up, soon after Start',
    45,
    [
      [9, 21],
      [45, 14, 70],
      [9, 100, 70],
    ],
  ],
  [
    'a 10 s sprint from a halt',
    55,
    [
      [0, 100],
      [55, 10, 15],
      [0, 100],
    ],
  ],
  [
    'a 10 s sprint from a halt at Start',
    55,
    [
      [0, 1],
      [55, 10, 12],
      [0, 100],
    ],
  ],
  [
    'a canter that is under way at Start',
    22,
    [
      [22, 12],
      [6, 100],
    ],
  ],
  [
    'a gallop that is under way at Start',
    45,
    [
      [45, 12],
      [6, 100],
    ],
  ],
  [
    'a gallop that is under way at Finish',
    40,
    [
      [6, 100],
      [40, 12],
    ],
  ],
  [
    '6 s of canter from the trot',
    21,
    [
      [13, 100],
      [21, 6],
      [13, 100],
    ],
  ],
])('%s keeps its speed', (_, kmh, legs) => {
  for (const seed of SEEDS) {
    expectNear(measure(readingsOf(legs, {seed})).maxSpeedKmh, kmh, 4);
  }
});

test.each([3, 4, 5])(
  'a 14 s gallop keeps its speed at a fix every %i s',
  every => {
    const sparse = readingsOf([
      [13, 120],
      [40, 14],
      [13, 100],
    ]).filter((_, second) => second % every === 0);
    expectNear(measure(sparse).maxSpeedKmh, 40, 4);
  },
);

test('6 s of canter on a 20 m circle keep their speed', () => {
  const legs = [
    [13, 100],
    [21, 6],
    [13, 100],
  ];
  expectNear(
    measure(readingsOf(legs, {path: circleOf(20)})).maxSpeedKmh,
    21,
    6,
  );
});

test('a ride trimmed to begin in the last 6 s of a gallop keeps its speed', () => {
  const {samples} = samplesOf({
    segments: [
      readingsOf([
        [45, 100],
        [6, 100],
      ]),
    ],
  });
  const kept = trimmed(samples, {fromT: 94, toT: 200});
  expectNear(figuresOf(kept).maxSpeedKmh, 45, 3);
});

test('a 16 s stretch around a slide has no false top speed either', () => {
  const slid = changed(0, 600, (fix, second) =>
    north(slidBy(second, 300, [13, 20, 0, 12]))(fix),
  );
  const {samples} = samplesOf({segments: [slid]});
  const {maxSpeedKmh} = figuresOf(trimmed(samples, {fromT: 296, toT: 312}));
  expectNear(maxSpeedKmh, 10, 12);
});

test('the top speed is no less than the average when the fast work had no signal', () => {
  const figures = measure(
    readingsOf([
      [6, 100],
      [20, 600],
      [6, 100],
    ]).filter((_, second) => second < 100 || second > 710),
  );
  expectNear(figures.avgSpeedKmh, 16.5, 1);
  expect(figures.maxSpeedKmh).toBe(figures.avgSpeedKmh);
});
