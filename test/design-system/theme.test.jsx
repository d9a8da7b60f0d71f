import { render, screen } from '@testing-library/react-native';

import { Text, ThemeProvider, themes } from '../../src/design-system';

const MIN_CONTRAST_RATIO = 4.5;

// The formulas are WCAG 2's relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colors, tones } = themes[scheme];

  test.each(Object.entries(tones))(
    'has readable %s text on its tint',
    (_, { foreground, tint }) => {
      expect(getContrastRatio(foreground, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test.each([
    ['textTertiary', 'background'],
    ['textTertiary', 'surface'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'dangerFill'],
    ['onPrimarySecondary', 'gradientStart'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

test('a nested provider overrides the scheme of its subtree', () => {
  render(
    <ThemeProvider scheme="light">
      <ThemeProvider scheme="dark">
        <Text>Editor</Text>
      </ThemeProvider>
    </ThemeProvider>,
  );

  expect(screen.getByText('Editor')).toHaveStyle({ color: themes.dark.colors.textPrimary });
});
