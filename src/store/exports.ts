import {and, asc, count, eq, gt, isNotNull, or, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Session} from '../training/records/session';
import {comments, RECORD_TABLES, sessions, shares} from './schema/records';
import type {RecordType} from './schema/records';
import type {Db} from './Store';

export type OwnedType = Exclude<RecordType, 'profile'>;

const PAGE = 200;

const belongsToAccount = ({userId}: Db, type: OwnedType): SQL | undefined =>
  or(
    eq(RECORD_TABLES[type].ownerId, userId),
    type === 'comment' ? eq(comments.authorId, userId) : undefined,
    type === 'share' ? eq(shares.viewerId, userId) : undefined,
  );

/** The next page of the account's own records. Logs shared with it are not its own. */
export const getOwnRecords = (
  db: Db,
  type: OwnedType,
  after?: {id: string},
): Promise<{id: string}[]> => {
  const table = RECORD_TABLES[type];
  return db
    .select()
    .from(table)
    .where(and(belongsToAccount(db, type), gt(table.id, after?.id ?? '')))
    .orderBy(asc(table.id))
    .limit(PAGE);
};

/** The next page of a horse's sessions, oldest first. */
export const getSessionsAfter = (
  db: Db,
  horseId: string,
  after?: Session,
): Promise<Session[]> => {
  const {day, startAt, id} = sessions;
  const later =
    after &&
    sql`(${day}, ${startAt}, ${id}) > (${after.day}, ${after.startAt}, ${after.id})`;
  return db
    .select()
    .from(sessions)
    .where(and(eq(sessions.horseId, horseId), later))
    .orderBy(day, startAt, id)
    .limit(PAGE);
};

/** How many sessions a horse has, or how many of them have samples. */
export const countSessions = async (
  db: Db,
  horseId: string,
  which: 'all' | 'recorded',
): Promise<number> => {
  const recorded =
    which === 'recorded' ? isNotNull(sessions.samplesRevision) : undefined;
  const [{total}] = await db
    .select({total: count()})
    .from(sessions)
    .where(and(eq(sessions.horseId, horseId), recorded));
  return total;
};
