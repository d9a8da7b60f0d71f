import { addStroke } from '../../../../src/features/stories/document/drawing';
import {
  cloneFrame,
  createFrame,
  createStickerLayer,
  createTextLayer,
} from '../../../../src/features/stories/document/factories';
import {
  MAX_FRAME_COUNT,
  MAX_LAYERS_PER_FRAME,
  MAX_STROKE_POINTS_PER_STORY,
  MAX_TEXT_LENGTH,
} from '../../../../src/features/stories/document/format';
import { findLimitViolation } from '../../../../src/features/stories/document/limits';
import {
  bringLayerToFront,
  insertFrames,
  moveFrame,
  putTextLayer,
  removeFrame,
  sendLayerToBack,
  transformLayer,
} from '../../../../src/features/stories/document/operations';
import { addPhotos } from '../../../../src/features/stories/document/photos';

const buildFrames = (...backgrounds) =>
  insertFrames(
    [],
    backgrounds.map((background) => createFrame({ background })),
  );
const buildStickerFrame = (...stickerIds) =>
  createFrame({ layers: stickerIds.map((stickerId) => createStickerLayer(stickerId)) });
const listFrames = (frames) =>
  frames.map(({ position, background }) => `${position} ${background}`);
const listStickers = (frame) => frame.layers.map(({ z, payload }) => `${z} ${payload.stickerId}`);

describe('frames', () => {
  test('moving a frame renumbers the positions', () => {
    const frames = buildFrames('#AAAAAA', '#BBBBBB', '#CCCCCC');

    expect(listFrames(moveFrame(frames, frames[0].id, 2))).toEqual([
      '0 #BBBBBB',
      '1 #CCCCCC',
      '2 #AAAAAA',
    ]);
  });

  test('moving a frame to its own index returns the same array', () => {
    const frames = buildFrames('#AAAAAA', '#BBBBBB');

    expect(moveFrame(frames, frames[1].id, 1)).toBe(frames);
  });

  test('removing a frame leaves no gap in the positions', () => {
    const frames = buildFrames('#AAAAAA', '#BBBBBB');

    expect(listFrames(removeFrame(frames, frames[0].id))).toEqual(['0 #BBBBBB']);
  });

  test('a cloned frame has the same content and new IDs', () => {
    const frame = buildStickerFrame('fire');

    const clone = cloneFrame(frame);

    expect(listStickers(clone)).toEqual(['0 fire']);
    expect(new Set([frame.id, clone.id, frame.layers[0].id, clone.layers[0].id]).size).toBe(4);
  });
});

describe('layers', () => {
  test.each([
    [bringLayerToFront, ['0 fire', '1 sun', '2 rocket']],
    [sendLayerToBack, ['0 rocket', '1 fire', '2 sun']],
  ])('%p renumbers z', (reorderLayer, expected) => {
    const frame = buildStickerFrame('fire', 'rocket', 'sun');

    expect(listStickers(reorderLayer(frame, frame.layers[1].id))).toEqual(expected);
  });

  test('transforming a layer keeps the identity of the others', () => {
    const frame = buildStickerFrame('fire', 'rocket');

    const { layers } = transformLayer(frame, frame.layers[0].id, { scale: 2 });

    expect(layers[0].scale).toBe(2);
    expect(layers[1]).toBe(frame.layers[1]);
  });

  test('transforming a layer that no longer exists returns the same frame', () => {
    const frame = buildStickerFrame('fire');

    expect(transformLayer(frame, 'removed-id', { scale: 2 })).toBe(frame);
  });

  test('saving blank text removes the layer', () => {
    const layer = createTextLayer({ text: 'Hello' });
    const blankLayer = { ...layer, payload: { ...layer.payload, text: ' \n ' } };

    expect(putTextLayer(createFrame({ layers: [layer] }), blankLayer).layers).toEqual([]);
  });

  test.each([
    ['the NUL character', 'a\0b', 'ab'],
    ['an unpaired surrogate', '🔥a\ud83d', '🔥a'],
    ['characters beyond the limit', '🔥'.repeat(MAX_TEXT_LENGTH + 1), '🔥'.repeat(MAX_TEXT_LENGTH)],
  ])('text is stored without %s', (_, text, expectedText) => {
    const { layers } = putTextLayer(createFrame(), createTextLayer({ text }));

    expect(layers[0].payload.text).toBe(expectedText);
  });
});

describe('photos', () => {
  test.each([
    ['a portrait photo covers the canvas', 3 / 4, 4 / 3],
    ['a landscape photo fits the width', 4 / 3, 1],
  ])('%s', (_, aspectRatio, expectedScale) => {
    const { layers } = addPhotos(createFrame(), [{ mediaKey: 'key', aspectRatio }]);

    expect(layers[0].scale).toBeCloseTo(expectedScale);
  });

  test('a second photo goes above the first and below other layers', () => {
    const frame = addPhotos(buildStickerFrame('fire'), [{ mediaKey: 'first', aspectRatio: 1 }]);

    const { layers } = addPhotos(frame, [{ mediaKey: 'second', aspectRatio: 1 }]);

    expect(layers.map((layer) => layer.payload.mediaKey)).toEqual(['first', 'second', undefined]);
  });
});

test('a second stroke grows the drawing without moving the first', () => {
  const pen = { color: '#FFFFFF', width: 9 };
  const frame = addStroke(createFrame(), 'drawing-id', { ...pen, points: [501, 901, 600, 1000] });

  const { layers } = addStroke(frame, 'drawing-id', { ...pen, points: [100, 200] });

  const [{ x, y, payload }] = layers;
  const [localX, localY] = payload.strokes[0].points;
  expect(payload.strokes).toHaveLength(2);
  expect(x * 1080 - payload.width / 2 + localX).toBeCloseTo(501);
  expect(y * 1920 - payload.height / 2 + localY).toBeCloseTo(901);
});

describe.each([
  ['frames', MAX_FRAME_COUNT, (count) => buildFrames(...Array(count).fill('#000000'))],
  ['items', MAX_LAYERS_PER_FRAME, (count) => [buildStickerFrame(...Array(count).fill('fire'))]],
  [
    'drawing',
    MAX_STROKE_POINTS_PER_STORY,
    (count) => [addStroke(createFrame(), 'id', { width: 4, points: Array(count * 2).fill(0) })],
  ],
])('the limit on %s', (subject, limit, buildFramesOfSize) => {
  test('accepts the maximum', () => {
    expect(findLimitViolation(buildFramesOfSize(limit))).toBeNull();
  });

  test('rejects one more', () => {
    expect(findLimitViolation(buildFramesOfSize(limit + 1))).toContain(subject);
  });
});
