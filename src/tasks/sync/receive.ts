import type {ServerDocument} from '../../cloud/Server';
import {getRecords, putRecords, RECORD_SCHEMAS} from '../../store/records';
import type {RecordOf, RecordType} from '../../store/schema/records';
import {restoreSpares, setCopiesAside} from '../../store/spares';
import {inSlices} from '../../store/sqlite/slices';
import type {Db, Query} from '../../store/Store';
import {dropChanges, getChanges, idsOf} from '../../store/sync/outbox';
import {buryRecords, getDeleted} from '../../store/sync/removals';
import {noteSkipped} from '../../store/sync/skipped';
import {PlainError} from '../../training/PlainError';
import {differingFields} from '../../training/records/differences';
import type {Session} from '../../training/records/session';
import type {Link} from './Link';
import {survivingEdit} from './merge';

type AnyRecord = RecordOf<RecordType>;

/** Only the server writes these, and until it does they are absent. */
const UNPAID = {premiumUntil: null, premiumSource: null};

type Sorted = {live: AnyRecord[]; deletedIds: string[]; unreadable: string[]};

const sortOut = (type: RecordType, documents: ServerDocument[]): Sorted => {
  const sorted: Sorted = {live: [], deletedIds: [], unreadable: []};
  for (const {id, path, fields} of documents) {
    if (fields.deleted === true) {
      sorted.deletedIds.push(id);
      continue;
    }
    const read = RECORD_SCHEMAS[type].safeParse({...UNPAID, ...fields, id});
    if (read.success) {
      sorted.live.push(read.data);
    } else {
      sorted.unreadable.push(path);
    }
  }
  return sorted;
};

/** The server removes what lay under a deleted record a moment later, so some may still arrive. */
const withoutDeleted = async (
  db: Db,
  type: RecordType,
  records: AnyRecord[],
): Promise<AnyRecord[]> => {
  const lineage: [RecordType, (record: AnyRecord) => string][] = [
    [type, record => record.id],
    ['horse', record => ('horseId' in record ? record.horseId : '')],
    ['session', record => ('authorId' in record ? record.sessionId : '')],
  ];
  let kept = records;
  for (const [of, idOf] of lineage) {
    const deleted = await getDeleted(db, of, [...new Set(kept.map(idOf))]);
    kept = kept.filter(record => !deleted.has(idOf(record)));
  }
  return kept;
};

/** Gives those that this phone did not have. */
const storeLive = async (
  db: Db,
  type: RecordType,
  records: AnyRecord[],
): Promise<AnyRecord[]> => {
  const stored = await getRecords(db, type, idsOf(records));
  const changes = await getChanges(db, type, [...stored.keys()]);
  const settledIds: string[] = [];
  const news: AnyRecord[] = [];
  for (const theirs of await withoutDeleted(db, type, records)) {
    const mine = stored.get(theirs.id);
    const change = changes.get(theirs.id);
    const edit = mine && change && survivingEdit(mine, theirs, change);
    if (change && !edit) {
      settledIds.push(theirs.id);
    }
    const winner = edit ?? theirs;
    // A viewer could reuse a comment's id under another session, to overwrite it on phones.
    const fixed = type === 'comment';
    if (!mine || (!fixed && differingFields(winner, mine).length > 0)) {
      news.push(winner);
    }
  }
  await putRecords(db, type, news);
  await dropChanges(db, type, settledIds);
  return news.filter(({id}) => !stored.has(id));
};

/** Tells whether an unsynced edit went with one of them. */
const storeDeletes = async (
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<boolean> => {
  const changes = await getChanges(db, type, ids);
  await dropChanges(db, type, [...changes.keys()]);
  await buryRecords(db, type, ids);
  return [...changes.values()].some(({deleted}) => !deleted);
};

/** The one way in for the server's documents. `first` runs in the same transaction. */
export const receive = async (
  {store, report}: Link,
  type: RecordType,
  documents: ServerDocument[],
  first?: Query<void>,
): Promise<void> => {
  const problems = new Set<string>();
  await store.write(async db => {
    await first?.(db);
    await inSlices(documents, async slice => {
      const {live, deletedIds, unreadable} = sortOut(type, slice);
      const arrivals = await storeLive(db, type, live);
      if (type === 'session') {
        const undone = slice.filter(({fields}) => fields.undone === true);
        await restoreSpares(db, idsOf(undone));
        await setCopiesAside(db, arrivals as Session[]);
      }
      if (deletedIds.length > 0 && (await storeDeletes(db, type, deletedIds))) {
        problems.add(
          `A ${type} that you had changed here was deleted on another phone.`,
        );
      }
      const paths = slice.map(({path}) => path);
      if (await noteSkipped(db, type, paths, unreadable)) {
        problems.add(
          `A ${type} from the server could not be read, and was skipped.`,
        );
      }
    });
  });
  problems.forEach(problem => report(new PlainError(problem)));
};
