import { Columns, DateField, FormSection, IconRow, Notice, TimeField } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate, getMinutesBetween } from '../../utils/dateTime';
import { formatClockChange, formatDate, formatDuration } from '../../utils/dateTimeFormat';
import { EligibilityNotice } from '../cover/EligibilityNotice';

function ShiftTimeRemarks({ times }) {
  const timeZone = useTimeZone();
  const endDate = getLocalDate(times.end, timeZone);
  const clockChange = formatClockChange(times, timeZone);

  return (
    <>
      {endDate !== getLocalDate(times.start, timeZone) && (
        <IconRow icon="weather-night">{`Ends the next day, ${formatDate(endDate)}`}</IconRow>
      )}
      {clockChange && <Notice icon="sun-clock-outline" message={clockChange} />}
    </>
  );
}

/** `times` and `eligibility` come from `useShiftFormState`. `children` end the section. */
export function ShiftTimesSection({ form: { control }, times, eligibility, onChangeDate, children }) {
  const duration = times.errorMessage ? null : formatDuration(getMinutesBetween(times.start, times.end));

  return (
    <FormSection title="When" trailing={duration}>
      <DateField required control={control} name="date" label="Date" onChange={onChangeDate} />
      <Columns>
        <TimeField required control={control} name="startTime" label="Start" />
        <TimeField required control={control} name="endTime" label="End" />
      </Columns>
      {times.errorMessage ? (
        <Notice announce tone="danger" icon="clock-alert-outline" message={times.errorMessage} />
      ) : (
        <ShiftTimeRemarks times={times} />
      )}
      <EligibilityNotice eligibility={eligibility} />
      {children}
    </FormSection>
  );
}
