import {
  showFineDuration,
  showMetresAMinute,
} from '../../../src/training/analysis/fineReadouts';
import {showPercent} from '../../../src/training/readouts';

test('a short time reads to the second', () => {
  expect([0, 45, 120, 200].map(showFineDuration)).toEqual([
    '0 s',
    '45 s',
    '2 min',
    '3 min 20 s',
  ]);
});

test('21 km/h is 350 metres a minute', () => {
  expect(showMetresAMinute(21)).toBe('350 m/min');
});

test('a share reads 0% only when it is nothing', () => {
  expect([0, 1, 380].map(part => showPercent(part, 1000))).toEqual([
    '0%',
    '<1%',
    '38%',
  ]);
});
