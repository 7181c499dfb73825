import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';

/** Returns the theme of the appearance preference, and applies it to native dialogs and the root view. */
export function usePreferredTheme() {
  const { appearance } = useServices();
  const preference = useStore(useStores().preferencesStore, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    appearance.setPreference(preference);
  }, [appearance, preference]);

  useEffect(() => {
    // The root view shows during transitions and behind the keyboard.
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return theme;
}
