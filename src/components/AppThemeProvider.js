import { useMemo } from 'react';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { Icon } from './Icon';

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

/** Provides `theme` (LIGHT_THEME or DARK_THEME) to Paper's `useTheme`. */
export function AppThemeProvider({ theme, children }) {
  const isMotionReduced = useReducedMotion();
  // PaperProvider ignores the reduced-motion setting when it is given a theme, and resets animation.scale.
  const themeWithMotion = useMemo(
    () => ({ ...theme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [theme, isMotionReduced],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider theme={themeWithMotion}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
