import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getApiUrl } from '../api/client';
import { expireSession, useSessionStore } from '../stores/session';
import { createEventSequencer } from './eventSequencer';
import { createLiveCache } from './liveCache';
import { LiveCacheContext } from './liveCacheContext';
import { connectSocket } from './socket';

export function RealtimeProvider({ children }) {
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const [liveCache] = useState(() => createLiveCache(queryClient));

  useEffect(() => {
    const sequencer = createEventSequencer({
      onBatch: liveCache.applyBatch,
      onGap: liveCache.recoverFromGap,
    });
    const closeSocket = connectSocket({
      apiUrl: getApiUrl(),
      token,
      sequencer,
      onSessionExpired: () => expireSession(token),
    });
    return () => {
      closeSocket();
      sequencer.dispose();
      liveCache.dispose();
    };
  }, [liveCache, token]);

  return <LiveCacheContext value={liveCache}>{children}</LiveCacheContext>;
}
