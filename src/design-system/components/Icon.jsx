import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../theme';

/**
 * A decorative glyph; the control around it carries the accessible name.
 * `color` is a key of `theme.colors` or a colour value.
 */
export function Icon({ name, size = 20, color = 'textPrimary', style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
