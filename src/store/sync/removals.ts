import {and, eq, inArray, isNotNull, ne, not} from 'drizzle-orm';
import {union} from 'drizzle-orm/sqlite-core';
import {comments, horses, RECORD_TABLES} from '../schema/records';
import type {RecordType} from '../schema/records';
import {cursors, outbox, tombstones} from '../schema/sync';
import type {Db} from '../Store';
import {idsOf} from './outbox';
import {isUnsynced} from './unsynced';

const removeSyncedUnder = async (db: Db, horseIds: string[]): Promise<void> => {
  for (const type of ['comment', 'plan', 'goal', 'session', 'share'] as const) {
    const table = RECORD_TABLES[type];
    await db
      .delete(table)
      .where(and(inArray(table.horseId, horseIds), not(isUnsynced(db, type))));
  }
  await db
    .delete(outbox)
    .where(and(inArray(outbox.horseId, horseIds), eq(outbox.deleted, true)));
  await db.delete(cursors).where(inArray(cursors.horseId, horseIds));
};

/** Takes records off the phone, and what lay under them, except work that is not synced. */
export const removeRecords = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<void> => {
  if (ids.length === 0) {
    return;
  }
  const table = RECORD_TABLES[type];
  await db.delete(table).where(inArray(table.id, ids));
  if (type === 'horse') {
    await removeSyncedUnder(db, ids);
  } else if (type === 'session') {
    await db
      .delete(comments)
      .where(
        and(inArray(comments.sessionId, ids), not(isUnsynced(db, 'comment'))),
      );
  }
};

/** Those of the ids that are known to be deleted. */
export const getDeleted = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<Set<string>> => {
  const among = and(eq(tombstones.type, type), inArray(tombstones.id, ids));
  return new Set(idsOf(await db.select().from(tombstones).where(among)));
};

/** Applies deletes that the server reported. */
export const buryRecords = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<void> => {
  const known = await getDeleted(db, type, ids);
  const news = ids.filter(id => !known.has(id));
  if (news.length > 0) {
    await removeRecords(db, type, news);
    await db.insert(tombstones).values(news.map(id => ({type, id})));
  }
};

/** Takes back deletes that the server refused. */
export const unburyRecords = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<void> => {
  await db
    .delete(tombstones)
    .where(and(eq(tombstones.type, type), inArray(tombstones.id, ids)));
};

/** Other riders' horses of which this phone holds anything. */
export const getForeignHorseIds = async (db: Db): Promise<string[]> => {
  const rows = await union(
    db
      .select({id: cursors.horseId})
      .from(cursors)
      .where(isNotNull(cursors.horseId)),
    db
      .select({id: horses.id})
      .from(horses)
      .where(ne(horses.ownerId, db.userId)),
  );
  return rows.flatMap(({id}) => id ?? []);
};
