import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Does `work` for each document of a query, a page at a time. */
export const forEachFound = async (
  query: Query,
  work: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> => {
  const firstPage = query.limit(PAGE_SIZE);
  let page = firstPage;
  for (;;) {
    const {docs} = await page.get();
    await Promise.all(docs.map(work));
    if (docs.length < PAGE_SIZE) {
      return;
    }
    page = firstPage.startAfter(docs[PAGE_SIZE - 1]);
  }
};

export const deleteFound = (query: Query): Promise<void> =>
  forEachFound(query, ({ref}) => ref.delete());
