import {trackLines} from '../../../src/components/map/mapLines';
import {
  eastward,
  trackThrough,
  WHOLE_WORLD,
  wholeOutline,
} from '../../support/tracks';

const linesAt = (zoom, track, pauses) =>
  trackLines(wholeOutline(track, pauses), {box: WHOLE_WORLD, zoom});

test('a straight stretch is two spots, and all casings lie under all strokes', () => {
  const lines = linesAt(14, eastward(1000), [{fromT: 499, toT: 500}]);
  expect(lines.map(({color, spots}) => [color, spots.length])).toEqual([
    ['#FFFFFF', 2],
    ['#FFFFFF', 2],
    ['#133E87', 2],
    ['#133E87', 2],
  ]);
});

test('a 20 m circle keeps every point when seen close', () => {
  const degrees = 10 / 111_319;
  const circle = Array.from({length: 13}, (_, step) => [
    degrees * Math.sin((step * Math.PI) / 6),
    degrees * Math.cos((step * Math.PI) / 6),
  ]);
  expect(linesAt(18, trackThrough(circle))[1].spots).toHaveLength(13);
});

test('one fix draws no line', () => {
  expect(linesAt(15, eastward(1))).toEqual([]);
});
