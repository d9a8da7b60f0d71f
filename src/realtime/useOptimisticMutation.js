import { useMutation } from '@tanstack/react-query';

import { useLiveCache } from './liveCacheContext';

/**
 * A `useMutation` whose result shows at once in every live list and row, and
 * rolls back if the request fails.
 *
 * `getEvents(variables)` returns the events that the write is expected to
 * cause, each `{name, item}` or `{name, removedId}`.
 */
export function useOptimisticMutation({ getEvents, onSuccess, onError, ...mutationOptions }) {
  const { optimisticEvents, invalidateSubscribers } = useLiveCache();

  return useMutation({
    ...mutationOptions,
    onMutate: (variables) => optimisticEvents.addWrite(getEvents(variables)),
    onSuccess: (response, variables, write) => {
      optimisticEvents.confirmWrite(write);
      invalidateSubscribers(write.events);
      return onSuccess?.(response, variables);
    },
    onError: (error, variables, write) => {
      optimisticEvents.discardWrite(write);
      return onError?.(error, variables);
    },
  });
}
