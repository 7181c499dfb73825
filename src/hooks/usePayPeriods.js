import { getLocalDate } from '../utils/dateTime';
import { getPayPeriods } from '../utils/payPeriods';
import { useCurrentTime } from './useCurrentTime';
import { useTimeZone } from './useTimeZone';

export function usePayPeriods() {
  return getPayPeriods(getLocalDate(useCurrentTime(), useTimeZone()));
}
