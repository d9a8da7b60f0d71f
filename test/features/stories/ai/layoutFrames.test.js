import { layoutWrittenFrames } from '../../../../src/features/stories/ai/layoutFrames';
import { estimateTextHeight } from '../../../../src/features/stories/renderer/textMetrics';
import {
  CANVAS_HEIGHT,
  SAFE_AREA_BOTTOM,
  SAFE_AREA_TOP,
} from '../../../../src/features/stories/document/format';

const PHOTO = { mediaKey: 'photo-key', aspectRatio: 1 };

function layoutFrame(overrides) {
  const writtenFrame = {
    photoKey: PHOTO.mediaKey,
    headline: 'It is here',
    body: '',
    callToAction: '',
    textPosition: 'center',
    ...overrides,
  };
  return layoutWrittenFrames([writtenFrame], [PHOTO])[0];
}

test('the photo covers the frame, behind the text', () => {
  expect(layoutFrame().layers).toMatchObject([
    { kind: 'photo', z: 0, scale: expect.closeTo(16 / 9), payload: PHOTO },
    { kind: 'text', z: 1, payload: { text: 'It is here' } },
  ]);
});

test('a headline of two lines is broken evenly', () => {
  const { layers } = layoutFrame({ headline: "Okay, it's finally ready" });

  expect(layers[1].payload.text).toBe("Okay, it's\nfinally ready");
});

describe.each([
  ['Latin', 'Sourdough for everyone '],
  ['capital', 'SOURDOUGH FOR EVERYONE '],
  ['Japanese', '初めてのパン作り'],
])('the longest %s text', (_, phrase) => {
  test.each(['top', 'center', 'bottom'])(
    'at the %s stays in the safe area without overlapping',
    (textPosition) => {
      const createText = (length) => phrase.repeat(30).slice(0, length).trim();

      const { layers } = layoutFrame({
        headline: createText(60),
        body: createText(160),
        callToAction: createText(40),
        textPosition,
      });

      const textEdges = layers
        .slice(1)
        .flatMap(({ y, scale, payload }) =>
          [-0.5, 0.5].map((side) => y * CANVAS_HEIGHT + side * scale * estimateTextHeight(payload)),
        );
      const edges = [SAFE_AREA_TOP, ...textEdges, SAFE_AREA_BOTTOM];
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    },
  );
});
