import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Columns, Notice, Row, Tag, Text } from '..';
import { SEND_STATUS_DISPLAY } from '../../constants/labels/queue';
import { SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimestamp } from '../../utils/dateTimeFormat';
import { getEntryDisplay } from '../../utils/queueText';

const NOTE_PREVIEW_LINE_COUNT = 3;

export function UnsentItemCard({ entry, now, onRetry, onDiscard }) {
  const timestamp = formatTimestamp(entry.enqueuedAt, now, useTimeZone());
  const reason = useErrorMessage(entry.rejection);
  const { noun, icon } = getEntryDisplay(entry);
  const isRejected = entry.status === 'rejected';
  const retryHint =
    entry.type === 'clockEvent' ? 'If you worked, Retry sends this time to your coordinator.' : null;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar icon={icon} tone="info" />
        <View style={styles.text}>
          <Row spread wrap gap="xs">
            <Text variant="cardTitle">{noun}</Text>
            <Tag {...SEND_STATUS_DISPLAY[entry.status]} />
          </Row>
          <Text tone="secondary">{`${entry.participantName} · ${timestamp}`}</Text>
        </View>
      </Row>
      {entry.type === 'caseNote' && (
        <Text selectable={isRejected} numberOfLines={isRejected ? undefined : NOTE_PREVIEW_LINE_COUNT}>
          {entry.payload.body}
        </Text>
      )}
      {isRejected && (
        <>
          <Notice tone="danger" title={reason} message={retryHint} />
          <Columns>
            <Button variant="outlined" tone="danger" label="Discard" onPress={onDiscard} />
            <Button icon="refresh" label="Retry" onPress={onRetry} />
          </Columns>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  text: { flex: 1 },
});
