import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Yields the results of `query` in pages. The consumer may modify or delete each page. */
export async function* readPages<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = query.limit(PAGE_SIZE).startAfter(docs.at(-1));
  }
}
