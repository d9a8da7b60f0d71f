import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  appendPage,
  applyBatchToList,
  applyDelta,
  applyEventsToRows,
  replaceWithFirstPage,
} from './listState';
import { requiresRefetch } from './liveCache';
import { useLiveCache } from './liveCacheContext';
import { useLiveQuery } from './useLiveQuery';

export const PAGE_SIZE = 50;

async function fetchChangesOrFirstPage(fetchPage, revision, signal) {
  if (revision !== null) {
    try {
      return { delta: await fetchPage({ since: revision }, signal) };
    } catch (error) {
      if (error.code !== 'cursor_expired') {
        throw error;
      }
    }
  }
  return { page: await fetchPage({ limit: PAGE_SIZE }, signal) };
}

function useNextPage({ queryKey, nextCursor, fetchPage, applyBatch }) {
  const queryClient = useQueryClient();
  const { recordBatchesDuring } = useLiveCache();
  const mutationKey = [...queryKey, nextCursor];
  const pageId = hashKey(mutationKey);

  const { mutate, variables, isPending, error } = useMutation({
    mutationKey,
    mutationFn: async () => {
      const { response, batches } = await recordBatchesDuring(() =>
        fetchPage({ cursor: nextCursor, limit: PAGE_SIZE }),
      );
      queryClient.setQueryData(queryKey, (list) =>
        list?.nextCursor === nextCursor
          ? batches.reduce(applyBatch, appendPage(list, response))
          : list,
      );
    },
  });

  return {
    hasNextPage: nextCursor !== null,
    isFetchingNextPage: isPending && variables === pageId,
    nextPageError: variables === pageId ? error : null,
    fetchNextPage: () => {
      if (nextCursor !== null && !queryClient.isMutating({ mutationKey })) {
        mutate(pageId);
      }
    },
  };
}

/**
 * A keyset-paged list that events keep current. `data` is its rows. A refetch
 * (on mount, reconnect, foreground or a missed event) requests only the changes
 * since the list's revision; `refresh()` reloads the first page.
 *
 * @param {object} options Also takes `invalidateOn`, `persist` and `useQuery` options.
 * @param {Array} options.queryKey
 * @param {(params: object, signal?: AbortSignal) => Promise<object>} options.fetchPage
 *   Requests the list with `params` (`cursor`, `limit`, `since`) added.
 * @param {string[]} [options.events] The events whose `item` is a row. A list
 *   without any never sends `since`, and needs `compare` only for `embedded`.
 * @param {(row: object) => boolean} [options.matches] The server's filter.
 * @param {(first: object, second: object) => number} [options.compare] The server's order.
 * @param {Array<{event: string, getId: Function, merge: Function}>} [options.embedded]
 *   Objects that rows embed: `merge(row, item)` runs where `getId(row)` is `item.id`.
 */
export function useLiveList({
  queryKey,
  fetchPage,
  events = [],
  matches = () => true,
  compare,
  embedded = [],
  ...queryOptions
}) {
  const queryClient = useQueryClient();
  const eventNames = [...events, ...embedded.map((entry) => entry.event)];
  const { invalidateOn } = queryOptions;
  const definition = {
    events,
    matches,
    compare,
    embedded,
    requiresRefetch: (event) => requiresRefetch({ invalidateOn, live: { eventNames } }, event),
  };
  const getList = () => queryClient.getQueryData(queryKey);
  const applyBatch = (list, batch) => applyBatchToList(list, batch, definition);

  const { nextCursor, ...query } = useLiveQuery({
    ...queryOptions,
    queryKey,
    eventNames,
    sendRequest: (signal) => {
      const revision = events.length > 0 ? getList()?.revision : null;
      return fetchChangesOrFirstPage(fetchPage, revision ?? null, signal);
    },
    mergeResponse: ({ delta, page }) =>
      delta ? applyDelta(getList(), delta, definition) : replaceWithFirstPage(getList(), page),
    applyBatch,
    applyEvents: (rows, optimisticEvents) => applyEventsToRows(rows, optimisticEvents, definition),
  });
  const paging = useNextPage({ queryKey, nextCursor, fetchPage, applyBatch });

  function refresh() {
    queryClient.setQueryData(queryKey, (list) => list && { ...list, revision: null });
    return query.refetch();
  }

  return { ...query, ...paging, refresh };
}
