import {and, desc, eq, getTableColumns, inArray} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Comment} from '../training/records/comment';
import type {Session} from '../training/records/session';
import {saveRecords} from './records';
import {comments} from './schema/records';
import type {Db} from './Store';
import {isUnsynced} from './sync/unsynced';
import {isRecentCommentOfOthers, isUnreadComment} from './unread';

export type StoredComment = Comment & {unsynced: boolean; unread: boolean};

const findComments = (
  db: Db,
  where: SQL | undefined,
): Promise<StoredComment[]> =>
  db
    .select({
      ...getTableColumns(comments),
      unsynced: isUnsynced(db, 'comment'),
      unread: isUnreadComment(db),
    })
    .from(comments)
    .where(where)
    .orderBy(desc(comments.createdAt), desc(comments.id));

/** Oldest first. */
export const getSessionComments = async (
  db: Db,
  sessionId: string,
): Promise<StoredComment[]> =>
  (await findComments(db, eq(comments.sessionId, sessionId))).reverse();

/** What others wrote lately about these horses, newest first. */
export const getFeedComments = (
  db: Db,
  horseIds: string[],
): Promise<StoredComment[]> =>
  findComments(
    db,
    and(inArray(comments.horseId, horseIds), isRecentCommentOfOthers(db)),
  );

export const addComment = (
  db: Db,
  {
    id: sessionId,
    horseId,
    ownerId,
  }: Pick<Session, 'id' | 'horseId' | 'ownerId'>,
  written: Pick<Comment, 'id' | 'text' | 'authorName'>,
): Promise<void> => {
  const comment = {
    ...written,
    sessionId,
    horseId,
    ownerId,
    authorId: db.userId,
    createdAt: db.now(),
  };
  return saveRecords(db, 'comment', [comment]);
};
