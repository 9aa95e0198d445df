import {millisecondsInHour} from 'date-fns/constants';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {inviteCodeSchema} from '../../../src/training/invites';
import type {Joined} from '../../../src/training/invites';
import {name} from '../../../src/training/records/fields';
import type {Caller} from '../callable';
import {
  collectionOf,
  premiumEnd,
  readCaller,
  shares,
  SYNCED,
  users,
} from '../documents';
import type {ShareDocument} from '../documents';
import {refusal} from '../refusal';

const WRONG_GUESSES_AN_HOUR = 5;

export const joinAttempts = collectionOf<{
  wrongAt: number[];
  /** Lets a phone that missed the answer send its used code again. */
  last?: {code: string; horseId: string};
}>('joinAttempts');

export const joinInput = z.object({
  code: inviteCodeSchema,
  /** The phone's own, which may not have synced yet. */
  displayName: name.optional(),
});

const viewerShareId = (horseId: string, viewerId: string): string =>
  `${horseId}_${viewerId}`;

const admit = async (
  {db, userId, now}: Caller,
  transaction: Transaction,
  invite: ShareDocument,
  viewerName: string,
): Promise<void> => {
  if (invite.ownerId === userId) {
    throw refusal('own-horse');
  }
  const owner = (await transaction.get(users(db).doc(invite.ownerId))).data();
  if (
    (invite.expiresAt ?? 0) <= now ||
    !owner?.horseIds.includes(invite.horseId)
  ) {
    throw refusal('expired-code');
  }
  if (premiumEnd(owner) <= now) {
    throw refusal('sharing-paused');
  }
  const ref = shares(db).doc(viewerShareId(invite.horseId, userId));
  const earlier = (await transaction.get(ref)).data();
  transaction.set(ref, {
    ...invite,
    viewerId: userId,
    viewerName,
    status: 'active',
    code: null,
    expiresAt: null,
    paused: false,
    accessUntil: premiumEnd(owner),
    createdAt: earlier?.status === 'active' ? earlier.createdAt : now,
    updatedAt: now,
    ...SYNCED,
  });
};

export const join = async (
  caller: Caller,
  {code, displayName}: z.infer<typeof joinInput>,
): Promise<Joined> => {
  const {db, userId, now} = caller;
  const share = await db.runTransaction(async transaction => {
    const viewer = await readCaller(db, transaction, userId);
    const viewerName = displayName ?? viewer?.displayName;
    if (!viewerName) {
      throw refusal('no-name');
    }

    const attemptsRef = joinAttempts(db).doc(userId);
    const attempts = (await transaction.get(attemptsRef)).data();
    if (attempts?.last?.code === code) {
      const ref = shares(db).doc(viewerShareId(attempts.last.horseId, userId));
      const held = (await transaction.get(ref)).data();
      return held?.status === 'active' ? held : null;
    }
    const wrongAt = (attempts?.wrongAt ?? []).filter(
      at => at > now - millisecondsInHour,
    );
    if (wrongAt.length >= WRONG_GUESSES_AN_HOUR) {
      throw refusal('too-many-guesses');
    }

    const {docs} = await transaction.get(shares(db).where('code', '==', code));
    if (docs.length === 0) {
      // A throw here would roll the count back.
      transaction.set(attemptsRef, {...attempts, wrongAt: [...wrongAt, now]});
      return null;
    }
    const invite = docs[0].data();
    await admit(caller, transaction, invite, viewerName);
    transaction.delete(docs[0].ref);
    transaction.set(attemptsRef, {
      wrongAt,
      last: {code, horseId: invite.horseId},
    });
    return invite;
  });
  if (!share) {
    throw refusal('unknown-code');
  }
  return {horseName: share.horseName};
};
