import { STORY_FONTS } from './fonts';
import { BLACK, getContrastingColor, isLightColor, WHITE } from './palette';

/** In canvas units, padding included. Longer lines wrap. */
export const MAX_TEXT_WIDTH = 980;

export const FLEX_ALIGNMENTS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
};

/** Returns the padding around text of `fontSize`, both in canvas units. */
export function getTextPadding(fontSize) {
  return { horizontal: fontSize * 0.24 + 20, vertical: fontSize * 0.06 + 16 };
}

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
  const padding = getTextPadding(payload.fontSize);
  return {
    box: { backgroundColor, borderRadius: padding.horizontal * 0.75 * unitSize },
    // The padding belongs to the text, so that overhanging glyphs are not clipped.
    text: {
      color,
      fontFamily,
      fontSize,
      lineHeight: fontSize * lineHeight,
      textAlign: payload.alignment,
      paddingHorizontal: padding.horizontal * unitSize,
      paddingVertical: padding.vertical * unitSize,
      includeFontPadding: false,
    },
  };
}
