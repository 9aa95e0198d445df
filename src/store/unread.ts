import {
  and,
  eq,
  exists,
  gt,
  gte,
  inArray,
  lt,
  ne,
  notExists,
  sql,
} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {dayOf} from '../training/days';
import {newsSince} from '../training/news';
import type {Unread, UnreadCounts} from '../training/news';
import {readMarks} from './schema/readMarks';
import {comments, sessions, shares} from './schema/records';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';

/** Not read here, and not part of the history that a shared horse had when it was joined. */
const isNews = (
  db: Db,
  table: typeof sessions | typeof comments,
  writtenAt: SQLiteColumn,
): SQL | undefined =>
  and(
    notExists(db.select().from(readMarks).where(eq(readMarks.id, table.id))),
    notExists(
      db
        .select({id: shares.id})
        .from(shares)
        .where(
          and(
            eq(shares.horseId, table.horseId),
            eq(shares.viewerId, db.userId),
            gt(shares.createdAt, writtenAt),
          ),
        ),
    ),
  );

export const isRecentSharedSession = (db: Db): SQL | undefined =>
  and(
    ne(sessions.ownerId, db.userId),
    gte(sessions.day, dayOf(newsSince(db.now()))),
  );

export const isRecentCommentOfOthers = (db: Db): SQL | undefined =>
  and(
    ne(comments.authorId, db.userId),
    gte(comments.createdAt, newsSince(db.now())),
  );

const isUnreadSession = (db: Db): SQL =>
  sql`${isRecentSharedSession(db)} and ${isNews(db, sessions, sessions.updatedAt)}`;

export const isUnreadComment = (db: Db): SQL<boolean> =>
  sql`${isRecentCommentOfOthers(db)} and ${isNews(db, comments, comments.createdAt)}`.mapWith(
    Boolean,
  );

/** A column for a select of sessions. */
export const unreadOfSession = (db: Db): SQL<Unread> => {
  const unreadComments = db
    .select({id: comments.id})
    .from(comments)
    .where(and(eq(comments.sessionId, sessions.id), isUnreadComment(db)));
  return sql`case when ${isUnreadSession(db)} then 'session' when ${exists(unreadComments)} then 'comment' end`;
};

const findUnread = async (
  db: Db,
  horseIds: string[],
): Promise<Record<keyof UnreadCounts, {id: string}[]>> => ({
  sessions: await db
    .select({id: sessions.id})
    .from(sessions)
    .where(and(inArray(sessions.horseId, horseIds), isUnreadSession(db))),
  comments: await db
    .select({id: comments.id})
    .from(comments)
    .where(and(inArray(comments.horseId, horseIds), isUnreadComment(db))),
});

export const countUnread = async (
  db: Db,
  horseIds: string[],
): Promise<UnreadCounts> => {
  const unread = await findUnread(db, horseIds);
  return {sessions: unread.sessions.length, comments: unread.comments.length};
};

/** Also forgets the marks of what has become too old to count as unread. */
export const markRead = async (
  db: Db,
  records: {id: string}[],
): Promise<void> => {
  const readAt = db.now();
  await db
    .delete(readMarks)
    .where(lt(readMarks.readAt, newsSince(newsSince(readAt))));
  await inSlices(records, slice =>
    db
      .insert(readMarks)
      .values(slice.map(({id}) => ({id, readAt})))
      .onConflictDoNothing(),
  );
};

export const markAllRead = async (db: Db, horseIds: string[]): Promise<void> =>
  markRead(db, Object.values(await findUnread(db, horseIds)).flat());
