import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { getTextStyles, MAX_TEXT_WIDTH } from './textStyle';

const MAX_OVERSAMPLING = 3;

/**
 * Text is laid out in whole multiples of the export's pixels and then scaled to
 * `unitSize`. Platforms round font sizes, so a layout at the displayed size
 * could break lines differently on the canvas and in the export.
 */
export function TextContent({ layer, unitSize, onMeasure }) {
  const oversampling = Math.min(Math.ceil(layer.scale), MAX_OVERSAMPLING);
  const layoutUnitSize = oversampling / PixelRatio.get();
  const textStyles = getTextStyles(layer.payload, layoutUnitSize);

  const reportSize = ({ nativeEvent: { layout } }) =>
    onMeasure?.({
      width: layout.width / layoutUnitSize,
      height: layout.height / layoutUnitSize,
    });

  return (
    <View
      aria-hidden
      style={[
        styles.container,
        {
          width: MAX_TEXT_WIDTH * layoutUnitSize,
          transform: [{ scale: unitSize / layoutUnitSize }],
        },
      ]}
    >
      <View style={[styles.box, textStyles.box]} onLayout={reportSize}>
        <Text allowFontScaling={false} style={textStyles.text}>
          {layer.payload.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center' },
  box: { maxWidth: '100%' },
});
