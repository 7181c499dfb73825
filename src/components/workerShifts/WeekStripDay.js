import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, Text, Touchable } from '..';
import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { RADIUS, SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';

const NO_SHIFT_DISPLAY = { icon: 'minus', tone: 'secondary' };
// Seven columns leave no room for larger text on a narrow phone.
const MAX_FONT_SCALE = 1.3;

/** One cell of WeekStrip, memoised so that a clock event renders only the day that it changes. */
export const WeekStripDay = memo(function WeekStripDay({
  date,
  isToday,
  status,
  shiftCount,
  firstShiftId,
  onOpenShift,
  onListDate,
}) {
  const { colors, tones } = useTheme();
  const { icon, tone, label } = SHIFT_STATUS_DISPLAY[status] ?? NO_SHIFT_DISPLAY;
  const summary = status ? `${formatCount(shiftCount, 'shift')}, ${label.toLowerCase()}` : 'no shifts';
  const textProps = { tone: isToday ? 'info' : 'default', maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Touchable
      aria-label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'long')}: ${summary}`}
      disabled={!status}
      onPress={() => (shiftCount === 1 ? onOpenShift(firstShiftId) : onListDate(date))}
      style={[styles.day, isToday && { backgroundColor: tones.info.fill, borderColor: colors.primary }]}
    >
      <Text variant="caption" {...textProps}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="bodyStrong" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
      <Icon name={icon} tone={tone} size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
});
