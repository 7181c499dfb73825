import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState, Screen } from '..';

const TITLE = 'Something went wrong';

export function RecoveryScreen({ onRestart }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useAnnouncement(TITLE);

  function restartApp() {
    // A cached record can be the cause. Offline, the cache is kept because nothing could replace it.
    if (isOnline) {
      queryClient.removeQueries();
    }
    onRestart();
  }

  return (
    <Screen header={null} contentStyle={styles.content}>
      <EmptyState
        tone="warning"
        icon="alert-circle-outline"
        title={TITLE}
        message="Rosella couldn’t show that screen. Your clock times, saved notes and drafts are safe."
        action={{ icon: 'refresh', label: 'Restart Rosella', onPress: restartApp }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
