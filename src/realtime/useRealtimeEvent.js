import { useEffect, useEffectEvent } from 'react';

import { useLiveCache } from './liveCacheContext';

/**
 * Calls `handler({name, revision, item?, removedId?})` for each server event
 * named `eventName`. Events missed while disconnected are not replayed.
 */
export function useRealtimeEvent(eventName, handler) {
  const liveCache = useLiveCache();
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () =>
      liveCache.subscribeToBatches(({ events }) =>
        events.filter((event) => event.name === eventName).forEach((event) => handleEvent(event)),
      ),
    [liveCache, eventName],
  );
}

/** Calls `handler()` after the first handshake and whenever events were missed. */
export function useRealtimeGap(handler) {
  const liveCache = useLiveCache();
  const handleGap = useEffectEvent(handler);

  useEffect(() => liveCache.subscribeToGaps(() => handleGap()), [liveCache]);
}
