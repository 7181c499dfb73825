import { useSession } from './useSession';

/** Returns the organisation's IANA time zone, in which every time is shown and entered. */
export function useTimeZone() {
  return useSession().organisation.timeZone;
}
