import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { fetchConnections } from './api';
import { openConsole } from './openConsole';

export function useConnections() {
  return useQuery({
    queryKey: createQueryKey('connections'),
    queryFn: ({ signal }) => fetchConnections(signal),
    meta: { invalidateOn: ['connection.updated'] },
  });
}

/** Returns Instagram's connection status, assuming `connected` until it has loaded. */
export function useSocialStatus() {
  return useConnections().data?.social.status ?? 'connected';
}

/** Returns a function that opens the web console in the browser. */
export function useOpenConsole() {
  const { data } = useConnections();
  return () => openConsole(data?.consoleUrl);
}
