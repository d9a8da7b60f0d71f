import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipRow, spacing } from '../../../design-system';
import { getStageTone } from '../../stages/stageTone';

// Fits every system stage's name. A longer name is truncated, so the next chip stays in view.
const MAX_CHIP_WIDTH = 150;

/** One chip per stage. `stages` starts with the stage of `lead`; the others move it. */
export function StageChips({ lead, stages, isDisabled, onMove }) {
  const scrollViewRef = useRef(null);
  const [currentStage, ...otherStages] = stages;
  const chipStyle = { maxWidth: MAX_CHIP_WIDTH * useWindowDimensions().fontScale };

  // The list recycles this row for other leads.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: 0, animated: false });
  }, [lead.id]);

  return (
    // Without `nestedScrollEnabled`, the stage pager takes every horizontal drag on Android.
    <ChipRow ref={scrollViewRef} nestedScrollEnabled inset={spacing.md}>
      <Chip
        isSelected
        disabled
        disabledStyle={null}
        icon="check"
        label={currentStage.name}
        aria-label={`Current stage: ${currentStage.name}`}
        tone={getStageTone(currentStage)}
        style={chipStyle}
      />
      {otherStages.map((stage) => (
        <Chip
          key={stage.id}
          label={stage.name}
          aria-label={`Move to ${stage.name}`}
          disabled={isDisabled}
          style={chipStyle}
          onPress={() => onMove(lead, stage)}
        />
      ))}
    </ChipRow>
  );
}
