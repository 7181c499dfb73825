import { ConfirmDialog, useSnackbar } from '..';
import { useRemovePublicHoliday } from '../../hooks/usePublicHolidays';
import { formatDate } from '../../utils/dateTimeFormat';

export function RemovePublicHolidayDialog({ holiday, onDismiss }) {
  const showSnackbar = useSnackbar();
  const removal = useRemovePublicHoliday();

  function handleRemoved() {
    showSnackbar('Holiday removed');
    onDismiss();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Remove ${holiday.name}?`}
      message={`${formatDate(holiday.date, 'dayMonthYear')} will count as an ordinary day in payroll exports and incident deadlines.`}
      confirmLabel="Remove"
      isSaving={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(holiday.date, { onSuccess: handleRemoved })}
      onDismiss={onDismiss}
    />
  );
}
