import {
  daysBetween,
  shiftDay,
  startingAt,
  startTimeOf,
  weekOf,
} from '../../src/training/days';
import {inEveryTimeZone} from '../support/timeZones';

inEveryTimeZone(() => {
  test('1 January 2027 is in the last week of 2026', () => {
    expect(weekOf('2027-01-01')).toEqual({
      from: '2026-12-28',
      to: '2027-01-03',
    });
    expect(weekOf('2027-01-04').from).toBe('2027-01-04');
  });

  test('no clock change skips or repeats a day', () => {
    const year = Array.from({length: 366}, (_, days) =>
      shiftDay('2026-01-01', days),
    );
    expect(new Set(year).size).toBe(366);
    expect(year.at(-1)).toBe('2027-01-01');
    expect(daysBetween('2026-01-01', '2026-07-01')).toBe(181);
  });

  test('a session keeps its own date and time wherever it is read', () => {
    const start = startingAt(Date.parse('2026-09-13T22:30Z'), 120);
    expect([start.day, startTimeOf(start)]).toEqual(['2026-09-14', '00:30']);
  });
});
