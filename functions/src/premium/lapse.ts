import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {Firestore} from 'firebase-admin/firestore';
import {
  horses,
  premiumEnd,
  shares,
  SYNCED,
  updateShares,
  users,
} from '../documents';
import {forEachPage} from '../pages';

/** Brings an account's shares and horses into line with its `premiumUntil`. */
export const applyPremium = (
  db: Firestore,
  userId: string,
  now: number,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const userRef = users(db).doc(userId);
    const user = (await transaction.get(userRef)).data();
    if (!user || user.deleted) {
      return;
    }
    const [shared, ...stable] = await Promise.all([
      transaction.get(shares(db).where('ownerId', '==', userId)),
      ...user.horseIds.map(id => transaction.get(horses(db).doc(id))),
    ]);

    const accessUntil = premiumEnd(user);
    const paused = accessUntil <= now;
    updateShares(transaction, shared.docs, {paused, accessUntil}, now);
    stable.forEach((horse, rank) => {
      const readOnly = paused && rank > 0;
      if (horse.exists && readOnly !== Boolean(horse.get('readOnly'))) {
        transaction.update(horse.ref, {readOnly, ...SYNCED});
      }
    });
    if (paused && user.lapseDueAt) {
      transaction.update(userRef, {lapseDueAt: FieldValue.delete()});
    }
  });

/** Reads only the accounts that have lapsed since the last run. */
export const markLapses = (db: Firestore, now: number): Promise<void> =>
  forEachPage(
    users(db).where('lapseDueAt', '<=', Timestamp.fromMillis(now)),
    page => Promise.all(page.map(({id}) => applyPremium(db, id, now))),
  );
