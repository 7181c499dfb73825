import { useForm } from 'react-hook-form';

import { DateField, FormSheet, useSnackbar } from '..';
import { useExtendShiftSeries } from '../../hooks/useShiftMutations';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatRecurrence, formatShiftResult } from '../../utils/shiftEditorText';

export function ExtendSeriesSheet({ series, minimumDate, maximumDate, suggestedDate, onDismiss }) {
  const showSnackbar = useSnackbar();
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
        hint="Shifts the worker can’t take are left unfilled."
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </FormSheet>
  );
}
