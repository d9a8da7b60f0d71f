import { STORY_FONTS } from './fonts';
import { BLACK, getContrastingColor, isLightColor, WHITE } from './palette';

/** In canvas units, padding included. Longer lines wrap. */
export const MAX_TEXT_WIDTH = 980;

const HORIZONTAL_PADDING_EM = 0.42;
const VERTICAL_PADDING_EM = 0.2;

export const FLEX_ALIGNMENTS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
};

function getTextColors({ color, highlight }) {
  switch (highlight) {
    case 'solid':
      return { color: getContrastingColor(color), backgroundColor: color };
    case 'translucent':
      return {
        color,
        backgroundColor: isLightColor(color) ? `${BLACK}B8` : `${WHITE}F0`,
      };
    default:
      return { color, backgroundColor: 'transparent' };
  }
}

/**
 * Returns the styles of a text payload's glyphs and of the highlight box
 * around them. `unitSize` is the size of one canvas unit in dp.
 */
export function getTextStyles(payload, unitSize) {
  const { fontFamily, lineHeight } = STORY_FONTS[payload.fontIndex];
  const { color, backgroundColor } = getTextColors(payload);
  const fontSize = payload.fontSize * unitSize;
  return {
    box: { backgroundColor, borderRadius: fontSize * 0.32 },
    // The padding belongs to the text, so that overhanging glyphs are not clipped.
    text: {
      color,
      fontFamily,
      fontSize,
      lineHeight: fontSize * lineHeight,
      textAlign: payload.alignment,
      paddingHorizontal: fontSize * HORIZONTAL_PADDING_EM,
      paddingVertical: fontSize * VERTICAL_PADDING_EM,
      includeFontPadding: false,
    },
  };
}

/** CJK characters and emoji, which are about one em wide, start at this code point. */
const FIRST_WIDE_CODE_POINT = 0x2600;

function estimateWidthInEm(text, characterWidth) {
  return Array.from(text).reduce(
    (width, character) =>
      width + (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? 1.1 : characterWidth),
    0,
  );
}

function estimateLineCount(paragraph, lineWidthInEm, characterWidth) {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateWidthInEm(word, characterWidth);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidthInEm) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidthInEm);
    usedWidth += (wordWidth % lineWidthInEm) + characterWidth / 2;
  }
  return lineCount;
}

/** Estimates the height of a text payload in canvas units, without laying it out. */
export function estimateTextHeight({ text, fontIndex, fontSize }) {
  const { lineHeight, characterWidth } = STORY_FONTS[fontIndex];
  const lineWidthInEm = MAX_TEXT_WIDTH / fontSize - 2 * HORIZONTAL_PADDING_EM;
  const lineCount = text
    .split('\n')
    .reduce(
      (total, paragraph) => total + estimateLineCount(paragraph, lineWidthInEm, characterWidth),
      0,
    );
  return fontSize * (lineCount * lineHeight + 2 * VERTICAL_PADDING_EM);
}
