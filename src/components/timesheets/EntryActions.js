/** The footers of the entry screen. */
import { useState } from 'react';

import { useApprovalActions } from '../../hooks/useApprovalActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCorrectTimes, useRequestCorrection } from '../../hooks/useTimesheets';
import { canApproveEntry } from '../../utils/timesheetRows';
import { Button, Columns, SaveNotice, useSnackbar } from '..';
import { CorrectionSheet } from './CorrectionSheet';

/** A correction is the main action when nothing else can give the entry its hours. */
function getCorrectionVariant({ clockedMinutes, needsReview, correctionRequested }) {
  return clockedMinutes === null && !needsReview && !correctionRequested ? 'filled' : 'outlined';
}

function CorrectTimesSheet({ entry, onDismiss }) {
  const showSnackbar = useSnackbar();
  const mutation = useCorrectTimes(() => {
    onDismiss();
    showSnackbar('Hours corrected');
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
  const mutation = useRequestCorrection(() => {
    onDismiss();
    showSnackbar('Request sent to your coordinator');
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

  const approvalButtonProps = entry.approved
    ? { variant: 'outlined', label: 'Unapprove', onPress: () => setEntryApproval(entry, false) }
    : { icon: 'check', label: 'Approve', onPress: approveEntry };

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
          {...approvalButtonProps}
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
