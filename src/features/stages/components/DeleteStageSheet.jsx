import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { Chip, ChipWrap, ConfirmSheet } from '../../../design-system';
import { formatCount } from '../../../utils/numbers';
import { findAdjacentStage } from '../stageOrder';
import { STAGE_ERROR_MESSAGES } from '../stageRules';
import { useDeleteStage } from '../useStageMutations';

/** Confirms the deletion of `stage` and asks which of `stages` receives its leads. */
export function DeleteStageSheet({ stage, stages, onClose }) {
  const { mutate: deleteStage, isPending, error } = useDeleteStage();
  const [destinationId, setDestinationId] = useState(null);
  const otherStages = stages.filter((other) => other.id !== stage.id);
  const destination =
    otherStages.find((other) => other.id === destinationId) ?? findAdjacentStage(stages, stage.id);
  const hasLeads = stage.leadCount > 0;
  const leadCountLabel = formatCount(stage.leadCount, 'lead');

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={`Delete ${stage.name}?`}
      message={
        hasLeads
          ? `Where should its ${leadCountLabel} go? This can't be undone.`
          : 'There are no leads in this stage.'
      }
      confirmLabel={hasLeads ? `Move ${leadCountLabel} and delete` : 'Delete stage'}
      isLoading={isPending}
      error={error && getErrorMessage(error, STAGE_ERROR_MESSAGES)}
      onConfirm={() => deleteStage({ stage, destination }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {hasLeads && (
        <ChipWrap role="radiogroup" aria-label="Move its leads to">
          {otherStages.map((other) => (
            <Chip
              key={other.id}
              role="radio"
              label={other.name}
              isSelected={other === destination}
              aria-checked={other === destination}
              onPress={() => setDestinationId(other.id)}
            />
          ))}
        </ChipWrap>
      )}
    </ConfirmSheet>
  );
}
