import {
  getGoalRecord,
  getRunningGoals,
  getTrackedGoals,
} from '../../src/store/goals';
import {deleteSessions, saveSession} from '../../src/store/sessions';
import {aSession} from '../support/records';
import {storeWith} from '../support/stores';
import {inEveryTimeZone} from '../support/timeZones';

const on = (...days) => days.map(day => ({day}));

/** Gives how the goal stands on any day. */
const follow = async (goalChanges, sessions) => {
  const store = await storeWith({goals: [goalChanges], sessions});
  return today =>
    store.read(async db => {
      const [{goal, progress}] = await getTrackedGoals(db, 'storm', today);
      return [
        progress.status,
        progress.value,
        await getGoalRecord(db, goal, today),
      ];
    });
};

inEveryTimeZone(() => {
  test('a weekly goal is achieved in the ISO week that meets it, starts again and keeps its record', async () => {
    const standing = await follow(
      {target: 2, startDay: '2026-12-21'},
      on('2026-12-27', '2026-12-28', '2027-01-03'),
    );
    expect(await standing('2026-12-27')).toEqual(['active', 1, null]);
    expect(await standing('2027-01-03')).toEqual([
      'achieved',
      2,
      {met: 1, of: 2},
    ]);
    expect(await standing('2027-01-04')).toEqual([
      'active',
      0,
      {met: 1, of: 2},
    ]);
    expect(await standing('2027-01-11')).toEqual([
      'active',
      0,
      {met: 1, of: 3},
    ]);
  });

  test('no week is lost or counted twice over a year of clock changes', async () => {
    const sundaysOfChange = on(
      '2026-03-08',
      '2026-03-29',
      '2026-04-05',
      '2026-09-06',
      '2026-09-27',
      '2026-10-25',
      '2026-11-01',
    );
    const standing = await follow(
      {type: 'hoursPerWeek', target: 0.75, startDay: '2025-12-29'},
      sundaysOfChange,
    );
    expect(await standing('2026-09-06')).toEqual([
      'achieved',
      0.75,
      {met: 4, of: 36},
    ]);
    expect(await standing('2026-09-07')).toEqual([
      'active',
      0,
      {met: 4, of: 36},
    ]);
    expect(await standing('2027-01-04')).toEqual([
      'active',
      0,
      {met: 7, of: 53},
    ]);
  });

  test('a monthly goal follows calendar months, short ones too', async () => {
    const standing = await follow(
      {type: 'distanceKm', period: 'month', target: 20, startDay: '2027-12-01'},
      [
        {day: '2027-12-31', distanceM: 15_000},
        {day: '2028-01-01', distanceM: 15_000},
        {day: '2028-02-01', distanceM: 10_000},
        {day: '2028-02-29', distanceM: 10_000},
        {day: '2028-03-01', distanceM: 2500},
        {day: '2028-03-02'},
      ],
    );
    expect(await standing('2028-02-29')).toEqual([
      'achieved',
      20,
      {met: 1, of: 3},
    ]);
    expect(await standing('2028-03-31')).toEqual([
      'active',
      2.5,
      {met: 1, of: 3},
    ]);
  });

  test('a total counts from its start through the whole day of its deadline', async () => {
    const total = {
      type: 'distanceKm',
      period: 'total',
      startDay: '2026-06-01',
      deadline: '2026-12-31',
    };
    const rides = on(
      '2026-05-31',
      '2026-06-01',
      '2026-12-31',
      '2027-01-01',
    ).map(ride => ({...ride, distanceM: 40_000}));
    const missed = await follow({...total, target: 100}, rides);
    expect(await missed('2026-12-31')).toEqual(['active', 80, null]);
    expect(await missed('2027-01-01')).toEqual(['expired', 80, null]);
    const met = await follow({...total, target: 80}, rides);
    expect(await met('2030-01-01')).toEqual(['achieved', 80, null]);
  });
});

test('a weekly goal stops at its deadline, as its last week stood', async () => {
  const standing = await follow(
    {target: 1, startDay: '2026-09-15', deadline: '2026-09-30'},
    on('2026-09-14', '2026-09-22', '2026-10-01'),
  );
  expect(await standing('2026-12-01')).toEqual(['expired', 0, {met: 1, of: 3}]);
});

test("a goal counts only its horse's sessions, in its discipline", async () => {
  const standing = await follow({discipline: 'jumping'}, [
    {discipline: 'jumping'},
    {discipline: 'dressage'},
    {discipline: 'jumping', horseId: 'gale'},
  ]);
  expect(await standing('2026-09-14')).toEqual(['active', 1, null]);
});

describe('a score goal', () => {
  const goal = {
    type: 'aspectScore',
    aspect: 'take-off',
    period: 'total',
    target: 4,
  };
  const rated = [
    ['2026-08-01', 5],
    ['2026-09-15', 3],
    ['2026-09-22', 4],
    ['2026-10-06', 4],
  ].map(([day, score]) => ({
    day,
    discipline: 'jumping',
    ratings: {'take-off': score, approach: 1},
  }));

  test('uses the Insights mean, which a new day can change', async () => {
    const standing = await follow(goal, [...rated, {day: '2026-09-16'}]);
    expect(await standing('2026-09-21')).toEqual(['active', null, null]);
    expect(await standing('2026-09-25')).toEqual(['achieved', 4, null]);
    expect(await standing('2026-09-26')).toEqual(['active', null, null]);
    expect(await standing('2026-10-06')).toEqual(['active', 3.67, null]);
  });

  test('keeps the mean that it had at its deadline', async () => {
    const standing = await follow({...goal, deadline: '2026-09-25'}, rated);
    expect(await standing('2027-06-01')).toEqual(['achieved', 4, null]);
  });

  test('is judged at the end of each week when it is weekly', async () => {
    const standing = await follow(
      {...goal, period: 'week', target: 3.5},
      rated,
    );
    expect(await standing('2026-10-12')).toEqual([
      'achieved',
      3.67,
      {met: 2, of: 5},
    ]);
  });

  test('is not achieved before it starts', async () => {
    const standing = await follow(
      {...goal, period: 'week', startDay: '2026-11-02'},
      rated,
    );
    expect(await standing('2026-09-25')).toEqual(['upcoming', 4, null]);
  });
});

test('progress follows a save, an edit and a delete', async () => {
  const store = await storeWith({goals: [{type: 'hoursPerWeek', target: 1}]});
  const seen = [];
  store.watch(
    db => getTrackedGoals(db, 'storm', '2026-09-14'),
    ([{progress}]) => seen.push([progress.status, progress.share]),
    error => seen.push(error),
  );
  const session = aSession();
  await store.write(db => saveSession(db, session));
  await store.write(db => saveSession(db, {...session, durationSec: 5400}));
  await store.write(db => deleteSessions(db, [session]));
  expect(seen).toEqual([
    ['active', 0],
    ['active', 0.75],
    ['achieved', 1],
    ['active', 0],
  ]);
});

test('only goals that have begun, not ended and are not archived are running', async () => {
  const store = await storeWith({
    goals: [
      {id: 'archived', archived: true},
      {id: 'ended', deadline: '2026-09-15'},
      {id: 'last day', deadline: '2026-09-16'},
      {id: 'later', startDay: '2026-09-17'},
    ],
  });
  const running = await store.read(db =>
    getRunningGoals(db, 'storm', '2026-09-16'),
  );
  const all = await store.read(db =>
    getTrackedGoals(db, 'storm', '2026-09-16'),
  );
  expect(running).toMatchObject([{id: 'last day'}]);
  expect(all.map(({progress}) => progress.status)).toEqual([
    'archived',
    'expired',
    'active',
    'upcoming',
  ]);
});
