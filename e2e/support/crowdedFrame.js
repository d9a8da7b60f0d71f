import { buildLayer, buildTextLayer } from './storyEditor';

const COLUMN_COUNT = 5;

/** Returns a frame with a grid of stickers and texts. The first layer is a sticker. */
export function buildCrowdedFrame(layerCount) {
  const layers = Array.from({ length: layerCount }, (_, index) => {
    const transform = {
      x: 0.14 + (index % COLUMN_COUNT) * 0.18,
      y: 0.25 + Math.floor(index / COLUMN_COUNT) * 0.1,
      scale: 0.6,
    };
    return index % 2 === 0
      ? buildLayer('sticker', { stickerId: 'party-popper' }, transform)
      : buildTextLayer({ text: `No. ${index}`, fontIndex: index % 8 }, transform);
  });
  return { background: '#5B21B6,#F472B6', layers };
}
