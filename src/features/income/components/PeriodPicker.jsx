import { StyleSheet } from 'react-native';

import { Chip, ChipRow, spacing } from '../../../design-system';
import { PERIOD_OPTIONS } from '../periods';

export function PeriodPicker({ period, onChange }) {
  return (
    <ChipRow role="tablist" aria-label="Period" style={styles.chips}>
      {PERIOD_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          role="tab"
          label={label}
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
