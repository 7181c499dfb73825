import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, IconRow, Row, ShiftStatusTag, Text } from '..';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getClockState } from '../../utils/clockState';
import { formatShiftTimes, formatTimeRange } from '../../utils/dateTimeFormat';
import { FeaturedName } from './FeaturedName';
import { ShiftFacts } from './ShiftFacts';

/** The first card of the shift detail screen. */
export function ShiftSummaryCard({ shift, now }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { clockedInAt, clockedOutAt } = shift;
  const status = getClockState(shift, now) === 'clock_in_closed' ? 'missed' : shift.status;
  const timesheetAction = {
    label: 'Timesheet',
    onPress: () => navigation.navigate('TimesheetEntry', { shiftId: shift.id }),
  };

  return (
    <Card featured style={styles.card}>
      <Row gap="md">
        <Avatar name={shift.participantName} size={48} />
        <Row spread wrap style={styles.heading}>
          <View style={styles.text}>
            <FeaturedName name={shift.participantName} />
            <Text variant="bodyStrong" tabular>
              {formatShiftTimes(shift, now, timeZone)}
            </Text>
          </View>
          <ShiftStatusTag status={status} />
        </Row>
      </Row>
      {clockedInAt && clockedOutAt && (
        <IconRow icon="clock-check-outline" action={!shift.isWaitingToSend && timesheetAction}>
          {`Clocked ${formatTimeRange(clockedInAt, clockedOutAt, timeZone)}`}
        </IconRow>
      )}
      <ShiftFacts shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A smaller gap would overlap the touch targets of Timesheet and Directions.
  card: { gap: SPACING.lg },
  heading: { flex: 1 },
  text: { flexShrink: 1 },
});
