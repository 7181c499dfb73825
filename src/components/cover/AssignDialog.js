import { ConfirmDialog, IconRow, useSnackbar } from '..';
import { useAssignWorker } from '../../hooks/useCover';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/text';
import { AwardWarningsNotice } from './EligibilityNotice';

export function AssignDialog({ shift, candidate, now, onAssigned, onDismiss }) {
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const assignment = useAssignWorker(shift, {
    onSuccess() {
      showSnackbar(`Assigned to ${candidate.name}`);
      onAssigned();
    },
  });
  const offerEffect =
    shift.pendingOfferCount > 0
      ? `, and ${formatCount(shift.pendingOfferCount, 'open offer')} will close`
      : '';

  return (
    <ConfirmDialog
      visible
      title={`Assign ${candidate.name}?`}
      message={`${getFirstName(candidate.name)} will get an alert${offerEffect}.`}
      confirmLabel="Assign"
      isSaving={assignment.isPending}
      error={assignment.error}
      onConfirm={() => assignment.mutate(candidate.id)}
      onDismiss={onDismiss}
    >
      <IconRow icon="account-heart-outline">{shift.participantName}</IconRow>
      <IconRow icon="clock-outline">{formatShiftTimes(shift, now, timeZone)}</IconRow>
      <AwardWarningsNotice warnings={candidate.warnings} />
    </ConfirmDialog>
  );
}
