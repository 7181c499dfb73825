import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SIZE, SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Two to four exclusive options, each with the radio role. They stack at large font scales.
 *
 * @param {object} props
 * @param {string} props.label The group's accessible name.
 * @param {{ value: *, label: string }[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View role="radiogroup" aria-label={label} style={[!isLargeText && styles.row, style]}>
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.outline }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.outline, styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="bodyStrong" tone={isSelected ? 'info' : 'default'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  outline: { borderWidth: 1, borderRadius: SIZE.touchTarget / 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderColor: 'transparent',
  },
});
