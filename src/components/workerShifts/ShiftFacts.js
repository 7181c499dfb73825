import { IconRow } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockChange } from '../../utils/dateTimeFormat';
import { AddressRow } from '../participants/AddressRow';

/** The last rows of a shift's card: a daylight-saving change, if any, and the address with Directions. */
export function ShiftFacts({ shift }) {
  const clockChangeText = formatClockChange(shift, useTimeZone());

  return (
    <>
      {clockChangeText && (
        <IconRow icon="sun-clock-outline" tone="warning">
          {clockChangeText}
        </IconRow>
      )}
      <AddressRow destination={shift} />
    </>
  );
}
