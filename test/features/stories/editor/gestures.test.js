import { MAX_LAYER_SCALE } from '../../../../src/features/stories/document/format';
import { findTouchedLayerId } from '../../../../src/features/stories/editor/gestures/hitTesting';
import {
  anchorManipulation,
  DELETE_TARGET,
  hasReachedSnap,
  IDLE_MANIPULATION,
  moveManipulation,
} from '../../../../src/features/stories/editor/gestures/manipulation';

/** By default a 200-unit square at (270, 480). */
function buildTarget({ id = 'sticker', kind = 'sticker', size, strokes, ...initial } = {}) {
  let value = { x: 0.25, y: 0.25, scale: 1, rotation: 0, ...initial };
  const transform = {
    get: () => value,
    set(newValue) {
      value = newValue;
    },
  };
  return { id, kind, strokes, transform, size: size ?? { width: 200, height: 200 } };
}

const buildPhoto = () =>
  buildTarget({ id: 'photo', kind: 'photo', x: 0.5, y: 0.5, size: { width: 1080, height: 1920 } });

/** `coordinates` are `[x, y]` for one finger or `[x, y, x, y]` for two. */
function buildTouches([x, y, secondX, secondY]) {
  const first = { id: 0, x, y };
  return secondX === undefined ? [first] : [first, { id: 1, x: secondX, y: secondY }];
}

function runGesture(target, firstCoordinates, ...laterCoordinates) {
  let state = anchorManipulation(IDLE_MANIPULATION, buildTouches(firstCoordinates), [target], null);
  for (const coordinates of laterCoordinates) {
    state = moveManipulation(state, buildTouches(coordinates), [target], null);
    target.transform.set(state.transform ?? target.transform.get());
  }
  return state;
}

describe('hit testing', () => {
  const findLayerId = (targets, coordinates, selectedLayerId = null) =>
    findTouchedLayerId(targets, buildTouches(coordinates), selectedLayerId);

  test('the frontmost layer wins', () => {
    expect(
      findLayerId([buildTarget({ id: 'back' }), buildTarget({ id: 'front' })], [270, 480]),
    ).toBe('front');
  });

  test('the touch area rotates with the layer', () => {
    const targets = [buildTarget({ size: { width: 600, height: 140 }, rotation: 45 })];

    expect(findLayerId(targets, [450, 660])).toBe('sticker');
    expect(findLayerId(targets, [450, 300])).toBeNull();
  });

  test('a tiny layer keeps a finger-sized touch area', () => {
    expect(findLayerId([buildTarget({ scale: 0.15 })], [330, 480])).toBe('sticker');
  });

  test('a pinch around a sticker takes the sticker, not the photo behind it', () => {
    expect(findLayerId([buildPhoto(), buildTarget()], [270, 200, 270, 760])).toBe('sticker');
  });

  test('a pinch on empty canvas takes the selected layer', () => {
    expect(findLayerId([buildTarget()], [800, 1400, 900, 1500], 'sticker')).toBe('sticker');
  });

  test.each([
    ['on its stroke', [540, 660], null, 'drawing'],
    ['beside its stroke', [540, 1200], null, 'photo'],
    ['beside its stroke, while it is selected', [540, 1200], 'drawing', 'drawing'],
  ])('a touch inside a drawing %s', (_, coordinates, selectedLayerId, expectedId) => {
    const drawing = buildTarget({
      id: 'drawing',
      kind: 'drawing',
      x: 0.5,
      y: 0.5,
      size: { width: 600, height: 600 },
      strokes: [{ width: 10, points: [0, 0, 600, 0] }],
    });

    expect(findLayerId([buildPhoto(), drawing], coordinates, selectedLayerId)).toBe(expectedId);
  });
});

describe('manipulation', () => {
  test('a tremor is still a tap', () => {
    expect(runGesture(buildTarget(), [270, 480], [276, 484])).toMatchObject({
      layerId: 'sticker',
      hasMoved: false,
      transform: null,
    });
  });

  test('two fingers drag, pinch and rotate at the same time', () => {
    const { transform } = runGesture(buildTarget(), [220, 480, 320, 480], [810, 1340, 810, 1540]);

    expect(transform).toEqual({ x: 0.75, y: 0.75, scale: 2, rotation: 90 });
  });

  test('lifting one of two fingers does not move the layer', () => {
    const pinch = [
      [220, 480, 320, 480],
      [170, 480, 370, 480],
    ];

    const { transform } = runGesture(buildTarget(), ...pinch, [170, 480], [170, 480]);

    expect(transform).toEqual({ x: 0.25, y: 0.25, scale: 2, rotation: 0 });
  });

  test('the scale stops at the maximum', () => {
    const { transform } = runGesture(buildTarget(), [265, 480, 275, 480], [0, 480, 540, 480]);

    expect(transform.scale).toBe(MAX_LAYER_SCALE);
  });

  test('the rotation wraps around at 180 degrees', () => {
    const { transform } = runGesture(
      buildTarget({ rotation: 170 }),
      [270, 480, 370, 480],
      [270, 480, 370, 580],
    );

    expect(transform.rotation).toBe(-145);
  });

  test('a layer cannot be dragged off the canvas', () => {
    const { transform } = runGesture(buildTarget(), [270, 480], [-900, 480]);

    expect(transform.x).toBeCloseTo(0);
  });

  test('a nearly level pinch snaps to a right angle', () => {
    const { transform } = runGesture(buildTarget(), [170, 480, 370, 480], [170, 480, 370, 485]);

    expect(transform.rotation).toBe(0);
  });

  test('a one-finger drag keeps a slight tilt', () => {
    const { transform } = runGesture(buildTarget({ rotation: 2 }), [270, 480], [350, 600]);

    expect(transform.rotation).toBe(2);
  });

  test('reaching the centre line is reported once', () => {
    const [before, reached, along] = [
      [400, 480],
      [530, 480],
      [535, 600],
    ].map((coordinates) => runGesture(buildTarget(), [270, 480], coordinates));

    expect(hasReachedSnap(before, reached)).toBe(true);
    expect(hasReachedSnap(reached, along)).toBe(false);
  });

  test('a drag to the delete target marks the layer for deletion', () => {
    const state = runGesture(buildTarget(), [270, 480], [DELETE_TARGET.x, DELETE_TARGET.y]);

    expect(state.isOverDeleteTarget).toBe(true);
  });

  test('a short drag that starts on the delete target does not delete', () => {
    const { x, y } = DELETE_TARGET;

    expect(runGesture(buildPhoto(), [x, y], [x + 40, y]).isOverDeleteTarget).toBe(false);
  });
});
