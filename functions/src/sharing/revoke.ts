import {z} from 'zod';
import {documentId} from '../callable';
import type {Caller} from '../callable';
import {shares, updateShares} from '../documents';
import {refusal} from '../refusal';

export const revokeInput = z.object({id: documentId});

/** The owner ends a viewer's access or an invite, or a viewer leaves. It needs no Premium. */
export const revoke = (
  {db, userId, now}: Caller,
  {id}: z.infer<typeof revokeInput>,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const found = await transaction.get(shares(db).doc(id));
    const share = found.data();
    if (!share) {
      return;
    }
    if (share.ownerId !== userId && share.viewerId !== userId) {
      throw refusal('not-your-share');
    }
    if (share.status === 'pending') {
      transaction.delete(found.ref);
    } else {
      updateShares(transaction, [found], {status: 'revoked'}, now);
    }
  });
