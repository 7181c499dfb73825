import { Appearance } from 'react-native';

export const appearance = {
  /**
   * Applies the theme preference to native dialogs, pickers and the keyboard.
   * @param {'system' | 'light' | 'dark'} preference
   */
  setPreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
