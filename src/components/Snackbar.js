import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_PINNED_FONT_SCALE, RADIUS, SIZE, SPACING } from '../constants/theme';
import { announceMessage } from '../services/device/screenReader';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 72;

const ShowSnackbarContext = createContext(null);
const HideSnackbarContext = createContext(null);
const SnackbarVisibilityContext = createContext(false);

/** Shows one snackbar at a time above `children`. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);

  const showSnackbar = useCallback((message, action) => {
    announceMessage(message);
    setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, action }));
  }, []);

  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  // Paper dismisses after an action's onPress, which may have shown the next snackbar already.
  function dismissSnackbar() {
    setSnackbar((current) => (current === snackbar ? null : current));
  }

  return (
    <ShowSnackbarContext.Provider value={showSnackbar}>
      <HideSnackbarContext.Provider value={hideSnackbar}>
        <SnackbarVisibilityContext.Provider value={snackbar !== null}>
          {children}
        </SnackbarVisibilityContext.Provider>
      </HideSnackbarContext.Provider>
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          accessibilityLiveRegion="none"
          action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
          duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          onDismiss={dismissSnackbar}
          pointerEvents={snackbar.action ? 'auto' : 'none'}
          style={styles.snackbar}
          wrapperStyle={styles.wrapper}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </ShowSnackbarContext.Provider>
  );
}

/** @returns {(message: string, action?: { label: string, onPress: () => void }) => void} showSnackbar */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}

export function useHideSnackbar() {
  return useContext(HideSnackbarContext);
}

export function useIsSnackbarVisible() {
  return useContext(SnackbarVisibilityContext);
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  action: { minHeight: SIZE.touchTarget },
});
