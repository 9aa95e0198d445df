import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {pathOf} from '../../src/cloud/documents';
import type {Part} from '../../src/cloud/documents';
import type {Horse} from '../../src/training/records/horse';
import type {Profile} from '../../src/training/records/profile';
import {shareSchema} from '../../src/training/records/share';
import {TEST_PASSWORD} from '../logins';
import type {Admin} from './admin';
import {documentOf, logDocuments, putDocuments} from './documents';
import type {HorseLog} from './documents';

export type SeededAccount = Omit<Profile, 'horseIds'> & {
  email: string;
  logs: HorseLog[];
};

const userDocument = ({
  id,
  logs,
  premiumUntil,
  ...profile
}: SeededAccount): Part => ({
  path: pathOf('profile', {id}),
  fields: {
    ...profile,
    horseIds: logs.map(({horse}) => horse.id),
    premiumUntil: premiumUntil && Timestamp.fromMillis(premiumUntil),
    createdAt: profile.updatedAt,
    syncedAt: FieldValue.serverTimestamp(),
  },
});

/** Makes an account as it would stand on the server after its phone had synced. */
export const putAccount = async (
  admin: Admin,
  account: SeededAccount,
): Promise<void> => {
  await putDocuments(admin, [
    userDocument(account),
    ...account.logs.flatMap(logDocuments),
  ]);
  await admin.auth.createUser({
    uid: account.id,
    email: account.email,
    password: TEST_PASSWORD,
  });
};

/** A viewer's access, as if they had joined with a code. */
export const shareDocument = (
  horse: Horse,
  owner: SeededAccount,
  viewer: SeededAccount,
  joinedAt: number,
): Part =>
  documentOf(
    'share',
    shareSchema.parse({
      id: `${horse.id}_${viewer.id}`,
      horseId: horse.id,
      ownerId: owner.id,
      viewerId: viewer.id,
      status: 'active',
      code: null,
      expiresAt: null,
      paused: false,
      accessUntil: owner.premiumUntil,
      horseName: horse.name,
      ownerName: owner.displayName,
      viewerName: viewer.displayName,
      createdAt: joinedAt,
      updatedAt: joinedAt,
    }),
  );
