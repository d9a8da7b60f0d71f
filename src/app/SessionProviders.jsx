import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createPersistOptions } from '../api/cachePersistence';
import { createQueryClient } from '../api/queryClient';
import { ReplyStoreProvider } from '../features/inbox/ReplyStoreProvider';
import { StoriesProvider } from '../features/stories/StoriesProvider';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { useSessionStore } from '../stores/session';

function RestoredCacheGate({ children }) {
  return useIsRestoring() ? null : children;
}

/**
 * Provides the query cache and the socket of one session. Each sign-in mounts
 * it anew, so no cached data passes from one user to the next.
 */
export function SessionProviders({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(queryClient, userId));

  useEffect(
    () => () => {
      if (useSessionStore.getState().user?.id !== userId) {
        queryClient.clear();
        persistOptions.persister.removeClient();
      }
    },
    [queryClient, persistOptions, userId],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCacheGate>
        <RealtimeProvider>
          <StoriesProvider>
            <ReplyStoreProvider userId={userId}>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ReplyStoreProvider>
          </StoriesProvider>
        </RealtimeProvider>
      </RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}
