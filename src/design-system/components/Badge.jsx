import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { radii, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Text } from './Text';

/** A static pill. The tone `onPrimary` is for violet surfaces. */
export function Badge({ label, tone = 'neutral', icon, style, ...viewProps }) {
  const { colors, tones } = useTheme();
  const { foreground, tint } =
    tone === 'onPrimary'
      ? { foreground: colors.onPrimary, tint: colors.onPrimaryFill }
      : tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="badge" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
