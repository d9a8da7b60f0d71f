/**
 * Stored documents refer to a font by its index, so the order is fixed.
 * `characterWidth` (an average, rounded up), `lineHeight` and `naturalLineHeight`
 * (the font file's ascent plus descent) are in em.
 */
export const STORY_FONTS = [
  {
    name: 'Modern',
    fontFamily: 'Montserrat-Bold',
    characterWidth: 0.59,
    lineHeight: 1.24,
    naturalLineHeight: 1.22,
  },
  {
    name: 'Elegant',
    fontFamily: 'PlayfairDisplay-Bold',
    characterWidth: 0.52,
    lineHeight: 1.22,
    naturalLineHeight: 1.33,
  },
  {
    name: 'Strong',
    fontFamily: 'Anton-Regular',
    characterWidth: 0.44,
    lineHeight: 1.3,
    naturalLineHeight: 1.5,
  },
  {
    name: 'Script',
    fontFamily: 'Pacifico-Regular',
    characterWidth: 0.48,
    lineHeight: 1.6,
    naturalLineHeight: 1.76,
  },
  {
    name: 'Typewriter',
    fontFamily: 'CourierPrime-Bold',
    characterWidth: 0.61,
    lineHeight: 1.22,
    naturalLineHeight: 1.12,
  },
  {
    name: 'Poster',
    fontFamily: 'Oswald-Medium',
    characterWidth: 0.43,
    lineHeight: 1.32,
    naturalLineHeight: 1.48,
  },
  {
    name: 'Literary',
    fontFamily: 'Lora-SemiBoldItalic',
    characterWidth: 0.51,
    lineHeight: 1.3,
    naturalLineHeight: 1.28,
  },
  {
    name: 'Playful',
    fontFamily: 'ComicNeue-Bold',
    characterWidth: 0.46,
    lineHeight: 1.2,
    naturalLineHeight: 1.15,
  },
];

export function getFontIndex(name) {
  return STORY_FONTS.findIndex((font) => font.name === name);
}
