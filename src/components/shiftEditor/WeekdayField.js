import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FieldMessage, Text } from '..';
import { WEEKDAYS } from '../../constants/labels/shiftEditor';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';

const SCREEN_AND_CARD_PADDING = 4 * SPACING.lg;
const CHIP_MARGIN = 2;

/** A react-hook-form field of ISO weekdays. It takes two lines where seven touch targets do not fit. */
export function WeekdayField({ control, name, label }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name });
  const fitsOneLine =
    width - SCREEN_AND_CARD_PADDING >= WEEKDAYS.length * SIZE.touchTarget * Math.max(fontScale, 1);
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };

  function toggleWeekday(weekday) {
    const isSelected = field.value.includes(weekday);
    field.onChange(
      isSelected ? field.value.filter((other) => other !== weekday) : [...field.value, weekday].sort(),
    );
  }

  return (
    <View>
      <View role="group" aria-label={label} style={styles.group}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = field.value.includes(weekday.value);
          return (
            <Pressable
              key={weekday.value}
              role="checkbox"
              aria-label={weekday.label}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday.value)}
              style={({ pressed }) => [
                fitsOneLine ? styles.seventh : styles.quarter,
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.chip, isSelected ? selectedStyle : { borderColor: colors.outline }]}>
                <Text variant="captionStrong" color={isSelected ? colors.onPrimary : colors.onSurface}>
                  {weekday.shortLabel}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CHIP_MARGIN },
  seventh: { flex: 1 },
  quarter: { width: '25%' },
  pressed: { opacity: 0.6 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget - 2 * CHIP_MARGIN,
    margin: CHIP_MARGIN,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});
