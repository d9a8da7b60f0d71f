import { useCallback } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { getServerNow } from '../../api/serverClock';
import { useServices } from '../../app/services';
import { showToast } from '../../design-system';
import { useLiveCache } from '../../realtime/liveCacheContext';
import { useOptimisticMutation } from '../../realtime/useOptimisticMutation';
import { getContactDisplayName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { moveLeads } from './api';

const MOVE_ERROR_MESSAGES = { not_found: 'The lead or the stage no longer exists.' };

function buildMoveEvents({ leads, stageId, stageChangedAt }) {
  const now = getServerNow().toISOString();
  return leads.map((lead) => ({
    name: 'lead.moved',
    item: { ...lead, stageId, stageChangedAt: stageChangedAt?.[lead.id] ?? now },
    previousStageId: lead.stageId,
  }));
}

function describeLeads(leads) {
  if (leads.length > 1) {
    return formatCount(leads.length, 'lead');
  }
  const [{ contact }] = leads;
  return contact ? getContactDisplayName(contact) : 'Lead';
}

/**
 * Returns a stable `(leads, stage) => void` that moves `leads`, which share a stage, to `stage` at
 * once, offers Undo, and rolls back on failure. A lead is a list row or a contact's `lead`.
 */
export function useMoveLeads() {
  const { haptics } = useServices();
  const { invalidateSubscribers } = useLiveCache();
  const { mutate } = useOptimisticMutation({
    // Sends a move and its Undo in order.
    scope: { id: 'leadMoves' },
    mutationFn: ({ leads, ...move }) =>
      moveLeads({ leadIds: leads.map((lead) => lead.id), ...move }),
    getEvents: buildMoveEvents,
    onError: (error, variables) => {
      // After a timeout the server may have applied the move.
      invalidateSubscribers(buildMoveEvents(variables));
      haptics.playError();
      showToast({
        tone: 'danger',
        message: `${describeLeads(variables.leads)} not moved. ${getErrorMessage(error, MOVE_ERROR_MESSAGES)}`,
      });
    },
  });

  return useCallback(
    (leads, stage) => {
      function undoMove() {
        haptics.playSelection();
        mutate({
          leads: leads.map((lead) => ({ ...lead, stageId: stage.id })),
          stageId: leads[0].stageId,
          stageChangedAt: Object.fromEntries(leads.map((lead) => [lead.id, lead.stageChangedAt])),
        });
      }

      haptics.playImpact();
      mutate({ leads, stageId: stage.id });
      showToast({
        message: `${describeLeads(leads)} moved to ${stage.name}`,
        action: { label: 'Undo', onPress: undoMove },
      });
    },
    [haptics, mutate],
  );
}
