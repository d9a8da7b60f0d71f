import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { fetchHome } from './api';

// A reply window closes and a week ends without any event.
const REFETCH_INTERVAL_MS = 60_000;

const INVALIDATING_EVENTS = [
  'audience.updated',
  'connection.updated',
  'contact.updated',
  'conversation.updated',
  'lead.moved',
  'order.updated',
  'stage.updated',
  'workspace.updated',
];

export function useHome() {
  return useQuery({
    queryKey: createQueryKey('home'),
    queryFn: ({ signal }) => fetchHome(signal),
    subscribed: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { invalidateOn: INVALIDATING_EVENTS },
  });
}
