import {createHash} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {
  blankProfile,
  profileChoicesSchema,
} from '../../../src/training/records/profile';
import type {Caller} from '../callable';
import {
  collectionOf,
  premiumEnd,
  readCaller,
  SYNCED,
  users,
} from '../documents';
import {refusal} from '../refusal';
import type {Purchase, Receipt} from './Verifier';

type PurchaseDocument = {
  userId: string;
  store: Receipt['store'];
  expiresAt: number;
  signedAt: number;
};

export const purchases = collectionOf<PurchaseDocument>('purchases');

/** Later than any receipt, so that none brings a replaced purchase back. */
const RETIRED = {expiresAt: 0, signedAt: Number.MAX_SAFE_INTEGER};

const keyOf = (store: Receipt['store'], purchaseId: string): string =>
  createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');

/** For a purchase that arrives before the account's first sync. */
const firstProfile = ({userId, email, now}: Caller): object => ({
  ...profileChoicesSchema.parse(blankProfile(userId)),
  email,
  createdAt: now,
  updatedAt: 0,
  horseIds: [],
});

/** Binds a purchase to the caller, whose Premium then ends with the last of their purchases. */
export const recordPurchase = (
  caller: Caller,
  store: Receipt['store'],
  {id, expiresAt, signedAt, replaces}: Purchase,
): Promise<number> => {
  const {db, userId} = caller;
  return db.runTransaction(async transaction => {
    const user = await readCaller(db, transaction, userId);
    const key = keyOf(store, id);
    const known = (await transaction.get(purchases(db).doc(key))).data();
    if (known && known.userId !== userId) {
      throw refusal('other-account');
    }
    const {docs} = await transaction.get(
      purchases(db).where('userId', '==', userId),
    );

    const held = new Map(docs.map(found => [found.id, found.data()]));
    const hold = (heldKey: string, purchase: PurchaseDocument): void => {
      held.set(heldKey, purchase);
      transaction.set(purchases(db).doc(heldKey), purchase);
    };
    // An older receipt of the same purchase must not undo its refund.
    if (!known || signedAt > known.signedAt) {
      hold(key, {userId, store, expiresAt, signedAt});
    }
    if (replaces) {
      hold(keyOf(store, replaces), {userId, store, ...RETIRED});
    }

    const [last] = [...held.values()].sort((a, b) => b.expiresAt - a.expiresAt);
    if (last.expiresAt !== premiumEnd(user)) {
      const premiumUntil = Timestamp.fromMillis(last.expiresAt);
      transaction.set(
        users(db).doc(userId),
        {
          ...(user ? {} : firstProfile(caller)),
          premiumUntil,
          premiumSource: last.store,
          lapseDueAt: premiumUntil,
          ...SYNCED,
        },
        {merge: true},
      );
    }
    return last.expiresAt;
  });
};
