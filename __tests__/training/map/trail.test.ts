import {boxAround, isInside} from '../../../src/training/map/camera';
import {landmarksOf} from '../../../src/training/map/landmarks';
import {positionOf, spotOf} from '../../../src/training/map/mercator';
import {strokesOf} from '../../../src/training/map/strokes';
import {mapSummary} from '../../../src/training/map/summary';
import {outlineOf, passesThrough} from '../../../src/training/map/outline';
import {spotReaching} from '../../../src/training/map/trail';
import {
  eastward,
  trackThrough,
  WHOLE_WORLD,
  wholeOutline,
} from '../../support/tracks';

const timesOf = stretches => stretches.map(spots => spots.map(({t}) => t));
const A_DAY = eastward(43_200);

test('the line breaks at a pause, and at no lost fix', () => {
  const track = eastward(6);
  track[1] = {...track[1], lat: null, lon: null};
  const {stretches} = wholeOutline(track, [{fromT: 5, toT: 6}]);
  expect(timesOf(stretches)).toEqual([
    [0, 4],
    [6, 8, 10],
  ]);
});

test('the tip of a live track keeps a break at its first point', () => {
  const trail = wholeOutline(eastward(6), [
    {fromT: 1, toT: 2},
    {fromT: 7, toT: 8},
  ]);
  expect(timesOf(outlineOf(trail, 3, 6).stretches)).toEqual([[6], [8, 10]]);
});

test('a 24 h track is drawn from a few thousand points, with both ends of each stretch', () => {
  let reads = 0;
  const counted = new Proxy(A_DAY, {
    get: (track, key) => {
      reads += 1;
      return track[key];
    },
  });
  const times = timesOf(
    wholeOutline(counted, [{fromT: 1001, toT: 1002}]).stretches,
  );
  expect(times.map(stretch => [stretch[0], stretch.at(-1)])).toEqual([
    [0, 1000],
    [1002, 86_398],
  ]);
  expect(reads).toBeLessThan(3100);
});

test('zooming in on a long track brings back every point in view', () => {
  const box = boxAround([spotOf(A_DAY[20_010]), spotOf(A_DAY[20_509])]);
  const spots = passesThrough(wholeOutline(A_DAY), box).flat();
  expect(spots.filter(spot => isInside(spot, box))).toHaveLength(500);
  expect(spots.length).toBeLessThan(550);
});

test('a track that leaves the view and comes back is not joined across it', () => {
  const track = trackThrough([
    [0, -1],
    [0, 1],
    [1, 1],
    [1, -1],
    [0.01, -1],
    [0.01, 1],
  ]);
  const box = boxAround([
    spotOf({lat: -0.1, lon: -0.1}),
    spotOf({lat: 0.1, lon: 0.1}),
  ]);
  expect(timesOf(passesThrough(wholeOutline(track), box))).toEqual([
    [0, 2],
    [8, 10],
  ]);
});

test('a track across the date line stays short', () => {
  const {box} = wholeOutline(
    trackThrough([
      [-16.8, 179.99],
      [-16.8, -179.99],
    ]),
  );
  expect((box.right - box.left) * 360).toBeCloseTo(0.02, 6);
});

test('the cursor stays on the track before its start, in a gap and in recovery', () => {
  const trail = wholeOutline(
    trackThrough([
      [null, null],
      [0, 1],
      [null, null],
      [0, 3],
    ]),
  );
  const lonAt = t => Math.round(positionOf(spotReaching(trail, 't', t)).lon);
  expect([0, 2, 4, 6, 600].map(lonAt)).toEqual([1, 1, 1, 3, 3]);
});

describe('colours', () => {
  test('neighbouring strokes meet', () => {
    const runs = [
      {fromT: 0, color: 'blue'},
      {fromT: 4, color: 'red'},
    ];
    const strokes = strokesOf(wholeOutline(eastward(5)).stretches, runs);
    expect(strokes.map(({color}) => color)).toEqual(['blue', 'red']);
    expect(timesOf(strokes.map(({spots}) => spots))).toEqual([
      [0, 2, 4],
      [4, 6, 8],
    ]);
  });

  test('thousands of runs give at most 151 strokes', () => {
    const runs = Array.from({length: 5000}, (_, index) => ({
      fromT: index * 17,
      color: `${index % 3}`,
    }));
    const strokes = strokesOf(wholeOutline(A_DAY).stretches, runs);
    expect(strokes.length).toBeGreaterThan(100);
    expect(strokes.length).toBeLessThanOrEqual(151);
  });
});

describe('marks', () => {
  const signsOf = (track, {ridden, zoom, units = 'km', finished = true}) =>
    landmarksOf(
      wholeOutline(track),
      {ridden, finished},
      {box: WHOLE_WORLD, zoom, units},
    ).map(({sign}) => sign);
  const outAndBack = points => {
    const out = eastward(points).map(({lat, lon}) => [lat, lon]);
    return [...out, ...out.slice(0, -1).reverse()];
  };

  test('they thin out as the map zooms out', () => {
    const track = eastward(551);
    expect(signsOf(track, {ridden: 5, zoom: 14})).toEqual([
      'start',
      'finish',
      1,
      2,
      3,
      4,
      5,
    ]);
    expect(signsOf(track, {ridden: 5, zoom: 13})).toEqual([
      'start',
      'finish',
      2,
      4,
    ]);
  });

  test('the first mile is marked at 1,610 m', () => {
    const track = eastward(300);
    const view = {box: WHOLE_WORLD, zoom: 14, units: 'mi'};
    const marks = landmarksOf(
      wholeOutline(track),
      {ridden: 1, finished: false},
      view,
    );
    expect(marks).toEqual([
      {sign: 'start', at: spotOf(track[0])},
      {sign: 1, at: spotOf(track[161])},
    ]);
  });

  test('none covers another on the way back', () => {
    expect(
      signsOf(trackThrough(outAndBack(201)), {ridden: 4, zoom: 14}),
    ).toEqual(['loop', 1, 2]);
  });

  test('laps of an arena get no distances', () => {
    const laps = Array(40).fill(outAndBack(7)).flat();
    expect(signsOf(trackThrough(laps), {ridden: 5, zoom: 18})).toEqual([
      'loop',
    ]);
  });
});

test.each([
  [
    eastward(301),
    [],
    'km',
    true,
    'Map of the ride: 3.0 km, finishing 3.0 km east of the start.',
  ],
  [eastward(5), [], 'km', false, 'Map of the ride: 0.0 km, now at the start.'],
  [
    trackThrough(
      [
        [60, 10],
        [59.98, 9.96],
      ],
      4000,
    ),
    [{fromT: 1, toT: 2}],
    'mi',
    true,
    'Map of the ride: 2.5 mi with 1 pause, finishing 2.0 mi south-west of the start.',
  ],
])('summary %#', (track, pauses, units, finished, summary) => {
  expect(mapSummary(wholeOutline(track, pauses), units, finished)).toBe(
    summary,
  );
});
