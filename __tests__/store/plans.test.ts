import {
  deletePlans,
  getPlanInSeries,
  linkPlan,
  movePlan,
  reopenPlan,
  savePlan,
  skipPlans,
} from '../../src/store/planChanges';
import {getLinkableSessions, getPlans} from '../../src/store/plans';
import {sessions} from '../../src/store/schema/records';
import {outbox} from '../../src/store/schema/sync';
import {deleteSessions} from '../../src/store/sessions';
import {planState} from '../../src/training/schedule/planState';
import {aPlan} from '../support/records';
import {storeWith} from '../support/stores';
import {inEveryTimeZone} from '../support/timeZones';

const plansOf = store =>
  store.read(db =>
    getPlans(db, 'storm', {from: '2000-01-01', to: '2100-01-01'}),
  );
const statesOf = async (store, today = '2026-09-14') =>
  (await plansOf(store)).map(plan => planState(plan, today));
const daysOf = async store => (await plansOf(store)).map(({day}) => day);

const withSeries = async (day, weeks) => {
  const store = await storeWith({sessions: [{id: 'ride'}]});
  await store.write(db =>
    savePlan(db, aPlan({id: 'first', day}), {
      repeat: {seriesId: 'series', weeks},
    }),
  );
  return store;
};

test('training is overdue from the day after, and a rest day never is', async () => {
  const store = await storeWith({
    plans: [
      {id: 'a'},
      {id: 'b', kind: 'rest', discipline: null, plannedMin: 0},
    ],
  });
  expect(await statesOf(store, '2026-09-14')).toEqual(['planned', 'noted']);
  expect(await statesOf(store, '2026-09-15')).toEqual(['overdue', 'noted']);
});

test('a plan can be skipped, planned again and moved, and each change is queued for upload', async () => {
  const store = await storeWith({plans: [{id: 'a'}]});
  const after = async change => {
    await store.write(db => db.delete(outbox));
    await store.write(change);
    expect(await store.read(db => db.select().from(outbox))).toMatchObject([
      {type: 'plan', id: 'a'},
    ]);
    return statesOf(store, '2026-09-16');
  };
  expect(await after(db => skipPlans(db, ['a']))).toEqual(['skipped']);
  expect(await after(db => reopenPlan(db, 'a'))).toEqual(['overdue']);
  expect(await after(db => skipPlans(db, ['a']))).toEqual(['skipped']);
  expect(await after(db => movePlan(db, 'a', '2026-09-17'))).toEqual([
    'planned',
  ]);
});

describe('done', () => {
  const linked = async () => {
    const store = await storeWith({
      plans: [{id: 'a'}, {id: 'b'}],
      sessions: [{id: 'ride'}],
    });
    await store.write(db => linkPlan(db, 'a', 'ride'));
    return store;
  };

  test('a session fulfils one plan', async () => {
    const store = await linked();
    expect(await statesOf(store)).toEqual(['done', 'planned']);
    await store.write(db => linkPlan(db, 'b', 'ride'));
    expect(await statesOf(store)).toEqual(['planned', 'done']);
  });

  test.each([
    ['here', db => deleteSessions(db, [{id: 'ride', horseId: 'storm'}])],
    ['on a phone that knew of no link', db => db.delete(sessions)],
  ])('the plan reopens when its session is deleted %s', async (_, deletion) => {
    const store = await linked();
    await store.write(deletion);
    expect(await statesOf(store)).toEqual(['planned', 'planned']);
  });

  test('an edit keeps the link, unless the plan is no longer training', async () => {
    const store = await linked();
    await store.write(db => savePlan(db, aPlan({id: 'a', note: 'Poles'})));
    expect((await plansOf(store))[0]).toMatchObject({
      note: 'Poles',
      session: {id: 'ride'},
    });
    await store.write(db =>
      savePlan(
        db,
        aPlan({id: 'a', kind: 'vet', discipline: null, plannedMin: 0}),
      ),
    );
    expect((await plansOf(store))[0]).toMatchObject({
      status: 'planned',
      sessionId: null,
    });
  });

  test("the sessions offered are the horse's own, within six days, that fulfil no plan", async () => {
    const store = await storeWith({
      plans: [{status: 'done', sessionId: 'taken'}],
      sessions: [
        {id: 'taken'},
        {id: 'other horse', horseId: 'gale'},
        {id: 'a week before', day: '2026-09-07'},
        {id: 'six days after', day: '2026-09-20'},
        {id: 'the day before', day: '2026-09-13'},
      ],
    });
    const offered = await store.read(db => getLinkableSessions(db, aPlan()));
    expect(offered.map(({id}) => id)).toEqual([
      'the day before',
      'six days after',
    ]);
  });
});

inEveryTimeZone(() => {
  test.each([
    [['2026-12-24', '2026-12-31', '2027-01-07']],
    [['2026-10-18', '2026-10-25', '2026-11-01', '2026-11-08']],
    [['2026-08-30', '2026-09-06', '2026-09-13']],
    [['2026-03-23', '2026-03-30', '2026-04-06']],
  ])('a weekly series keeps its weekday: %j', async days => {
    expect(await daysOf(await withSeries(days[0], days.length))).toEqual(days);
  });
});

test('saving a series twice adds nothing', async () => {
  const store = await withSeries('2026-09-14', 52);
  await store.write(db =>
    savePlan(db, aPlan({id: 'first'}), {
      repeat: {seriesId: 'series', weeks: 52},
    }),
  );
  expect(await plansOf(store)).toHaveLength(52);
});

test('an edit reaches the later plans of a series only when asked, and never those done', async () => {
  const store = await withSeries('2026-09-14', 4);
  const [, second, third] = await plansOf(store);
  await store.write(db => linkPlan(db, third.id, 'ride'));
  await store.write(db => savePlan(db, {...second, plannedMin: 30}));
  expect((await plansOf(store)).map(plan => plan.plannedMin)).toEqual([
    45, 30, 45, 45,
  ]);
  await store.write(db =>
    savePlan(
      db,
      {...second, day: '2026-09-23', plannedMin: 60},
      {laterToo: true},
    ),
  );
  expect(
    (await plansOf(store)).map(plan => [plan.day, plan.plannedMin]),
  ).toEqual([
    ['2026-09-14', 45],
    ['2026-09-23', 60],
    ['2026-09-28', 45],
    ['2026-10-07', 60],
  ]);
});

test('ending a series keeps the earlier plans and those of no series', async () => {
  const store = await withSeries('2026-09-14', 4);
  await store.write(async db => {
    await savePlan(db, aPlan({day: '2026-09-29'}));
    const {plan, later} = await getPlanInSeries(db, 'series-1');
    await deletePlans(db, [plan, ...later]);
  });
  expect(await daysOf(store)).toEqual(['2026-09-14', '2026-09-29']);
});
