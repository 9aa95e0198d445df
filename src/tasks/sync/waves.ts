import {pathOf} from '../../cloud/documents';
import type {Upload} from '../../cloud/Server';
import {getImportedAmong} from '../../store/imports';
import {getRecords} from '../../store/records';
import type {RecordType} from '../../store/schema/records';
import type {Db} from '../../store/Store';
import {idsOf} from '../../store/sync/outbox';
import type {Change} from '../../store/sync/outbox';
import {getReadyChanges} from '../../store/sync/uploads';
import {KINDS, uploadOfDelete, uploadOfSave} from './kinds';

/** Firestore lets the rules of one batch look up this many documents. */
const LOOKUPS_PER_BATCH = 20;

/** Screens read again each time changes are confirmed, so several batches are confirmed at once. */
const LOOKUPS_PER_WAVE = 5 * LOOKUPS_PER_BATCH;

/** A change as it was when read, with all that it writes. */
export type Parcel = {
  change: Change;
  path: string;
  upload: Upload;
  /** Whether it is the first upload of an imported session. */
  imported: boolean;
};

/** Deletes first, which may free the one place of a free account, and then the oldest horse. */
const seniority = ({upload}: Parcel): number =>
  Number(upload.document?.fields.createdAt ?? -1);

/** The most that its rules look up. A horse goes alone, as they admit one new horse at a time. */
const lookupsOf = ({change, upload}: Parcel): number => {
  if (change.type === 'horse') {
    return LOOKUPS_PER_BATCH;
  }
  return (upload.parts ?? []).reduce(
    (sum, {fields}) => sum + (fields?.bytes ? 2 : 1),
    change.type === 'comment' ? 3 : 1,
  );
};

/** The next changes to upload, all of one type. */
export const readWave = async (db: Db): Promise<Parcel[]> => {
  for (const type of Object.keys(KINDS) as RecordType[]) {
    const changes = await getReadyChanges(db, type, LOOKUPS_PER_WAVE);
    if (changes.length === 0) {
      continue;
    }
    const records = await getRecords(db, type, idsOf(changes));
    const firsts = changes.filter(({fields}) => fields === null);
    const importedIds = await getImportedAmong(db, idsOf(firsts));
    const wave: Parcel[] = [];
    let room = type === 'horse' ? Infinity : LOOKUPS_PER_WAVE;
    for (const change of changes) {
      const record = records.get(change.id);
      const upload = record
        ? await uploadOfSave(db, type, record, change)
        : uploadOfDelete(db.userId, change);
      const parcel = {
        change,
        path: pathOf(type, record ?? change),
        upload,
        imported: importedIds.has(change.id),
      };
      wave.push(parcel);
      room -= lookupsOf(parcel);
      if (room <= 0) {
        break;
      }
    }
    return type === 'horse'
      ? wave.sort((a, b) => seniority(a) - seniority(b))
      : wave;
  }
  return [];
};

export const inBatches = (wave: Parcel[]): Parcel[][] => {
  const batches: Parcel[][] = [];
  let room = 0;
  for (const parcel of wave) {
    if (lookupsOf(parcel) > room) {
      batches.push([]);
      room = LOOKUPS_PER_BATCH;
    }
    batches[batches.length - 1].push(parcel);
    room -= lookupsOf(parcel);
  }
  return batches;
};
