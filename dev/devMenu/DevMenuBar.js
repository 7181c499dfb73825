import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DARK_THEME, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import { FAULT_SWITCHES } from './FaultSwitchList';

/** It is outside the app's providers and renders before its fonts load, so it uses no shared component. */
export function DevMenuBar({ faultStore, isMenuOpen, onPress }) {
  const insets = useSafeAreaInsets();
  const faults = useStore(faultStore);
  const activeLabels = FAULT_SWITCHES.filter(({ name }) => faults[name]).map(({ label }) => label);
  const tone = DARK_THEME.tones[activeLabels.length > 0 ? 'warning' : 'neutral'];

  return (
    <Pressable
      role="button"
      aria-expanded={isMenuOpen}
      onPress={onPress}
      style={({ pressed }) => [
        { backgroundColor: tone.fill, paddingBottom: insets.bottom },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, { color: tone.text }]}>{['Dev menu', ...activeLabels].join(' · ')}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: {
    padding: SPACING.sm,
    fontSize: TYPOGRAPHY.caption.fontSize,
    fontWeight: '600',
    textAlign: 'center',
  },
  pressed: { opacity: 0.8 },
});
