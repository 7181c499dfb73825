import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDuration } from '../../utils/dateTimeFormat';
import { formatClockedDuration } from '../../utils/timesheetFormat';
import { Row, Tag, Text } from '..';

/** The text of a list row: `title` and `subtitle` beside the entry's hours, above its `tags`. */
export function EntryRowContent({ entry, title, subtitle, tags }) {
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? undefined : 2;

  return (
    <View style={styles.content}>
      <View style={!isLargeText && styles.columns}>
        <View style={!isLargeText && styles.names}>
          <Text variant="cardTitle" numberOfLines={maxLineCount}>
            {title}
          </Text>
          <Text tone="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        </View>
        <View style={!isLargeText && styles.hours}>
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
  hours: { alignItems: 'flex-end' },
});
