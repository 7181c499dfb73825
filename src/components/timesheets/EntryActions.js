/** The footers of the entry screen. */
import { useState } from 'react';

import { useApprovalActions } from '../../hooks/useApprovalActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCorrectTimes, useRequestCorrection } from '../../hooks/useTimesheets';
import { canApproveEntry } from '../../utils/timesheetRows';
import { Button, Columns, SaveNotice, useSnackbar } from '..';
import { CorrectionSheet } from './CorrectionSheet';

function isAwaitingDecision({ needsReview, correctionRequested }) {
  return needsReview || correctionRequested;
}

/** A correction is the main action when nothing else can give the entry its hours. */
function getCorrectionVariant(entry) {
  return entry.clockedMinutes === null && !isAwaitingDecision(entry) ? 'filled' : 'outlined';
}

/** Approval ignores times that await a decision, so it must not look like their Accept button. */
function getApprovalDisplay(entry) {
  if (entry.approved) {
    return { variant: 'outlined', label: 'Unapprove' };
  }
  return isAwaitingDecision(entry)
    ? { variant: 'outlined', label: 'Approve as is' }
    : { icon: 'check', label: 'Approve' };
}

function CorrectTimesSheet({ entry, onDismiss }) {
  const showSnackbar = useSnackbar();
  const mutation = useCorrectTimes({
    onSuccess() {
      onDismiss();
      showSnackbar('Hours corrected');
    },
  });

  return (
    <CorrectionSheet
      title="Correct times"
      submitLabel="Save correction"
      reasonHint="The worker will see this."
      entry={entry}
      mutation={mutation}
      onDismiss={onDismiss}
    />
  );
}

function RequestCorrectionSheet({ entry, onDismiss }) {
  const showSnackbar = useSnackbar();
  const mutation = useRequestCorrection({
    onSuccess() {
      onDismiss();
      showSnackbar('Request sent to your coordinator');
    },
  });

  return (
    <CorrectionSheet
      title="Ask for a correction"
      submitLabel="Send request"
      reasonHint="Your coordinator will see this."
      entry={entry}
      mutation={mutation}
      onDismiss={onDismiss}
    />
  );
}

export function CoordinatorEntryActions({ entry, onApproved }) {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isOnline = useIsOnline();
  const { setEntryApproval, pendingApproval } = useApprovalActions(useSnackbar());

  async function approveEntry() {
    if (await setEntryApproval(entry, true)) {
      onApproved();
    }
  }

  return (
    <>
      <SaveNotice isOffline={!isOnline} offlineMessage="You’re offline. Reconnect to change these hours." />
      <Columns gap="sm">
        <Button
          variant={getCorrectionVariant(entry)}
          label="Correct times"
          disabled={!isOnline}
          onPress={() => setIsCorrecting(true)}
        />
        <Button
          loading={pendingApproval !== null}
          disabled={!isOnline || !canApproveEntry(entry)}
          onPress={entry.approved ? () => setEntryApproval(entry, false) : approveEntry}
          {...getApprovalDisplay(entry)}
        />
      </Columns>
      {isCorrecting && <CorrectTimesSheet entry={entry} onDismiss={() => setIsCorrecting(false)} />}
    </>
  );
}

export function WorkerEntryActions({ entry }) {
  const [isRequesting, setIsRequesting] = useState(false);
  const isOnline = useIsOnline();

  return (
    <>
      <SaveNotice isOffline={!isOnline} offlineMessage="You’re offline. Reconnect to ask for a correction." />
      <Button
        variant={getCorrectionVariant(entry)}
        icon="clock-edit-outline"
        label={entry.correctionRequested ? 'Change my request' : 'Ask for a correction'}
        disabled={!isOnline}
        onPress={() => setIsRequesting(true)}
      />
      {isRequesting && <RequestCorrectionSheet entry={entry} onDismiss={() => setIsRequesting(false)} />}
    </>
  );
}
