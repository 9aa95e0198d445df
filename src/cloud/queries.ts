import {
  Bytes,
  collection,
  collectionGroup,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import type {Firestore, Query, QueryConstraint} from 'firebase/firestore/lite';
import {COLLECTIONS} from './documents';
import type {
  Position,
  Selection,
  ServerDocument,
  SessionCount,
  SessionPosition,
} from './Server';
import {snapshotReader} from './snapshots';

const documentOf = snapshotReader({Timestamp});

const select = (
  firestore: Firestore,
  {type, equal}: Selection,
  ...constraints: QueryConstraint[]
): Query =>
  query(
    type === 'comment'
      ? collectionGroup(firestore, COLLECTIONS[type])
      : collection(firestore, COLLECTIONS[type]),
    ...Object.entries(equal).map(([field, value]) => where(field, '==', value)),
    ...constraints,
  );

const list = async (selected: Query): Promise<ServerDocument[]> =>
  (await getDocs(selected)).docs.map(documentOf);

// A range matches only values of its own type, so a malformed `syncedAt` never becomes a cursor.
const TIMED = where('syncedAt', '>=', new Timestamp(0, 0));
const NEWEST_START_FIRST = [
  where('startAt', '>=', 0),
  orderBy('startAt', 'desc'),
  orderBy(documentId(), 'desc'),
];

export const readDocument = async (
  firestore: Firestore,
  path: string,
): Promise<ServerDocument | null> => {
  const snapshot = await getDoc(doc(firestore, path));
  const found = snapshot.exists() ? documentOf(snapshot) : null;
  if (found?.fields.bytes instanceof Bytes) {
    found.fields.bytes = found.fields.bytes.toUint8Array();
  }
  return found;
};

export const readWhole = (
  firestore: Firestore,
  selection: Selection,
): Promise<ServerDocument[]> => list(select(firestore, selection));

export const readChanges = (
  firestore: Firestore,
  selection: Selection,
  {syncedAt, path}: Position,
  size: number,
): Promise<ServerDocument[]> => {
  const time = new Timestamp(
    Math.floor(syncedAt / 1e6),
    (syncedAt % 1e6) * 1000,
  );
  // A collection group is ordered by path, a collection by id.
  const name = selection.type === 'comment' ? path : path?.split('/').pop();
  return list(
    select(
      firestore,
      selection,
      TIMED,
      orderBy('syncedAt'),
      orderBy(documentId()),
      name ? startAfter(time, name) : startAt(time),
      limit(size),
    ),
  );
};

export const readLatestChange = async (
  firestore: Firestore,
  selection: Selection,
): Promise<ServerDocument | null> => {
  const latest = [TIMED, orderBy('syncedAt', 'desc'), limit(1)];
  return (await list(select(firestore, selection, ...latest)))[0] ?? null;
};

export const readSessions = (
  firestore: Firestore,
  selection: Selection,
  after: SessionPosition | null,
  size: number,
): Promise<ServerDocument[]> =>
  list(
    select(
      firestore,
      selection,
      ...NEWEST_START_FIRST,
      ...(after ? [startAfter(after.startAt, after.id)] : []),
      limit(size),
    ),
  );

export const readSessionCount = async (
  firestore: Firestore,
  selection: Selection,
): Promise<SessionCount> => {
  const count = async (...filters: QueryConstraint[]): Promise<number> =>
    (await getCount(select(firestore, selection, ...filters))).data().count;
  const [total, changed, deleted] = await Promise.all([
    count(...NEWEST_START_FIRST),
    count(TIMED),
    count(where('deleted', '==', true)),
  ]);
  return {total, someUndated: changed > total + deleted};
};
