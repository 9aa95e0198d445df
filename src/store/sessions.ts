import {and, between, desc, eq, getTableColumns, inArray} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {v4 as uuid} from 'uuid';
import type {DayRange} from '../training/days';
import type {Unread} from '../training/news';
import type {Draft} from '../training/records/fields';
import {OPEN} from '../training/records/plan';
import type {Session} from '../training/records/session';
import type {PackedSamples} from '../training/samples';
import {deleteRecords, saveRecords} from './records';
import {putPackedSamples} from './samples';
import {spares} from './schema/imports';
import {comments, plans, sessions} from './schema/records';
import {outbox} from './schema/sync';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';
import {idsOf} from './sync/outbox';
import {isUnsynced} from './sync/unsynced';
import {isRecentSharedSession, unreadOfSession} from './unread';

export type StoredSession = Session & {unsynced: boolean; unread: Unread};

export const ofHorseIn = (
  horseId: string,
  {from, to}: DayRange,
): SQL | undefined =>
  and(eq(sessions.horseId, horseId), between(sessions.day, from, to));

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

/** A session that became a spare reads as its twin, so a screen or form that is open on it carries on. */
export const getSession = async (
  db: Db,
  sessionId: string,
): Promise<StoredSession | null> => {
  const twinId = db
    .select({id: spares.twinId})
    .from(spares)
    .where(eq(spares.id, sessionId));
  return (
    (await findSessions(db, eq(sessions.id, sessionId)))[0] ??
    (await findSessions(db, inArray(sessions.id, twinId)))[0] ??
    null
  );
};

export const getLastSession = async (
  db: Db,
  horseId: string,
): Promise<StoredSession | null> =>
  (await findSessions(db, eq(sessions.horseId, horseId), 1))[0] ?? null;

/** The recent sessions of the shared ones among these horses, newest first. */
export const getFeedSessions = (
  db: Db,
  horseIds: string[],
): Promise<StoredSession[]> =>
  findSessions(
    db,
    and(inArray(sessions.horseId, horseIds), isRecentSharedSession(db)),
  );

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
    const ids = idsOf(slice);
    const fulfilled = await db
      .select()
      .from(plans)
      .where(inArray(plans.sessionId, ids));
    await saveRecords(
      db,
      'plan',
      fulfilled.map(plan => ({...plan, ...OPEN})),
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
