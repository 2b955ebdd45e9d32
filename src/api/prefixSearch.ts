import { withTimeout } from 'es-toolkit';
import {
  collection as getCollectionRef,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { parseDocument, type Collection, type Identified } from '../../domain/collection';
import type { Backend } from './backend';

const PAGE_SIZE = 30;
const TIMEOUT_MS = 15_000;

/** The documents whose `field` starts with `prefix`, in that field's order, after `cursor`. */
export interface PrefixRange {
  field: string;
  prefix: string;
  cursor?: QueryDocumentSnapshot;
}

interface SearchPage<Doc> {
  /** A document that matches several ranges appears once for each. */
  rows: Doc[];
  /** The ranges that may hold more documents. */
  nextRanges: PrefixRange[];
}

/**
 * Reads one page of each of `ranges`, so its cost does not depend on the collection's size. The lite
 * SDK does that in one request, where the full one would add a listener and remove it again.
 */
export async function fetchSearchPage<Doc extends Identified>(
  { liteFirestore }: Backend,
  collection: Collection<Doc>,
  filters: Partial<Doc>,
  ranges: PrefixRange[],
): Promise<SearchPage<Doc>> {
  async function fetchRange({ field, prefix, cursor }: PrefixRange): Promise<SearchPage<Doc>> {
    const { docs } = await getDocs(
      query(
        getCollectionRef(liteFirestore, collection.name),
        ...Object.entries(filters).map(([name, value]) => where(name, '==', value)),
        where(field, '>=', prefix),
        where(field, '<', `${prefix}\u{10ffff}`),
        orderBy(field),
        ...(cursor ? [startAfter(cursor)] : []),
        limit(PAGE_SIZE),
      ),
    );
    return {
      rows: docs.map((snapshot) => parseDocument(collection, snapshot.id, snapshot.data())),
      nextRanges: docs.length === PAGE_SIZE ? [{ field, prefix, cursor: docs.at(-1) }] : [],
    };
  }

  const pages = await withTimeout(() => Promise.all(ranges.map(fetchRange)), TIMEOUT_MS);
  return {
    rows: pages.flatMap((page) => page.rows),
    nextRanges: pages.flatMap((page) => page.nextRanges),
  };
}
