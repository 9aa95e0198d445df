import {getTableColumns, inArray, sql} from 'drizzle-orm';
import type {ZodType} from 'zod';
import {PlainError} from '../training/PlainError';
import {commentSchema} from '../training/records/comment';
import type {Draft} from '../training/records/fields';
import {goalSchema} from '../training/records/goal';
import {horseSchema} from '../training/records/horse';
import {planSchema} from '../training/records/plan';
import {profileSchema} from '../training/records/profile';
import {sessionSchema} from '../training/records/session';
import {shareSchema} from '../training/records/share';
import {RECORD_TABLES} from './schema/records';
import type {RecordOf, RecordType} from './schema/records';
import {tombstones} from './schema/sync';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';
import {idsOf, queueDeletes, queueEdits} from './sync/outbox';
import type {RecordKey} from './sync/outbox';
import {getDeleted} from './sync/removals';

export const RECORD_SCHEMAS: {[T in RecordType]: ZodType<RecordOf<T>>} = {
  profile: profileSchema,
  horse: horseSchema,
  session: sessionSchema,
  goal: goalSchema,
  plan: planSchema,
  share: shareSchema,
  comment: commentSchema,
};

/** The stored records among `ids`, which must be few enough for one statement. */
export const getRecords = async <T extends RecordType>(
  db: Db,
  type: T,
  ids: string[],
): Promise<Map<string, RecordOf<T>>> => {
  const table = RECORD_TABLES[type as RecordType];
  const rows = await db.select().from(table).where(inArray(table.id, ids));
  return new Map(rows.map(row => [row.id, row as RecordOf<T>]));
};

/** Stores records as they are, with no stamp and nothing to upload. */
export const putRecords = <T extends RecordType>(
  db: Db,
  type: T,
  records: RecordOf<T>[],
): Promise<void> => {
  const table = RECORD_TABLES[type as RecordType];
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table))
      .filter(column => column !== 'id')
      .map(column => [column, sql`excluded.${sql.identifier(column)}`]),
  );
  return inSlices(records, slice =>
    db.insert(table).values(slice).onConflictDoUpdate({target: table.id, set}),
  );
};

/** The rider's own changes: checked, stamped, stored and queued for upload. */
export const saveRecords = <T extends RecordType>(
  db: Db,
  type: T,
  drafts: (Draft<RecordOf<T>> & RecordKey)[],
): Promise<void> =>
  inSlices(drafts, async slice => {
    const ids = idsOf(slice);
    if ((await getDeleted(db, type, ids)).size > 0) {
      throw new PlainError(`This ${type} has been deleted.`);
    }
    const stored = await getRecords(db, type, ids);
    const now = db.now();
    const records = slice.map(draft => {
      const updatedAt = Math.max(
        now,
        (stored.get(draft.id)?.updatedAt ?? 0) + 1,
      );
      const checked = RECORD_SCHEMAS[type].safeParse({
        ownerId: db.userId,
        ...draft,
        updatedAt,
      });
      if (!checked.success) {
        throw new PlainError(checked.error.issues[0].message, checked.error);
      }
      return checked.data;
    });
    await putRecords(db, type, records);
    await queueEdits(db, type, records, stored, now);
  });

/** The rider's own deletes: final, and queued for upload. */
export const deleteRecords = (
  db: Db,
  type: RecordType,
  keys: RecordKey[],
): Promise<void> =>
  inSlices(keys, async slice => {
    const table = RECORD_TABLES[type];
    await db.delete(table).where(inArray(table.id, idsOf(slice)));
    await db
      .insert(tombstones)
      .values(slice.map(({id}) => ({type, id})))
      .onConflictDoNothing();
    await queueDeletes(db, type, slice);
  });
