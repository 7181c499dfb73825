import { StyleSheet, View } from 'react-native';

import { Avatar, Card, IconRow, Row, ShiftStatusTag, Text } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockedDuration } from '../../utils/clockText';
import { formatShiftTimes, formatTimeRange } from '../../utils/dateTimeFormat';
import { ShiftFacts } from './ShiftFacts';

/** The first card of the shift detail screen. */
export function ShiftSummaryCard({ shift, now }) {
  const timeZone = useTimeZone();
  const { clockedInAt, clockedOutAt } = shift;

  return (
    <Card featured>
      <Row gap="md">
        <Avatar name={shift.participantName} size={48} />
        <Row spread wrap style={styles.heading}>
          <View style={styles.text}>
            <Text variant="featured" tone="primary">
              {shift.participantName}
            </Text>
            <Text variant="bodyStrong" tabular>
              {formatShiftTimes(shift, now, timeZone)}
            </Text>
          </View>
          <ShiftStatusTag status={shift.status} />
        </Row>
      </Row>
      {clockedInAt && clockedOutAt && (
        <IconRow icon="clock-check-outline">
          {`Clocked ${formatTimeRange(clockedInAt, clockedOutAt, timeZone)} · ${formatClockedDuration(shift)}`}
        </IconRow>
      )}
      <ShiftFacts shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  text: { flexShrink: 1 },
});
