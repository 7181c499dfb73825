import { useState } from 'react';

import { Button, ConfirmDialog, EmptyState, Screen, Text, useSnackbar } from '../../components';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueueLoadFailureNotice } from '../../components/offline/QueueLoadFailureNotice';
import { UnsentItemCard } from '../../components/offline/UnsentItemCard';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDiscardEntry, useQueue } from '../../hooks/useQueue';
import { isUnsent } from '../../utils/queueEntries';
import { getEntryDisplay } from '../../utils/queueText';

const DISCARD_MESSAGES = {
  clockEvent: 'Your provider won’t get this time, so it won’t count towards your pay. This can’t be undone.',
  caseNote:
    'Your provider won’t get this note, and it will be deleted from this phone. This can’t be undone.',
};

export function UnsentItemsScreen() {
  const now = useCurrentTime();
  const showSnackbar = useSnackbar();
  const { entries, loadStatus, retryEntry, flushEntries } = useQueue();
  const [entryToDiscard, setEntryToDiscard] = useState(null);
  const unsentEntries = entries.filter(isUnsent);
  const hasWaitingEntry = entries.some(({ status }) => status === 'waiting');

  function sendWaitingEntries() {
    flushEntries();
    showSnackbar('Trying to send now');
  }

  return (
    <Screen
      title="Unsent items"
      footer={
        hasWaitingEntry && (
          <Button icon="cloud-upload-outline" label="Send now" onPress={sendWaitingEntries} />
        )
      }
    >
      <OfflineBanner message="Clocking and case notes still work." />
      <QueueLoadFailureNotice />
      {unsentEntries.map((entry) => (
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
      {loadStatus === 'loaded' && unsentEntries.length === 0 && (
        <EmptyState
          tone="success"
          icon="cloud-check-outline"
          title="Nothing waiting to send"
          message="Clock times and case notes wait here when there’s no reception."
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
