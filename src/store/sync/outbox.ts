import {and, eq, inArray} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {differingFields} from '../../training/records/differences';
import type {RecordType} from '../schema/records';
import {outbox} from '../schema/sync';
import type {Db} from '../Store';

export type RecordKey = {id: string; horseId?: string};
type Version = RecordKey & {updatedAt: number};

export type Change = typeof outbox.$inferSelect;

export const idsOf = (keys: {id: string}[]): string[] => keys.map(({id}) => id);

const ofRecords = (type: RecordType, ids: string[]): SQL | undefined =>
  and(eq(outbox.type, type), inArray(outbox.id, ids));

/** The waiting change of each of these records that has one. */
export const getChanges = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<Map<string, Change>> => {
  const rows = await db.select().from(outbox).where(ofRecords(type, ids));
  return new Map(rows.map(row => [row.id, row]));
};

export const dropChanges = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<void> => {
  if (ids.length > 0) {
    await db.delete(outbox).where(ofRecords(type, ids));
  }
};

/** What an edit builds on. It takes the place of the record's earlier change, if one waits. */
const basisOf = (
  record: Version,
  replaced: Version | undefined,
  earlier: Change | undefined,
): Pick<Change, 'baseAt' | 'fields'> => {
  if (!replaced) {
    return {baseAt: 0, fields: null};
  }
  const fields = earlier ? earlier.fields : [];
  const neverSent = earlier && earlier.changedAt !== null;
  return {
    baseAt: neverSent ? earlier.baseAt : replaced.updatedAt,
    fields: fields && [
      ...new Set([...fields, ...differingFields(record, replaced)]),
    ],
  };
};

/** With a null `changedAt`, the records' stamps are final. */
export const queueEdits = async (
  db: Db,
  type: RecordType,
  records: Version[],
  replaced: Map<string, Version>,
  changedAt: number | null,
): Promise<void> => {
  const earlier = await getChanges(db, type, idsOf(records));
  await dropChanges(db, type, [...earlier.keys()]);
  await db.insert(outbox).values(
    records.map(record => ({
      type,
      id: record.id,
      horseId: record.horseId,
      deleted: false,
      changedAt,
      ...basisOf(record, replaced.get(record.id), earlier.get(record.id)),
    })),
  );
};

export const queueDeletes = async (
  db: Db,
  type: RecordType,
  keys: RecordKey[],
): Promise<void> => {
  await dropChanges(db, type, idsOf(keys));
  await db
    .insert(outbox)
    .values(keys.map(({id, horseId}) => ({type, id, horseId, deleted: true})));
};
