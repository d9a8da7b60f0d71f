import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { EMBEDDED_CONTACT } from '../../realtime/embeddedContact';
import { compareNewestFirst } from '../../realtime/listRows';
import { useLiveList } from '../../realtime/useLiveList';
import { useWorkspace } from '../../stores/session';
import { fetchAttribution, fetchIncome, fetchOrders } from './api';

/** Page views and new leads do not invalidate it, so a stale result refetches on focus. */
function usePeriodQuery(name, fetchForPeriod, period) {
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: createQueryKey(name, period),
    queryFn: ({ signal }) => fetchForPeriod(period, signal),
    subscribed: isFocused,
    meta: { invalidateOn: ['order.updated', 'workspace.updated'] },
  });
}

export function useIncome(period) {
  return usePeriodQuery('income', fetchIncome, period);
}

export function useAttribution(period) {
  return usePeriodQuery('attribution', fetchAttribution, period);
}

/** The key includes the time zone, which decides each order's `paidOn`. */
export function useOrders({ period, productId, isNotDownloaded }) {
  const { timeZone } = useWorkspace();
  const filter = {
    period,
    productId: productId ?? undefined,
    notDownloaded: isNotDownloaded || undefined,
  };

  return useLiveList({
    queryKey: createQueryKey('orders', filter, timeZone),
    fetchPage: (params, signal) => fetchOrders({ ...filter, ...params }, signal),
    events: ['order.updated'],
    compare: compareNewestFirst('paidAt'),
    embedded: [EMBEDDED_CONTACT],
  });
}
