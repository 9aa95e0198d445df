import {and, count, eq, exists} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {RECORD_TABLES} from '../schema/records';
import type {RecordType} from '../schema/records';
import {outbox} from '../schema/sync';
import type {Db} from '../Store';

/** A column for a select: whether the row still shows "Not synced". */
export const isUnsynced = (db: Db, type: RecordType): SQL<boolean> =>
  exists(
    db
      .select({id: outbox.id})
      .from(outbox)
      .where(and(eq(outbox.type, type), eq(outbox.id, RECORD_TABLES[type].id))),
  ).mapWith(Boolean);

export type UnsyncedCounts = {total: number; refused: number};

export const countUnsynced = async (db: Db): Promise<UnsyncedCounts> =>
  (
    await db
      .select({total: count(), refused: count(outbox.refusal)})
      .from(outbox)
  )[0];
