import {getStableRecords, saveHorse} from '../../../src/store/horses';
import {saveRecords} from '../../../src/store/records';
import {
  photos,
  RECORD_TABLES,
  samples,
} from '../../../src/store/schema/records';
import {deleteSessions, saveSession} from '../../../src/store/sessions';
import {getCursors} from '../../../src/store/sync/cursors';
import {stableOf} from '../../../src/training/premium';
import {closeClients} from '../../support/clients';
import {aComment, aGoal, aPlan, aSession} from '../../support/records';
import {newRider, shareHorse} from '../../support/riders';
import {admin} from '../../support/server';
import {
  losingReply,
  noSignal,
  samplesOf,
  SyncedPhone,
  syncInTurn,
} from '../../support/SyncedPhone';

afterAll(closeClients);

const LOG = {sessions: [{}], goals: [{}], plans: [{}]};
const QUIET_PHONE = {watchOnline: () => () => {}, onForeground: () => () => {}};

const sharing = async () => {
  const rider = await newRider({
    premium: true,
    horses: [LOG, {...LOG, name: 'Private'}],
  });
  const instructor = await newRider({horses: []});
  await shareHorse(rider, instructor);
  const [owner, viewer] = await Promise.all(
    [rider, instructor].map(SyncedPhone.synced),
  );
  const {horse, sessions} = rider.logs[0];
  const under = {horseId: horse.id, ownerId: rider.id};
  const comment = (phone, text) =>
    phone.write(saveRecords, 'comment', [
      aComment({
        ...under,
        sessionId: sessions[0].id,
        authorId: phone.store.userId,
        text,
      }),
    ]);
  const share = admin.firestore.doc(`shares/${horse.id}_${instructor.id}`);
  return {
    instructor,
    owner,
    viewer,
    horse,
    session: sessions[0],
    under,
    comment,
    share,
  };
};

const counts = async phone => {
  const found = [];
  for (const type of ['horse', 'session', 'goal', 'plan', 'comment']) {
    found.push((await phone.all(type)).length);
  }
  return found;
};

const rowsOf = table => db => db.select().from(table);

test('a viewer follows one horse live, and the owner its comments and their own Premium', async () => {
  const {owner, viewer, horse, under, comment} = await sharing();
  expect(await counts(viewer)).toEqual([1, 1, 1, 1, 0]);
  owner.sync.start(QUIET_PHONE);
  viewer.sync.start(QUIET_PHONE);
  try {
    await syncInTurn(owner, viewer);
    const ride = aSession(under);
    await owner.write(saveSession, ride, samplesOf(2700));
    await owner.add('goal', aGoal(under));
    await owner.add('plan', aPlan(under));
    await owner.write(saveHorse, horse, 'anBlZw==');
    await comment(viewer, 'Well ridden.');
    // Of two sent at once, one can land behind the cursor and arrive a minute later.
    await owner.until(rowsOf(RECORD_TABLES.comment), rows => rows.length === 1);
    await comment(owner, 'Thank you.');
    for (const type of ['session', 'goal', 'plan', 'comment']) {
      await viewer.until(
        rowsOf(RECORD_TABLES[type]),
        rows => rows.length === 2,
      );
    }
    await viewer.until(rowsOf(photos), rows => rows.length === 1);
    await owner.until(rowsOf(RECORD_TABLES.comment), rows => rows.length === 2);
    expect(
      await viewer.sync.fetchSamples(await viewer.get('session', ride.id)),
    ).toEqual(samplesOf(2700));

    await admin.firestore
      .doc(`users/${horse.ownerId}`)
      .update({premiumUntil: new Date(5000)});
    await owner.until(
      getStableRecords,
      ({profile}) => profile.premiumUntil === 5000,
    );
  } finally {
    await Promise.all([owner.sync.stop(), viewer.sync.stop()]);
  }
});

test.each([
  ['revoked', share => share.update({status: 'revoked'})],
  ['deleted', share => share.delete()],
])(
  "a log whose share is %s goes on the server's word only, and comes back whole on joining again",
  async (_, end) => {
    const {owner, viewer, session, comment, share} = await sharing();
    await owner.write(saveSession, session, samplesOf(2700));
    await comment(owner, 'A note.');
    await syncInTurn(owner, viewer);
    await viewer.sync.fetchSamples(await viewer.get('session', session.id));
    const joined = (await share.get()).data();
    await end(share);
    await expect(viewer.syncNow(noSignal)).rejects.toThrow('No signal.');
    expect(await counts(viewer)).toEqual([1, 1, 1, 1, 1]);

    await viewer.syncNow();
    expect(await counts(viewer)).toEqual([0, 0, 0, 0, 0]);
    expect(await viewer.read(rowsOf(samples))).toEqual([]);
    expect([...(await viewer.read(getCursors)).keys()].join()).not.toContain(
      session.horseId,
    );

    await share.set(joined);
    await viewer.syncNow();
    expect(await counts(viewer)).toEqual([1, 1, 1, 1, 1]);
  },
);

test('a log that is shared again comes back by itself on a phone that was left open', async () => {
  const {viewer, share} = await sharing();
  const joined = (await share.get()).data();
  const untilEach = async length => {
    for (const type of ['horse', 'session', 'goal', 'plan']) {
      await viewer.until(
        rowsOf(RECORD_TABLES[type]),
        rows => rows.length === length,
      );
    }
  };
  viewer.sync.start(QUIET_PHONE);
  try {
    await viewer.syncNow();
    await share.delete();
    await untilEach(0);
    await share.set(joined);
    await untilEach(1);
    expect(viewer.problems).toEqual([]);
  } finally {
    await viewer.sync.stop();
  }
});

test('a paused log is listed even on a new phone, and a comment written offline waits for it to resume', async () => {
  const {instructor, owner, viewer, comment, share} = await sharing();
  await comment(viewer, 'Well ridden.');
  await share.update({paused: true});
  await viewer.syncNow();
  expect(await viewer.waiting()).toMatchObject([{refusal: 'noAccess'}]);
  const fresh = await SyncedPhone.synced(instructor);
  const {horses, shares, profile} = await fresh.read(getStableRecords);
  expect(stableOf(horses, shares, profile, Date.now())).toMatchObject([
    {name: 'Storm', access: 'paused'},
  ]);

  await share.update({paused: false});
  await syncInTurn(viewer, owner, fresh);
  expect(await owner.all('comment')).toMatchObject([{text: 'Well ridden.'}]);
  expect(await counts(fresh)).toEqual([1, 1, 1, 1, 1]);
});

test('a comment is stored once though its reply is lost, gets the true time, and goes with its tombstone', async () => {
  const {owner, viewer, session, under, comment} = await sharing();
  viewer.clockErrorMs = 365 * 24 * 3600_000;
  await comment(viewer, 'Well ridden.');
  await expect(viewer.syncNow(losingReply)).rejects.toThrow('No signal.');
  await syncInTurn(viewer, owner);
  expect([await viewer.waiting(), viewer.problems]).toEqual([[], []]);
  const [{id, createdAt}, ...others] = await owner.all('comment');
  expect(others).toEqual([]);
  expect(Math.abs(createdAt - Date.now())).toBeLessThan(60_000);

  await admin.firestore
    .doc(`sessions/${session.id}/comments/${id}`)
    .set({...under, deleted: true, syncedAt: new Date()});
  await owner.syncNow();
  expect(await owner.all('comment')).toEqual([]);
});

test('a comment on a session that was deleted meanwhile is kept for its writer to see', async () => {
  const {owner, viewer, session, comment} = await sharing();
  await comment(viewer, 'Well ridden.');
  await owner.write(deleteSessions, [session]);
  await syncInTurn(owner, viewer);
  expect(await counts(viewer)).toEqual([1, 0, 1, 1, 1]);
  expect(await viewer.waiting()).toMatchObject([{refusal: 'denied'}]);
});
