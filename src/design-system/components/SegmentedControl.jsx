import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** Equal-width tabs for two to four `options` of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.controlFill,
    borderRadius: radii.control,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 2,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
