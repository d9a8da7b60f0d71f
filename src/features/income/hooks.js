import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { EMBEDDED_CONTACT } from '../../realtime/embeddedContact';
import { useLiveList } from '../../realtime/useLiveList';
import { fetchIncome, fetchOrders } from './api';

export function useIncome(period) {
  return useQuery({
    queryKey: createQueryKey('income', period),
    queryFn: ({ signal }) => fetchIncome(period, signal),
    meta: { invalidateOn: ['order.updated', 'workspace.updated'] },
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
    invalidateOn: ['order.updated', 'workspace.updated'],
  });
}
