import {
  showDay,
  showDayRange,
  showDistance,
  showDuration,
  showFineDuration,
  showHours,
  showMetresAMinute,
  showPercent,
  showSpeed,
  showStopwatch,
} from '../../src/training/readouts';

test('times', () => {
  expect([2700, 3600, 4000].map(showHours)).toEqual([
    '0.75 h',
    '1 h',
    '1.11 h',
  ]);
  expect([60, 3590, 5160].map(showDuration)).toEqual([
    '1 min',
    '1 h',
    '1 h 26 min',
  ]);
  expect([5.9, 245, 36005].map(showStopwatch)).toEqual([
    '0:05',
    '4:05',
    '10:00:05',
  ]);
});

test("distances and speeds are in the rider's unit", () => {
  expect([
    showDistance(3001, 'km'),
    showDistance(16093, 'mi'),
    showDistance(null, 'km'),
  ]).toEqual(['3.0 km', '10.0 mi', '–']);
  expect([showSpeed(9, 'km'), showSpeed(16.1, 'mi')]).toEqual([
    '9.0 km/h',
    '10.0 mph',
  ]);
});

test('a date names its year only when that is not this one', () => {
  const today = '2027-01-07';
  expect(
    ['2027-01-06', '2027-01-04', '2026-12-31'].map(day => showDay(day, today)),
  ).toEqual(['Yesterday', 'Mon 4 Jan', 'Thu 31 Dec 2026']);
  expect(showDayRange({from: '2027-01-04', to: '2027-01-10'}, today)).toBe(
    '4 – 10 Jan',
  );
  expect(showDayRange({from: '2026-12-28', to: '2027-01-03'}, today)).toBe(
    '28 Dec 2026 – 3 Jan 2027',
  );
});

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
