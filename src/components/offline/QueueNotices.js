import { useNavigation } from '@react-navigation/native';

import { Notice } from '..';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDiscardEntry, useQueueEntries } from '../../hooks/useQueue';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimestamp } from '../../utils/dateTimeFormat';
import { isSuperseded } from '../../utils/queueEntries';
import { formatEntrySubject, formatSavedEntries } from '../../utils/queueText';
import { OfflineBanner } from './OfflineBanner';
import { QueueLoadFailureNotice } from './QueueLoadFailureNotice';

// An entry younger than this is normally still on its first attempt.
const DELAYED_ENTRY_AGE_MS = 20_000;

/** The offline banner and whatever the worker must know about the queue. `updatedAt` is the roster's. */
export function QueueNotices({ now, updatedAt }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entries = useQueueEntries();
  const waitingEntries = entries.filter(({ status }) => status === 'waiting');
  const rejectedEntries = entries.filter(
    (entry) => entry.status === 'rejected' && !isSuperseded(entry, entries),
  );
  const isDelayed = waitingEntries.some(
    ({ enqueuedAt }) => now - Date.parse(enqueuedAt) > DELAYED_ENTRY_AGE_MS,
  );
  const rosterMessage = updatedAt ? 'Clocking and case notes still work.' : 'Reconnect to load your shifts.';
  const viewAction = {
    label: 'View',
    'aria-label': 'View unsent items',
    onPress: () => navigation.navigate('UnsentItems'),
  };

  return (
    <>
      <OfflineBanner
        message={waitingEntries.length > 0 ? formatSavedEntries(waitingEntries) : rosterMessage}
        updatedAt={updatedAt}
      />
      <QueueLoadFailureNotice />
      {isOnline && isDelayed && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title="Still trying to send"
          message={formatSavedEntries(waitingEntries)}
          action={viewAction}
        />
      )}
      {rejectedEntries.length > 0 && <RejectionNotice entries={rejectedEntries} action={viewAction} />}
      {entries
        .filter(({ needsReview }) => needsReview)
        .map((entry) => (
          <ReviewNotice key={entry.id} entry={entry} now={now} />
        ))}
    </>
  );
}

function RejectionNotice({ entries, action }) {
  const reason = useErrorMessage(entries[0].rejection);

  return (
    <Notice
      announce
      tone="danger"
      title={`${formatEntrySubject(entries)} couldn’t be recorded`}
      message={entries.length === 1 ? reason : 'They’re still on this phone.'}
      action={action}
    />
  );
}

function ReviewNotice({ entry, now }) {
  const discardEntry = useDiscardEntry();
  const reason = useErrorMessage({ code: entry.reviewReason });
  const timestamp = formatTimestamp(entry.enqueuedAt, now, useTimeZone());

  return (
    <Notice
      announce
      icon="account-clock-outline"
      title={`${formatEntrySubject([entry])} was sent for review`}
      message={`${entry.participantName}, ${timestamp}. ${reason} Your coordinator will check it.`}
      action={{ label: 'Got it', onPress: () => discardEntry.mutate(entry.id) }}
    />
  );
}
