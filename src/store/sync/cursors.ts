import {cursors} from '../schema/sync';
import type {Db} from '../Store';

export type Cursor = typeof cursors.$inferSelect;

/** By the key of their feed. */
export const getCursors = async (db: Db): Promise<Map<string, Cursor>> =>
  new Map((await db.select().from(cursors)).map(row => [row.feed, row]));

export const putCursor = async (db: Db, cursor: Cursor): Promise<void> => {
  await db
    .insert(cursors)
    .values(cursor)
    .onConflictDoUpdate({target: cursors.feed, set: cursor});
};
