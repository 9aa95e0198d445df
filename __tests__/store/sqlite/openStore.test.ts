import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {memorySqlFile, sqlFilesIn} from '../../../dev/node/sqlFiles';
import {getStableRecords, saveHorse} from '../../../src/store/horses';
import {getSession, saveSession} from '../../../src/store/sessions';
import {openStore} from '../../../src/store/sqlite/openStore';
import {aHorse, aSession} from '../../support/records';
import {storeWithHorse} from '../../support/stores';

test('a write that fails halfway leaves nothing', async () => {
  const store = await storeWithHorse();
  const session = aSession();
  const write = store.write(async db => {
    await saveSession(db, session);
    await saveSession(db, aSession({durationSec: 59}));
  });
  await expect(write).rejects.toThrow('A session lasts from 1 min to 24 h.');
  expect(await store.read(db => getSession(db, session.id))).toBeNull();
});

test('temporary tables stay in memory, since Android may have no folder for them', async () => {
  const file = await memorySqlFile('temporary');
  await openStore(async () => file, 'rider');
  expect((await file.executeRaw('pragma temp_store')).rawRows).toEqual([[2]]);
});

test('a full disk gives a plain error, and the same write works once there is room', async () => {
  const file = await memorySqlFile('full');
  const store = await openStore(async () => file, 'rider');
  const session = aSession();
  const packed = {track: new Uint8Array(500_000), heart: new Uint8Array(1)};
  const save = () => store.write(db => saveSession(db, session, packed));

  await file.executeRaw('pragma max_page_count = 1');
  await expect(save()).rejects.toThrow('Free some storage');
  expect(await store.read(db => getSession(db, session.id))).toBeNull();

  await file.executeRaw('pragma max_page_count = 100000');
  await save();
  expect(await store.read(db => getSession(db, session.id))).toMatchObject({
    unsynced: true,
  });
});

test('a watcher has its new result when the write resolves, and ignores other tables', async () => {
  const store = await storeWithHorse();
  const names = [];
  const stop = store.watch(
    getStableRecords,
    ({horses}) => names.push(horses[0].name),
    jest.fn(),
  );
  await store.write(db => saveSession(db, aSession()));
  await store.write(db => saveHorse(db, aHorse({name: 'Gale'})));
  expect(names).toEqual(['Storm', 'Gale']);
  stop();
  await store.write(db => saveHorse(db, aHorse({name: 'Breeze'})));
  expect(names).toEqual(['Storm', 'Gale']);
});

test('the watchers of one write get their results together, so that no screen shows half of it', async () => {
  const store = await storeWithHorse();
  const shown = [];
  const drawn = new Set();
  for (const part of [0, 1]) {
    const show = ({horses}) => {
      shown[part] = horses[0].name;
      queueMicrotask(() => drawn.add(shown.join()));
    };
    store.watch(getStableRecords, show, jest.fn());
  }
  await Promise.all(
    ['Gale', 'Breeze'].map(name =>
      store.write(db => saveHorse(db, aHorse({name}))),
    ),
  );
  expect([...drawn]).toEqual(['Storm,Storm', 'Breeze,Breeze']);
});

test.each(['query', 'handler'])(
  'a watcher whose %s fails is told so, and holds up no other',
  async part => {
    const store = await storeWithHorse();
    const [onError, onResult] = [jest.fn(), jest.fn()];
    const failure = new Error('Unreadable');
    const {query, handler} = {
      query: async () => null,
      handler: jest.fn(),
      [part]: () => {
        throw failure;
      },
    };
    store.watch(query, handler, onError);
    store.watch(getStableRecords, onResult, jest.fn());
    await store.write(db => saveHorse(db, aHorse({name: 'Gale'})));
    expect(onError.mock.calls).toEqual([[failure]]);
    expect(onResult.mock.lastCall[0].horses[0].name).toBe('Gale');
  },
);

describe('on disk', () => {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'canterline-'));
  });
  afterEach(() => rmSync(folder, {recursive: true}));

  const horsesOf = async userId => {
    const store = await openStore(sqlFilesIn(folder), userId);
    const {horses} = await store.read(getStableRecords);
    await store.close();
    return horses.map(horse => horse.name);
  };

  test('each account has its own file', async () => {
    const store = await openStore(sqlFilesIn(folder), 'rider');
    await store.write(db => saveHorse(db, aHorse()));
    await store.close();
    expect(await horsesOf('other')).toEqual([]);
    expect(await horsesOf('rider')).toEqual(['Storm']);
  });

  test('erasing leaves no trace in the files', async () => {
    const store = await openStore(sqlFilesIn(folder), 'rider');
    await store.write(db =>
      saveSession(db, aSession({notes: 'Behind the mill'})),
    );
    const traces = () =>
      readdirSync(folder).filter(name =>
        readFileSync(join(folder, name)).includes('Behind the mill'),
      );
    expect(traces()).not.toEqual([]);
    await store.erase();
    expect(traces()).toEqual([]);
    await store.close();
  });
});
