import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, IconRow, Row, ShiftStatusTag, Text } from '..';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getWorkerShiftStatus } from '../../utils/clockState';
import { formatShiftTimes, formatTimeRange } from '../../utils/dateTimeFormat';
import { PersonHeading } from '../people/PersonHeading';
import { ShiftFacts } from './ShiftFacts';

/** The first card of the shift detail screen. */
export function ShiftSummaryCard({ shift, now }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { clockedInAt, clockedOutAt } = shift;
  const timesheetAction = {
    label: 'Timesheet',
    onPress: () => navigation.navigate('TimesheetEntry', { shiftId: shift.id }),
  };

  return (
    <Card featured style={styles.card}>
      <PersonHeading name={shift.participantName}>
        <Row spread wrap>
          <Text variant="bodyStrong" tabular style={styles.times}>
            {formatShiftTimes(shift, now, timeZone)}
          </Text>
          <ShiftStatusTag status={getWorkerShiftStatus(shift, now)} />
        </Row>
      </PersonHeading>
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
  times: { flexShrink: 1 },
});
