import { useEffect, useRef } from 'react';

import { Chip, ChipRow, spacing } from '../../../design-system';
import { getStageTone } from '../../stages/stageTone';

/** One chip per stage. `stages` starts with the stage of `lead`; the others move it. */
export function StageChips({ lead, stages, isDisabled, onMove }) {
  const scrollViewRef = useRef(null);
  const [currentStage, ...otherStages] = stages;

  // The list recycles this row for other leads.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: 0, animated: false });
  }, [lead.id]);

  return (
    <ChipRow ref={scrollViewRef} inset={spacing.md}>
      <Chip
        isSelected
        disabled
        disabledStyle={null}
        icon="check"
        label={currentStage.name}
        aria-label={`Current stage: ${currentStage.name}`}
        tone={getStageTone(currentStage)}
      />
      {otherStages.map((stage) => (
        <Chip
          key={stage.id}
          label={stage.name}
          aria-label={`Move to ${stage.name}`}
          disabled={isDisabled}
          onPress={() => onMove(lead, stage)}
        />
      ))}
    </ChipRow>
  );
}
