import fc from 'fast-check';
import {
  boxAround,
  boxSeenBy,
  cameraOn,
  isInside,
  steadied,
  surroundingsOf,
} from '../../../src/training/map/camera';
import {
  positionOf,
  spotOf,
  worldMetres,
} from '../../../src/training/map/mercator';
import {gridOver, scaleOf} from '../../../src/training/map/scale';
import {layersIn} from '../../../src/training/map/tileLayers';

const SEEDED = {seed: 4, numRuns: 200};
const SIZE = {width: 350, height: 260};
const anyPosition = fc.record({
  lat: fc.double({min: -80, max: 80, noNaN: true}),
  lon: fc.double({min: -179, max: 179, noNaN: true}),
});

test('Greenwich lies in its known tile, and a degree at 60° is half as long', () => {
  const {x, y} = spotOf({lat: 51.4779, lon: -0.0015});
  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([511, 340]);
  expect(worldMetres(spotOf({lat: 60, lon: 10}))).toBeCloseTo(20_037_508.5, 0);
});

test('a position survives the projection', () => {
  fc.assert(
    fc.property(anyPosition, ({lat, lon}) => {
      expect(positionOf(spotOf({lat, lon}))).toEqual({
        lat: expect.closeTo(lat, 8),
        lon: expect.closeTo(lon, 8),
      });
    }),
    SEEDED,
  );
});

test('a fitted camera sees the whole track, and its steadied twin draws all that it sees', () => {
  const degrees = fc.double({min: 0, max: 1, noNaN: true});
  fc.assert(
    fc.property(anyPosition, degrees, degrees, ({lat, lon}, north, east) => {
      const spots = [
        spotOf({lat, lon}),
        spotOf({lat: lat + north, lon: lon + east}),
      ];
      const camera = cameraOn(boxAround(spots), SIZE);
      const seen = boxSeenBy(camera, SIZE);
      const drawn = surroundingsOf(steadied(camera), SIZE);
      expect(spots.every(spot => isInside(spot, seen))).toBe(true);
      expect(isInside({x: seen.left, y: seen.top}, drawn)).toBe(true);
      expect(isInside({x: seen.right, y: seen.bottom}, drawn)).toBe(true);
    }),
    SEEDED,
  );
});

test('a horse that never moved gets the closest zoom', () => {
  expect(cameraOn(boxAround([{x: 0.5, y: 0.3}]), SIZE)).toEqual({
    x: 0.5,
    y: 0.3,
    zoom: 18,
  });
});

test.each([
  [0.4, 'km', '20 m', 50],
  [9.99, 'km', '500 m', 50],
  [10, 'km', '1 km', 100],
  [700, 'km', '50 km', 71],
  [3, 'mi', '500 ft', 51],
  [40, 'mi', '2 mi', 80],
])(
  'at %d m a point in %s the scale bar is %s',
  (metresPerPoint, units, label, points) => {
    expect(scaleOf(metresPerPoint, units)).toMatchObject({
      label,
      points: expect.closeTo(points, 0),
    });
  },
);

test('the grid covers the box in squares with a corner on the start', () => {
  const box = {left: 0.45, top: 0.45, right: 0.55, bottom: 0.5};
  const [upright] = gridOver(box, {x: 0.5, y: 0.5}, 4_007_501.7);
  expect(upright.map(({x, y}) => `${x.toFixed(2)} ${y.toFixed(2)}`)).toEqual([
    '0.40 0.40',
    '0.40 0.50',
    '0.50 0.50',
    '0.50 0.40',
    '0.60 0.40',
    '0.60 0.50',
  ]);
});

describe('tile layers', () => {
  const LAYERS = [
    {
      name: 'world',
      tileSize: 1024,
      minLevel: 0,
      maxLevel: 4,
      box: {left: 0, top: 0, right: 1, bottom: 1},
    },
    {
      name: 'heath',
      tileSize: 256,
      minLevel: 8,
      maxLevel: 14,
      box: {left: 0.4, top: 0.3, right: 0.5, bottom: 0.4},
    },
  ];

  test.each([
    [0.45, 7, ['world']],
    [0.45, 8, ['world', 'heath']],
    [0.45, 16, ['heath']],
    [1.45, 16, ['heath']],
    [0.45, 16.25, []],
    [0.55, 12, []],
  ])('at x %d and zoom %d they are %j', (x, zoom, names) => {
    const shown = layersIn(LAYERS, boxAround([{x, y: 0.35}]), zoom);
    expect(shown.map(layer => layer.name)).toEqual(names);
  });
});
