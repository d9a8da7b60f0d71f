import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CANVAS_WIDTH } from '../document/format';
import { FrameBackground } from './FrameBackground';
import { getFrameSize, getTransformStyle, LAYER_CONTAINER_STYLE } from './geometry';
import { LayerContent } from './LayerContent';

const StaticLayer = memo(function StaticLayer(props) {
  const transformStyle = getTransformStyle(props.layer, props.unitSize);
  return (
    <View style={[LAYER_CONTAINER_STYLE, transformStyle]}>
      <LayerContent {...props} />
    </View>
  );
});

/**
 * Draws a frame `width` dp wide, for the canvas, thumbnails and export alike.
 * The canvas passes `renderLayer(layer)` to animate each layer's transform.
 */
export const FrameView = memo(function FrameView({
  frame,
  width,
  renderLayer,
  onPhotoLoad,
  onPhotoError,
}) {
  const size = getFrameSize(width);
  const unitSize = width / CANVAS_WIDTH;

  return (
    <View style={[styles.frame, size]}>
      <FrameBackground background={frame.background} />
      {frame.layers.map((layer) =>
        renderLayer ? (
          renderLayer(layer)
        ) : (
          <StaticLayer
            key={layer.id}
            layer={layer}
            unitSize={unitSize}
            onPhotoLoad={onPhotoLoad}
            onPhotoError={onPhotoError}
          />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
