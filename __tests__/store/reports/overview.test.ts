import {memorySqlFile} from '../../../dev/node/sqlFiles';
import {saveRecords} from '../../../src/store/records';
import {getWorkload} from '../../../src/store/reports/insights';
import {getOverview} from '../../../src/store/reports/overview';
import {openStore} from '../../../src/store/sqlite/openStore';
import {aGoal, aHorse} from '../../support/records';
import {storeWith} from '../../support/stores';
import {inEveryTimeZone} from '../../support/timeZones';

const TODAY = '2027-01-01';
const NO_TRAINING = {discipline: null, plannedMin: 0};

const overviewOf = async records =>
  (await storeWith(records)).read(db => getOverview(db, 'storm', TODAY));

test("a new horse has no last day, whatever another horse's log holds", async () => {
  expect(
    await overviewOf({sessions: [{horseId: 'gale', day: TODAY}]}),
  ).toMatchObject({
    lastDay: null,
    totals: {sessions: 0},
    target: null,
  });
});

inEveryTimeZone(() => {
  test('this week runs from Monday to Sunday across a year end', async () => {
    const {totals} = await overviewOf({
      sessions: [
        {day: '2026-12-27'},
        {day: '2026-12-28', distanceM: 8000},
        {day: TODAY, distanceM: 4500},
        {day: TODAY},
      ],
    });
    expect(totals).toEqual({
      sessions: 3,
      trainingDays: 2,
      durationSec: 8100,
      distanceM: 12_500,
    });
  });
});

test('the week is held against a goal of hours, or else the training planned, or else last week', async () => {
  const sessions = [{day: '2026-12-21'}];
  const plans = [
    {day: '2026-12-28', plannedMin: 30},
    {day: '2027-01-03', plannedMin: 60},
    {day: TODAY, status: 'skipped'},
    {day: TODAY, kind: 'farrier', ...NO_TRAINING},
    {day: '2027-01-04'},
  ];
  const goals = [
    {type: 'hoursPerWeek', target: 4},
    {type: 'hoursPerWeek', target: 9, discipline: 'hacking'},
  ];
  const targetOf = async records => (await overviewOf(records)).target;
  expect(await targetOf({sessions, plans, goals})).toEqual({
    basis: 'goal',
    seconds: 14_400,
  });
  expect(await targetOf({sessions, plans})).toEqual({
    basis: 'plan',
    seconds: 5400,
  });
  expect(await targetOf({sessions})).toEqual({
    basis: 'lastWeek',
    seconds: 2700,
  });
});

test('the next three open plans are listed, and four weeks of overdue ones counted', async () => {
  const {nextPlans, overduePlans} = await overviewOf({
    sessions: [{id: 'ride'}],
    plans: [
      {day: '2026-12-03'},
      {day: '2026-12-04'},
      {day: '2026-12-31'},
      {day: '2026-12-31', kind: 'rest', ...NO_TRAINING},
      {day: TODAY, status: 'done', sessionId: 'ride'},
      {day: TODAY, status: 'skipped'},
      {id: 'today', day: TODAY},
      {id: 'vet', day: '2027-01-02', kind: 'vet', ...NO_TRAINING},
      {id: 'spring', day: '2027-04-01'},
      {id: 'summer', day: '2027-07-01'},
    ],
  });
  expect(nextPlans.map(({id}) => id)).toEqual(['today', 'vet', 'spring']);
  expect(overduePlans).toBe(2);
});

test('Horse Home and Insights scan no table, and an old goal reads only an index', async () => {
  const file = await memorySqlFile();
  const reads = [];
  const watched = {
    execute: (sql, params) => file.execute(sql, params),
    executeRaw: (sql, params) => {
      reads.push([sql, params]);
      return file.executeRaw(sql, params);
    },
  };
  const store = await openStore(async () => watched, 'rider');
  const old = {type: 'distanceKm', period: 'total', startDay: '2017-01-01'};
  await store.write(db =>
    saveRecords(db, 'goal', [
      aGoal(old),
      aGoal({...old, discipline: 'endurance'}),
    ]),
  );
  reads.length = 0;
  await store.read(db => getOverview(db, 'storm', TODAY));
  await store.read(db => getWorkload(db, 'storm', aHorse(), TODAY));

  const steps = [];
  for (const [sql, params] of reads) {
    const {rawRows} = await file.executeRaw(
      `explain query plan ${sql}`,
      params,
    );
    steps.push(...rawRows.map(row => row[3]));
  }
  expect(
    steps.filter(step => /^SCAN (sessions|plans|goals)/.test(step)),
  ).toEqual([]);
  expect(steps.filter(step => /sessions.*day>.*LEFT-JOIN/.test(step))).toEqual([
    expect.stringContaining('COVERING INDEX'),
    expect.stringContaining('COVERING INDEX'),
  ]);
});
