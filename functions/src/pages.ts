import type {
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

export const forEachPage = async (
  query: Query,
  work: (page: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> => {
  const paged = query.limit(PAGE_SIZE);
  let {docs} = await paged.get();
  while (docs.length > 0) {
    await work(docs);
    docs =
      docs.length < PAGE_SIZE
        ? []
        : (await paged.startAfter(docs.at(-1)).get()).docs;
  }
};

export const deleteTogether = (
  db: Firestore,
  doomed: DocumentReference[],
): Promise<unknown> =>
  doomed.reduce((batch, ref) => batch.delete(ref), db.batch()).commit();

export const partsOf = (
  parent: DocumentReference,
  parts: string[],
): DocumentReference[] =>
  parts.map(part => parent.firestore.doc(`${parent.path}/${part}`));

/** Each document goes in one write with its `parts`, so a run that fails midway orphans none. */
export const deleteFound = (
  query: Query,
  parts: string[] = [],
): Promise<void> =>
  forEachPage(query, page =>
    deleteTogether(
      query.firestore,
      page.flatMap(({ref}) => [ref, ...partsOf(ref, parts)]),
    ),
  );
