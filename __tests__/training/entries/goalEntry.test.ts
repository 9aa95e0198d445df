import {
  BLANK_GOAL_ENTRY,
  goalEntryOf,
  goalEntrySchema,
} from '../../../src/training/entries/goalEntry';
import {aGoal} from '../../support/records';

const TODAY = '2027-01-02';
const BASE = {
  id: 'goal',
  horseId: 'storm',
  ownerId: 'rider',
  archived: false,
  updatedAt: 0,
};

const check = (changes, units = 'km') =>
  goalEntrySchema(BASE, units, TODAY).safeParse({
    ...BLANK_GOAL_ENTRY,
    target: '3',
    ...changes,
  });

test.each([
  [{type: 'sessionsPerWeek', period: 'total'}, 'week', '2026-12-28'],
  [{type: 'hoursPerWeek', period: 'month'}, 'week', '2026-12-28'],
  [{type: 'distanceKm'}, 'month', '2027-01-01'],
  [{type: 'distanceKm', period: 'total'}, 'total', TODAY],
  [{type: 'aspectScore'}, 'total', TODAY],
  [{startDay: '2026-05-05'}, 'week', '2026-05-05'],
])('%j counts by the %s from %s', (changes, period, startDay) => {
  expect(check(changes).data).toMatchObject({period, startDay});
});

test("a distance is typed in the rider's unit, with a point or a comma, and stored in km", () => {
  expect(check({type: 'distanceKm', target: '12,5'}).data.target).toBe(12.5);
  expect(
    check({type: 'distanceKm', target: '12.5'}, 'mi').data.target,
  ).toBeCloseTo(20.1168, 9);
  expect(check({type: 'hoursPerWeek', target: '2,5'}, 'mi').data.target).toBe(
    2.5,
  );
});

test('saving an untouched goal in another unit changes nothing', () => {
  const goal = aGoal({type: 'distanceKm', period: 'total', target: 100});
  const entry = goalEntryOf(goal, 'mi');
  expect(entry.target).toBe('62.14');
  expect(goalEntrySchema(goal, 'mi', TODAY).parse(entry)).toEqual(goal);
});

test('the aspect and the discipline always fit each other', () => {
  const score = {type: 'aspectScore', discipline: 'jumping'};
  expect(check(score).data).toMatchObject({
    aspect: 'approach',
    discipline: 'jumping',
  });
  expect(check({...score, aspect: 'calmness'}).data).toMatchObject({
    aspect: 'calmness',
    discipline: null,
  });
  expect(check({aspect: 'calmness'}).data.aspect).toBeNull();
});

test.each([
  [{target: ''}, 'target', 'Enter a target above 0.'],
  [{target: '0'}, 'target', 'Enter a target above 0.'],
  [{target: 'three'}, 'target', 'Enter a target above 0.'],
  [{target: '2.5'}, 'target', 'Enter a whole number of sessions.'],
  [
    {type: 'hoursPerWeek', target: '169'},
    'target',
    'A week has only 168 hours.',
  ],
  [
    {type: 'aspectScore', target: '0.5'},
    'target',
    'Enter a score from 1 to 5.',
  ],
  [
    {type: 'aspectScore', target: '5.1'},
    'target',
    'Enter a score from 1 to 5.',
  ],
  [{startDay: ''}, 'startDay', 'Choose a date.'],
  [
    {startDay: '0202-01-01'},
    'startDay',
    'Choose a start in the year 2000 or later.',
  ],
  [{deadline: ''}, 'deadline', 'Choose a date.'],
  [
    {deadline: '2026-12-27'},
    'deadline',
    'The deadline cannot be before the start.',
  ],
])('%j is refused', (changes, field, message) => {
  expect(check(changes).error.issues[0]).toMatchObject({
    path: [field],
    message,
  });
});
