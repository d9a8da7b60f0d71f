import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { createTones, darkColors, lightColors } from './tokens/colors';
import { durations, radii, shadows, spacing } from './tokens/layout';
import { fonts, typography } from './tokens/typography';

function createTheme(scheme, colors) {
  return {
    scheme,
    isDark: scheme === 'dark',
    colors,
    tones: createTones(colors),
    spacing,
    radii,
    shadows,
    durations,
    fonts,
    typography,
  };
}

export const themes = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};

const ThemeContext = createContext(themes.light);

/** `scheme` is 'light', 'dark' or 'system'. A nested provider overrides its subtree. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[scheme === 'system' ? systemScheme : scheme];

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook whose StyleSheet is built by `buildStyles` once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByScheme = {};

  return function useStyles() {
    const theme = useTheme();
    stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme));
    return stylesByScheme[theme.scheme];
  };
}
