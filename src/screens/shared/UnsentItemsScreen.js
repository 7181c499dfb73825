import { useState } from 'react';

import { Button, ConfirmDialog, EmptyState, Screen, Text, useSnackbar } from '../../components';
import { UnsentIncidentCard } from '../../components/incidents/UnsentIncidentCard';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueueLoadFailureNotice } from '../../components/offline/QueueLoadFailureNotice';
import { UnsentItemCard } from '../../components/offline/UnsentItemCard';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDiscardEntry, useQueue, useUnsentCount } from '../../hooks/useQueue';
import { useRefreshScreen } from '../../hooks/useRefreshScreen';
import { isUnsent } from '../../utils/queueEntries';
import { getEntryDisplay } from '../../utils/queueText';

const DISCARD_MESSAGES = {
  clockEvent: 'Your provider won’t get this time, so it won’t count towards your pay. This can’t be undone.',
  caseNote:
    'Your provider won’t get this note, and it will be deleted from this phone. This can’t be undone.',
};

export function UnsentItemsScreen({ navigation }) {
  const now = useCurrentTime();
  const refreshScreen = useRefreshScreen();
  const unsentCount = useUnsentCount();
  const showSnackbar = useSnackbar();
  const { entries, loadStatus, retryEntry, flushEntries } = useQueue();
  const [entryToDiscard, setEntryToDiscard] = useState(null);
  const hasWaitingEntry = entries.some(({ status }) => status === 'waiting');

  function sendWaitingEntries() {
    flushEntries();
    showSnackbar('Trying to send now');
  }

  return (
    <Screen
      title="Unsent items"
      onRefresh={refreshScreen}
      footer={
        hasWaitingEntry && (
          <Button icon="cloud-upload-outline" label="Send now" onPress={sendWaitingEntries} />
        )
      }
    >
      <OfflineBanner message="Clocking and case notes still work." />
      <QueueLoadFailureNotice />
      <UnsentIncidentCard />
      {entries.filter(isUnsent).map((entry) => (
        <UnsentItemCard
          key={entry.id}
          entry={entry}
          now={now}
          onRetry={() => retryEntry(entry.id)}
          onDiscard={() => setEntryToDiscard(entry)}
        />
      ))}
      {hasWaitingEntry && (
        <Text tone="secondary" centered>
          Waiting items keep their original times. They send by themselves when Rosella is open and has a
          connection.
        </Text>
      )}
      {loadStatus === 'loaded' && unsentCount === 0 && (
        <EmptyState
          tone="success"
          icon="cloud-check-outline"
          title="Nothing waiting to send"
          message="Clock times, case notes and incident drafts wait here when there’s no reception."
          action={{
            label: 'See my shifts',
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
          }}
        />
      )}
      {entryToDiscard && (
        <DiscardEntryDialog entry={entryToDiscard} onDismiss={() => setEntryToDiscard(null)} />
      )}
    </Screen>
  );
}

function DiscardEntryDialog({ entry, onDismiss }) {
  const showSnackbar = useSnackbar();
  const discardEntry = useDiscardEntry();
  const { noun } = getEntryDisplay(entry);

  function handleDiscarded() {
    showSnackbar(`${noun} discarded`);
    onDismiss();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Discard this ${noun.toLowerCase()}?`}
      message={DISCARD_MESSAGES[entry.type]}
      confirmLabel="Discard"
      cancelLabel="Keep"
      isSaving={discardEntry.isPending}
      error={discardEntry.error}
      onConfirm={() => discardEntry.mutate(entry.id, { onSuccess: handleDiscarded })}
      onDismiss={onDismiss}
    />
  );
}
