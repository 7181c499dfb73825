import { Button, IconButton, ListRow, Tag, useSnackbar } from '..';
import { useRestorePublicHoliday } from '../../hooks/usePublicHolidays';
import { formatDate } from '../../utils/dateTimeFormat';
import { getErrorMessage } from '../../utils/errorMessage';

export function PublicHolidayRow({ holiday, disabled, onRemove }) {
  const showSnackbar = useSnackbar();
  const restoration = useRestorePublicHoliday();

  function restoreHoliday() {
    restoration.mutate(holiday.date, {
      onSuccess: () => showSnackbar('Holiday restored'),
      onError: (error) => showSnackbar(getErrorMessage(error)),
    });
  }

  const action = holiday.isRemoved ? (
    <Button
      variant="text"
      label="Restore"
      aria-label={`Restore ${holiday.name}`}
      loading={restoration.isPending}
      disabled={disabled}
      onPress={restoreHoliday}
    />
  ) : (
    <IconButton
      icon="minus-circle-outline"
      tone="secondary"
      label={`Remove ${holiday.name}`}
      disabled={disabled}
      onPress={onRemove}
    />
  );

  return (
    <ListRow
      title={holiday.name}
      subtitle={formatDate(holiday.date, 'long')}
      tone={holiday.isRemoved ? 'secondary' : undefined}
      trailing={action}
    >
      {(holiday.isAdded && <Tag tone="info" icon="plus" label="Added" />) ||
        (holiday.isRemoved && <Tag icon="cancel" label="Removed" />)}
    </ListRow>
  );
}
