import {eq} from 'drizzle-orm';
import {v4 as uuid} from 'uuid';
import type {Draft} from '../training/records/fields';
import type {Horse} from '../training/records/horse';
import type {Profile} from '../training/records/profile';
import type {Share} from '../training/records/share';
import {getProfile} from './profile';
import {deleteRecords, saveRecords} from './records';
import {
  comments,
  goals,
  horses,
  photos,
  plans,
  sessions,
  shares,
} from './schema/records';
import {outbox} from './schema/sync';
import type {Db} from './Store';

type StableRecords = {
  profile: Profile;
  horses: Horse[];
  shares: Share[];
};

/** All that decides which horses the account has, and what it may do with each. */
export const getStableRecords = async (db: Db): Promise<StableRecords> => ({
  profile: await getProfile(db),
  horses: await db.select().from(horses),
  shares: await db.select().from(shares),
});

/** `newPhoto` is a JPEG in base64, null to remove the photo, or left out to keep it. */
export const saveHorse = async (
  db: Db,
  horse: Draft<Horse>,
  newPhoto?: string | null,
): Promise<void> => {
  if (newPhoto === undefined) {
    return saveRecords(db, 'horse', [horse]);
  }
  const revision = uuid();
  const photoRevision = newPhoto === null ? null : revision;
  await saveRecords(db, 'horse', [{...horse, photoRevision}]);
  await db.delete(photos).where(eq(photos.horseId, horse.id));
  if (newPhoto !== null) {
    await db
      .insert(photos)
      .values({horseId: horse.id, revision, jpegBase64: newPhoto});
  }
};

/** Only the horse's tombstone is uploaded: the server removes what was under it. */
export const deleteHorse = async (db: Db, horseId: string): Promise<void> => {
  for (const table of [comments, plans, goals, sessions, shares, outbox]) {
    await db.delete(table).where(eq(table.horseId, horseId));
  }
  await deleteRecords(db, 'horse', [{id: horseId}]);
};
