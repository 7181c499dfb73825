import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { DAY_TYPE_LABELS } from '../../constants/labels/timesheets';
import { formatDuration } from '../../utils/dateTimeFormat';
import { formatTotalHours } from '../../utils/timesheetFormat';
import { Card, Columns, DetailRow, NumberTile } from '..';

function DayTypeBar({ label, minutes, totalMinutes }) {
  const { colors } = useTheme();
  const width = `${(100 * minutes) / Math.max(totalMinutes, 1)}%`;

  return (
    <View style={styles.dayType}>
      <DetailRow
        label={label}
        value={minutes > 0 ? formatDuration(minutes) : '0 h'}
        tone={minutes > 0 ? 'default' : 'secondary'}
      />
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

/** One worker's totals for a period. */
export function HoursSummary({ totals }) {
  return (
    <>
      <Columns gap="sm">
        <NumberTile label="Clocked" value={formatTotalHours(totals.clockedMinutes)} tone="primary" />
        <NumberTile label="Approved" value={formatTotalHours(totals.approvedMinutes)} tone="success" />
        <NumberTile label="Kilometres" value={totals.kilometres.toLocaleString('en-AU')} />
      </Columns>
      <Card title="Hours by kind of day" trailing={formatDuration(totals.clockedMinutes)}>
        {Object.entries(DAY_TYPE_LABELS).map(([dayType, label]) => (
          <DayTypeBar
            key={dayType}
            label={label}
            minutes={totals.minutesByDayType[dayType]}
            totalMinutes={totals.clockedMinutes}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  dayType: { gap: SPACING.xs },
  bar: { height: 6, borderRadius: RADIUS.round },
});
