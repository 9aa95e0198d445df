import {and, eq, getTableColumns, ne, not, sql} from 'drizzle-orm';
import type {Horse} from '../../training/records/horse';
import type {Plan} from '../../training/records/plan';
import {putRecords} from '../records';
import {horses, photos, plans, profiles} from '../schema/records';
import {tombstones} from '../schema/sync';
import {inSlices} from '../sqlite/slices';
import type {Db} from '../Store';
import {queueEdits} from './outbox';
import {isUnsynced} from './unsynced';

export type WantedPhoto = Pick<Horse, 'id' | 'photoRevision'>;

/** The horses whose photo on this phone is not their present one. */
export const getWantedPhotos = (db: Db): Promise<WantedPhoto[]> =>
  db
    .select({id: horses.id, photoRevision: horses.photoRevision})
    .from(horses)
    .leftJoin(photos, eq(photos.horseId, horses.id))
    .where(sql`${horses.photoRevision} is not ${photos.revision}`);

/** Does nothing if the horse has gone, or been given another photo, since it was wanted. */
export const putPhoto = async (
  db: Db,
  {id, photoRevision: revision}: WantedPhoto,
  jpegBase64: string | null,
): Promise<void> => {
  const horse = await db.select().from(horses).where(eq(horses.id, id)).get();
  if (horse?.photoRevision === revision) {
    await db.delete(photos).where(eq(photos.horseId, id));
    if (revision !== null && jpegBase64 !== null) {
      await db.insert(photos).values({horseId: id, revision, jpegBase64});
    }
  }
};

/** The account's horses whose copy of its zone limits is out of date on the server. */
export const getWantedZoneCopies = (
  db: Db,
): Promise<Pick<Horse, 'id' | 'zoneLimits'>[]> =>
  db
    .select({id: horses.id, zoneLimits: profiles.zoneLimits})
    .from(horses)
    .innerJoin(profiles, eq(profiles.id, horses.ownerId))
    .where(
      and(
        ne(horses.zoneLimits, profiles.zoneLimits),
        not(isUnsynced(db, 'profile')),
        sql`${horses.id} in (select value from json_each(${profiles.horseIds}))`,
      ),
    );

export const putZoneCopy = async (
  db: Db,
  {id, zoneLimits}: Pick<Horse, 'id' | 'zoneLimits'>,
): Promise<void> => {
  await db.update(horses).set({zoneLimits}).where(eq(horses.id, id));
};

/**
 * Reopens the plans that one phone linked to a session that another deleted, and tells whether
 * there were any. The stamp is the lowest that wins, so any edit by the rider wins over it.
 */
export const reopenOrphanedPlans = async (db: Db): Promise<boolean> => {
  const orphaned = await db
    .select(getTableColumns(plans))
    .from(plans)
    .innerJoin(tombstones, eq(tombstones.id, plans.sessionId))
    .where(
      and(
        eq(tombstones.type, 'session'),
        eq(plans.ownerId, db.userId),
        not(isUnsynced(db, 'plan')),
      ),
    );
  await inSlices(orphaned, async slice => {
    const reopened = slice.map((plan): Plan => ({
      ...plan,
      status: 'planned',
      sessionId: null,
      updatedAt: plan.updatedAt + 1,
    }));
    await putRecords(db, 'plan', reopened);
    const replaced = new Map(slice.map(plan => [plan.id, plan]));
    await queueEdits(db, 'plan', reopened, replaced, null);
  });
  return orphaned.length > 0;
};
