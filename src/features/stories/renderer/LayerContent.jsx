import { StyleSheet, View } from 'react-native';

import { DrawingImage } from './DrawingImage';
import { getIntrinsicSize } from './geometry';
import { PhotoImage } from './PhotoImage';
import { StickerImage } from './StickerImage';
import { TextContent } from './TextContent';

/** Bounds the memory of one layer's bitmap; in canvas units. */
const MAX_RASTER_SIZE = 2560;

/**
 * Draws a layer at `scale` 1, centred in its parent, which applies the layer's
 * transform. `unitSize` is the size of one canvas unit in dp.
 *
 * Native views rasterise at their layout size, so an enlarged layer is laid
 * out enlarged and scaled back here to stay sharp.
 */
export function LayerContent({ layer, unitSize, onTextMeasure, onPhotoLoad, onPhotoError }) {
  const { kind, payload, scale } = layer;
  if (kind === 'text') {
    return <TextContent layer={layer} unitSize={unitSize} onMeasure={onTextMeasure} />;
  }

  const size = getIntrinsicSize(layer);
  const oversampling = Math.min(
    Math.max(scale, 1),
    MAX_RASTER_SIZE / Math.max(size.width, size.height),
  );
  const width = size.width * unitSize * oversampling;
  const height = size.height * unitSize * oversampling;

  return (
    <View
      aria-hidden
      style={[styles.container, { width, height, transform: [{ scale: 1 / oversampling }] }]}
    >
      {kind === 'sticker' && <StickerImage stickerId={payload.stickerId} size={width} />}
      {kind === 'drawing' && <DrawingImage drawing={payload} width={width} height={height} />}
      {kind === 'photo' && (
        <PhotoImage
          mediaKey={payload.mediaKey}
          onLoad={() => onPhotoLoad?.(layer.id)}
          onError={onPhotoError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
});
