import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDuration } from '../../utils/dateTimeFormat';
import { formatClockedDuration } from '../../utils/timesheetFormat';
import { Row, Tag, Text } from '..';

const MAX_INLINE_TITLE_LENGTH = 28;

/** The text of a list row: `title` and `subtitle` beside the entry's hours, above its `tags`. */
export function EntryRowContent({ entry, title, subtitle, tags }) {
  const isStacked = useIsLargeText() || title.length > MAX_INLINE_TITLE_LENGTH;

  return (
    <View style={styles.content}>
      <View style={!isStacked && styles.columns}>
        <View style={!isStacked && styles.names}>
          <Text variant="cardTitle">{title}</Text>
          <Text tone="secondary">{subtitle}</Text>
        </View>
        <View style={isStacked ? styles.hoursLine : styles.hoursColumn}>
          <Text variant="cardTitle" tabular>
            {formatClockedDuration(entry)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatDuration(entry.rosteredMinutes)} rostered
          </Text>
        </View>
      </View>
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  names: { flex: 1 },
  hoursColumn: { alignItems: 'flex-end' },
  hoursLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
