import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { useLiveCache } from './liveCacheContext';
import { selectOptimisticEvents } from './optimisticEvents';

const keepIfShallowEqual = (previous, next) => (shallow(previous, next) ? previous : next);

// Omits `revision`, which advances with every batch and must not cause a render.
const selectRenderedFields = ({ value, nextCursor, includedWriteCount }) => ({
  value,
  nextCursor,
  includedWriteCount,
});

/**
 * The part that `useLiveList` and `useLiveRow` share. The cached data is
 * `{value, includedWriteCount, …}`, where `value` is the rows or the row.
 *
 * `mergeResponse(response)` returns the new cached data. Batches that arrived
 * during `sendRequest(signal)` are then applied again, because the response may
 * predate them. `applyEvents(value, events)` applies optimistic events.
 */
export function useLiveQuery({
  eventNames,
  sendRequest,
  mergeResponse,
  applyBatch,
  applyEvents,
  invalidateOn,
  persist,
  ...queryOptions
}) {
  const { optimisticEvents, recordBatchesDuring } = useLiveCache();

  const query = useQuery({
    staleTime: 0,
    ...queryOptions,
    meta: { invalidateOn, persist, live: { eventNames, applyBatch } },
    // The default compares arrays by index, which copies every shifted row.
    structuralSharing: keepIfShallowEqual,
    select: selectRenderedFields,
    queryFn: async ({ signal }) => {
      const { confirmedCount } = optimisticEvents.store.getState();
      const { response, batches } = await recordBatchesDuring(() => sendRequest(signal));
      return {
        ...batches.reduce(applyBatch, mergeResponse(response)),
        includedWriteCount: confirmedCount,
      };
    },
  });

  const { data } = query;
  const events = useStore(
    optimisticEvents.store,
    useShallow(({ writes }) =>
      selectOptimisticEvents(writes, data?.includedWriteCount ?? 0).filter((event) =>
        eventNames.includes(event.name),
      ),
    ),
  );
  const value = useMemo(
    () => data && applyEvents(data.value, events),
    // `applyEvents` changes with the query key, and so with `data`.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [data, events],
  );

  return {
    data: value,
    nextCursor: data?.nextCursor ?? null,
    error: query.error,
    isPaused: query.isPaused,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}
