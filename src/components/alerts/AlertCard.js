import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ALERT_KIND_DISPLAY, UNKNOWN_ALERT_KIND_DISPLAY } from '../../constants/labels/alerts';
import { RADIUS, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalTime } from '../../utils/dateTime';
import { Avatar, Card, Row, Text } from '..';

export function AlertCard({ alert: { kind, title, body, read, createdAt }, onPress }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const time = getLocalTime(createdAt, useTimeZone());
  const { icon, tone } = ALERT_KIND_DISPLAY[kind] ?? UNKNOWN_ALERT_KIND_DISPLAY;

  return (
    <Card aria-label={`${read ? '' : 'Unread, '}${title}, received ${time}. ${body}`} onPress={onPress}>
      <Row gap="md" style={styles.topAligned}>
        {!isLargeText && <Avatar icon={icon} tone={read ? 'neutral' : tone} />}
        <View style={styles.content}>
          <Row style={styles.topAligned}>
            <Text variant={read ? 'bodyLarge' : 'cardTitle'} style={styles.title}>
              {title}
            </Text>
            <Row gap="xs" style={styles.timestamp}>
              {!read && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
              <Text
                tabular
                variant={read ? 'caption' : 'captionStrong'}
                tone={read ? 'secondary' : 'primary'}
              >
                {time}
              </Text>
            </Row>
          </Row>
          <Text tone={read ? 'secondary' : 'default'}>{body}</Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  content: { flex: 1, gap: 2 },
  title: { flex: 1 },
  timestamp: { marginTop: SPACING.xs },
  unreadDot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.round },
});
