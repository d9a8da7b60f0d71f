import uuid from 'react-native-uuid';

import { CANVAS_ASPECT_RATIO, DEFAULT_BACKGROUND, MAX_LAYER_SCALE, SCHEMA_VERSION } from './format';

const DEFAULT_TEXT_STYLE = {
  fontIndex: 0,
  color: '#FFFFFF',
  alignment: 'center',
  fontSize: 88,
  highlight: 'none',
};

/** @returns {import('./format').Story} */
export function createStory({ title = 'Untitled story' } = {}) {
  return {
    id: uuid.v4(),
    schemaVersion: SCHEMA_VERSION,
    title,
    updatedAt: new Date().toISOString(),
    version: 0,
    frames: [createFrame()],
  };
}

/** @returns {import('./format').Frame} */
export function createFrame({ background = DEFAULT_BACKGROUND, layers = [] } = {}) {
  return {
    id: uuid.v4(),
    position: 0,
    background,
    layers: layers.map((layer, z) => ({ ...layer, z })),
  };
}

export function cloneFrame(frame) {
  return createFrame({
    background: frame.background,
    layers: frame.layers.map(cloneLayer),
  });
}

/** @returns {import('./format').Layer} */
export function createLayer(kind, payload, transform = {}) {
  return {
    id: uuid.v4(),
    kind,
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    z: 0,
    ...transform,
    payload,
  };
}

export function cloneLayer(layer) {
  return { ...layer, id: uuid.v4() };
}

export function createTextLayer(payload, transform) {
  return createLayer('text', { ...DEFAULT_TEXT_STYLE, ...payload }, transform);
}

export function createStickerLayer(stickerId, transform) {
  return createLayer('sticker', { stickerId }, transform);
}

export function createPhotoLayer({ mediaKey, aspectRatio }, transform) {
  return createLayer('photo', { mediaKey, aspectRatio }, transform);
}

/** Returns the `scale` at which a centred photo covers the canvas. */
export function getCoverScale(aspectRatio) {
  const scale = Math.max(1, aspectRatio / CANVAS_ASPECT_RATIO);
  return Math.min(scale, MAX_LAYER_SCALE);
}
