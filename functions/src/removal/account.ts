import {millisecondsInMinute} from 'date-fns/constants';
import {getAuth} from 'firebase-admin/auth';
import {FieldValue} from 'firebase-admin/firestore';
import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {Caller} from '../callable';
import {shares, SYNCED, users} from '../documents';
import {deleteFound, forEachPage} from '../pages';
import {purchases} from '../premium/purchases';
import {refusal} from '../refusal';
import {joinAttempts} from '../sharing/join';
import {removeOwned} from './records';

const FRESH_LOGIN_MS = 5 * millisecondsInMinute;

/** A tombstone and not a delete, so that other people's phones drop their copy. */
const buryComment = (comment: QueryDocumentSnapshot): Promise<unknown> => {
  const {ownerId, horseId} = comment.data();
  return comment.ref.set({ownerId, horseId, deleted: true, ...SYNCED});
};

/** The sign-in goes after the data, so that the rider can ask again after a failure. */
const removeData = async (db: Firestore, userId: string): Promise<void> => {
  await deleteFound(shares(db).where('viewerId', '==', userId));
  await removeOwned(db, userId);
  await forEachPage(
    db.collectionGroup('comments').where('authorId', '==', userId),
    page => Promise.all(page.map(buryComment)),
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
  await users(db).doc(userId).update({removing: FieldValue.delete()});
};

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
    .set({deleted: true, removing: true, horseIds: [], ...SYNCED});
  await removeData(db, userId);
};

/** Completes the deletions that failed midway and were not asked for again. */
export const finishRemovals = (db: Firestore): Promise<void> =>
  forEachPage(users(db).where('removing', '==', true), page =>
    Promise.all(page.map(({id}) => removeData(db, id))),
  );
