import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { EMBEDDED_CONTACT } from '../../realtime/embeddedContact';
import { useLiveList } from '../../realtime/useLiveList';
import { fetchAttribution, fetchIncome, fetchOrders } from './api';

const INVALIDATING_EVENTS = ['order.updated', 'workspace.updated'];

/** Page views and new leads do not invalidate it, so a stale result refetches on focus. */
function usePeriodQuery(name, fetchForPeriod, period) {
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: createQueryKey(name, period),
    queryFn: ({ signal }) => fetchForPeriod(period, signal),
    subscribed: isFocused,
    meta: { invalidateOn: INVALIDATING_EVENTS },
  });
}

export function useIncome(period) {
  return usePeriodQuery('income', fetchIncome, period);
}

export function useAttribution(period) {
  return usePeriodQuery('attribution', fetchAttribution, period);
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
