import { StyleSheet, View } from 'react-native';

import { NOTIFICATION_PURPOSE_BY_ROLE } from '../../constants/labels/alerts';
import { SPACING } from '../../constants/theme';
import {
  useNotificationPermissionStatus,
  useNotificationPromptDismissal,
  useRequestNotificationPermission,
} from '../../hooks/useNotificationPermission';
import { Avatar, Button, Card, Columns, Row, Text } from '..';

/** Explains reminders to a worker before the system prompt. It is absent once they have answered either. */
export function NotificationPermissionCard() {
  const status = useNotificationPermissionStatus();
  const permissionRequest = useRequestNotificationPermission();
  const { isDismissed, dismissPrompt } = useNotificationPromptDismissal();

  // Android 13 and later report `denied`, not `undetermined`, before the first prompt.
  if (isDismissed || (status !== 'undetermined' && status !== 'denied')) {
    return null;
  }

  return (
    <Card>
      <Row gap="md" style={styles.summary}>
        <Avatar icon="bell-ring" tone="info" />
        <View style={styles.text}>
          <Text variant="cardTitle">Turn on shift reminders</Text>
          <Text tone="secondary">{NOTIFICATION_PURPOSE_BY_ROLE.worker}</Text>
        </View>
      </Row>
      <Columns>
        <Button variant="outlined" label="Not now" onPress={dismissPrompt} />
        <Button
          label="Turn on"
          aria-label="Turn on shift reminders"
          loading={permissionRequest.isPending}
          onPress={() => permissionRequest.mutate(undefined, { onSuccess: dismissPrompt })}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', marginBottom: SPACING.xs },
  text: { flex: 1 },
});
