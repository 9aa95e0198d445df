import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {csvOf} from '../../../dev/files/csvFiles';
import {fitOf} from '../../../dev/files/fitFiles';
import {gpxOf, tcxOf} from '../../../dev/files/xmlFiles';
import {sqlFilesIn} from '../../../dev/node/sqlFiles';
import {saveHorse} from '../../../src/store/horses';
import {getPastImports, undoImport} from '../../../src/store/imports';
import {saveSession} from '../../../src/store/sessions';
import {openStore} from '../../../src/store/sqlite/openStore';
import {createImporter} from '../../../src/tasks/transfer/importer';
import {
  importInto,
  NOW,
  PAUSED_RIDE,
  picked,
  storedSessions,
  stretch,
} from '../../support/files';
import {aHorse, aSession} from '../../support/records';
import {storeWithHorse} from '../../support/stores';
import {inTimeZone} from '../../support/timeZones';

inTimeZone('UTC');

const ride = (...segments) => picked('ride.gpx', gpxOf({segments}));
const log = (...rows) =>
  picked(
    'log.csv',
    ['Date,Start time,Discipline,Minutes,Notes', ...rows, ''].join('\n'),
  );
const RIDE = ride(...PAUSED_RIDE.segments);

let store;
beforeEach(async () => {
  store = await storeWithHorse();
});
afterEach(() => store.close());

const addedBy = async (...files) => {
  const state = await importInto(store, files);
  const added = state.files.map(file => file.saved?.added);
  expect(state.files.map(file => file.expected?.added)).toEqual(added);
  return added;
};

test('writes nothing until saved, then adds to the chosen horse and discipline', async () => {
  const importer = createImporter(store, () => NOW);
  await importer.read([RIDE, log('2026-03-01,10:00,dressage,45,')], 'storm');
  expect(importer.get().stage).toBe('preview');
  expect(await storedSessions(store)).toEqual([]);

  await importer.save({horseId: 'storm', discipline: 'endurance'});
  expect(await storedSessions(store)).toMatchObject([
    {
      horseId: 'storm',
      discipline: 'dressage',
      source: 'manual',
      samplesRevision: null,
      unsynced: true,
    },
    {
      horseId: 'storm',
      discipline: 'endurance',
      source: 'gps',
      samplesRevision: expect.any(String),
      unsynced: true,
    },
  ]);
});

test('previews for the horse chosen last', async () => {
  await importInto(store, [RIDE]);
  const importer = createImporter(store, () => NOW);
  await importer.read([RIDE], 'storm');
  await Promise.all([importer.preview('storm'), importer.preview('comet')]);
  expect(importer.get().files[0].expected).toEqual({added: 1, repeated: 0});
});

test('a bad file stops no other, and one that is too large is not even read', async () => {
  const large = {name: 'film.gpx', size: 60e6, read: jest.fn()};
  const gone = {
    name: 'gone.fit',
    size: null,
    read: () => Promise.reject(new Error('ENOENT')),
  };
  const {files} = await importInto(store, [
    large,
    gone,
    picked('empty.gpx', ''),
    RIDE,
  ]);
  expect(files.map(file => file.refusal)).toEqual([
    'This file is too large: the limit is 50 MB.',
    expect.stringContaining('could not be opened'),
    'This file is empty.',
    undefined,
  ]);
  expect(large.read).not.toHaveBeenCalled();
  expect(await storedSessions(store)).toHaveLength(1);
});

describe('adds nothing for', () => {
  const unpaused = [
    ...stretch(4, 120),
    ...stretch(1000, 1120, t => ({lat: stretch(t - 880, t - 880)[0].lat})),
  ];

  test.each([
    ['the same file again', RIDE, RIDE],
    [
      'the same ride in another format',
      RIDE,
      picked('ride.tcx', tcxOf(PAUSED_RIDE)),
    ],
    [
      'a format that has lost a long pause',
      ride(stretch(0, 120), stretch(1000, 1120)),
      ride(unpaused),
    ],
    ['the row of a ride', RIDE, log('2026-09-12,08:00,dressage,4,')],
    ['the ride of a row', log('2026-09-12,08:01,dressage,5,'), RIDE],
    [
      'the same row again',
      log('2026-03-01,10:00,,45,'),
      log('2026-03-01,10:00,,45,'),
    ],
    [
      'a row with no time again',
      log('2026-03-01,,,45,'),
      log('2026-03-01,,,45,'),
    ],
  ])('%s', async (_, first, second) => {
    expect(await addedBy(first)).toEqual([1]);
    const before = await storedSessions(store);
    expect(await addedBy(second)).toEqual([0]);
    expect(await storedSessions(store)).toEqual(before);
  });
});

test.each([
  ['a second ride straight after', RIDE, ride(stretch(320, 560))],
  [
    'a whole ride of which a scrap is logged',
    ride(stretch(0, 70)),
    ride(stretch(0, 900)),
  ],
  [
    'a like session later that day',
    log('2026-03-01,10:00,dressage,45,'),
    log('2026-03-01,10:30,dressage,45,'),
  ],
  [
    'another discipline on a day with no times',
    log('2026-03-01,,dressage,45,'),
    log('2026-03-01,,jumping,45,'),
  ],
  [
    'the second of two like rows',
    log('2026-03-01,,,45,'),
    log('2026-03-01,,,45,', '2026-03-01,,,45,'),
  ],
])('keeps %s', async (_, first, second) => {
  expect(await addedBy(first, second)).toEqual([1, 1]);
});

test('of one ride in several files, saves the richest with the words of its row', async () => {
  const counted = {segments: [stretch(0, 240, t => ({distanceM: 3 * t}))]};
  const row = log('2026-09-12,08:00,eventing,4,Keen');
  expect(await addedBy(row, RIDE, picked('watch', fitOf(counted)))).toEqual([
    0, 0, 1,
  ]);
  expect(await storedSessions(store)).toMatchObject([
    {distanceM: 720, discipline: 'eventing', notes: 'Keen', source: 'gps'},
  ]);
});

test.each([
  ['fills in for an indoor ride', {lat: null}, '', 1000],
  ['stands when it was corrected and exported', {}, '9', 1000],
  ['gives way to the measured one otherwise', {}, '', 600],
])('the distance in the row of a ride %s', async (_, change, top, metres) => {
  await addedBy(
    picked('ride.tcx', tcxOf({segments: [stretch(0, 240, () => change)]})),
    picked(
      'log.csv',
      `Date,Minutes,Km,Top speed (km/h)\n2026-09-12 08:00,4,1,${top}\n`,
    ),
  );
  expect(await storedSessions(store)).toMatchObject([{distanceM: metres}]);
});

test('cancelling keeps the files saved so far, and none in part', async () => {
  const importer = createImporter(store, () => NOW);
  await importer.read(
    [RIDE, picked('long.csv', csvOf(5000)), log('2026-03-01,,,45,')],
    'storm',
  );
  importer.subscribe(() => {
    const {working} = importer.get();
    if (working?.key === 1 && working.share > 0) {
      importer.cancel();
    }
  });
  await importer.save({horseId: 'storm', discipline: 'hacking'});
  expect(
    importer.get().files.map(file => [file.saved?.added, file.refusal]),
  ).toEqual([
    [1, undefined],
    [undefined, undefined],
    [undefined, undefined],
  ]);
  expect(await storedSessions(store)).toHaveLength(1);
});

test('an import can be undone after a restart, and made again', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'imports-'));
  const reopen = async () => {
    await store.close();
    store = await openStore(sqlFilesIn(folder), 'rider');
  };
  await reopen();
  await store.write(db => saveHorse(db, aHorse()));
  await store.write(db =>
    saveSession(db, aSession({id: 'typed', day: '2026-03-01'})),
  );
  const files = [
    RIDE,
    log('2026-03-01,10:00,dressage,45,', '2026-03-02,10:00,dressage,45,'),
  ];
  expect(await addedBy(...files)).toEqual([1, 1]);

  await reopen();
  const past = await store.read(getPastImports);
  expect(past).toMatchObject([
    {firstFileName: 'ride.gpx', fileCount: 2, sessionCount: 2},
  ]);
  await store.write(db => undoImport(db, past[0].id));
  expect(await storedSessions(store)).toMatchObject([{id: 'typed'}]);
  expect(await store.read(getPastImports)).toEqual([]);
  expect(await addedBy(...files)).toEqual([1, 1]);
  rmSync(folder, {recursive: true});
});
