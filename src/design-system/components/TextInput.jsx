import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../tokens/typography';
import { IsInsideSheetContext } from './sheetContext';

/** An unframed input with the theme's font and colours. */
export function TextInput({ style, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fonts }) => ({
  input: {
    minWidth: 0,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
