import {randomUUID} from 'node:crypto';
import {deleteHorse} from '../../../src/store/horses';
import {saveRecords} from '../../../src/store/records';
import {deleteSessions, saveSession} from '../../../src/store/sessions';
import {moveWork} from '../../../src/store/sync/moveWork';
import {getRefusedWork} from '../../../src/store/sync/refused';
import {closeClients} from '../../support/clients';
import {aComment, aHorse, aPlan, aSession} from '../../support/records';
import {newRider} from '../../support/riders';
import {admin} from '../../support/server';
import {samplesOf, SyncedPhone, syncInTurn} from '../../support/SyncedPhone';

afterAll(closeClients);

const renew = ({id}) =>
  admin.firestore
    .doc(`users/${id}`)
    .update({premiumUntil: new Date('2100-01-01')});

const refusals = async phone =>
  (await phone.waiting()).map(({type, refusal}) => `${type} ${refusal}`);

test('work refused during a lapse stays marked, gives one notice, blocks nothing, and uploads on renewal', async () => {
  const rider = await newRider({horses: [{}, {}]});
  const [free, lapsed] = rider.logs.map(({horse}) => ({
    horseId: horse.id,
    ownerId: rider.id,
  }));
  const phone = await SyncedPhone.synced(rider);
  await phone.add('session', aSession(free));
  const refused = Array.from({length: 30}, () => aSession(lapsed));
  await phone.write(saveRecords, 'session', refused);
  await phone.add(
    'comment',
    aComment({...lapsed, sessionId: refused[0].id, authorId: rider.id}),
  );
  await phone.syncNow();
  await phone.restart();
  await phone.syncNow();
  expect(await refusals(phone)).toEqual([
    ...Array(30).fill('session lapsed'),
    'comment null',
  ]);
  expect(phone.problems).toEqual([
    expect.stringContaining('Premium has ended'),
  ]);

  await renew(rider);
  await phone.syncNow();
  expect(await refusals(phone)).toEqual([]);
  expect(await (await SyncedPhone.synced(rider)).all('session')).toHaveLength(
    31,
  );
});

test("discarding refused work goes back to the server's records", async () => {
  const rider = await newRider({horses: [{}, {sessions: [{}, {}]}]});
  const {horse, sessions} = rider.logs[1];
  const phone = await SyncedPhone.synced(rider);
  const before = [await phone.all('horse'), await phone.all('session')];
  await phone.edit('horse', horse.id, {name: 'Gale'});
  await phone.edit('session', sessions[0].id, {notes: 'Refused'});
  await phone.write(deleteSessions, [sessions[1]]);
  await phone.add('session', aSession({horseId: horse.id}));
  await phone.syncNow();
  const [work, ...others] = await phone.read(getRefusedWork);
  expect([work.counts.map(({count}) => count), others]).toEqual([[1, 3], []]);

  await phone.sync.discard(work);
  expect([await phone.all('horse'), await phone.all('session')]).toEqual(
    before,
  );
  expect(await refusals(phone)).toEqual([]);
});

describe('when two phones of a free account each add a horse', () => {
  const bothAdd = async () => {
    const rider = await newRider({horses: []});
    const [one, two] = await Promise.all(
      [rider, rider].map(SyncedPhone.synced),
    );
    const accepted = await one.add('horse', aHorse({id: randomUUID()}));
    const refused = await two.add('horse', aHorse({id: randomUUID()}));
    await two.add('session', aSession({horseId: refused.id, notes: 'Kept'}));
    await syncInTurn(one, two);
    expect(await refusals(two)).toEqual(['horse noHorse', 'session noHorse']);
    expect(two.problems).toHaveLength(1);
    return {rider, one, two, accepted, refused};
  };

  test('the work on the refused one can be moved, and that horse discarded', async () => {
    const {one, two, accepted, refused} = await bothAdd();
    await two.write(moveWork, refused.id, accepted.id);
    await two.sync.discard((await two.read(getRefusedWork))[0]);
    await syncInTurn(two, one);
    for (const phone of [one, two]) {
      expect(await phone.all('horse')).toMatchObject([{id: accepted.id}]);
      expect(await phone.all('session')).toMatchObject([
        {horseId: accepted.id, notes: 'Kept'},
      ]);
    }
  });

  test.each([
    ['buying Premium', ({rider}) => renew(rider)],
    [
      'deleting the other',
      ({two, accepted}) => two.write(deleteHorse, accepted.id),
    ],
  ])('%s uploads the refused one with its work', async (_, remedy) => {
    const phones = await bothAdd();
    await remedy(phones);
    await syncInTurn(phones.two, phones.one);
    expect(await refusals(phones.two)).toEqual([]);
    expect(await phones.one.all('session')).toMatchObject([{notes: 'Kept'}]);
  });
});

test('a ride whose horse was deleted elsewhere moves to another horse with its samples and plan', async () => {
  const rider = await newRider({premium: true, horses: [{sessions: [{}]}, {}]});
  const [gone, kept] = rider.logs.map(({horse}) => horse.id);
  const [one, two] = await Promise.all([rider, rider].map(SyncedPhone.synced));
  const ride = aSession({horseId: gone, ownerId: rider.id});
  await two.write(saveSession, ride, samplesOf(2700));
  await two.add(
    'plan',
    aPlan({horseId: gone, status: 'done', sessionId: ride.id}),
  );
  await one.write(deleteHorse, gone);
  await syncInTurn(one, two);
  expect(await two.all('session')).toMatchObject([{id: ride.id}]);
  expect(await refusals(two)).toEqual(['session noHorse', 'plan noHorse']);

  await two.write(moveWork, gone, kept);
  await syncInTurn(two, one);
  const [moved, ...others] = await one.all('session');
  expect([moved.horseId, others]).toEqual([kept, []]);
  expect(await one.sync.fetchSamples(moved)).toEqual(samplesOf(2700));
  expect(await one.all('plan')).toMatchObject([
    {horseId: kept, sessionId: moved.id},
  ]);
  expect(await two.all('session')).toEqual([moved]);
});

test('a delete under a horse that is gone needs no attention', async () => {
  const rider = await newRider({horses: [{sessions: [{}, {}]}]});
  const [one, two] = await Promise.all([rider, rider].map(SyncedPhone.synced));
  await one.write(deleteHorse, rider.logs[0].horse.id);
  await two.write(deleteSessions, rider.logs[0].sessions);
  await syncInTurn(one, two);
  expect([await refusals(two), two.problems]).toEqual([[], []]);
});

test('a record that is refused for no known reason holds up none in its batch, and can be retried', async () => {
  const rider = await newRider();
  const phone = await SyncedPhone.synced(rider);
  const [clashing, sound] = [1, 2].map(() =>
    aSession({horseId: rider.logs[0].horse.id, ownerId: rider.id}),
  );
  const taken = admin.firestore.doc(`sessions/${clashing.id}`);
  await taken.set({ownerId: 'another', horseId: 'theirs'});
  await phone.write(saveRecords, 'session', [sound, clashing]);
  await phone.syncNow();
  expect(await phone.waiting()).toMatchObject([
    {id: clashing.id, refusal: 'denied'},
  ]);
  expect(phone.problems).toHaveLength(1);

  await taken.delete();
  await phone.sync.retry((await phone.read(getRefusedWork))[0]);
  expect(await refusals(phone)).toEqual([]);
});
