import {and, eq, sql} from 'drizzle-orm';
import type {Horse} from '../training/records/horse';
import {horses, photos} from './schema/records';
import type {Db} from './Store';

/** The JPEG in base64, or null while this phone lacks the horse's present photo. */
export const getPhoto = async (
  db: Db,
  horseId: string,
  revision: string,
): Promise<string | null> => {
  const photo = await db
    .select()
    .from(photos)
    .where(and(eq(photos.horseId, horseId), eq(photos.revision, revision)))
    .get();
  return photo?.jpegBase64 ?? null;
};

type WantedPhoto = Pick<Horse, 'id' | 'photoRevision'>;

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
