import { useWatch } from 'react-hook-form';

import { ChoiceField, DateField } from '..';
import { REPEAT_OPTIONS } from '../../constants/labels/shiftEditor';
import {
  getLatestUntilDate,
  getRecurrence,
  getRecurrenceIssue,
  getSuggestedUntilDate,
} from '../../utils/shiftRecurrence';
import { SeriesPreview } from './SeriesPreview';
import { WeekdayField } from './WeekdayField';

export function RecurrenceFields({ form: { control, setValue }, times }) {
  const values = useWatch({ control });
  const { date, untilDate, workerId } = values;
  const recurrence = getRecurrence(values);
  const canPreview = !times.errorMessage && !getRecurrenceIssue(values);

  return (
    <>
      <ChoiceField
        segmented
        labelHidden
        control={control}
        name="intervalWeeks"
        label="Repeat"
        options={REPEAT_OPTIONS}
        onChange={() => setValue('untilDate', untilDate ?? getSuggestedUntilDate(date))}
      />
      {recurrence && (
        <>
          <WeekdayField control={control} name="weekdays" label="Repeat on" />
          <DateField
            required
            control={control}
            name="untilDate"
            label="Until"
            icon="calendar-end"
            minimumDate={date}
            maximumDate={getLatestUntilDate(date)}
          />
          {canPreview && <SeriesPreview request={{ workerId, ...times, ...recurrence }} />}
        </>
      )}
    </>
  );
}
