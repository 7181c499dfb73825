import { StyleSheet, useWindowDimensions } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { MAX_PINNED_FONT_SCALE, SIZE, SPACING } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsSnackbarVisible } from './Snackbar';

const SNACKBAR_CLEARANCE = 64;

/** The round main action, for Screen's `fab` prop. `label` is its accessible name. */
export function Fab({ icon = 'plus', label, onPress }) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isSnackbarVisible = useIsSnackbarVisible();
  const clearance = SNACKBAR_CLEARANCE * Math.min(useWindowDimensions().fontScale, MAX_PINNED_FONT_SCALE);
  const bottom = bottomInset + SPACING.lg + (isSnackbarVisible ? clearance : 0);

  return (
    <FAB
      icon={icon}
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.fab, { bottom, backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: SPACING.lg, borderRadius: SIZE.fab / 2 },
});
