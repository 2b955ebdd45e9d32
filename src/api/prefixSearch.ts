import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

const PAGE_SIZE = 30;

/** The documents whose `field` starts with `prefix`, in that field's order, after `cursor`. */
export interface PrefixRange<Doc> {
  field: string;
  prefix: string;
  cursor?: QueryDocumentSnapshot<Doc>;
}

export interface SearchPage<Doc> {
  /** A document that matches several ranges appears once for each. */
  rows: Doc[];
  /** The ranges that may hold more documents. */
  nextRanges: PrefixRange<Doc>[];
}

async function fetchRange<Doc>(
  baseQuery: Query<Doc>,
  { field, prefix, cursor }: PrefixRange<Doc>,
): Promise<SearchPage<Doc>> {
  const { docs } = await getDocsFromServer(
    query(
      baseQuery,
      where(field, '>=', prefix),
      where(field, '<', `${prefix}\u{10ffff}`),
      orderBy(field),
      ...(cursor ? [startAfter(cursor)] : []),
      limit(PAGE_SIZE),
    ),
  );
  return {
    rows: docs.map((snapshot) => snapshot.data()),
    nextRanges: docs.length === PAGE_SIZE ? [{ field, prefix, cursor: docs.at(-1) }] : [],
  };
}

/** Reads one page of each of `ranges`, so its cost does not depend on the collection's size. */
export async function fetchSearchPage<Doc>(
  baseQuery: Query<Doc>,
  ranges: PrefixRange<Doc>[],
): Promise<SearchPage<Doc>> {
  const pages = await Promise.all(ranges.map((range) => fetchRange(baseQuery, range)));
  return {
    rows: pages.flatMap((page) => page.rows),
    nextRanges: pages.flatMap((page) => page.nextRanges),
  };
}
