import { Appearance } from 'react-native';

export const systemAppearance = {
  /**
   * Themes the views that the platform draws, such as scroll indicators and text menus.
   *
   * @param {'system' | 'light' | 'dark'} scheme
   */
  setScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },
};
