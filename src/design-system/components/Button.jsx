import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import { radii, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tinted: { fill: 'accentTint', content: 'accent' },
  secondary: { fill: 'controlFill', content: 'textPrimary' },
  danger: { fill: 'dangerFill', content: 'onPrimary' },
  dangerTinted: { fill: 'dangerTint', content: 'danger' },
  inverse: { fill: 'textPrimary', content: 'background' },
  text: { content: 'accent' },
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 17 : 20;

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      disabledStyle={isLoading ? styles.loading : undefined}
      style={[
        styles.button,
        isSmall ? styles.small : styles.large,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={content} />}
      <Text
        variant={isSmall ? 'label' : 'name'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={content} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: 50,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.control,
  },
  small: { paddingHorizontal: spacing.lg, borderRadius: radii.full },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
