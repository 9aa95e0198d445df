import {saveRecords} from '../../../src/store/records';
import {getFitnessRecords} from '../../../src/store/reports/fitness';
import {aSession} from '../../support/records';
import {storeWithHorse} from '../../support/stores';

const TODAY = '2026-11-04';

const recordsAfter = async sessions => {
  const store = await storeWithHorse();
  await store.write(db => saveRecords(db, 'session', sessions.map(aSession)));
  return store.read(db => getFitnessRecords(db, 'storm', TODAY));
};

test('a new horse has no season and no history', async () => {
  expect(await recordsAfter([])).toEqual({
    season: [],
    recent: [],
    firstDay: null,
  });
});

test("the season is one horse's measured rides of 26 weeks, and load reads 35 days", async () => {
  const {season, recent, firstDay} = await recordsAfter([
    {day: TODAY, recoveryHr: 60},
    {day: '2026-10-01'},
    {day: '2026-09-30'},
    {day: '2026-05-07', v140Kmh: 21},
    {day: '2026-05-06', v140Kmh: 20},
    {day: '2020-01-01', horseId: 'other'},
    {day: TODAY, horseId: 'other', v140Kmh: 30},
  ]);
  expect(season).toEqual([
    {day: '2026-05-07', v140Kmh: 21, v200Kmh: null, recoveryHr: null},
    {day: TODAY, v140Kmh: null, v200Kmh: null, recoveryHr: 60},
  ]);
  expect(recent.map(({day}) => day).sort()).toEqual(['2026-10-01', TODAY]);
  expect(firstDay).toBe('2026-05-06');
});
