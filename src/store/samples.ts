import {and, eq} from 'drizzle-orm';
import type {Session} from '../training/records/session';
import type {PackedSamples} from '../training/samples';
import {samples} from './schema/records';
import type {Db} from './Store';

/** Null for a session without samples, and while this phone lacks its present ones. */
export const getPackedSamples = async (
  db: Db,
  {id, samplesRevision}: Pick<Session, 'id' | 'samplesRevision'>,
): Promise<PackedSamples | null> =>
  (await db
    .select({track: samples.track, heart: samples.heart})
    .from(samples)
    .where(
      and(
        eq(samples.sessionId, id),
        eq(samples.revision, samplesRevision ?? ''),
      ),
    )
    .get()) ?? null;

export const putPackedSamples = async (
  db: Db,
  sessionId: string,
  revision: string,
  packed: PackedSamples,
): Promise<void> => {
  await db.delete(samples).where(eq(samples.sessionId, sessionId));
  await db.insert(samples).values({sessionId, revision, ...packed});
};
