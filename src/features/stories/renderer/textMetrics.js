/** Estimates of a text payload's layout, for positioning text before it is rendered. */
import { STORY_FONTS } from './fonts';
import { getTextPadding, MAX_TEXT_WIDTH } from './textStyle';

/** CJK characters and emoji, which are about one em wide, start at this code point. */
const FIRST_WIDE_CODE_POINT = 0x2600;
const WIDE_CHARACTER_WIDTH_EM = 1.1;
const BALANCING_STEP = 20;

function estimateWidth(text, { fontIndex, fontSize }) {
  const { characterWidth } = STORY_FONTS[fontIndex];
  const getWidthInEm = (character) => {
    if (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT) {
      return WIDE_CHARACTER_WIDTH_EM;
    }
    if (character === ' ') {
      return characterWidth / 2;
    }
    return character === character.toLowerCase() ? characterWidth : characterWidth * 1.3;
  };
  return Array.from(text).reduce(
    (width, character) => width + getWidthInEm(character) * fontSize,
    0,
  );
}

function getMaxLineWidth({ fontSize }) {
  return MAX_TEXT_WIDTH - 2 * getTextPadding(fontSize).horizontal;
}

/** Breaks only between words, so a line of one long word can exceed `lineWidth`. */
function wrapText(payload, lineWidth) {
  return payload.text.split('\n').flatMap((paragraph) => {
    const [firstWord, ...words] = paragraph.split(' ');
    const lines = [firstWord];
    for (const word of words) {
      const extendedLine = `${lines[lines.length - 1]} ${word}`;
      if (estimateWidth(extendedLine, payload) <= lineWidth) {
        lines[lines.length - 1] = extendedLine;
      } else {
        lines.push(word);
      }
    }
    return lines;
  });
}

/** Returns `payload` with line breaks that give its lines similar widths. */
export function balanceLines(payload) {
  let lineWidth = getMaxLineWidth(payload);
  const lineCount = wrapText(payload, lineWidth).length;
  while (lineWidth > 0 && wrapText(payload, lineWidth - BALANCING_STEP).length === lineCount) {
    lineWidth -= BALANCING_STEP;
  }
  return { ...payload, text: wrapText(payload, lineWidth).join('\n') };
}

/** Returns the height in canvas units, highlight included. */
export function estimateTextHeight(payload) {
  const { fontIndex, fontSize } = payload;
  const lineWidth = getMaxLineWidth(payload);
  const lineCount = wrapText(payload, lineWidth).reduce(
    (total, line) => total + Math.max(Math.ceil(estimateWidth(line, payload) / lineWidth), 1),
    0,
  );
  return (
    lineCount * fontSize * STORY_FONTS[fontIndex].lineHeight + 2 * getTextPadding(fontSize).vertical
  );
}
