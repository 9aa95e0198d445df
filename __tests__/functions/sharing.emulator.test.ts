import {randomUUID} from 'node:crypto';
import {connectCloud} from '../../src/cloud/Cloud';
import {shareSchema} from '../../src/training/records/share';
import {closeClients, newClient} from '../support/clients';
import {allOnServer, onServer} from '../support/server';
import {eventually} from '../support/waiting';
import {admit, DAY, db, newOwner, newViewer, reasonOf} from './support/callers';

afterAll(closeClients);

const inviteOf = (owner, changes) =>
  owner.call('createInvite', {horseId: owner.horseId, ...changes});
const joining = (viewer, code) => reasonOf(viewer.call('joinShare', {code}));
const lapse = owner =>
  db.doc(`users/${owner.id}`).update({premiumUntil: new Date(1)});

test.each([
  'createInvite',
  'joinShare',
  'revokeShare',
  'verifyPurchase',
  'deleteAccount',
])('%s refuses a phone that is signed out, in plain words', async name => {
  await expect(connectCloud(newClient()).call(name, {})).rejects.toMatchObject({
    reason: 'signed-out',
    message: 'Sign in again to do this.',
  });
});

test('malformed input is refused', async () => {
  const {call, horseId} = await newOwner();
  for (const [name, input] of [
    ['createInvite', null],
    ['createInvite', {horseId: `${horseId}/media/photo`}],
    ['createInvite', {horseId, inviteId: `${horseId}_viewer`}],
    ['createInvite', {horseId, displayName: 'x'.repeat(41)}],
    ['joinShare', {code: null}],
    ['revokeShare', {id: '..'}],
    ['verifyPurchase', {store: 'other', token: '{}'}],
    ['verifyPurchase', {store: 'appStore', token: 'x'.repeat(20_001)}],
  ]) {
    expect([name, await reasonOf(call(name, input))]).toEqual([
      name,
      'bad-input',
    ]);
  }
});

test('an invite is a code for 7 days, and a repeat gives the same one', async () => {
  const owner = await newOwner();
  const inviteId = randomUUID();
  const invite = await inviteOf(owner, {inviteId, displayName: 'Just named'});
  expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(await inviteOf(owner, {inviteId})).toEqual(invite);

  const [stored, ...others] = await allOnServer('shares', 'ownerId', owner.id);
  expect(others).toEqual([]);
  expect(shareSchema.parse(stored)).toMatchObject({
    code: invite.code,
    expiresAt: stored.createdAt + 7 * DAY,
    status: 'pending',
    viewerId: null,
    horseName: 'Storm',
    ownerName: 'Just named',
  });
});

test('only the named Premium owner of a horse can invite', async () => {
  const [owner, free, lapsed, nameless] = await Promise.all([
    newOwner(),
    newOwner({premium: false}),
    newOwner({premiumUntil: Date.now() - 1000}),
    newOwner({displayName: null}),
  ]);
  expect(await reasonOf(inviteOf(free))).toBe('no-premium');
  expect(await reasonOf(inviteOf(lapsed))).toBe('no-premium');
  expect(await reasonOf(inviteOf(nameless))).toBe('no-name');
  expect(await reasonOf(inviteOf(owner, {horseId: free.horseId}))).toBe(
    'unknown-horse',
  );
  expect(await reasonOf(inviteOf(owner, {horseId: 'none'}))).toBe(
    'unknown-horse',
  );
});

test('a horse has at most 10 open invites, each with its own code', async () => {
  const owner = await newOwner();
  const codes = new Set();
  for (let made = 0; made < 10; made += 1) {
    codes.add((await inviteOf(owner)).code);
  }
  expect(codes.size).toBe(10);
  expect(await reasonOf(inviteOf(owner))).toBe('too-many-invites');
});

test('joining turns the invite into a share with no code and no email', async () => {
  const [owner, viewer] = await Promise.all([newOwner(), newViewer()]);
  const {code} = await inviteOf(owner);
  const typed = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
  expect(await viewer.call('joinShare', {code: typed})).toEqual({
    horseName: 'Storm',
  });
  expect(await viewer.call('joinShare', {code})).toEqual({horseName: 'Storm'});
  expect(await allOnServer('shares', 'ownerId', owner.id)).toEqual([
    {
      id: `${owner.horseId}_${viewer.id}`,
      horseId: owner.horseId,
      ownerId: owner.id,
      viewerId: viewer.id,
      status: 'active',
      code: null,
      expiresAt: null,
      paused: false,
      accessUntil: owner.premiumUntil,
      horseName: 'Storm',
      ownerName: 'Owner',
      viewerName: 'Viewer',
      createdAt: expect.any(Number),
      updatedAt: expect.any(Number),
      deleted: false,
      syncedAt: expect.anything(),
    },
  ]);
});

test('of two people who send one code at once, one gets in', async () => {
  const [owner, ...viewers] = await Promise.all([
    newOwner(),
    newViewer(),
    newViewer(),
  ]);
  const {code} = await inviteOf(owner);
  const outcomes = await Promise.all(viewers.map(one => joining(one, code)));
  expect(outcomes.sort()).toEqual(['allowed', 'unknown-code']);
});

test('a code works for no owner, no lapsed log, and not after its week', async () => {
  const [owner, viewer] = await Promise.all([newOwner(), newViewer()]);
  const inviteId = randomUUID();
  const {code} = await inviteOf(owner, {inviteId});
  expect(await joining(owner, code)).toBe('own-horse');
  await lapse(owner);
  expect(await joining(viewer, code)).toBe('sharing-paused');
  await db.doc(`shares/${inviteId}`).update({expiresAt: Date.now()});
  expect(await joining(viewer, code)).toBe('expired-code');
  expect(await allOnServer('shares', 'viewerId', viewer.id)).toEqual([]);
});

test('five wrong guesses lock out even the right code for an hour', async () => {
  const [owner, viewer] = await Promise.all([newOwner(), newViewer()]);
  const {code} = await inviteOf(owner);
  for (const digit of '23456') {
    expect(await joining(viewer, digit.repeat(8))).toBe('unknown-code');
  }
  expect(await joining(viewer, code)).toBe('too-many-guesses');

  const age = minutes =>
    db
      .doc(`joinAttempts/${viewer.id}`)
      .update({wrongAt: Array(5).fill(Date.now() - minutes * 60_000)});
  await age(59);
  expect(await joining(viewer, code)).toBe('too-many-guesses');
  await age(60);
  expect(await joining(viewer, code)).toBe('allowed');
});

test('a lapsed owner can revoke a viewer and an invite, and a stranger cannot', async () => {
  const [owner, viewer, stranger] = await Promise.all([
    newOwner(),
    newViewer(),
    newViewer(),
  ]);
  const id = await admit(owner, viewer);
  const inviteId = randomUUID();
  await inviteOf(owner, {inviteId});
  await lapse(owner);

  expect(await reasonOf(stranger.call('revokeShare', {id}))).toBe(
    'not-your-share',
  );
  expect(await reasonOf(viewer.call('revokeShare', {id: inviteId}))).toBe(
    'not-your-share',
  );
  for (const revoked of [id, id, inviteId, inviteId]) {
    await owner.call('revokeShare', {id: revoked});
  }
  expect(await allOnServer('shares', 'ownerId', owner.id)).toMatchObject([
    {id, status: 'revoked'},
  ]);
});

test('a viewer who leaves needs a new code to come back', async () => {
  const [owner, viewer] = await Promise.all([newOwner(), newViewer()]);
  const {code} = await inviteOf(owner);
  await viewer.call('joinShare', {code});
  const id = `${owner.horseId}_${viewer.id}`;
  await viewer.call('revokeShare', {id});
  expect(await joining(viewer, code)).toBe('unknown-code');
  expect((await onServer(`shares/${id}`)).status).toBe('revoked');
  await admit(owner, viewer);
  expect((await onServer(`shares/${id}`)).status).toBe('active');
});

test('new names reach a share, but not a revoked one', async () => {
  const [owner, viewer, former] = await Promise.all([
    newOwner(),
    newViewer(),
    newViewer(),
  ]);
  const id = await admit(owner, viewer);
  const formerId = await admit(owner, former);
  await owner.call('revokeShare', {id: formerId});

  for (const [path, change, copy] of [
    [`horses/${owner.horseId}`, {name: 'Tempest'}, {horseName: 'Tempest'}],
    [`users/${owner.id}`, {displayName: 'Pupil'}, {ownerName: 'Pupil'}],
    [`users/${viewer.id}`, {displayName: 'Coach'}, {viewerName: 'Coach'}],
  ]) {
    await db.doc(path).update(change);
    await eventually(async () =>
      expect(await onServer(`shares/${id}`)).toMatchObject(copy),
    );
  }
  expect(await onServer(`shares/${formerId}`)).toMatchObject({
    horseName: 'Storm',
    ownerName: 'Owner',
  });
});
