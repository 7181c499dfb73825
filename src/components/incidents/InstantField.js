import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Columns, DateInput, FieldMessage, TimeInput } from '..';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { resolveInstantValue } from '../../utils/instantValue';

// The form has already compared the time with the phone's clock when the server refuses it.
const SERVER_ERROR_MESSAGE = 'That time is in the future. Your phone’s clock may be fast.';

/** The date and time of a past event, bound to one react-hook-form field that holds an InstantValue. */
export function InstantField({ control, name, hint }) {
  const { field, fieldState } = useController({ control, name });
  const timeZone = useTimeZone();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const changeValue = (change) =>
    field.onChange(resolveInstantValue({ ...field.value, ...change }, timeZone));
  const { error } = fieldState;

  return (
    <View>
      <Columns>
        <DateInput
          compact
          required
          label="Date"
          value={field.value.date}
          maximumDate={today}
          onChange={(date) => changeValue({ date })}
        />
        <TimeInput
          required
          label="Time"
          value={field.value.time}
          onChange={(time) => changeValue({ time })}
        />
      </Columns>
      <FieldMessage error={error?.type === 'server' ? SERVER_ERROR_MESSAGE : error?.message} hint={hint} />
    </View>
  );
}
