import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ICON_COLORS = {
  outlined: 'textPrimary',
  plain: 'textPrimary',
  filled: 'textPrimary',
  tinted: 'accent',
  primary: 'onPrimary',
  overlay: 'onPrimary',
};

/** `label` is the accessible name. A positive `badgeCount` shows in the corner. */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  iconSize = 21,
  badgeCount = 0,
  style,
  ...pressableProps
}) {
  const styles = useStyles();

  return (
    <Pressable aria-label={label} style={[styles.target, style]} {...pressableProps}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.controlFill },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.mediaScrim },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 17,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
