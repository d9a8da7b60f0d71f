import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { EMBEDDED_CONTACT } from '../../realtime/embeddedContact';
import { useLiveList } from '../../realtime/useLiveList';
import { fetchIncome, fetchOrders } from './api';

const INVALIDATING_EVENTS = ['order.updated', 'workspace.updated'];

/** Page views and new leads do not invalidate it, so a stale result refetches on focus. */
export function useIncome(period) {
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: createQueryKey('income', period),
    queryFn: ({ signal }) => fetchIncome(period, signal),
    subscribed: isFocused,
    meta: { invalidateOn: INVALIDATING_EVENTS },
  });
}

export function useOrders({ period, productId, isNotDownloaded }) {
  const filter = {
    period,
    productId: productId ?? undefined,
    notDownloaded: isNotDownloaded || undefined,
  };

  return useLiveList({
    queryKey: createQueryKey('orders', filter),
    fetchPage: (params, signal) => fetchOrders({ ...filter, ...params }, signal),
    embedded: [EMBEDDED_CONTACT],
    invalidateOn: INVALIDATING_EVENTS,
  });
}
