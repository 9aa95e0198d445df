import {
  addComment,
  getFeedComments,
  getSessionComments,
} from '../../src/store/comments';
import {putRecords} from '../../src/store/records';
import {readMarks} from '../../src/store/schema/readMarks';
import {findSessions, getFeedSessions} from '../../src/store/sessions';
import {countUnread, markAllRead, markRead} from '../../src/store/unread';
import {aComment, aSession, aShare} from '../support/records';
import {storeWithHorse} from '../support/stores';

const noonOf = day => new Date(`${day}T12:00`).getTime();
const JOINED = noonOf('2026-09-10');
const HORSES = ['storm', 'comet'];
const COMET = {horseId: 'comet', ownerId: 'pupil'};

const ridden = (id, day, changes) =>
  aSession({id, day, updatedAt: noonOf(day), ...COMET, ...changes});
const written = (id, sessionId, day, changes) =>
  aComment({
    id,
    sessionId,
    authorId: 'pupil',
    createdAt: noonOf(day),
    ...changes,
  });

let store;
let now;
beforeEach(async () => {
  now = noonOf('2026-09-14');
  store = await storeWithHorse(() => now);
  await store.write(async db => {
    await putRecords(db, 'share', [
      aShare({...COMET, viewerId: 'rider', createdAt: JOINED}),
    ]);
    await putRecords(db, 'session', [
      ridden('years ago', '2021-05-01'),
      ridden('imported since', '2022-05-01', {updatedAt: now}),
      ridden('before joining', '2026-09-08'),
      ridden('logged late', '2026-09-09', {updatedAt: now}),
      ridden('since joining', '2026-09-13'),
      aSession({id: 'own, old', day: '2020-01-01'}),
      aSession({id: 'own', updatedAt: now}),
    ]);
    await putRecords(db, 'comment', [
      written('history', 'before joining', '2026-09-09', COMET),
      written('on a shared horse', 'years ago', '2026-09-12', COMET),
      written('on an own horse', 'own, old', '2026-09-01'),
      written('long ago', 'own, old', '2020-01-02'),
      written('own words', 'own', '2026-09-14', {authorId: 'rider'}),
    ]);
  });
});

const marks = async () =>
  Object.fromEntries(
    (await store.read(db => findSessions(db)))
      .filter(({unread}) => unread)
      .map(({id, unread}) => [id, unread]),
  );
const counts = (horseIds = HORSES) =>
  store.read(db => countUnread(db, horseIds));

test('only what others added lately, and since joining, is unread', async () => {
  expect(await marks()).toEqual({
    'since joining': 'session',
    'logged late': 'session',
    'years ago': 'comment',
    'own, old': 'comment',
  });
  expect(await counts()).toEqual({sessions: 2, comments: 2});
  expect(await counts(['storm'])).toEqual({sessions: 0, comments: 1});
  expect(await counts([])).toEqual({sessions: 0, comments: 0});
});

test('a session that was read stays read through an edit', async () => {
  await store.write(db => markRead(db, [{id: 'since joining'}]));
  await store.write(db =>
    putRecords(db, 'session', [
      ridden('since joining', '2026-09-13', {updatedAt: now + 1}),
    ]),
  );
  expect(await counts()).toEqual({sessions: 1, comments: 2});
});

test('marking all read leaves what arrives later unread', async () => {
  await store.write(db => markAllRead(db, HORSES));
  expect(await marks()).toEqual({});
  await store.write(db =>
    putRecords(db, 'comment', [written('sent late', 'own', '2026-09-13')]),
  );
  expect(await marks()).toEqual({own: 'comment'});
});

test('old marks are forgotten, and nothing becomes unread again', async () => {
  await store.write(db => markAllRead(db, HORSES));
  now = noonOf('2026-11-11');
  await store.write(db => markRead(db, []));
  expect(await store.read(db => db.select().from(readMarks))).toEqual([]);
  expect(await marks()).toEqual({});
});

test('the feed holds four weeks of what others wrote, newest first', async () => {
  const feed = async query =>
    (await store.read(db => query(db, HORSES))).map(({id}) => id);
  expect(await feed(getFeedSessions)).toEqual([
    'since joining',
    'logged late',
    'before joining',
  ]);
  expect(await feed(getFeedComments)).toEqual([
    'on a shared horse',
    'history',
    'on an own horse',
  ]);
  now = noonOf('2026-10-07');
  expect(await feed(getFeedSessions)).toEqual(['since joining', 'logged late']);
});

test("a viewer's comment belongs to the owner's log and waits for upload", async () => {
  const session = ridden('years ago', '2021-05-01');
  const add = text =>
    store.write(db =>
      addComment(db, session, {id: 'reply', authorName: 'Coach', text}),
    );
  await expect(add('x'.repeat(501))).rejects.toThrow(
    'Use at most 500 characters.',
  );
  await add(" More leg'; -- ");
  expect(
    await store.read(db => getSessionComments(db, session.id)),
  ).toMatchObject([
    {id: 'on a shared horse', unread: true, unsynced: false},
    {
      ...COMET,
      authorId: 'rider',
      text: "More leg'; --",
      createdAt: now,
      unread: false,
      unsynced: true,
    },
  ]);
});
