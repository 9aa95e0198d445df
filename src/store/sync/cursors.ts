import type {RecordType} from '../schema/records';
import {cursors} from '../schema/sync';
import type {Db} from '../Store';

export type Cursor = typeof cursors.$inferSelect;

/** `horseId` is set for another rider's horse. */
export const feedKey = (type: RecordType, horseId: string | null): string =>
  horseId ? `${type}/${horseId}` : type;

/** By the key of their feed. */
export const getCursors = async (db: Db): Promise<Map<string, Cursor>> =>
  new Map((await db.select().from(cursors)).map(row => [row.feed, row]));

export const putCursor = async (db: Db, cursor: Cursor): Promise<void> => {
  await db
    .insert(cursors)
    .values(cursor)
    .onConflictDoUpdate({target: cursors.feed, set: cursor});
};
