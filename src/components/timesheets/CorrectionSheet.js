import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SUGGESTED_CORRECTION_REASONS } from '../../constants/labels/timesheets';
import { useServices } from '../../contexts/ServicesContext';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getMinutesBetween } from '../../utils/dateTime';
import { formatDuration } from '../../utils/dateTimeFormat';
import { formatClockTimes } from '../../utils/timesheetFormat';
import {
  buildCorrectionValues,
  createCorrectionResolver,
  getInitialTimes,
  readCorrectionTimes,
} from '../../utils/timesheetForms';
import { ChoiceChips, Columns, DateField, DetailRow, FormSheet, TimeField } from '..';
import { ReasonField } from './ReasonField';

const REASON_OPTIONS = SUGGESTED_CORRECTION_REASONS.map((reason) => ({ value: reason, label: reason }));

function CorrectionFields({ form, initialTimes, reasonHint }) {
  const { control } = form;
  const values = useWatch({ control });
  const { clockIn, clockOut } = readCorrectionTimes(values, initialTimes, useTimeZone());
  const minutes = clockIn && clockOut && getMinutesBetween(clockIn, clockOut);
  const hasOwnReason = values.reason !== '' && !SUGGESTED_CORRECTION_REASONS.includes(values.reason);
  // Any of the four fields can resolve an error that is shown at a time.
  const fieldProps = { control, onChange: () => form.clearErrors(['clockInTime', 'clockOutTime']) };

  return (
    <>
      <Columns>
        <DateField compact name="clockInDate" label="Clock-in date" {...fieldProps} />
        <TimeField name="clockInTime" label="Clock-in time" {...fieldProps} />
      </Columns>
      <Columns>
        <DateField compact name="clockOutDate" label="Clock-out date" {...fieldProps} />
        <TimeField name="clockOutTime" label="Clock-out time" {...fieldProps} />
      </Columns>
      <DetailRow label="Time worked" tone="primary" value={minutes > 0 ? formatDuration(minutes) : '—'} />
      <ReasonField control={control} hint={reasonHint} />
      {!hasOwnReason && (
        <ChoiceChips
          label="Common reasons"
          options={REASON_OPTIONS}
          value={values.reason}
          onChange={(reason) => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </>
  );
}

/**
 * The form of a correction or of a request for one. Mount it to open it. Other props go to FormSheet.
 *
 * @param {object} props
 * @param {object} props.entry
 * @param {object} props.mutation Receives the entry's ids and version, `clockIn`, `clockOut` and `reason`.
 * @param {string} props.reasonHint
 */
export function CorrectionSheet({ entry, mutation, reasonHint, ...sheetProps }) {
  const { clock } = useServices();
  const timeZone = useTimeZone();
  // A live update must not change what the open form is compared with.
  const [version, setVersion] = useState(entry.version);
  const [initialTimes] = useState(() =>
    entry.correctionRequested ? entry.correctionRequest : getInitialTimes(entry, clock.getCurrentTime()),
  );
  const form = useForm({
    resolver: createCorrectionResolver(initialTimes, timeZone),
    defaultValues: buildCorrectionValues(initialTimes, timeZone),
  });

  function saveTimes(values) {
    const { shiftId, workerId } = entry;
    mutation.mutate(
      {
        shiftId,
        workerId,
        version,
        ...readCorrectionTimes(values, initialTimes, timeZone),
        reason: values.reason,
      },
      // Once the user has been told that the entry changed, saving again replaces that change.
      { onError: (error) => error.code === 'entry_changed' && setVersion(error.details.version) },
    );
  }

  return (
    <FormSheet
      visible
      subtitle={`Rostered ${formatClockTimes(entry.start, entry.end, timeZone)}`}
      form={form}
      isSaving={mutation.isPending}
      error={mutation.error}
      onSubmit={saveTimes}
      {...sheetProps}
    >
      <CorrectionFields form={form} initialTimes={initialTimes} reasonHint={reasonHint} />
    </FormSheet>
  );
}
