import { ENTRY_FIELD_DISPLAY } from '../../constants/labels/timesheets';
import { useAcceptCorrectionRequest, useDeclineCorrectionRequest } from '../../hooks/useTimesheets';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getMinutesBetween } from '../../utils/dateTime';
import { formatDuration } from '../../utils/dateTimeFormat';
import { formatClockTimes } from '../../utils/timesheetFormat';
import { Card, IconRow, Notice, useSnackbar } from '..';
import { DecisionButtons } from './DecisionButtons';

/** The worker's latest request, while it is pending or after it was declined. */
export function CorrectionRequestCard({ entry, isCoordinator }) {
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const acceptMutation = useAcceptCorrectionRequest({ onSuccess: () => showSnackbar('Hours corrected') });
  const declineMutation = useDeclineCorrectionRequest({ onSuccess: () => showSnackbar('Request declined') });
  const { id, status, clockIn, clockOut, reason, declineReason } = entry.correctionRequest;
  const timesText = formatClockTimes(clockIn, clockOut, timeZone, entry.date);
  const { label, tone } = ENTRY_FIELD_DISPLAY.correctionRequested;

  if (status === 'declined') {
    return (
      <Notice
        tone="warning"
        icon="close-circle-outline"
        title={`Request for ${timesText} declined`}
        message={declineReason}
      />
    );
  }
  if (status !== 'pending') {
    return null;
  }
  return (
    <Card title={label} edgeTone={tone}>
      <IconRow icon="clock-outline">
        {timesText} · {formatDuration(getMinutesBetween(clockIn, clockOut))}
      </IconRow>
      <IconRow icon="message-text-outline">{reason}</IconRow>
      {isCoordinator ? (
        <DecisionButtons
          variables={{ requestId: id }}
          acceptMutation={acceptMutation}
          rejectMutation={declineMutation}
          rejectLabel="Decline"
          rejectTitle="Decline request"
        />
      ) : (
        <IconRow icon="timer-sand" tone="secondary">
          Waiting for your coordinator.
        </IconRow>
      )}
    </Card>
  );
}
