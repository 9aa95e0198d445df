import type {DocumentReference} from 'firebase-admin/firestore';
import {shares, updateShares} from '../documents';

const SOURCE_FIELD = {
  horse: 'name',
  owner: 'displayName',
  viewer: 'displayName',
};

/**
 * Copies a name onto the shares that show it, since neither side of a share may
 * read the other's profile. Events come in any order, so it reads the name afresh.
 */
export const copyName = (
  source: DocumentReference,
  role: keyof typeof SOURCE_FIELD,
  now: number,
): Promise<void> =>
  source.firestore.runTransaction(async transaction => {
    const name = (await transaction.get(source)).get(SOURCE_FIELD[role]);
    if (name) {
      const {docs} = await transaction.get(
        shares(source.firestore).where(`${role}Id`, '==', source.id),
      );
      updateShares(transaction, docs, {[`${role}Name`]: name}, now);
    }
  });
