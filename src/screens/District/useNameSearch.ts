import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { Collection, Identified } from '../../../domain/collection';
import { normalizeForSearch } from '../../../domain/text';
import { fetchSearchPage, type PrefixRange } from '../../api/prefixSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServices } from '../../hooks/useServices';
import { DISTRICT_QUERY_KEY } from './districtQueries';
import type { ListSource } from './RecordList';

const DEBOUNCE_MS = 250;

/** How the typed text becomes a prefix of each searchable field. */
const PREFIX_BUILDERS = {
  first_last_key: normalizeForSearch,
  last_first_key: normalizeForSearch,
  email: (text: string) => text.toLowerCase(),
};
type SearchField = keyof typeof PREFIX_BUILDERS;

interface Options<Doc> {
  filters: Partial<Doc>;
  /** The first field also orders the list while `searchText` is empty. */
  fields: SearchField[];
  searchText: string;
}

/** Pages through the documents in which one of `fields` starts with `searchText`. */
export function useNameSearch<Doc extends Identified>(
  collection: Collection<Doc>,
  { filters, fields, searchText }: NoInfer<Options<Doc>>,
): ListSource<Doc> {
  const { backend } = useServices();
  const text = useDebouncedValue(searchText.trim(), DEBOUNCE_MS);
  const firstRanges = (text ? fields : fields.slice(0, 1)).map((field): PrefixRange => ({
    field,
    prefix: PREFIX_BUILDERS[field](text),
  }));
  const search = useInfiniteQuery({
    queryKey: [DISTRICT_QUERY_KEY, 'search', collection.name, filters, firstRanges],
    queryFn: ({ pageParam }) => fetchSearchPage(backend, collection, filters, pageParam),
    initialPageParam: firstRanges,
    getNextPageParam: ({ nextRanges }) => (nextRanges.length > 0 ? nextRanges : undefined),
    placeholderData: keepPreviousData,
  });
  const rows = search.data?.pages.flatMap((page) => page.rows);
  return {
    data: rows && uniqBy(rows, (row) => row.id),
    error: search.error,
    isFetching: search.isFetching,
    refetch: search.refetch,
    loadMore: search.hasNextPage ? () => void search.fetchNextPage() : undefined,
  };
}
