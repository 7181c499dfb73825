import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Card, Sheet } from '..';
import { SIZE, SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getWorkerShiftStatus } from '../../utils/clockState';
import { getLocalDate } from '../../utils/dateTime';
import { listWeekDates } from '../../utils/dateTimeCalendar';
import { formatDate } from '../../utils/dateTimeFormat';
import { ShiftRow } from './ShiftRow';
import { WeekStripDay } from './WeekStripDay';

// A day with several shifts shows the first of these statuses that it has.
const STATUS_PRIORITY = ['in_progress', 'missed', 'scheduled', 'completed', 'cancelled'];
const MIN_STRIP_WIDTH = 7 * SIZE.touchTarget;

/** The status of each day in the week of `now`. A day opens its shift, or a list if it has several. */
export const WeekStrip = memo(function WeekStrip({ shifts, now }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const [listedDate, setListedDate] = useState(null);
  // On a narrow phone the strip takes the screen's margins, so that each day stays a full touch target.
  const isNarrow = useWindowDimensions().width < MIN_STRIP_WIDTH + 2 * (SPACING.lg + SPACING.xs);
  const listDayShifts = (date) =>
    shifts
      .filter((shift) => getLocalDate(shift.start, timeZone) === date)
      .map((shift) => ({ ...shift, status: getWorkerShiftStatus(shift, now) }));

  const openShift = useCallback(
    (shiftId) => {
      setListedDate(null);
      navigation.navigate('ShiftDetail', { shiftId });
    },
    [navigation],
  );
  const today = getLocalDate(now, timeZone);

  return (
    <Card padded={false} style={[styles.strip, isNarrow && styles.narrowStrip]}>
      {listWeekDates(today).map((date) => {
        const dayShifts = listDayShifts(date);
        return (
          <WeekStripDay
            key={date}
            date={date}
            isToday={date === today}
            status={STATUS_PRIORITY.find((status) => dayShifts.some((shift) => shift.status === status))}
            shiftCount={dayShifts.length}
            firstShiftId={dayShifts[0]?.id}
            onOpenShift={openShift}
            onListDate={setListedDate}
          />
        );
      })}
      {listedDate && (
        <Sheet visible title={formatDate(listedDate, 'long')} onDismiss={() => setListedDate(null)}>
          <View>
            {listDayShifts(listedDate).map((shift) => (
              <ShiftRow
                key={shift.id}
                shift={shift}
                leading={<Avatar name={shift.participantName} />}
                padded={false}
                onPress={() => openShift(shift.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  narrowStrip: { alignSelf: 'center', width: MIN_STRIP_WIDTH, paddingHorizontal: 0 },
});
