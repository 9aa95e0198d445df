import {millisecondsInMinute} from 'date-fns/constants';
import {getAuth} from 'firebase-admin/auth';
import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {Caller} from '../callable';
import {horses, shares, SYNCED, users} from '../documents';
import {deleteFound, forEachFound} from '../pages';
import {purchases} from '../premium/purchases';
import {refusal} from '../refusal';
import {joinAttempts} from '../sharing/join';
import {removeLog, removeWhole} from './children';

const FRESH_LOGIN_MS = 5 * millisecondsInMinute;

/** A tombstone and not a delete, so that other people's phones drop their copy. */
const buryComment = (comment: QueryDocumentSnapshot): Promise<unknown> => {
  const {ownerId, horseId} = comment.data();
  return comment.ref.set({ownerId, horseId, deleted: true, ...SYNCED});
};

/** The sign-in goes last, so that the rider can run this again after a failure. */
export const removeAccount = async ({
  db,
  userId,
  signedInAt,
  now,
}: Caller): Promise<void> => {
  if (now - signedInAt > FRESH_LOGIN_MS) {
    throw refusal('stale-login');
  }
  // Without a tombstone, a phone whose token is still good would create the account's log again.
  await users(db)
    .doc(userId)
    .set({deleted: true, horseIds: [], ...SYNCED});
  await deleteFound(shares(db).where('viewerId', '==', userId));
  await removeLog(db, 'ownerId', userId);
  await forEachFound(horses(db).where('ownerId', '==', userId), removeWhole);
  await forEachFound(
    db.collectionGroup('comments').where('authorId', '==', userId),
    buryComment,
  );
  await deleteFound(purchases(db).where('userId', '==', userId));
  await joinAttempts(db).doc(userId).delete();
  await getAuth()
    .deleteUser(userId)
    .catch((error: {code?: string}) => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    });
};
