import {deleteHorse, getStableRecords, saveHorse} from '../../src/store/horses';
import {getPhoto} from '../../src/store/photos';
import {saveRecords} from '../../src/store/records';
import {getPackedSamples} from '../../src/store/samples';
import {
  comments,
  photos,
  plans,
  samples,
  sessions,
} from '../../src/store/schema/records';
import {outbox} from '../../src/store/schema/sync';
import {
  deleteSessions,
  getSession,
  saveSession,
} from '../../src/store/sessions';
import {aComment, aHorse, aPlan, aSession} from '../support/records';
import {storeWithHorse} from '../support/stores';

const PACKED = {track: Uint8Array.of(1, 2, 3), heart: Uint8Array.of(4)};

const rowsOf = (store, table) => store.read(db => db.select().from(table));

test('a session comes back whole, with its samples, marked as not synced', async () => {
  const store = await storeWithHorse(() => 5000);
  const session = aSession({
    ratings: {rhythm: 4},
    notes: `"; drop table sessions; --`,
  });
  await store.write(db => saveSession(db, session, PACKED));
  const stored = await store.read(db => getSession(db, session.id));
  expect(stored).toEqual({
    ...session,
    updatedAt: 5000,
    samplesRevision: expect.any(String),
    unsynced: true,
    unread: null,
  });
  expect(await store.read(db => getPackedSamples(db, stored))).toEqual(PACKED);
  expect(
    await store.read(db =>
      getPackedSamples(db, {...stored, samplesRevision: 'newer'}),
    ),
  ).toBeNull();
});

test('only the sessions in the outbox are marked as not synced', async () => {
  const store = await storeWithHorse();
  await store.write(async db => {
    await saveSession(db, aSession({id: 'confirmed'}));
    await db.delete(outbox);
    await saveSession(db, aSession({id: 'waiting'}));
  });
  expect((await store.read(db => getSession(db, 'confirmed'))).unsynced).toBe(
    false,
  );
  expect((await store.read(db => getSession(db, 'waiting'))).unsynced).toBe(
    true,
  );
});

test('an edit is stamped after the version that it replaces, even when the clock went back', async () => {
  let now = 5000;
  const store = await storeWithHorse(() => now);
  now = 10;
  await store.write(db => saveHorse(db, aHorse({name: 'Gale'})));
  expect((await store.read(getStableRecords)).horses).toMatchObject([
    {name: 'Gale', updatedAt: 5001},
  ]);
});

test('deleting a session removes its samples and comments, reopens its plan, and is final', async () => {
  const store = await storeWithHorse();
  const session = aSession();
  await store.write(async db => {
    await saveSession(db, session, PACKED);
    await saveRecords(db, 'plan', [
      aPlan({status: 'done', sessionId: session.id}),
    ]);
    await saveRecords(db, 'comment', [aComment({sessionId: session.id})]);
    await deleteSessions(db, [session]);
  });
  expect(await rowsOf(store, samples)).toEqual([]);
  expect(await rowsOf(store, comments)).toEqual([]);
  expect(await rowsOf(store, plans)).toMatchObject([
    {status: 'planned', sessionId: null},
  ]);
  expect(
    (await rowsOf(store, outbox)).map(({type, deleted}) => [type, deleted]),
  ).toEqual([
    ['horse', false],
    ['plan', false],
    ['session', true],
  ]);
  await expect(store.write(db => saveSession(db, session))).rejects.toThrow(
    'This session has been deleted.',
  );
});

test('a photo stays through an edit and goes when it is removed', async () => {
  const store = await storeWithHorse();
  const horse = async () => (await store.read(getStableRecords)).horses[0];
  await store.write(db => saveHorse(db, aHorse(), 'anBlZw=='));
  const withPhoto = await horse();
  await store.write(db => saveHorse(db, {...withPhoto, name: 'Gale'}));
  expect(
    await store.read(db => getPhoto(db, 'storm', withPhoto.photoRevision)),
  ).toBe('anBlZw==');
  await store.write(db => saveHorse(db, withPhoto, null));
  expect((await horse()).photoRevision).toBeNull();
  expect(await rowsOf(store, photos)).toEqual([]);
});

test("deleting a horse removes all of its data and none of another's", async () => {
  const store = await storeWithHorse();
  await store.write(async db => {
    await saveHorse(db, aHorse(), 'anBlZw==');
    await saveSession(db, aSession(), PACKED);
    await saveSession(db, aSession({id: 'kept', horseId: 'gale'}));
    await saveRecords(db, 'plan', [aPlan()]);
    await deleteHorse(db, 'storm');
  });
  for (const table of [photos, samples, plans]) {
    expect(await rowsOf(store, table)).toEqual([]);
  }
  expect(await rowsOf(store, sessions)).toMatchObject([{id: 'kept'}]);
  expect(await rowsOf(store, outbox)).toMatchObject([
    {id: 'kept', deleted: false},
    {id: 'storm', deleted: true},
  ]);
});

test('sessions may overlap', async () => {
  const store = await storeWithHorse();
  const twins = [aSession(), aSession()];
  for (const session of twins) {
    await store.write(db => saveSession(db, session));
  }
  for (const {id, startAt} of twins) {
    expect(await store.read(db => getSession(db, id))).toMatchObject({startAt});
  }
});
