import {startingAt, startTimeOf} from '../../../src/training/days';
import {
  blankSession,
  ratingsWithin,
  sessionEntryOf,
  sessionEntrySchema,
} from '../../../src/training/entries/sessionEntry';
import {aSession} from '../../support/records';
import {inEveryTimeZone, inTimeZone} from '../../support/timeZones';

const local = wallClock => new Date(wallClock).getTime();
const NOON = '2026-09-16T12:00';

const blank = (now = NOON, day = undefined) =>
  blankSession(
    {
      id: 'new',
      horseId: 'storm',
      ownerId: 'rider',
      discipline: 'dressage',
      durationSec: 2700,
    },
    local(now),
    day,
  );

const enter = (changes, {stored = blank(), units = 'km'} = {}) =>
  sessionEntrySchema(stored, units, () => local(NOON)).safeParse({
    ...sessionEntryOf(stored, units),
    effort: 6,
    ...changes,
  });

const faults = changes =>
  Object.fromEntries(
    enter(changes)
      .error.issues.map(({path, message}) => [path[0], message])
      .reverse(),
  );

inEveryTimeZone(() => {
  test('a new entry has just ended, with no effort and no ratings', () => {
    expect(sessionEntryOf(blank('2026-09-16T12:03'), 'km')).toMatchObject({
      day: '2026-09-16',
      time: '11:15',
      durationSec: {hours: '0', minutes: '45'},
      effort: null,
      ratings: {},
    });
  });

  test('a new entry just after midnight is still today', () => {
    const session = blank('2026-09-14T00:10');
    expect([session.day, startTimeOf(session)]).toEqual([
      '2026-09-14',
      '00:00',
    ]);
  });

  test("a new entry takes a past plan's day, and never a future one", () => {
    expect(blank(NOON, '2026-03-01').day).toBe('2026-03-01');
    expect(blank(NOON, '2026-09-20').day).toBe('2026-09-16');
  });

  test('tomorrow and a start later today are both in the future', () => {
    expect(faults({day: '2026-09-17'})).toEqual({
      day: 'The date cannot be in the future.',
    });
    expect(faults({time: '12:01'})).toEqual({
      time: 'The start cannot be in the future.',
    });
    expect(enter({time: '12:00'}).data.startAt).toBe(local(NOON));
  });

  test('a late start belongs to the day that was typed', () => {
    expect(enter({day: '2026-09-13', time: '23:55'}).data).toMatchObject({
      day: '2026-09-13',
      startAt: local('2026-09-13T23:55'),
    });
  });
});

describe('in Stockholm', () => {
  inTimeZone('Europe/Stockholm');

  test('a date across a clock change takes the offset of that date', () => {
    expect(enter({day: '2026-01-10', time: '10:00'}).data).toMatchObject({
      startAt: Date.parse('2026-01-10T09:00Z'),
      utcOffsetMin: 60,
    });
  });

  test('a session ridden abroad is edited on its own clock', () => {
    const stored = aSession(startingAt(Date.parse('2026-09-01T23:00Z'), 600));
    expect(enter({time: '08:00'}, {stored}).data).toMatchObject({
      day: '2026-09-02',
      startAt: Date.parse('2026-09-01T22:00Z'),
      utcOffsetMin: 600,
    });
  });
});

test.each([
  ['0', '45', 2700],
  ['', '90', 5400],
  ['1,5', '', 5400],
  ['0', '1', 60],
  ['24', '0', 86400],
])('%j h and %j min are %d s', (hours, minutes, seconds) => {
  expect(enter({durationSec: {hours, minutes}}).data.durationSec).toBe(seconds);
});

test.each([
  ['', ''],
  ['0', '0.5'],
  ['24', '1'],
  ['2', '-30'],
  ['one', '0'],
])('%j h and %j min are refused', (hours, minutes) => {
  expect(faults({durationSec: {hours, minutes}})).toEqual({
    durationSec: 'A session lasts from 1 min to 24 h.',
  });
});

test("a distance is typed in the rider's unit, with a comma or a point", () => {
  expect(enter({distanceM: '12,5'}).data.distanceM).toBe(12500);
  expect(enter({distanceM: ' 7.5 '}).data).toMatchObject({
    distanceM: 7500,
    avgSpeedKmh: 10,
  });
  expect(enter({distanceM: '10'}, {units: 'mi'}).data.distanceM).toBe(16093.44);
  expect(enter({distanceM: ''}).data).toMatchObject({
    distanceM: null,
    avgSpeedKmh: null,
  });
});

test('every fault is reported at once, each on its field', () => {
  expect(
    faults({
      day: '',
      time: '',
      effort: null,
      distanceM: '12 km',
      notes: 'x'.repeat(1001),
    }),
  ).toMatchObject({
    day: 'Choose a date.',
    time: 'Choose a start time.',
    effort: 'Set how hard the horse worked.',
    distanceM: 'Enter a distance from 0 to 2,000 km (1,242 mi).',
    notes: 'Use at most 1000 characters.',
  });
});

test('editing the notes of a recorded ride rounds none of its figures', () => {
  const stored = aSession({
    startAt: Date.parse('2026-09-14T10:00:37Z'),
    durationSec: 3217,
    distanceM: 12345.678,
    avgSpeedKmh: 13.8,
  });
  expect(enter({notes: 'Fresh. '}, {stored, units: 'mi'}).data).toEqual({
    ...stored,
    notes: 'Fresh.',
  });
});

test('another discipline keeps only the ratings that it shares', () => {
  expect(ratingsWithin({rhythm: 4, contact: 2}, 'jumping')).toEqual({
    rhythm: 4,
  });
});
