import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '../../constants/theme';
import { useMarkAlertsRead } from '../../hooks/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button, Row, Text, useSnackbar } from '..';

export function UnreadAlertsToolbar({ unreadCount }) {
  const mutation = useMarkAlertsRead();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();

  function markAllRead() {
    mutation.mutate(
      {},
      {
        onSuccess: () => showSnackbar('All alerts marked as read'),
        onError: (error) => showSnackbar(getErrorMessage(error), { label: 'Retry', onPress: markAllRead }),
      },
    );
  }

  return (
    <Row spread wrap style={styles.toolbar}>
      <Text tone="secondary">{unreadCount > 0 ? `${unreadCount} unread` : 'You’re all caught up'}</Text>
      {unreadCount > 0 && (
        <Button
          variant="text"
          icon="check-all"
          label="Mark all read"
          loading={mutation.isPending}
          disabled={!isOnline}
          onPress={markAllRead}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already separates it from the first heading.
  toolbar: { minHeight: SIZE.touchTarget, marginBottom: -SPACING.md },
  button: { marginRight: -SPACING.sm },
});
