// Android selects a custom font by file name and iOS by PostScript name, so the
// two are identical and styles set `fontFamily` per weight, never `fontWeight`.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  display: 'SpaceGrotesk-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  figure: createTextStyle(fonts.display, 36, 42, -1),
  figureMedium: createTextStyle(fonts.display, 24, 30, -0.5),
  figureSmall: createTextStyle(fonts.display, 17, 22, -0.2),
  title: createTextStyle(fonts.display, 28, 34, -0.5),
  heading: createTextStyle(fonts.display, 21, 27, -0.3),
  section: createTextStyle(fonts.semibold, 16, 22),
  name: createTextStyle(fonts.semibold, 15, 20),
  body: createTextStyle(fonts.regular, 15, 21),
  label: createTextStyle(fonts.semibold, 13, 18),
  secondary: createTextStyle(fonts.regular, 13, 18),
  caption: createTextStyle(fonts.regular, 12, 16),
  badge: createTextStyle(fonts.semibold, 11, 15),
};

export const MAX_FONT_SCALE = 2;

/** Display type is already large, so it scales less than body text. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;
