import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../document/format';

const STICKER_SIZE = 280;

export function getFrameSize(width) {
  return { width, height: (width * CANVAS_HEIGHT) / CANVAS_WIDTH };
}

/** Returns a layer's size in canvas units at `scale` 1; null for text, which is measured. */
export function getIntrinsicSize({ kind, payload }) {
  switch (kind) {
    case 'sticker':
      return { width: STICKER_SIZE, height: STICKER_SIZE };
    case 'photo':
      return {
        width: CANVAS_WIDTH,
        height: CANVAS_WIDTH / payload.aspectRatio,
      };
    case 'drawing':
      return { width: payload.width, height: payload.height };
    default:
      return null;
  }
}

/** Returns the style that moves a centred layer to its position. */
export function getTransformStyle({ x, y, scale, rotation }, unitSize) {
  'worklet';
  return {
    transform: [
      { translateX: (x - 0.5) * CANVAS_WIDTH * unitSize },
      { translateY: (y - 0.5) * CANVAS_HEIGHT * unitSize },
      { rotate: `${rotation}deg` },
      { scale },
    ],
  };
}

/** A layer fills the frame and centres its content, which may overflow. */
export const LAYER_CONTAINER_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  alignItems: 'center',
  justifyContent: 'center',
};
