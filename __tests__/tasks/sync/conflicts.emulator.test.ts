import {deleteHorse, saveHorse} from '../../../src/store/horses';
import {getPhoto} from '../../../src/store/photos';
import {saveProfile} from '../../../src/store/profile';
import {deleteSessions, saveSession} from '../../../src/store/sessions';
import {updateContact} from '../../../src/store/sync/contact';
import {closeClients} from '../../support/clients';
import {aSession} from '../../support/records';
import {newRider} from '../../support/riders';
import {admin, onServer} from '../../support/server';
import {
  losingReply,
  samplesOf,
  SyncedPhone,
  syncInTurn,
} from '../../support/SyncedPhone';

afterAll(closeClients);

const YEAR_MS = 365 * 24 * 3600_000;

const twoPhones = async (
  account = {horses: [{sessions: [{}], plans: [{}]}]},
) => {
  const rider = await newRider(account);
  const [one, two] = await Promise.all([rider, rider].map(SyncedPhone.synced));
  const {horse, sessions, plans} = rider.logs[0];
  return {rider, one, two, horse, session: sessions[0], plan: plans[0]};
};

/** An edit with the phone's clock put back, as if made that long ago. */
const editEarlier = async (phone, ms, ...edit) => {
  phone.clockErrorMs -= ms;
  await phone.edit(...edit);
  phone.clockErrorMs += ms;
};

describe.each([
  ['right', 0],
  ['a year ahead', YEAR_MS],
  ['a year behind', -YEAR_MS],
])("when one phone's clock is %s", (_, clockErrorMs) => {
  test('the later edit wins, whichever phone made it and whichever syncs first', async () => {
    const {one, two, rider} = await twoPhones({
      horses: [{sessions: [{}, {}, {}, {}]}],
    });
    one.clockErrorMs = clockErrorMs;
    const ids = rider.logs[0].sessions.map(({id}) => id);
    for (const order of [
      [one, two, one],
      [two, one, two],
    ]) {
      for (const [early, late] of [
        [one, two],
        [two, one],
      ]) {
        const id = ids.pop();
        await early.write(updateContact, {measuredAt: Date.now() - 3600_000});
        await editEarlier(early, 60_000, 'session', id, {notes: 'Early'});
        await late.edit('session', id, {notes: 'Late'});
      }
      await syncInTurn(...order);
    }
    for (const phone of [one, two]) {
      expect((await phone.all('session')).map(({notes}) => notes)).toEqual(
        Array(4).fill('Late'),
      );
      expect(phone.problems).toEqual([]);
    }
  });
});

test('a delete wins over a later edit, which is not dropped silently, and reopens a plan linked meanwhile', async () => {
  const {one, two, session, plan} = await twoPhones();
  await one.write(deleteSessions, [session]);
  await two.edit('session', session.id, {notes: 'Too late'});
  await two.edit('plan', plan.id, {status: 'done', sessionId: session.id});
  await syncInTurn(one, two, one);
  for (const phone of [one, two]) {
    expect(await phone.all('session')).toEqual([]);
    expect(await phone.all('plan')).toMatchObject([
      {status: 'planned', sessionId: null},
    ]);
    expect(await phone.waiting()).toEqual([]);
  }
  expect(two.problems).toEqual([
    'A session that you had changed here was deleted on another phone.',
  ]);
  expect(Object.keys(await onServer(`sessions/${session.id}`)).sort()).toEqual([
    'deleted',
    'horseId',
    'ownerId',
    'syncedAt',
  ]);
});

test.each([
  ['has the old samples', true],
  ['never had the samples', false],
])(
  'notes from a phone that missed a trim, and %s, keep the trim',
  async (_, downloads) => {
    const {one, two, horse} = await twoPhones();
    const {id, ...ride} = aSession({horseId: horse.id, ownerId: horse.ownerId});
    await one.write(saveSession, {id, ...ride}, samplesOf(2700));
    await syncInTurn(one, two);
    if (downloads) {
      await two.sync.fetchSamples(await two.get('session', id));
    }
    const trim = {durationSec: 1200, startAt: ride.startAt + 60_000};
    await one.write(saveSession, {id, ...ride, ...trim}, samplesOf(1200));
    await one.syncNow();
    await two.edit('session', id, {notes: 'Windy'});
    await syncInTurn(two, one);
    for (const phone of [one, two]) {
      const session = await phone.get('session', id);
      expect(session).toMatchObject({...trim, notes: 'Windy'});
      expect(await phone.sync.fetchSamples(session)).toEqual(samplesOf(1200));
      expect(phone.problems).toEqual([]);
    }
  },
);

test('a new name from a phone that missed a change of photo keeps that change', async () => {
  const {one, two, horse} = await twoPhones();
  for (const [name, photo] of [
    ['Gale', 'anBlZw=='],
    ['Breeze', null],
  ]) {
    await one.write(saveHorse, await one.get('horse', horse.id), photo);
    await one.syncNow();
    await two.edit('horse', horse.id, {name});
    await syncInTurn(two, one);
    for (const phone of [one, two]) {
      const stored = await phone.get('horse', horse.id);
      expect(stored.name).toBe(name);
      expect(
        await phone.read(getPhoto, horse.id, stored.photoRevision ?? ''),
      ).toBe(photo);
    }
  }
  expect(await onServer(`horses/${horse.id}/media/photo`)).toBeUndefined();
});

test('zone limits reach every horse, a lapsed one too, and an earlier edit of a horse survives them', async () => {
  const {one, two, rider} = await twoPhones({horses: [{}, {name: 'Lapsed'}]});
  const zoneLimits = [50, 60, 70, 80];
  const [free, lapsed] = rider.logs.map(({horse}) => horse.id);
  await admin.firestore.doc(`horses/${free}`).update({readOnly: false});
  await admin.firestore.doc(`horses/${lapsed}`).update({readOnly: true});
  await two.edit('horse', free, {name: 'Gale'});
  await one.write(saveProfile, {zoneLimits});
  await syncInTurn(one, two);
  expect(await onServer(`horses/${free}`)).toMatchObject({
    name: 'Gale',
    zoneLimits,
  });
  expect(await onServer(`horses/${lapsed}`)).toMatchObject({
    updatedAt: 1,
    zoneLimits,
  });
  expect([...one.problems, ...two.problems]).toEqual([]);
});

test('a choice made on a new phone before its first pull leaves the rest of the profile alone', async () => {
  const chosen = {zoneLimits: [50, 60, 70, 80], displayName: 'Rider'};
  const rider = await newRider({premium: true, ...chosen});
  const phone = await SyncedPhone.of(rider);
  await phone.write(saveProfile, {units: 'mi'});
  await phone.syncNow();
  expect(await onServer(`users/${rider.id}`)).toMatchObject({
    ...chosen,
    units: 'mi',
  });
  expect(await phone.all('profile')).toMatchObject([
    {...chosen, units: 'mi', premiumUntil: rider.premiumUntil},
  ]);
});

test('a choice that is taken back after its reply was lost ends as taken back', async () => {
  const rider = await newRider();
  const phone = await SyncedPhone.synced(rider);
  await phone.write(saveProfile, {units: 'mi'});
  await expect(phone.syncNow(losingReply)).rejects.toThrow('No signal.');
  await phone.write(saveProfile, {units: 'km'});
  await phone.syncNow();
  expect((await onServer(`users/${rider.id}`)).units).toBe('km');
});

test('a lapsed horse can be deleted, and its log leaves the other phone', async () => {
  const {one, two, rider} = await twoPhones({
    horses: [{}, {sessions: [{}], goals: [{}], plans: [{}]}],
  });
  await one.write(deleteHorse, rider.logs[1].horse.id);
  await syncInTurn(one, two);
  expect(await two.all('horse')).toMatchObject([{id: rider.logs[0].horse.id}]);
  for (const type of ['session', 'goal', 'plan']) {
    expect(await two.all(type)).toEqual([]);
  }
});
