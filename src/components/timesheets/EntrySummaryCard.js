import { StyleSheet, View } from 'react-native';

import { ENTRY_FIELD_DISPLAY } from '../../constants/labels/timesheets';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockChange, formatDate, formatDuration } from '../../utils/dateTimeFormat';
import { formatClockedDuration, formatClockTimes, formatEntryTimes } from '../../utils/timesheetFormat';
import { getApprovalTag } from '../../utils/timesheetRows';
import { Card, Columns, Divider, IconRow, Notice, Row, Tag, Text } from '..';
import { PersonHeading } from '../people/PersonHeading';

function HoursColumn({ label, duration, times, tone }) {
  return (
    <View accessible>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="screenTitle" tone={tone} tabular>
        {duration}
      </Text>
      <Text tabular>{times}</Text>
    </View>
  );
}

export function EntrySummaryCard({ entry, isCoordinator }) {
  const timeZone = useTimeZone();
  const name = isCoordinator ? entry.workerName : entry.participantName;

  const clockChange = formatClockChange(
    { start: entry.clockedInAt ?? entry.start, end: entry.clockedOutAt ?? entry.end },
    timeZone,
  );

  return (
    <Card featured style={styles.card}>
      <PersonHeading name={name}>
        <Text variant="bodyStrong">{formatDate(entry.date, 'long')}</Text>
      </PersonHeading>
      <View style={styles.facts}>
        {isCoordinator && <IconRow icon="account-heart-outline">{entry.participantName}</IconRow>}
        <IconRow icon="map-marker-outline">{entry.address}</IconRow>
      </View>
      <Divider />
      <Columns>
        <HoursColumn
          label="Rostered"
          duration={formatDuration(entry.rosteredMinutes)}
          times={formatClockTimes(entry.start, entry.end, timeZone, entry.date)}
        />
        <HoursColumn
          label="Clocked"
          tone="primary"
          duration={formatClockedDuration(entry)}
          times={formatEntryTimes(entry, timeZone)}
        />
      </Columns>
      {clockChange && <IconRow icon="sun-clock-outline">{clockChange}</IconRow>}
      <Row>
        <Tag {...getApprovalTag(entry)} />
      </Row>
      {entry.corrected && (
        <Notice
          icon={ENTRY_FIELD_DISPLAY.corrected.icon}
          title="Corrected"
          message={entry.correctionReason}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  facts: { gap: SPACING.xs },
});
