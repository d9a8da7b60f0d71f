export const INVALIDATION_INTERVAL_MS = 1_000;

/**
 * Invalidates each query at most once per interval: at once, then again if more
 * was requested meanwhile. A running fetch is followed up instead of cancelled,
 * so a steady stream of events cannot starve a slow request.
 */
export function createQueryInvalidator(queryClient) {
  const throttleTimers = new Map();
  const deferredQueries = new Set();

  function invalidateQuery(query) {
    deferredQueries.add(query);
    if (throttleTimers.has(query)) {
      return;
    }
    if (query.state.fetchStatus !== 'fetching') {
      deferredQueries.delete(query);
      queryClient.invalidateQueries({ predicate: (other) => other === query });
    }
    const timer = setTimeout(() => {
      throttleTimers.delete(query);
      if (deferredQueries.has(query)) {
        invalidateQuery(query);
      }
    }, INVALIDATION_INTERVAL_MS);
    throttleTimers.set(query, timer);
  }

  function dispose() {
    throttleTimers.forEach((timer) => clearTimeout(timer));
    throttleTimers.clear();
  }

  return { invalidateQuery, dispose };
}
