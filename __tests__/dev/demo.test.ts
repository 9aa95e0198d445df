import {mean} from 'simple-statistics';
import {logOf, OWN_HORSES, PUPILS_HORSES} from '../../dev/demo/horses';
import {goalSchema} from '../../src/training/records/goal';
import {horseSchema} from '../../src/training/records/horse';
import {planSchema} from '../../src/training/records/plan';
import {sessionSchema} from '../../src/training/records/session';

const NOW = new Date(2027, 0, 6, 8, 10).getTime();
const logs = [...OWN_HORSES, ...PUPILS_HORSES.slice(-3)].map(horse =>
  logOf(horse, 'rider', NOW),
);

test('every demo record is one that the app could have saved', () => {
  const faults = logs.flatMap(({horse, sessions, goals, plans}) =>
    [
      horseSchema.safeParse(horse),
      ...sessions.map(session => sessionSchema.safeParse(session)),
      ...goals.map(goal => goalSchema.safeParse(goal)),
      ...plans.map(plan => planSchema.safeParse(plan)),
    ].flatMap(({error}) => error?.issues ?? []),
  );
  expect(faults).toEqual([]);
});

test('no demo session ends in the future', () => {
  const ends = logs.flatMap(({sessions}) =>
    sessions.map(({startAt, durationSec}) => startAt + durationSec * 1000),
  );
  expect(Math.max(...ends)).toBeLessThan(NOW);
});

test("the demo horse's V140 rises and its recovery pulse falls over the season", () => {
  const sets = logs[0].sessions.filter(
    ({discipline}) => discipline === 'eventing',
  );
  const change = figure =>
    mean(sets.slice(-4).map(session => session[figure])) -
    mean(sets.slice(0, 4).map(session => session[figure]));

  expect(sets.map(({v140Kmh}) => v140Kmh)).not.toContain(null);
  expect(change('v140Kmh')).toBeCloseTo(2.1, 0);
  expect(change('recoveryHr')).toBeLessThan(-3);
});
