import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { radii, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

/**
 * A 34 pt pill inside a 44 pt target. With `tone` it has that tone's tint;
 * without, it is neutral, and solid violet while `isSelected`.
 */
export function Chip({ label, isSelected, tone, icon, trailingIcon, style, ...pressableProps }) {
  const { colors, tones } = useTheme();
  const { foreground, tint } =
    isSelected && !tone
      ? { foreground: colors.onPrimary, tint: colors.primary }
      : tones[tone ?? 'neutral'];

  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text variant="label" numberOfLines={1} style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Pressable>
  );
}

/** Scrolls chips horizontally, with `inset` points before the first and after the last. */
export function ChipRow({ inset = spacing.gutter, style, ...scrollProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: inset }]}
      {...scrollProps}
    />
  );
}

export function ChipWrap({ style, ...viewProps }) {
  return <View style={[styles.wrap, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { alignItems: 'center', gap: 6 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
