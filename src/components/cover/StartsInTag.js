import { minutesInDay } from 'date-fns/constants';

import { Tag } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getMinutesBetween } from '../../utils/dateTime';
import { formatTimeUntil } from '../../utils/dateTimeFormat';

export function isStartingSoon(start, now) {
  return getMinutesBetween(now, start) < minutesInDay;
}

/** Shows the time until `start`, in `urgentTone` during the last 24 hours. */
export function StartsInTag({ start, now, urgentTone }) {
  const timeZone = useTimeZone();
  const label = getMinutesBetween(now, start) < 0 ? 'Started' : formatTimeUntil(start, now, timeZone);

  return isStartingSoon(start, now) ? (
    <Tag label={label} icon="clock-fast" tone={urgentTone} />
  ) : (
    <Tag label={label} />
  );
}
