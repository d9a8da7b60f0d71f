import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createQueryKey } from '../../api/queryKeys';
import { useLiveCache } from '../../realtime/liveCacheContext';
import { selectOptimisticEvents } from '../../realtime/optimisticEvents';
import { NO_FILTER } from '../leads/leadFilter';
import { fetchStages } from './api';
import { applyMovesToCounts } from './stageCounts';

const STAGE_EVENTS = ['lead.moved', 'stage.updated'];

const createStagesKey = (...parts) => createQueryKey('stages', ...parts);

function selectUncountedMoves({ writes }, includedWriteCount) {
  return selectOptimisticEvents(writes, includedWriteCount).filter(
    (event) => event.previousStageId,
  );
}

function useStagesQuery(filter, select) {
  const queryClient = useQueryClient();
  const { store } = useLiveCache().optimisticEvents;
  const queryKey = createStagesKey(filter);

  return useQuery({
    queryKey,
    select,
    meta: { invalidateOn: filter.tag ? [...STAGE_EVENTS, 'contact.updated'] : STAGE_EVENTS },
    queryFn: async ({ signal }) => {
      const { confirmedCount } = store.getState();
      const { items } = await fetchStages(filter, signal);
      // A response that overlapped a move may or may not count it. The move refetches when it ends.
      const hasOverlappedMove = selectUncountedMoves(store.getState(), confirmedCount).length > 0;
      const cachedData = queryClient.getQueryData(queryKey);
      return hasOverlappedMove && cachedData
        ? cachedData
        : { items, includedWriteCount: confirmedCount };
    },
  });
}

/**
 * The workspace's stages in order, as `data`. Each `leadCount` follows `filter` and includes this
 * device's moves at once.
 */
export function useStages(filter = NO_FILTER) {
  const { store } = useLiveCache().optimisticEvents;
  const { data, error, isPaused, refetch } = useStagesQuery(filter);
  const moves = useStore(
    store,
    useShallow((state) => selectUncountedMoves(state, data?.includedWriteCount ?? 0)),
  );
  const stages = useMemo(
    () => data && applyMovesToCounts(data.items, moves, filter),
    [data, moves, filter],
  );

  return { data: stages, error, isPaused, refetch };
}

const selectDefinitions = ({ items }) =>
  items.map(({ id, name, systemKey }) => ({ id, name, systemKey }));

/** The stages without their counts, so `data` keeps its identity when a lead moves. */
export function useStageDefinitions() {
  return useStagesQuery(NO_FILTER, selectDefinitions);
}

/** The stage with `stageId`, or undefined until the stages load. */
export function useStage(stageId) {
  return useStageDefinitions().data?.find((stage) => stage.id === stageId);
}

/** Returns a function that refetches the stages on screen, under every filter. */
export function useRefetchStages() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: createStagesKey() });
}
