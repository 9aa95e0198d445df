import {Filter} from 'firebase-admin/firestore';
import type {Firestore} from 'firebase-admin/firestore';
import {horses, shares} from '../documents';
import {deleteFound, deleteTogether, partsOf} from '../pages';

/** Beside comments, these are all the documents that firestore.rules allows under each. */
const SESSION_PARTS = [
  'trackPoints/packed',
  'hrSamples/packed',
  'ratings/scores',
];
const HORSE_PARTS = ['media/photo'];

const removeLog = async (db: Firestore, whose: Filter): Promise<void> => {
  await deleteFound(shares(db).where(whose));
  await Promise.all([
    deleteFound(db.collection('sessions').where(whose).select(), SESSION_PARTS),
    deleteFound(db.collection('goals').where(whose)),
    deleteFound(db.collection('planned').where(whose)),
  ]);
  // Last, when nobody can add one. The order lets the query use the phones' index.
  await deleteFound(
    db.collectionGroup('comments').where(whose).orderBy('syncedAt'),
  );
};

export const removeUnderSession = async (
  db: Firestore,
  sessionId: string,
): Promise<void> => {
  const session = db.collection('sessions').doc(sessionId);
  await deleteTogether(db, partsOf(session, SESSION_PARTS));
  await deleteFound(session.collection('comments'));
};

export const removeUnderHorse = async (
  db: Firestore,
  ownerId: string,
  horseId: string,
): Promise<void> => {
  await removeLog(
    db,
    Filter.and(
      Filter.where('ownerId', '==', ownerId),
      Filter.where('horseId', '==', horseId),
    ),
  );
  await deleteTogether(db, partsOf(horses(db).doc(horseId), HORSE_PARTS));
};

export const removeOwned = async (
  db: Firestore,
  ownerId: string,
): Promise<void> => {
  const owned = Filter.where('ownerId', '==', ownerId);
  await removeLog(db, owned);
  await deleteFound(horses(db).where(owned), HORSE_PARTS);
};
