import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen, useSnackbar } from '..';
import { getSaveBlockedHint } from '../../constants/labels/shiftEditor';
import { useServices } from '../../contexts/ServicesContext';
import { useShiftFormState } from '../../hooks/useShiftFormState';
import { useCreateShift } from '../../hooks/useShiftMutations';
import { getIsoWeekday } from '../../utils/dateTimeCalendar';
import { formatShiftResult } from '../../utils/shiftEditorText';
import { buildShiftFields, shiftFormResolver } from '../../utils/shiftForm';
import { getRecurrence } from '../../utils/shiftRecurrence';
import { RecurrenceFields } from './RecurrenceFields';
import { ShiftDetailSections } from './ShiftDetailSections';
import { ShiftPeopleSection } from './ShiftPeopleSection';
import { ShiftTimesSection } from './ShiftTimesSection';

/** Creates one shift or a series. `onSaved` receives the local date of the first shift. */
export function NewShiftForm({ initialValues, users, participants, onSaved }) {
  const { createId } = useServices();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: initialValues, resolver: shiftFormResolver });
  // Every attempt sends the same id, so a lost response cannot create the shift twice.
  const [id] = useState(createId);
  const creation = useCreateShift();
  const mayBeStored = creation.isError ? creation.error.isRetryable : !creation.isIdle;
  const { times, eligibility, isSaveBlocked } = useShiftFormState(form, { mayBeStored });

  function saveShift(values) {
    creation.mutate(
      { id, fields: buildShiftFields(values, times), recurrence: getRecurrence(values) },
      { onSuccess: (result) => showSnackbar(formatShiftResult(result, 'created')) },
    );
  }

  function followDateWeekday(date) {
    if (form.getValues('weekdays').length <= 1) {
      form.setValue('weekdays', [getIsoWeekday(date)]);
    }
  }

  return (
    <FormScreen
      title="New shift"
      form={form}
      submitLabel="Save shift"
      submitDisabled={isSaveBlocked}
      disabledReason={getSaveBlockedHint(eligibility)}
      onSubmit={saveShift}
      isSaving={creation.isPending}
      error={creation.error}
      isSaved={creation.isSuccess}
      onSaved={() => onSaved(form.getValues('date'))}
    >
      <ShiftPeopleSection form={form} users={users} participants={participants} />
      <ShiftTimesSection form={form} times={times} eligibility={eligibility} onChangeDate={followDateWeekday}>
        <RecurrenceFields form={form} times={times} />
      </ShiftTimesSection>
      <ShiftDetailSections form={form} participants={participants} />
    </FormScreen>
  );
}
