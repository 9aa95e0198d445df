import {METRES, readAmount} from '../../../src/formats/csv/amounts';
import {dateIn, readDate, readStart} from '../../../src/formats/csv/dates';
import {readDuration} from '../../../src/formats/csv/durations';

const IN_MINUTES = {smallUnit: 'min', unit: 'min', hoursBelow: 25};

test.each(
  '2026-03-13|2026/3/13|2026.03.13.|20260313|13.03.2026|13/3/26|13 Mar 2026|13-Mar-26|March 13, 2026|Friday, 13th of March 2026|13. März 2026|46094|2026-03-13T17:30:00Z|２０２６－０３－１３'.split(
    '|',
  ),
)('reads the date %s', cell => {
  expect(dateIn(readDate(cell), 'dmy')).toEqual({
    year: 2026,
    month: 3,
    day: 13,
  });
});

test.each([
  '13/03',
  'yesterday',
  '45',
  '2026-03-13 25:00',
  '31 Feb 2026',
  '13 Foo 2026',
])('finds no date in %s', cell => {
  const date = readDate(cell);
  expect(date && dateIn(date, 'dmy')).toBeNull();
});

test.each(
  Object.entries({
    '17:30': 17.5,
    '17.30': 17.5,
    '17h30': 17.5,
    '1730': 17.5,
    '930': 9.5,
    '17': 17,
    '5:30 PM': 17.5,
    '12:30 am': 0.5,
    '12 p.m.': 12,
    '09:00:00': 9,
    '9-10': 9,
    '11:30-1:00': 11.5,
    '11.30 to 1 pm': 11.5,
    '17:30–18:15': 17.5,
    '0.729166667': 17.5,
  }),
)('reads the time %s', (cell, hours) => {
  expect(readStart(cell)).toEqual({seconds: hours * 3600, utcOffsetMin: null});
});

test('tells a zone from the end of a range', () => {
  expect(readStart('17:30-05:00')).toEqual({
    seconds: 63_000,
    utcOffsetMin: -300,
  });
});

test.each(
  '90|90,0|9e1|90 min|1:30|01:30:00|1,5 h|1.5 hours|1h30|1½ hrs|1 1/2 hours|1 hour and 30 minutes|1 h 30 min|1hr 30mins|5,400 s|90:00 min'.split(
    '|',
  ),
)('reads %s as an hour and a half', cell => {
  expect(readDuration(cell, IN_MINUTES)).toBe(5400);
});

test.each(['-5', '1:75', 'about 45', '45 km', '1,200', '30-45'])(
  'finds no duration in %s',
  cell => {
    expect(readDuration(cell, IN_MINUTES)).toBeNaN();
  },
);

test.each([
  ['12,5', 'km', 12_500],
  ['12,500', 'km', 12_500],
  ['12,500', 'm', 12_500],
  ['12 500,5', 'm', 12_500.5],
  ['10', 'mi', 16_093.44],
  ['10 miles', 'km', 16_093.44],
  ['800 m', 'km', 800],
  ['5 min', 'km', NaN],
  ['Infinity', 'km', NaN],
])('reads the distance %s in a column of %s', (cell, unit, metres) => {
  expect(readAmount(cell, METRES, unit)).toBe(metres);
});
