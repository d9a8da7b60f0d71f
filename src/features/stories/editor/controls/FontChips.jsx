import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { Pressable, radii, spacing } from '../../../../design-system';
import { STORY_FONTS } from '../../renderer/fonts';
import { editorColors } from '../editorColors';

const FONT_SIZE = 15;

export function FontChips({ fontIndex, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Font"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {STORY_FONTS.map(({ name, fontFamily, lineHeight }, index) => {
        const isSelected = index === fontIndex;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(index)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                maxFontSizeMultiplier={1.4}
                style={[
                  styles.label,
                  { fontFamily, lineHeight: FONT_SIZE * lineHeight },
                  isSelected && styles.selectedLabel,
                ]}
              >
                {name}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: editorColors.chipFill,
  },
  selectedChip: { backgroundColor: editorColors.foreground },
  label: {
    paddingHorizontal: spacing.md,
    color: editorColors.foreground,
    fontSize: FONT_SIZE,
    includeFontPadding: false,
  },
  selectedLabel: { color: editorColors.background },
});
