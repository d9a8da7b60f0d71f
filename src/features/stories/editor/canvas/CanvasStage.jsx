import { StyleSheet, View } from 'react-native';

import { radii } from '../../../../design-system';
import { CANVAS_ASPECT_RATIO } from '../../document/format';

/** Takes the free space and reports the width of the largest 9:16 canvas that fits. */
export function CanvasStage({ overlay, onCanvasWidthChange, children }) {
  function reportCanvasWidth({ nativeEvent: { layout } }) {
    // A fractional margin would shift the layers against the canvas's edges.
    const margin = Math.ceil(Math.max(layout.width - layout.height * CANVAS_ASPECT_RATIO, 0) / 2);
    onCanvasWidthChange(layout.width - 2 * margin);
  }

  return (
    <View testID="canvas-stage" style={styles.stage} onLayout={reportCanvasWidth}>
      <View style={styles.content}>
        <View style={styles.canvas}>{children}</View>
        {overlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  content: { alignItems: 'center', justifyContent: 'center' },
  canvas: { borderRadius: radii.card, overflow: 'hidden' },
});
