/** Colours of story content. They are independent of the app's theme. */
import { DEFAULT_BACKGROUND } from '../document/format';
import { parseBackground } from '../document/queries';

export const WHITE = '#FFFFFF';
export const BLACK = '#15111F';
export const BUTTER = '#FDE68A';

export const INK_COLORS = [
  { name: 'White', value: WHITE },
  { name: 'Black', value: BLACK },
  { name: 'Butter', value: BUTTER },
  { name: 'Yellow', value: '#FACC15' },
  { name: 'Orange', value: '#FB923C' },
  { name: 'Red', value: '#DC2626' },
  { name: 'Pink', value: '#DB2777' },
  { name: 'Blush', value: '#FBCFE8' },
  { name: 'Lilac', value: '#C4B5FD' },
  { name: 'Violet', value: '#5B21B6' },
  { name: 'Blue', value: '#2563EB' },
  { name: 'Sky', value: '#7DD3FC' },
  { name: 'Mint', value: '#6EE7B7' },
  { name: 'Forest', value: '#166534' },
  { name: 'Cocoa', value: '#7C2D12' },
];

export const BACKGROUNDS = [
  { name: 'Sunrise', value: DEFAULT_BACKGROUND },
  { name: 'Ember', value: '#881337,#EA580C,#FCD34D' },
  { name: 'Ocean', value: '#1E3A8A,#0284C7,#5EEAD4' },
  { name: 'Midnight', value: '#0F0C29,#3B1D7A,#7C3AED' },
  { name: 'Berry', value: '#4A044E,#BE185D,#FB7185' },
  { name: 'Pine', value: '#052E2B,#047857,#A3E635' },
  { name: 'Peach', value: '#FFF7ED,#FED7AA,#FDA4AF' },
  { name: 'Lavender', value: '#E0F2FE,#DDD6FE,#FBCFE8' },
  { name: 'Cream', value: '#FBF3E4' },
  ...INK_COLORS,
];

/** White and `BLACK` have equal WCAG contrast against this relative luminance. */
const CONTRAST_MIDPOINT_LUMINANCE = 0.195;

function getLinearChannel(color, offset) {
  const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

export function isLightColor(color) {
  const luminance =
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5);
  return luminance > CONTRAST_MIDPOINT_LUMINANCE;
}

export function getContrastingColor(color) {
  return isLightColor(color) ? BLACK : WHITE;
}

/** Returns the colour in which new text and pen strokes are visible on `frame`. */
export function getDefaultInkColor({ background, layers }) {
  const hasPhoto = layers.some((layer) => layer.kind === 'photo');
  return !hasPhoto && parseBackground(background).every(isLightColor) ? BLACK : WHITE;
}
