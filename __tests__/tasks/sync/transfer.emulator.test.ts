import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../../dev/logins';
import {saveHorse} from '../../../src/store/horses';
import {getPhoto} from '../../../src/store/photos';
import {saveProfile} from '../../../src/store/profile';
import {saveRecords} from '../../../src/store/records';
import {getPackedSamples} from '../../../src/store/samples';
import {saveSession} from '../../../src/store/sessions';
import {getArrivals} from '../../../src/store/sync/arrivals';
import {getDeleted} from '../../../src/store/sync/removals';
import {getSkipped} from '../../../src/store/sync/skipped';
import {shiftDay} from '../../../src/training/days';
import {closeClients} from '../../support/clients';
import {aComment, aGoal, aHorse, aPlan, aSession} from '../../support/records';
import {newRider, shareHorse} from '../../support/riders';
import {admin, onServer} from '../../support/server';
import {noSignal, samplesOf, SyncedPhone} from '../../support/SyncedPhone';

afterAll(closeClients);

const TYPES = ['profile', 'horse', 'session', 'goal', 'plan', 'comment'];

const manySessions = count =>
  Array.from({length: count}, (_, i) => ({day: shiftDay('2020-01-01', i)}));

/** Firestore bills an empty answer as one document. */
const documentsRead = async phone => {
  let count = 0;
  await phone.syncNow(async (name, request) => {
    const answer = await request();
    count += name === 'commit' ? 0 : answer?.length || 1;
    return answer;
  });
  return count;
};

test('all that a new account saves reaches a second phone, and samples stay once opened', async () => {
  const email = `${randomUUID()}@example.com`;
  const {uid: id} = await admin.auth.createUser({
    email,
    password: TEST_PASSWORD,
  });
  const first = await SyncedPhone.of({id, email});
  const horse = aHorse({id: randomUUID(), ownerId: id});
  const under = {horseId: horse.id, ownerId: id};
  const session = aSession({...under, ratings: {rhythm: 4}, notes: 'Über 🐴'});
  await first.write(saveProfile, {units: 'mi', displayName: 'Rider'});
  await first.write(saveHorse, horse, 'anBlZw==');
  await first.write(saveSession, session, samplesOf(2700));
  await first.add('goal', aGoal(under));
  await first.add('plan', aPlan(under));
  await first.add(
    'comment',
    aComment({...under, sessionId: session.id, authorId: id}),
  );
  await first.syncNow();
  expect(await first.waiting()).toEqual([]);
  expect(await onServer(`sessions/${session.id}/ratings/scores`)).toMatchObject(
    {scores: {rhythm: 4}},
  );

  const second = await SyncedPhone.synced({id, email});
  for (const type of TYPES) {
    expect(await second.all(type)).toHaveLength(1);
    expect(await second.all(type)).toEqual(await first.all(type));
  }
  const {photoRevision} = await second.get('horse', horse.id);
  expect(await second.read(getPhoto, horse.id, photoRevision)).toBe('anBlZw==');

  const pulled = await second.get('session', session.id);
  expect(await second.read(getPackedSamples, pulled)).toBeNull();
  expect(await second.sync.fetchSamples(pulled)).toEqual(samplesOf(2700));
  second.network = noSignal;
  expect(await second.sync.fetchSamples(pulled)).toEqual(samplesOf(2700));
  expect([...first.problems, ...second.problems]).toEqual([]);
});

describe('a log of 450 sessions', () => {
  let rider;
  beforeAll(async () => {
    rider = await newRider({horses: [{sessions: manySessions(450)}]});
  });

  test('arrives newest first, with progress, and goes on after a restart', async () => {
    const phone = await SyncedPhone.of(rider);
    let pages = 0;
    const onePage = (name, request) =>
      name === 'listSessions' && ++pages > 1 ? noSignal() : request();
    await expect(phone.syncNow(onePage)).rejects.toThrow('No signal.');
    const days = (await phone.all('session')).map(({day}) => day).sort();
    expect([days.length, days[0], days[199]]).toEqual([
      200,
      '2020-09-07',
      '2021-03-25',
    ]);
    expect(phone.sync.status.get()).toMatchObject({
      state: 'offline',
      failure: 'No signal.',
      horsesKnown: true,
    });
    expect(await phone.read(getArrivals)).toEqual([
      {own: true, horseIds: [rider.logs[0].horse.id], done: 200, total: 450},
    ]);

    await phone.restart();
    await phone.syncNow();
    expect(await phone.all('session')).toHaveLength(450);
    expect(phone.sync.status.get().state).toBe('synced');
    expect(await phone.read(getArrivals)).toEqual([]);
  });

  test('costs 8 reads when nothing has changed, and one more at launch', async () => {
    const phone = await SyncedPhone.synced(rider);
    expect(await documentsRead(phone)).toBe(8);
    await phone.restart();
    expect(await documentsRead(phone)).toBe(9);
  });
});

describe.each([
  ['its owner', true],
  ['a viewer', false],
])('a log counts as arriving for %s until all of it has come', (_, own) => {
  const firstPull = async (sessions, isLost) => {
    const owner = await newRider({
      premium: true,
      horses: [{sessions, goals: [{}]}],
    });
    const rider = own ? owner : await newRider({horses: []});
    if (!own) {
      await shareHorse(owner, rider);
    }
    const phone = await SyncedPhone.of(rider);
    const lossy = (name, request, [{type}]) =>
      isLost(name, type) ? noSignal() : request();
    await expect(phone.syncNow(lossy)).rejects.toThrow('No signal.');
    expect(await phone.read(getArrivals)).toMatchObject([
      {own, horseIds: [owner.logs[0].horse.id]},
    ]);
    await phone.syncNow();
    return phone.read(getArrivals);
  };

  test('when the signal goes before its sessions are counted', async () => {
    expect(await firstPull([{}], name => name === 'countSessions')).toEqual([]);
  });

  test('when it has no sessions, and the signal goes before its goals', async () => {
    let goalFeeds = 0;
    const isLost = (_name, type) =>
      type === 'goal' && ++goalFeeds === (own ? 1 : 2);
    expect(await firstPull([], isLost)).toEqual([]);
  });
});

test('a slow write that lands behind the cursor is found when its minute has passed, by one more reading', async () => {
  const rider = await newRider({horses: [{goals: [{}]}]});
  const phone = await SyncedPhone.synced(rider);
  const seen = await onServer(`goals/${rider.logs[0].goals[0].id}`);
  const syncedAt = new Date(seen.syncedAt.toMillis() - 5000);
  await admin.firestore.doc(`goals/${randomUUID()}`).set({...seen, syncedAt});
  await phone.syncNow();
  expect(await phone.all('goal')).toHaveLength(1);

  phone.clockErrorMs = 61_000;
  expect(await documentsRead(phone)).toBe(9);
  expect(await phone.all('goal')).toHaveLength(2);
  expect(await documentsRead(phone)).toBe(8);
});

test('a ride is one batch of five writes, and goes ahead of a long import', async () => {
  const rider = await newRider();
  const phone = await SyncedPhone.synced(rider);
  const under = {horseId: rider.logs[0].horse.id, ownerId: rider.id};
  const ride = aSession({...under, ratings: {rhythm: 4}});
  await phone.write(saveSession, ride, samplesOf(7200));
  const commits = [];
  const noting = (name, request, [uploads]) => {
    if (name === 'commit' && uploads.length > 0) {
      commits.push(
        uploads
          .flatMap(({document, parts}) => [document, ...parts])
          .map(({path}) => path),
      );
    }
    return request();
  };
  await phone.syncNow(noting);
  // The fifth write touches the account.
  expect(commits).toEqual([
    ['', '/trackPoints/packed', '/hrSamples/packed', '/ratings/scores'].map(
      part => `sessions/${ride.id}${part}`,
    ),
  ]);

  const imported = manySessions(45).map(day => aSession({...under, ...day}));
  await phone.write(saveRecords, 'session', imported);
  const next = await phone.add('session', aSession(under));
  await phone.syncNow(noting);
  expect(commits.map(paths => paths.length)).toEqual([4, 20, 20, 6]);
  expect(commits[1][0]).toBe(`sessions/${next.id}`);
});

test('an edit made during a push is not marked as synced', async () => {
  const rider = await newRider({horses: [{sessions: [{}]}]});
  const {id} = rider.logs[0].sessions[0];
  const phone = await SyncedPhone.synced(rider);
  await phone.edit('session', id, {notes: 'First'});
  let edited = false;
  const editingMidPush = async (name, request, [uploads]) => {
    const answer = await (edited ? noSignal() : request());
    if (name === 'commit' && uploads.length > 0) {
      await phone.edit('session', id, {notes: 'Second'});
      edited = true;
    }
    return answer;
  };
  await expect(phone.syncNow(editingMidPush)).rejects.toThrow('No signal.');
  expect((await onServer(`sessions/${id}`)).notes).toBe('First');
  expect(await phone.waiting()).toMatchObject([{id}]);

  await phone.syncNow();
  expect((await onServer(`sessions/${id}`)).notes).toBe('Second');
  expect(await phone.waiting()).toEqual([]);
});

test('a malformed document is skipped and reported once, and the pull goes on', async () => {
  const rider = await newRider({horses: [{sessions: [{}, {}]}]});
  const [broken, sound] = rider.logs[0].sessions.map(({id}) =>
    admin.firestore.doc(`sessions/${id}`),
  );
  const phone = await SyncedPhone.synced(rider);
  await broken.update({durationSec: 'long', syncedAt: new Date()});
  await sound.update({notes: 'After it', syncedAt: new Date()});
  await admin.firestore
    .collection('sessions')
    .add({ownerId: rider.id, syncedAt: 'soon'});
  await phone.syncNow();
  await phone.sync.rereadSkipped();
  expect((await phone.get('session', broken.id)).durationSec).toBe(2700);
  expect((await phone.get('session', sound.id)).notes).toBe('After it');
  expect(await phone.read(getSkipped)).toEqual([
    {type: 'session', path: broken.path},
  ]);
  expect(phone.problems).toEqual([
    'A session from the server could not be read, and was skipped.',
  ]);

  await broken.update({durationSec: 600});
  await phone.sync.rereadSkipped();
  expect((await phone.get('session', broken.id)).durationSec).toBe(600);
  expect(await phone.read(getSkipped)).toEqual([]);
});

test('a first pull reports a session with no start, and rereads nothing for a deleted one', async () => {
  const rider = await newRider({horses: [{sessions: [{}, {}, {}]}]});
  const [broken, deleted, latest] = rider.logs[0].sessions.map(({id}) =>
    admin.firestore.doc(`sessions/${id}`),
  );
  const {ownerId, horseId} = (await deleted.get()).data();
  await deleted.set({
    ownerId,
    horseId,
    deleted: true,
    syncedAt: new Date(1000),
  });
  await broken.update({syncedAt: new Date(2000)});
  await latest.update({syncedAt: new Date(3000)});
  const sound = await SyncedPhone.synced(rider);
  expect(await sound.read(getDeleted, 'session', [deleted.id])).toEqual(
    new Set(),
  );

  await broken.update({startAt: 'at dawn'});
  const phone = await SyncedPhone.synced(rider);
  expect(await phone.all('session')).toMatchObject([{id: latest.id}]);
  expect(await phone.read(getSkipped)).toEqual([
    {type: 'session', path: broken.path},
  ]);
  expect(phone.problems).toHaveLength(1);
});

test("nothing is sent without a sign-in, or under another account's, and nothing is lost", async () => {
  const [rider, other] = [await newRider(), await newRider()];
  const phone = await SyncedPhone.synced(rider);
  const {id} = await phone.add(
    'session',
    aSession({horseId: rider.logs[0].horse.id}),
  );
  const {auth} = phone.cloud;
  for (const lose of [
    auth.signOut,
    () => auth.signIn(other.email, TEST_PASSWORD),
  ]) {
    await lose();
    await expect(phone.syncNow()).rejects.toThrow('Sign in again');
    expect(phone.sync.status.get().state).toBe('signedOut');
    expect(await phone.waiting()).toMatchObject([{id, refusal: null}]);
  }
  await auth.signIn(rider.email, TEST_PASSWORD);
  await phone.syncNow();
  expect((await onServer(`sessions/${id}`)).ownerId).toBe(rider.id);
});
