import type {
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import {deleteFound, forEachFound} from '../pages';

/** Removes a session's samples, ratings and comments, or a horse's photo. The document stays. */
export const removeChildren = async (
  parent: DocumentReference,
): Promise<void> => {
  const collections = await parent.listCollections();
  await Promise.all(
    collections.map(children => deleteFound(children.select())),
  );
};

/** Children go first, so that a run that fails midway leaves nothing that the next cannot find. */
export const removeWhole = async ({
  ref,
}: {
  ref: DocumentReference;
}): Promise<void> => {
  await removeChildren(ref);
  await ref.delete();
};

/** Removes the shares, sessions, goals and plans of one horse or one owner. */
export const removeLog = async (
  db: Firestore,
  field: 'horseId' | 'ownerId',
  id: string,
): Promise<void> => {
  const idsIn = (collection: string): Query =>
    db.collection(collection).where(field, '==', id).select();
  await deleteFound(idsIn('shares'));
  await Promise.all([
    forEachFound(idsIn('sessions'), removeWhole),
    deleteFound(idsIn('goals')),
    deleteFound(idsIn('planned')),
  ]);
};
