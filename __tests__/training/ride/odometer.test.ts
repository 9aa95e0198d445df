import {simulateRoute} from '../../../dev/routes/simulateRoute';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {samplesOf} from '../../../src/training/ride/samplesOf';

/** The positions go 2.5 m a second, and the device counts 3. */
const counting = (change = () => ({})) =>
  simulateRoute([{kmh: 9, seconds: 600}]).segments[0].map(
    (reading, second) => ({
      ...reading,
      distanceM: second * 3,
      ...change(second),
    }),
  );
const samplesIn = (...segments) => samplesOf({segments}).samples;
const distanceOf = (...segments) => figuresOf(samplesIn(...segments)).distanceM;

test.each([
  ['runs evenly', () => ({}), 1800],
  ['does not start at 0', second => ({distanceM: 5000 + second * 3}), 1800],
  [
    'stalls and catches up',
    second => second > 100 && second < 200 && {distanceM: 300},
    1800,
  ],
  ['dips', second => second === 100 && {distanceM: 280}, 1800],
  [
    'is on every fifth reading',
    second => second % 5 > 0 && {distanceM: null},
    1800,
  ],
  ['starts again', second => ({distanceM: (second % 301) * 3}), 1794],
  ['jumps', second => second > 300 && {distanceM: 9000 + second * 3}, 1794],
])('a device’s own distance is used when it %s', (_, change, metres) => {
  expect(figuresOf(samplesIn(counting(change)))).toMatchObject({
    distanceM: metres,
    maxSpeedKmh: 10.8,
  });
});

test.each([
  ['stays at 0', () => ({distanceM: 0})],
  ['is that of each step', second => ({distanceM: 2.5 + Math.sin(second)})],
  ['stops half way', second => second > 300 && {distanceM: null}],
])('GPS measures the ride when the device’s distance %s', (_, change) => {
  expect(distanceOf(counting(change))).toBeCloseTo(1500, -1.5);
});

test.each([4, 10, 30])(
  'a counter that moves on only every %i s shows an even speed',
  every => {
    const {track} = samplesIn(
      counting(second => ({distanceM: (second - (second % every)) * 3})),
    );
    expect(track).toEqual(samplesIn(counting()).track);
  },
);

test('a counter that stands for a minute and does not catch up shows a halt', () => {
  const {track} = samplesIn(
    counting(
      second => second > 100 && {distanceM: Math.max(100, second - 60) * 3},
    ),
  );
  const halted = track.filter(({t, speedKmh}) => t > 0 && speedKmh === 0);
  expect(halted.map(({distanceM}) => distanceM)).toEqual(Array(30).fill(300));
});

test('a file with no positions keeps its distance and speed', () => {
  const samples = samplesIn(counting(() => ({lat: null, lon: null})));
  expect(samples.track.every(({lat}) => lat === null)).toBe(true);
  expect(figuresOf(samples)).toMatchObject({
    distanceM: 1800,
    avgSpeedKmh: 10.8,
  });
});

test('a wild position is not drawn, and its distance still counts', () => {
  const {track} = samplesIn(counting(second => second === 300 && {lat: 12}));
  expect(track.filter(({lat}) => lat === null)).toMatchObject([
    {t: 300, distanceM: 900},
  ]);
});

test('what the device counted in a pause is left out', () => {
  expect(distanceOf(counting().slice(0, 202), counting().slice(400))).toBe(
    1203,
  );
});

test('segments that touch, overlap or are out of order make one stretch', () => {
  const all = counting();
  expect(
    samplesIn(all.slice(300), [], all.slice(0, 100), all.slice(100, 350)),
  ).toEqual(samplesIn(all));
});
