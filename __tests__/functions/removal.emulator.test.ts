import {FieldValue} from 'firebase-admin/firestore';
import {fakeReceipt} from '../../dev/standIns/fakeReceipts';
import {dailyUpkeep} from '../../functions/src/endpoints';
import {removeAccount} from '../../functions/src/removal/account';
import {closeClients} from '../support/clients';
import {admin, allOnServer, onServer} from '../support/server';
import {eventually} from '../support/waiting';
import {admit, DAY, db, newOwner, newViewer, reasonOf} from './support/callers';

afterAll(closeClients);

const FULL_LOG = {sessions: [{}, {}], goals: [{}], plans: [{}]};

const childrenOf = session =>
  [
    'trackPoints/packed',
    'hrSamples/packed',
    'ratings/scores',
    'comments/a',
  ].map(child => `sessions/${session.id}/${child}`);

const childPaths = ({horse, sessions}) => [
  `horses/${horse.id}/media/photo`,
  ...sessions.flatMap(childrenOf),
];

const pathsUnder = log => [
  ...childPaths(log),
  ...log.sessions.map(({id}) => `sessions/${id}`),
  ...log.goals.map(({id}) => `goals/${id}`),
  ...log.plans.map(({id}) => `planned/${id}`),
];

const existing = async paths =>
  (await db.getAll(...paths.map(path => db.doc(path))))
    .filter(found => found.exists)
    .map(({ref}) => ref.path);

const ownerOfTwoLogs = async () => {
  const owner = await newOwner({horses: [FULL_LOG, FULL_LOG]});
  const batch = db.batch();
  for (const log of owner.logs) {
    const fields = {
      ownerId: owner.id,
      horseId: log.horse.id,
      syncedAt: new Date(),
    };
    childPaths(log).forEach(path => batch.set(db.doc(path), fields));
  }
  await batch.commit();
  return owner;
};

const bury = (path, fields) =>
  db
    .doc(path)
    .set({...fields, deleted: true, syncedAt: FieldValue.serverTimestamp()});

test('a deleted session loses its samples, ratings and comments, and keeps its tombstone', async () => {
  const owner = await ownerOfTwoLogs();
  const [doomed, edited] = owner.logs[0].sessions;
  await db.doc(`sessions/${edited.id}`).update({notes: 'Edited'});
  await bury(`sessions/${doomed.id}`, {
    ownerId: owner.id,
    horseId: owner.horseId,
  });

  await eventually(async () =>
    expect(await existing(childrenOf(doomed))).toEqual([]),
  );
  expect((await onServer(`sessions/${doomed.id}`)).deleted).toBe(true);
  expect(await existing(childrenOf(edited))).toHaveLength(4);
});

test('a deleted horse loses its log and shares, and the next becomes the free one', async () => {
  const [owner, viewer] = await Promise.all([ownerOfTwoLogs(), newViewer()]);
  const [doomed, kept] = owner.logs;
  await admit(owner, viewer);
  await owner.call('createInvite', {horseId: doomed.horse.id});
  const keptShare = await admit(owner, viewer, kept.horse.id);
  await owner.call('verifyPurchase', fakeReceipt(Date.now() - DAY));

  await db.doc(`users/${owner.id}`).update({horseIds: [kept.horse.id]});
  await bury(`horses/${doomed.horse.id}`, {ownerId: owner.id});

  await eventually(async () =>
    expect(await existing(pathsUnder(doomed))).toEqual([]),
  );
  expect((await onServer(`horses/${doomed.horse.id}`)).deleted).toBe(true);
  expect(await existing(pathsUnder(kept))).toHaveLength(13);
  expect(await allOnServer('shares', 'ownerId', owner.id)).toMatchObject([
    {id: keptShare},
  ]);
  expect((await onServer(`horses/${kept.horse.id}`)).readOnly).toBe(false);
});

test('a deleted account leaves only tombstones, and the logs of others whole', async () => {
  const [leaver, friend] = await Promise.all([
    ownerOfTwoLogs(),
    ownerOfTwoLogs(),
  ]);
  await admit(leaver, friend);
  await admit(friend, leaver);
  await leaver.call('verifyPurchase', fakeReceipt(Date.now() + DAY));
  const onFriend = {ownerId: friend.id, horseId: friend.horseId};
  const comment = `sessions/${friend.logs[0].sessions[0].id}/comments/b`;
  await db.doc(comment).set({
    ...onFriend,
    authorId: leaver.id,
    authorName: 'Owner',
    text: 'Good.',
  });

  await leaver.call('deleteAccount', {});

  const tombstone = {deleted: true, syncedAt: expect.anything()};
  expect(await onServer(`users/${leaver.id}`)).toEqual({
    ...tombstone,
    horseIds: [],
  });
  expect(await onServer(comment)).toEqual({...tombstone, ...onFriend});
  expect([
    ...(await existing([
      ...leaver.logs.flatMap(pathsUnder),
      `joinAttempts/${leaver.id}`,
    ])),
    ...(await allOnServer('horses', 'ownerId', leaver.id)),
    ...(await allOnServer('shares', 'ownerId', leaver.id)),
    ...(await allOnServer('shares', 'viewerId', leaver.id)),
    ...(await allOnServer('purchases', 'userId', leaver.id)),
  ]).toEqual([]);
  await expect(admin.auth.getUser(leaver.id)).rejects.toHaveProperty(
    'code',
    'auth/user-not-found',
  );
  expect(await existing(friend.logs.flatMap(pathsUnder))).toHaveLength(26);
});

test('deleting an account needs a sign-in of the last 5 minutes, and can be repeated', async () => {
  const {id: userId, horseId} = await newOwner();
  const remove = ageMs =>
    removeAccount({db, userId, signedInAt: 0, now: ageMs});

  await expect(remove(300_001)).rejects.toHaveProperty(
    'details.reason',
    'stale-login',
  );
  expect(await onServer(`horses/${horseId}`)).toBeDefined();
  await remove(300_000);
  await remove(0);
  expect(await onServer(`horses/${horseId}`)).toBeUndefined();
});

test('a half-deleted account gets nothing new, and the daily job finishes it', async () => {
  const {id, call, horseId} = await newOwner();
  await bury(`users/${id}`, {horseIds: [], removing: true});
  expect(
    await reasonOf(call('verifyPurchase', fakeReceipt(Date.now() + DAY))),
  ).toBe('account-deleted');
  expect(await reasonOf(call('joinShare', {code: '22222222'}))).toBe(
    'account-deleted',
  );

  await dailyUpkeep.run({});
  expect(await onServer(`horses/${horseId}`)).toBeUndefined();
  expect(await onServer(`users/${id}`)).not.toHaveProperty('removing');
});
