import { notifyManager } from '@tanstack/react-query';

import { createOptimisticEvents } from './optimisticEvents';
import { createQueryInvalidator } from './queryInvalidator';

function isInvalidation(event) {
  return !event.item && !event.removedId;
}

/** Whether a query with this `meta` needs a request to reflect `event`. */
export function requiresRefetch({ invalidateOn, live }, event) {
  return Boolean(
    invalidateOn?.includes(event.name) ||
    (isInvalidation(event) && live?.eventNames.includes(event.name)),
  );
}

/**
 * Keeps a query client current. A query opts in through its `meta`:
 * - `invalidateOn`: the event names after which it refetches, throttled;
 * - `live`: `{eventNames, applyBatch(data, batch)}`, set by `useLiveQuery`.
 */
export function createLiveCache(queryClient) {
  const invalidator = createQueryInvalidator(queryClient);
  const batchListeners = new Set();
  const gapListeners = new Set();

  function invalidateWhere(predicate) {
    queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => predicate(query.meta ?? {}, query.state.data) })
      .forEach(invalidator.invalidateQuery);
  }

  function patchQuery({ meta, queryKey, state }, batch) {
    const data = state.data && meta?.live?.applyBatch(state.data, batch);
    if (data && data !== state.data) {
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }

  function applyBatch(batch) {
    notifyManager.batch(() => {
      for (const query of queryClient.getQueryCache().getAll()) {
        patchQuery(query, batch);
      }
      invalidateWhere((meta) => batch.events.some((event) => requiresRefetch(meta, event)));
    });
    batchListeners.forEach((listener) => listener(batch));
  }

  function subscribeToBatches(listener) {
    batchListeners.add(listener);
    return () => batchListeners.delete(listener);
  }

  /** Resolves with the response and the batches that arrived before it. */
  async function recordBatchesDuring(sendRequest) {
    const batches = [];
    const unsubscribe = subscribeToBatches((batch) => batches.push(batch));
    try {
      return { response: await sendRequest(), batches };
    } finally {
      unsubscribe();
    }
  }

  function invalidateSubscribers(events) {
    invalidateWhere(({ invalidateOn, live }) =>
      events.some(({ name }) => invalidateOn?.includes(name) || live?.eventNames.includes(name)),
    );
  }

  function recoverFromGap(revision) {
    invalidateWhere(({ invalidateOn, live }, data) => {
      const isSubscribed = Boolean(invalidateOn?.length || live?.eventNames.length);
      const isCurrent = live && data?.revision >= revision;
      return isSubscribed && !isCurrent;
    });
    gapListeners.forEach((listener) => listener());
  }

  function subscribeToGaps(listener) {
    gapListeners.add(listener);
    return () => gapListeners.delete(listener);
  }

  return {
    applyBatch,
    recoverFromGap,
    subscribeToBatches,
    subscribeToGaps,
    recordBatchesDuring,
    invalidateSubscribers,
    optimisticEvents: createOptimisticEvents(),
    dispose: invalidator.dispose,
  };
}
