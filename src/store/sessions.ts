import {and, desc, eq, getTableColumns, inArray} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {v4 as uuid} from 'uuid';
import type {Unread} from '../training/news';
import type {Draft} from '../training/records/fields';
import type {Session} from '../training/records/session';
import type {PackedSamples} from '../training/samples';
import {deleteRecords, saveRecords} from './records';
import {comments, plans, samples, sessions} from './schema/records';
import {outbox} from './schema/sync';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';
import {isUnsynced} from './sync/unsynced';
import {unreadOfSession} from './unread';

export type StoredSession = Session & {unsynced: boolean; unread: Unread};

/** The sessions that meet a condition, newest first. */
export const findSessions = (
  db: Db,
  where: SQL | undefined,
  limit: number = -1,
): Promise<StoredSession[]> =>
  db
    .select({
      ...getTableColumns(sessions),
      unsynced: isUnsynced(db, 'session'),
      unread: unreadOfSession(db),
    })
    .from(sessions)
    .where(where)
    .orderBy(desc(sessions.day), desc(sessions.startAt), desc(sessions.id))
    .limit(limit);

export const getSession = async (
  db: Db,
  sessionId: string,
): Promise<StoredSession | null> =>
  (await findSessions(db, eq(sessions.id, sessionId)))[0] ?? null;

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

/** With `newSamples` the session gets a new `samplesRevision`. Without, it keeps its samples. */
export const saveSession = async (
  db: Db,
  session: Draft<Session>,
  newSamples?: PackedSamples,
): Promise<void> => {
  if (!newSamples) {
    return saveRecords(db, 'session', [session]);
  }
  const samplesRevision = uuid();
  await saveRecords(db, 'session', [{...session, samplesRevision}]);
  await putPackedSamples(db, session.id, samplesRevision, newSamples);
};

/** Removes the sessions with their samples and comments, and reopens the plans they fulfilled. */
export const deleteSessions = (
  db: Db,
  doomed: Pick<Session, 'id' | 'horseId'>[],
): Promise<void> =>
  inSlices(doomed, async slice => {
    const ids = slice.map(({id}) => id);
    const fulfilled = await db
      .select()
      .from(plans)
      .where(inArray(plans.sessionId, ids));
    await saveRecords(
      db,
      'plan',
      fulfilled.map(plan => ({...plan, status: 'planned', sessionId: null})),
    );
    const onThem = inArray(comments.sessionId, ids);
    const commentIds = db
      .select({id: comments.id})
      .from(comments)
      .where(onThem);
    await db
      .delete(outbox)
      .where(and(eq(outbox.type, 'comment'), inArray(outbox.id, commentIds)));
    await db.delete(comments).where(onThem);
    await deleteRecords(db, 'session', slice);
  });
