import { ConfirmDialog, useSnackbar } from '..';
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
      message={`${subject} will be available again for ${formatDateRange(from, to)}. Shifts that went to cover don’t come back unless a coordinator assigns them.`}
      confirmLabel="Remove"
      isSaving={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(id)}
      onDismiss={onDismiss}
    />
  );
}
