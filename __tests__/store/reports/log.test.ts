import {saveRecords} from '../../../src/store/records';
import {getLogPage} from '../../../src/store/reports/log';
import {watchLog} from '../../../src/store/reports/watchLog';
import {deleteSessions} from '../../../src/store/sessions';
import {shiftDay} from '../../../src/training/days';
import {aSession} from '../../support/records';
import {storeWithHorse} from '../../support/stores';

const ALL = {horseIds: ['storm'], discipline: null, days: null, search: ''};

const storeWith = async sessions => {
  const store = await storeWithHorse();
  await store.write(db => saveRecords(db, 'session', sessions));
  return store;
};

const firstPage = (store, filter) =>
  store.read(db => getLogPage(db, {...ALL, ...filter}, {}));
const notesFound = async (store, filter) =>
  (await firstPage(store, filter)).sessions.map(({notes}) => notes);

test('filters by horse, discipline and dates, both ends included', async () => {
  const store = await storeWith([
    aSession({notes: 'a', day: '2026-09-01'}),
    aSession({notes: 'b', day: '2026-09-02', discipline: 'jumping'}),
    aSession({notes: 'c', day: '2026-09-03', horseId: 'bris'}),
    aSession({notes: 'd', day: '2026-09-04'}),
  ]);
  expect(await notesFound(store, {})).toEqual(['d', 'b', 'a']);
  expect(await notesFound(store, {horseIds: ['storm', 'bris']})).toEqual([
    'd',
    'c',
    'b',
    'a',
  ]);
  expect(await notesFound(store, {discipline: 'jumping'})).toEqual(['b']);
  expect(
    await notesFound(store, {days: {from: '2026-09-02', to: '2026-09-04'}}),
  ).toEqual(['d', 'b']);
});

test.each([
  ['ÖVER', ['Lugn över bron']],
  ['  bron lugn ', ['Lugn över bron']],
  ['100%', ['Gave 100%']],
  ['%', ['Gave 100%']],
  ['_', []],
  ['*', ['CCI2* [wet] ^ why?']],
  ['[wet] ^ ?', ['CCI2* [wet] ^ why?']],
  ["' or 1=1 --", []],
  ['🐴', ['Good 🐴']],
])(
  'searching for %j takes it as plain text, in any case',
  async (search, found) => {
    const store = await storeWith(
      ['Lugn över bron', 'Gave 100%', 'CCI2* [wet] ^ why?', 'Good 🐴'].map(
        notes => aSession({notes}),
      ),
    );
    expect(await notesFound(store, {search})).toEqual(found);
  },
);

test('a week runs from Monday to Sunday, and its total reaches past the page', async () => {
  const store = await storeWith([
    aSession({day: '2027-01-04', distanceM: 5000}),
    ...Array.from({length: 40}, () => aSession({day: '2027-01-03'})),
    aSession({day: '2026-12-28'}),
    aSession({day: '2026-12-27'}),
  ]);
  expect((await firstPage(store)).weeks).toEqual([
    {monday: '2027-01-04', sessions: 1, durationSec: 2700, distanceM: 5000},
    {monday: '2026-12-28', sessions: 41, durationSec: 110700, distanceM: null},
  ]);
});

test('pages neither skip nor repeat a session while others come and go', async () => {
  const season = Array.from({length: 70}, (_, index) =>
    aSession({day: shiftDay('2026-09-14', -Math.floor(index / 4))}),
  );
  const store = await storeWith(season);
  let shown;
  const watch = watchLog(
    store,
    ALL,
    pages => (shown = pages.flatMap(page => page.sessions)),
    error => (shown = error),
  );
  const settled = () => store.read(async () => shown.length);
  const scroll = () => {
    watch.more();
    watch.more();
    return settled();
  };

  expect([await settled(), await scroll()]).toEqual([30, 60]);
  const added = [aSession({day: '2026-09-15'}), aSession({day: '2026-09-05'})];
  await store.write(db => saveRecords(db, 'session', added));
  await store.write(db => deleteSessions(db, season.slice(20, 35)));
  await scroll();

  expect(shown.map(({id}) => id).sort()).toEqual(
    [...season.slice(0, 20), ...season.slice(35), ...added]
      .map(({id}) => id)
      .sort(),
  );
});
