import { StyleSheet } from 'react-native';

import { Chip, ChipRow, spacing } from '../../../design-system';
import { PERIODS } from '../periods';

export function PeriodPicker({ period, onChange }) {
  return (
    <ChipRow role="tablist" aria-label="Period" style={styles.chips}>
      {Object.entries(PERIODS).map(([value, { chipLabel }]) => (
        <Chip
          key={value}
          role="tab"
          label={chipLabel}
          isSelected={value === period}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
});
