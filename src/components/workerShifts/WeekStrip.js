import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card, Icon, Sheet, Text, Touchable } from '..';
import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { listWeekDates } from '../../utils/dateTimeCalendar';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';
import { ShiftRow } from './ShiftRow';

// A day with several shifts shows the first of these statuses that it has.
const STATUS_PRIORITY = ['in_progress', 'missed', 'scheduled', 'completed', 'cancelled'];
const NO_SHIFT_DISPLAY = { icon: 'minus', tone: 'secondary' };
// Seven columns leave no room for larger text on a narrow phone.
const MAX_FONT_SCALE = 1.3;

/** The status of each day in the week of `today`. A day opens its shift, or a list if it has several. */
export function WeekStrip({ shifts, today }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const [listedDate, setListedDate] = useState(null);
  const filterByDate = (date) => shifts.filter((shift) => getLocalDate(shift.start, timeZone) === date);

  function openShift(shift) {
    setListedDate(null);
    navigation.navigate('ShiftDetail', { shiftId: shift.id });
  }

  function openDay(date) {
    const dayShifts = filterByDate(date);
    if (dayShifts.length === 1) {
      openShift(dayShifts[0]);
    } else {
      setListedDate(date);
    }
  }

  return (
    <Card padded={false} style={styles.strip}>
      {listWeekDates(today).map((date) => (
        <DayCell
          key={date}
          date={date}
          shifts={filterByDate(date)}
          isToday={date === today}
          onPress={() => openDay(date)}
        />
      ))}
      {listedDate && (
        <Sheet visible title={formatDate(listedDate, 'long')} onDismiss={() => setListedDate(null)}>
          <View>
            {filterByDate(listedDate).map((shift) => (
              <ShiftRow key={shift.id} shift={shift} padded={false} onPress={() => openShift(shift)} />
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
}

function DayCell({ date, shifts, isToday, onPress }) {
  const { colors, tones } = useTheme();
  const dayStatus = STATUS_PRIORITY.find((status) => shifts.some((shift) => shift.status === status));
  const { icon, tone, label } = SHIFT_STATUS_DISPLAY[dayStatus] ?? NO_SHIFT_DISPLAY;
  const summary = dayStatus ? `${formatCount(shifts.length, 'shift')}, ${label.toLowerCase()}` : 'no shifts';
  const textProps = { tone: isToday ? 'info' : 'default', maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Touchable
      aria-label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'long')}: ${summary}`}
      disabled={!dayStatus}
      onPress={onPress}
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
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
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
