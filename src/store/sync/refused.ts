import {and, count, desc, eq, isNotNull, notInArray, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {getRecords} from '../records';
import {horses} from '../schema/records';
import type {RecordOf, RecordType} from '../schema/records';
import {outbox} from '../schema/sync';
import type {Refusal} from '../schema/sync';
import type {Db} from '../Store';
import type {Change} from './outbox';
import type {TypeCount} from './uploads';

const EXAMPLES = 3;

/** The horse that a change concerns, or the account for a change to the profile. */
const subjectId = sql<string>`coalesce(${outbox.horseId}, ${outbox.id})`;

/** Names the changes that were refused for one reason under one horse. */
export type RefusedKey = {subjectId: string; refusal: Refusal};

export type RefusedCount = RefusedKey & TypeCount;

/** The record is null for a delete. */
export type RefusedExample = {
  [T in RecordType]: {type: T; id: string; record: RecordOf<T> | null};
}[RecordType];

export type RefusedWork = RefusedKey & {
  counts: RefusedCount[];
  examples: RefusedExample[];
};

const under = (key: RefusedKey): SQL | undefined =>
  and(eq(outbox.refusal, key.refusal), eq(subjectId, key.subjectId));

export const countRefused = (db: Db): Promise<RefusedCount[]> =>
  db
    .select({
      subjectId,
      refusal: sql<Refusal>`${outbox.refusal}`,
      type: outbox.type,
      count: count(),
    })
    .from(outbox)
    .where(isNotNull(outbox.refusal))
    .groupBy(outbox.refusal, outbox.type, subjectId);

/** Whether a horse that was deleted elsewhere left unsynced work, which no log shows. */
export const hasStrandedWork = async (db: Db): Promise<boolean> => {
  const horseIds = db.select({id: horses.id}).from(horses);
  const stranded = and(
    eq(outbox.refusal, 'noHorse'),
    notInArray(subjectId, horseIds),
  );
  return (await db.select().from(outbox).where(stranded).limit(1)).length > 0;
};

export const getRefusedChanges = (
  db: Db,
  key: RefusedKey,
  type: RecordType,
  limit: number = -1,
): Promise<Change[]> =>
  db
    .select()
    .from(outbox)
    .where(and(under(key), eq(outbox.type, type)))
    .orderBy(desc(outbox.change))
    .limit(limit);

/** With a null `refusal`, the changes are tried again. */
export const reviseRefusal = async (
  db: Db,
  refused: RefusedCount,
  refusal: Refusal | null,
): Promise<void> => {
  await db
    .update(outbox)
    .set({refusal})
    .where(and(under(refused), eq(outbox.type, refused.type)));
};

export const retryRefused = async (db: Db, key: RefusedKey): Promise<void> => {
  await db.update(outbox).set({refusal: null}).where(under(key));
};

export const getRefusedWork = async (db: Db): Promise<RefusedWork[]> => {
  const groups = new Map<string, RefusedWork>();
  for (const counted of await countRefused(db)) {
    const {type, refusal} = counted;
    const name = `${refusal}/${counted.subjectId}`;
    const work = groups.get(name) ?? {
      subjectId: counted.subjectId,
      refusal,
      counts: [],
      examples: [],
    };
    groups.set(name, work);
    work.counts.push(counted);
    const room = EXAMPLES - work.examples.length;
    for (const {id} of await getRefusedChanges(db, work, type, room)) {
      const record = (await getRecords(db, type, [id])).get(id) ?? null;
      work.examples.push({type, id, record} as RefusedExample);
    }
  }
  return [...groups.values()];
};
