import {and, eq, inArray} from 'drizzle-orm';
import {sessions} from './schema/records';
import {findSessions} from './sessions';
import type {StoredSession} from './sessions';
import type {Db} from './Store';
import {isRecentSharedSession} from './unread';

/** The recent sessions of the shared ones among these horses, newest first. */
export const getFeedSessions = (
  db: Db,
  horseIds: string[],
): Promise<StoredSession[]> =>
  findSessions(
    db,
    and(inArray(sessions.horseId, horseIds), isRecentSharedSession(db)),
  );

export const getLastSession = async (
  db: Db,
  horseId: string,
): Promise<StoredSession | null> =>
  (await findSessions(db, eq(sessions.horseId, horseId), 1))[0] ?? null;
