import {randomInt, randomUUID} from 'node:crypto';
import {millisecondsInDay, millisecondsInWeek} from 'date-fns/constants';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  INVITE_DAYS,
  openInvitesOf,
} from '../../../src/training/invites';
import type {Invite} from '../../../src/training/invites';
import {name} from '../../../src/training/records/fields';
import {documentId} from '../callable';
import type {Caller} from '../callable';
import {horses, premiumEnd, readCaller, shares, SYNCED} from '../documents';
import {deleteFound} from '../pages';
import {refusal} from '../refusal';

const MAX_OPEN_INVITES = 10;

export const inviteInput = z.object({
  horseId: documentId,
  /** A repeated call with the same id gets the same code. */
  inviteId: z.uuid().default(() => randomUUID()),
  /** The phone's own, which may not have synced yet. */
  displayName: name.optional(),
});

const unusedCode = async (
  db: Firestore,
  transaction: Transaction,
): Promise<string> => {
  const code = Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  const holders = await transaction.get(shares(db).where('code', '==', code));
  return holders.empty ? code : unusedCode(db, transaction);
};

export const invite = (
  {db, userId, now}: Caller,
  {horseId, inviteId, displayName}: z.infer<typeof inviteInput>,
): Promise<Invite> =>
  db.runTransaction(async transaction => {
    const owner = await readCaller(db, transaction, userId);
    const horse = (await transaction.get(horses(db).doc(horseId))).data();
    const ownerName = displayName ?? owner?.displayName;
    if (premiumEnd(owner) <= now) {
      throw refusal('no-premium');
    }
    if (horse?.ownerId !== userId || horse.deleted) {
      throw refusal('unknown-horse');
    }
    if (!ownerName) {
      throw refusal('no-name');
    }

    const {docs} = await transaction.get(
      shares(db).where('horseId', '==', horseId),
    );
    const open = openInvitesOf(
      docs.map(share => ({...share.data(), id: share.id})),
      horseId,
      now,
    );
    const repeated = open.find(({id}) => id === inviteId);
    if (repeated) {
      return {code: repeated.code, expiresAt: repeated.expiresAt};
    }
    if (open.length >= MAX_OPEN_INVITES) {
      throw refusal('too-many-invites');
    }

    const made = {
      code: await unusedCode(db, transaction),
      expiresAt: now + INVITE_DAYS * millisecondsInDay,
    };
    transaction.create(shares(db).doc(inviteId), {
      ...made,
      horseId,
      ownerId: userId,
      viewerId: null,
      status: 'pending',
      paused: false,
      accessUntil: premiumEnd(owner),
      horseName: horse.name,
      ownerName,
      viewerName: null,
      createdAt: now,
      updatedAt: now,
      deleted: false,
      ...SYNCED,
    });
    return made;
  });

/** An expired invite stays for a week, so that whoever enters its code is told why it fails. */
export const removeStaleInvites = (db: Firestore, now: number): Promise<void> =>
  deleteFound(shares(db).where('expiresAt', '<=', now - millisecondsInWeek));
