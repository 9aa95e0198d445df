import {initializeApp} from 'firebase-admin/app';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type {Horse} from '../../src/training/records/horse';
import type {Profile} from '../../src/training/records/profile';
import type {Share} from '../../src/training/records/share';
import {refusal} from './refusal';

type Synced = {deleted?: boolean; syncedAt: Timestamp};

type UserDocument = Synced &
  Partial<Omit<Profile, 'id' | 'premiumUntil'>> & {
    horseIds: string[];
    email?: string;
    createdAt?: number;
    premiumUntil?: Timestamp | null;
    /** `premiumUntil` until the lapse has been marked, so that the daily job finds each one once. */
    lapseDueAt?: Timestamp;
    /** Set on a deleted account until all its data has gone. */
    removing?: true;
  };
type HorseDocument = Synced & Omit<Horse, 'id'> & {readOnly?: boolean};
export type ShareDocument = Synced & Omit<Share, 'id'>;

export const database = (): Firestore => getFirestore(initializeApp());

export const collectionOf =
  <T extends DocumentData>(name: string) =>
  (db: Firestore): CollectionReference<T, T> =>
    db.collection(name) as CollectionReference<T, T>;

export const users = collectionOf<UserDocument>('users');
export const horses = collectionOf<HorseDocument>('horses');
export const shares = collectionOf<ShareDocument>('shares');

/** Phones pull by this field, so every write that they should see carries it. */
export const SYNCED = {syncedAt: FieldValue.serverTimestamp()};

/** 0 for an account that never had Premium. */
export const premiumEnd = (user: UserDocument | undefined): number =>
  user?.premiumUntil?.toMillis() ?? 0;

/** Undefined before the account's first sync. A deleted account's token lives on for an hour. */
export const readCaller = async (
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<UserDocument | undefined> => {
  const user = (await transaction.get(users(db).doc(userId))).data();
  if (user?.deleted) {
    throw refusal('account-deleted');
  }
  return user;
};

/** Updates the shares that differ. A revoked viewer can still read theirs, so it learns nothing more. */
export const updateShares = (
  transaction: Transaction,
  found: DocumentSnapshot<ShareDocument>[],
  fields: Partial<ShareDocument>,
  now: number,
): void =>
  found
    .filter(
      share =>
        share.get('status') !== 'revoked' &&
        Object.entries(fields).some(([key, value]) => share.get(key) !== value),
    )
    .forEach(({ref}) =>
      transaction.update(ref, {...fields, updatedAt: now, ...SYNCED}),
    );
