import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { TextHighlight } from './TextHighlight';
import { estimateTextHeight } from './textMetrics';
import { getTextStyles, MAX_TEXT_WIDTH } from './textStyle';

const MAX_OVERSAMPLING = 3;
/** In pixels. iOS keeps a bitmap of the whole text, for each thumbnail too. */
const MAX_OVERSAMPLED_HEIGHT = 3000;

function getOversampling({ scale, payload }) {
  const heightLimit = Math.floor(MAX_OVERSAMPLED_HEIGHT / estimateTextHeight(payload));
  return Math.min(Math.ceil(scale), MAX_OVERSAMPLING, Math.max(heightLimit, 1));
}

/**
 * Text is laid out in whole multiples of the export's pixels and then scaled to
 * `unitSize`. Platforms round font sizes, so a layout at the displayed size
 * could break lines differently on the canvas and in the export.
 */
export function TextContent({ layer, unitSize, onMeasure }) {
  const layoutUnitSize = getOversampling(layer) / PixelRatio.get();
  const textStyles = getTextStyles(layer.payload, layoutUnitSize);
  const width = MAX_TEXT_WIDTH * layoutUnitSize;

  const reportSize = ({ nativeEvent: { layout } }) =>
    onMeasure?.({
      width: layout.width / layoutUnitSize,
      height: layout.height / layoutUnitSize,
    });

  return (
    <View
      aria-hidden
      style={[styles.container, { width, transform: [{ scale: unitSize / layoutUnitSize }] }]}
    >
      <TextHighlight payload={layer.payload} unitSize={layoutUnitSize} onLayout={reportSize}>
        {/* Android clips glyphs at the horizontal padding, so the text takes the full width. */}
        <Text allowFontScaling={false} style={[styles.text, textStyles.text, { width }]}>
          {layer.payload.text}
        </Text>
      </TextHighlight>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center' },
  text: { position: 'absolute', top: 0 },
});
