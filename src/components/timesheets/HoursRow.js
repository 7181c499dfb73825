import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatEntryTimes } from '../../utils/timesheetFormat';
import { describeEntry, getApprovalTag, listEntryTags } from '../../utils/timesheetRows';
import { Card, Text } from '..';
import { EntryRowContent } from './EntryRowContent';

/** A worker's row. */
export function HoursRow({ entry }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const tags = [...new Set([getApprovalTag(entry), ...listEntryTags(entry)])];

  return (
    <Card
      aria-label={describeEntry(entry, tags)}
      onPress={() => navigation.navigate('TimesheetEntry', { shiftId: entry.shiftId })}
      style={styles.card}
    >
      <View style={styles.date}>
        <Text variant="caption" tone="secondary">
          {formatDate(entry.date, 'weekday')}
        </Text>
        <Text variant="screenTitle">{formatDate(entry.date, 'day')}</Text>
      </View>
      <EntryRowContent
        entry={entry}
        title={entry.participantName}
        subtitle={formatEntryTimes(entry, timeZone)}
        tags={tags}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  date: { alignItems: 'center', minWidth: SPACING.xxl },
});
