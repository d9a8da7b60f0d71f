import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme';
import { MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE } from '../tokens/typography';

/** `color` is a key of `theme.colors` and `weight` a key of `theme.fonts`. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}) {
  const { colors, fonts, typography } = useTheme();
  const variantStyle = typography[variant];
  const isDisplay = variantStyle.fontFamily === fonts.display;

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        variantStyle,
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
