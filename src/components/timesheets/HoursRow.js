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
  const [weekday, day, month] = formatDate(entry.date, 'short').split(' ');
  const tags = [...new Set([getApprovalTag(entry), ...listEntryTags(entry)])];

  return (
    <Card
      aria-label={describeEntry(entry, tags)}
      onPress={() => navigation.navigate('TimesheetEntry', { shiftId: entry.shiftId })}
      style={styles.card}
    >
      <View style={styles.date}>
        <Text variant="caption" tone="secondary">
          {weekday}
        </Text>
        <Text variant="screenTitle">{day}</Text>
        <Text variant="caption" tone="secondary">
          {month}
        </Text>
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
