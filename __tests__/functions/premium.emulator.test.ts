import {randomUUID} from 'node:crypto';
import {fakeReceipt} from '../../dev/standIns/fakeReceipts';
import {dailyUpkeep, verifyPurchase} from '../../functions/src';
import {recordPurchase} from '../../functions/src/premium/purchases';
import {accountTokenOf} from '../../src/training/accountToken';
import {closeClients} from '../support/clients';
import {onServer} from '../support/server';
import {newChain} from './support/appStoreChain';
import {admit, DAY, db, newOwner, newViewer} from './support/callers';

afterAll(closeClients);
afterEach(() => jest.restoreAllMocks());

const NOW = Date.now();
const premiumEndOf = async userId =>
  (await onServer(`users/${userId}`))?.premiumUntil.toMillis();

describe('the deployed verifyPurchase', () => {
  const send = (uid, token) =>
    verifyPurchase.run({
      auth: {uid, token: {email: 'rider@example.com'}},
      data: {store: 'appStore', token},
    });

  const configure = async userId => {
    const {sign, rootCertificate} = await newChain();
    jest.replaceProperty(process, 'env', {
      ...process.env,
      APP_STORE_BUNDLE_ID: 'app.canterline',
      APP_STORE_ROOT_CERTIFICATE: rootCertificate,
    });
    return changes =>
      sign({
        transactionId: userId,
        bundleId: 'app.canterline',
        productId: 'app.canterline.premium.monthly',
        environment: 'Production',
        appAccountToken: accountTokenOf(userId),
        signedDate: NOW - DAY,
        expiresDate: NOW + 29 * DAY,
        ...changes,
      });
  };

  test('refuses while it is not configured, and never takes a fake receipt', async () => {
    const userId = randomUUID();
    const {token} = fakeReceipt(NOW + DAY);
    await expect(send(userId, token)).rejects.toHaveProperty(
      'details.reason',
      'not-configured',
    );
    await configure(userId);
    await expect(send(userId, token)).rejects.toHaveProperty(
      'details.reason',
      'bad-receipt',
    );
    expect(await premiumEndOf(userId)).toBeUndefined();
  });

  test('gives one receipt to one account, even before its first sync', async () => {
    const [buyer, other] = [randomUUID(), randomUUID()];
    const token = await (await configure(buyer))();
    expect(await send(buyer, token)).toEqual({premiumUntil: NOW + 29 * DAY});
    const granted = await onServer(`users/${buyer}`);
    expect(granted).toMatchObject({
      premiumSource: 'appStore',
      email: 'rider@example.com',
      units: 'km',
      horseIds: [],
      updatedAt: 0,
    });

    await send(buyer, token);
    expect(await onServer(`users/${buyer}`)).toEqual(granted);
    await expect(send(other, token)).rejects.toHaveProperty(
      'details.reason',
      'other-account',
    );
    expect(await premiumEndOf(other)).toBeUndefined();
  });

  test('takes Premium away on a refund, which the older receipt cannot undo', async () => {
    const buyer = randomUUID();
    const receipt = await configure(buyer);
    await send(buyer, await receipt());
    await send(
      buyer,
      await receipt({signedDate: NOW, revocationDate: NOW - 1}),
    );
    await send(buyer, await receipt());
    expect(await premiumEndOf(buyer)).toBe(NOW - 1);
  });

  test("keeps this period when last period's payment is refunded", async () => {
    const buyer = randomUUID();
    const receipt = await configure(buyer);
    await send(buyer, await receipt());
    await send(
      buyer,
      await receipt({
        transactionId: randomUUID(),
        expiresDate: NOW - DAY,
        signedDate: NOW,
        revocationDate: NOW,
      }),
    );
    expect(await premiumEndOf(buyer)).toBe(NOW + 29 * DAY);
  });
});

describe('a purchase', () => {
  const record = (userId, purchase) =>
    recordPurchase({db, userId, email: '', now: NOW}, 'googlePlay', {
      signedAt: Date.now(),
      ...purchase,
    });

  test('stays bound to the first account', async () => {
    const purchase = {id: randomUUID(), expiresAt: NOW + DAY};
    await record(randomUUID(), purchase);
    await expect(record(randomUUID(), purchase)).rejects.toHaveProperty(
      'details.reason',
      'other-account',
    );
  });

  test('that was replaced counts no more', async () => {
    const userId = randomUUID();
    const first = {id: randomUUID(), expiresAt: NOW + 300 * DAY};
    await record(userId, first);
    await record(userId, {
      id: randomUUID(),
      expiresAt: NOW + DAY,
      replaces: first.id,
    });
    expect(await record(userId, first)).toBe(NOW + DAY);
  });
});

describe('a lapse', () => {
  const sharingOwner = async () => {
    const [owner, viewer] = await Promise.all([
      newOwner({horses: [{}, {name: 'Comet'}]}),
      newViewer(),
    ]);
    const shareId = await admit(owner, viewer);
    const marks = async () => ({
      paused: (await onServer(`shares/${shareId}`)).paused,
      readOnly: await Promise.all(
        owner.horseIds.map(async id =>
          Boolean((await onServer(`horses/${id}`)).readOnly),
        ),
      ),
    });
    return {owner, viewer, shareId, marks};
  };
  const LAPSED = {paused: true, readOnly: [false, true]};
  const RUNNING = {paused: false, readOnly: [false, false]};

  test('is undone by a renewal, but for the shares that were revoked', async () => {
    const {owner, viewer, shareId, marks} = await sharingOwner();
    const revokedId = await admit(owner, viewer, owner.horseIds[1]);
    await owner.call('verifyPurchase', fakeReceipt(NOW));
    expect(await marks()).toEqual(LAPSED);

    await owner.call('revokeShare', {id: revokedId});
    await owner.call('verifyPurchase', fakeReceipt(NOW + 30 * DAY));
    expect(await marks()).toEqual(RUNNING);
    expect(await onServer(`shares/${shareId}`)).toMatchObject({
      status: 'active',
      accessUntil: NOW + 30 * DAY,
    });
    expect(await onServer(`shares/${revokedId}`)).toMatchObject({
      status: 'revoked',
      accessUntil: NOW,
    });
    expect((await onServer(`horses/${owner.horseIds[1]}`)).updatedAt).toBe(1);
  });

  test('is marked by the daily job, once, and not before it is due', async () => {
    const {owner, marks} = await sharingOwner();
    const user = db.doc(`users/${owner.id}`);
    await owner.call('verifyPurchase', fakeReceipt(NOW + DAY));
    await dailyUpkeep.run({});
    expect(await marks()).toEqual(RUNNING);
    expect((await user.get()).get('lapseDueAt').toMillis()).toBe(NOW + DAY);

    await user.update({premiumUntil: new Date(NOW), lapseDueAt: new Date(NOW)});
    await dailyUpkeep.run({});
    expect(await marks()).toEqual(LAPSED);
    expect((await user.get()).get('lapseDueAt')).toBeUndefined();
  });
});

test('the daily job removes invites a week after they expire, however many pages they fill', async () => {
  const ownerId = randomUUID();
  const batch = db.batch();
  for (const expiresAt of [
    ...Array(205).fill(NOW - 7 * DAY),
    NOW - 6 * DAY,
    null,
  ]) {
    batch.set(db.collection('shares').doc(), {ownerId, expiresAt});
  }
  await batch.commit();
  await dailyUpkeep.run({});
  const left = await db
    .collection('shares')
    .where('ownerId', '==', ownerId)
    .get();
  expect(new Set(left.docs.map(share => share.get('expiresAt')))).toEqual(
    new Set([NOW - 6 * DAY, null]),
  );
});
