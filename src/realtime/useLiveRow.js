import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';

import { useLiveQuery } from './useLiveQuery';

/** The event handler for events whose `item` has the fields of the row itself. */
export function mergeEventIntoRow(row, { item, removedId }) {
  if (removedId === row.id) {
    return null;
  }
  return item?.id === row.id ? { ...row, ...item } : row;
}

/**
 * One server object, patched by events. `data` is null once it is deleted.
 *
 * `fetchRow(signal)` requests it. `on` maps event names to `(row, event) => row`
 * and sees every event of that name in the workspace. `invalidateOn`,
 * `persist` and `useQuery` options are also accepted.
 */
export function useLiveRow({ queryKey, fetchRow, on, ...queryOptions }) {
  const queryClient = useQueryClient();

  function applyEvent(row, event) {
    const hasPayload = event.item || event.removedId;
    return row && hasPayload && on[event.name]
      ? replaceEqualDeep(row, on[event.name](row, event))
      : row;
  }

  const applyEvents = (row, events) => events.reduce(applyEvent, row);

  async function sendRequest(signal) {
    try {
      return await fetchRow(signal);
    } catch (error) {
      if (error.status === 404) {
        return null;
      }
      throw error;
    }
  }

  return useLiveQuery({
    ...queryOptions,
    queryKey,
    eventNames: Object.keys(on),
    sendRequest,
    mergeResponse: (row) => ({
      value: replaceEqualDeep(queryClient.getQueryData(queryKey)?.value, row),
    }),
    applyEvents,
    applyBatch: (data, { events }) => {
      const value = applyEvents(data.value, events);
      return value === data.value ? data : { ...data, value };
    },
  });
}
