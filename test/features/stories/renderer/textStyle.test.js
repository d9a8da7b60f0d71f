import { Platform } from 'react-native';

import { createTextLayer } from '../../../../src/features/stories/document/factories';
import { getFontIndex } from '../../../../src/features/stories/renderer/fonts';
import { getTextStyles } from '../../../../src/features/stories/renderer/textStyle';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'Poster', 8],
  ['ios', 'Modern', 0],
  ['android', 'Poster', 0],
])('on %s, 100-unit text in the font %s is lowered by %i units', (os, fontName, expectedOffset) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { payload } = createTextLayer({ fontIndex: getFontIndex(fontName), fontSize: 100 });

  const { paddingTop, paddingBottom } = getTextStyles(payload, 1).text;

  expect((paddingTop - paddingBottom) / 2).toBeCloseTo(expectedOffset);
});
