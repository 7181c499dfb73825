import { ConfirmDialog, IconRow, useSnackbar } from '..';
import { useSession } from '../../hooks/useSession';
import { useDeleteTimeOff } from '../../hooks/useTimeOff';
import { formatDateRange } from '../../utils/dateTimeFormat';

export function RemoveTimeOffDialog({ timeOff: { id, workerId, workerName, from, to }, onDismiss }) {
  const subject = useSession().user.id === workerId ? 'You' : workerName;
  const showSnackbar = useSnackbar();
  const deletion = useDeleteTimeOff({
    onSuccess() {
      showSnackbar('Time off removed');
      onDismiss();
    },
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title="Remove this time off?"
      message={`${subject} can be rostered on these days again. Shifts that went to cover don’t come back unless a coordinator assigns them.`}
      confirmLabel="Remove"
      isSaving={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(id)}
      onDismiss={onDismiss}
    >
      <IconRow icon="calendar-remove-outline">{formatDateRange(from, to)}</IconRow>
    </ConfirmDialog>
  );
}
