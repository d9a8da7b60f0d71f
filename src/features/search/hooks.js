import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { createQueryKey } from '../../api/queryKeys';
import { searchContacts } from '../contacts/api';
import { normalizeSearchText } from './searchText';

const DEBOUNCE_DELAY_MS = 120;
const PAGE_SIZE = 25;
const RESULT_LIFETIME_MS = 60_000;

const selectResults = ({ pages }) => ({
  rows: pages.flatMap((page) => page.items),
  searchText: pages[0].searchText,
});

/**
 * The contacts that match `typedText`, or the most recently active ones if it is blank, in the
 * shape that `PagedList` takes. The previous rows stay while the next load, and `resultText` is the
 * text that the current rows match.
 *
 * Events do not reorder the rows during a search. They reload when the screen regains focus.
 */
export function useContactSearch(typedText) {
  const [searchText] = useDebounce(normalizeSearchText(typedText), DEBOUNCE_DELAY_MS);
  const query = useInfiniteQuery({
    queryKey: createQueryKey('contactSearch', searchText),
    queryFn: async ({ pageParam, signal }) => ({
      ...(await searchContacts({ query: searchText, cursor: pageParam, limit: PAGE_SIZE }, signal)),
      searchText,
    }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectResults,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    staleTime: 0,
    ...(searchText && { gcTime: RESULT_LIFETIME_MS, meta: { persist: false } }),
  });
  // Offline, the previous rows would pass for the results of the new text.
  const results = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  return {
    data: results?.rows,
    resultText: results?.searchText ?? searchText,
    isLoadingResults: query.isPlaceholderData && query.isFetching,
    error: query.error,
    isPaused: query.isPaused,
    refetch: query.refetch,
    refresh: query.refetch,
    isFetchingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
