import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZE, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

function getChipColors({ colors, tones }, tone, selected) {
  if (!tone && !selected) {
    return { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline };
  }
  const { text, fill } = tones[tone ?? 'info'];
  return { color: text, backgroundColor: fill, borderColor: selected ? text : fill };
}

/**
 * A filter that is on or off. A selected chip shows a tick, so its state does not rely on colour.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {boolean} [props.selected]
 * @param {string} [props.icon]
 * @param {import('../constants/theme').Tone} [props.tone] Tints the chip even when it is not selected.
 * @param {'checkbox' | 'radio' | 'button'} [props.role]
 */
export function Chip({ label, selected = false, icon, tone, role = 'checkbox', ...pressableProps }) {
  const { color, ...surfaceColors } = getChipColors(useTheme(), tone, selected);
  const iconName = selected ? 'check' : icon;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View style={[styles.chip, surfaceColors]}>
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: SIZE.touchTarget, maxWidth: '100%', paddingVertical: SPACING.xs },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget - 2 * SPACING.xs,
    paddingHorizontal: SPACING.md - 1,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
