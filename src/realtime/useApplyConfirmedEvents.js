import { useLiveCache } from './liveCacheContext';

/**
 * Returns `(events) => void`, which shows the result of a completed write in every live query
 * without waiting for the socket.
 */
export function useApplyConfirmedEvents() {
  const { optimisticEvents, invalidateSubscribers } = useLiveCache();

  return (events) => {
    optimisticEvents.confirmWrite(optimisticEvents.addWrite(events));
    invalidateSubscribers(events);
  };
}
