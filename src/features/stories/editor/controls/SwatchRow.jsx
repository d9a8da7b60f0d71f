import { ScrollView, StyleSheet, View } from 'react-native';

import { Pressable, radii, spacing } from '../../../../design-system';
import { FrameBackground } from '../../renderer/FrameBackground';
import { editorColors } from '../editorColors';

/** A single choice among `swatches`, `{name, value}`, each a colour or a gradient. */
export function SwatchRow({ label, swatches, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {swatches.map((swatch) => (
        <Pressable
          key={swatch.name}
          role="radio"
          aria-label={swatch.name}
          aria-checked={swatch.value === value}
          style={[styles.target, swatch.value === value && styles.selectedTarget]}
          onPress={() => onChange(swatch.value)}
        >
          <View style={styles.swatch}>
            <FrameBackground background={swatch.value} />
            <View style={[StyleSheet.absoluteFill, styles.rim]} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.md },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  selectedTarget: { borderColor: editorColors.foreground },
  swatch: { width: 32, height: 32, borderRadius: radii.full, overflow: 'hidden' },
  rim: { borderWidth: 1, borderColor: editorColors.swatchRim, borderRadius: radii.full },
});
