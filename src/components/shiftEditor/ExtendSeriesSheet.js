import { useForm } from 'react-hook-form';

import { DateField, FormSheet, useSnackbar } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useExtendShiftSeries } from '../../hooks/useShiftMutations';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatRecurrence, formatShiftResult } from '../../utils/shiftEditorText';
import { getExtensionDates } from '../../utils/shiftRecurrence';

export function ExtendSeriesSheet({ series, onDismiss }) {
  const showSnackbar = useSnackbar();
  const today = getLocalDate(useServices().clock.getCurrentTime(), useTimeZone());
  const { minimumDate, maximumDate, suggestedDate } = getExtensionDates(series, today);
  const form = useForm({ defaultValues: { untilDate: suggestedDate } });
  const extension = useExtendShiftSeries(series.id);

  function extendSeries(values) {
    extension.mutate(values, {
      onSuccess(result) {
        showSnackbar(formatShiftResult(result, 'added'));
        onDismiss();
      },
    });
  }

  return (
    <FormSheet
      visible
      title="Extend repeating shift"
      subtitle={`${formatRecurrence(series)}, ending ${formatDate(series.untilDate, 'dayMonthYear')}`}
      onDismiss={onDismiss}
      form={form}
      submitLabel="Add shifts"
      onSubmit={extendSeries}
      isSaving={extension.isPending}
      error={extension.error}
    >
      <DateField
        required
        control={form.control}
        name="untilDate"
        label="Until"
        hint="Any that the worker can’t take are added unfilled."
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </FormSheet>
  );
}
