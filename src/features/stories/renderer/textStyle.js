import { Platform } from 'react-native';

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
 * Returns how far the platform draws glyphs above the centre of their line, in
 * em. iOS shortens a line by its ascent alone, where Android shortens both sides.
 */
function getGlyphRise({ lineHeight, naturalLineHeight }) {
  return Platform.OS === 'ios' ? Math.max(naturalLineHeight - lineHeight, 0) / 2 : 0;
}

/**
 * Returns the styles of a text payload's bounding box, highlight and glyphs.
 * `unitSize` is the size of one canvas unit in dp.
 */
export function getTextStyles(payload, unitSize) {
  const font = STORY_FONTS[payload.fontIndex];
  const { color, backgroundColor } = getTextColors(payload);
  const fontSize = payload.fontSize * unitSize;
  const padding = getTextPadding(payload.fontSize);
  const paddingHorizontal = padding.horizontal * unitSize;
  const paddingVertical = padding.vertical * unitSize;
  const glyphRise = getGlyphRise(font) * fontSize;
  return {
    box: { paddingVertical },
    highlight: {
      top: -paddingVertical,
      bottom: -paddingVertical,
      // A larger radius would leave a notch between the boxes of adjacent lines.
      borderRadius: paddingVertical * 1.2,
      backgroundColor,
    },
    // The text has its own padding, so that overhanging glyphs are not clipped.
    text: {
      color,
      fontFamily: font.fontFamily,
      fontSize,
      lineHeight: fontSize * font.lineHeight,
      textAlign: payload.alignment,
      paddingHorizontal,
      paddingTop: paddingVertical + glyphRise,
      paddingBottom: paddingVertical - glyphRise,
      includeFontPadding: false,
    },
  };
}
