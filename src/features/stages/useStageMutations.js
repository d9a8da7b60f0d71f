import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errorMessages';
import { showToast } from '../../design-system';
import { useLiveCache } from '../../realtime/liveCacheContext';
import { createStage, deleteStage, renameStage, reorderStages } from './api';
import { useRefetchStages } from './hooks';
import { STAGE_ERROR_MESSAGES } from './stageRules';

/** A mutation that stays pending until the stages on screen have been refetched. */
function useStageMutation(mutationOptions) {
  const refetchStages = useRefetchStages();

  return useMutation({
    ...mutationOptions,
    // A refetch pauses while offline, so a failure does not wait for it.
    onSettled: (response, error) => {
      const refetch = refetchStages();
      return error ? undefined : refetch;
    },
  });
}

/** Renames the stage with `stageId`, or creates one if `stageId` is undefined. */
export function useSaveStage(stageId) {
  return useStageMutation({
    mutationFn: (name) => (stageId ? renameStage(stageId, name) : createStage(name)),
  });
}

export function useReorderStages() {
  return useStageMutation({
    scope: { id: 'stageOrder' },
    mutationFn: reorderStages,
    onError: (error) =>
      showToast({
        tone: 'danger',
        message: `Order not saved. ${getErrorMessage(error, STAGE_ERROR_MESSAGES)}`,
      }),
  });
}

export function useDeleteStage() {
  const { invalidateSubscribers } = useLiveCache();

  return useStageMutation({
    mutationFn: ({ stage, destination }) => deleteStage(stage.id, destination.id),
    onSuccess: (response, { stage }) => {
      invalidateSubscribers([{ name: 'lead.moved' }]);
      showToast({ message: `${stage.name} deleted` });
    },
  });
}
