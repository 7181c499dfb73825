import { StyleSheet, View } from 'react-native';

import { Card, IconButton, IconRow, Row, Tag, Text } from '..';
import { SPACING } from '../../constants/theme';
import { getDaysBetween } from '../../utils/dateTimeCalendar';
import { formatDate, formatDateRange } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';

/** Returns "Mon to Fri · 5 days" or "Monday · 1 day". */
function formatLength(from, to) {
  const weekdays =
    from === to
      ? formatDate(from, 'weekdayLong')
      : `${formatDate(from, 'weekday')} to ${formatDate(to, 'weekday')}`;
  return `${weekdays} · ${formatCount(getDaysBetween(from, to) + 1, 'day')}`;
}

/** `showsWorker` adds the worker's name, for a list of several workers. */
export function TimeOffCard({
  timeOff: { workerName, from, to, note },
  today,
  showsWorker,
  canRemove,
  onRemove,
}) {
  const dates = formatDateRange(from, to);

  return (
    <Card>
      <Row>
        <Row spread wrap style={styles.heading}>
          <View accessible style={styles.dates}>
            <Text tone="secondary">{formatLength(from, to)}</Text>
            <Text variant="screenTitle" tone="primary">
              {dates}
            </Text>
          </View>
          {from <= today && <Tag tone="warning" icon="calendar-today" label="Off today" />}
        </Row>
        <IconButton
          icon="trash-can-outline"
          tone="secondary"
          label={`Remove time off, ${showsWorker ? `${workerName}, ${dates}` : dates}`}
          disabled={!canRemove}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      {showsWorker && <IconRow icon="account-outline">{workerName}</IconRow>}
      {note !== '' && (
        <IconRow icon="message-text-outline" tone="secondary">
          {note}
        </IconRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  dates: { flexShrink: 1 },
  removeButton: { marginRight: -SPACING.sm },
});
