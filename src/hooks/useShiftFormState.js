import { useWatch } from 'react-hook-form';

import { resolveShiftTimes } from '../utils/shiftTimes';
import { useEligibility } from './useEligibility';
import { useTimeZone } from './useTimeZone';

/**
 * Follows the shift editor's `form`, and returns its instants and whether its worker can take them.
 * A new shift passes `shiftId` instead of `savedShift`, so that it never conflicts with itself once stored.
 */
export function useShiftFormState(form, { savedShift, shiftId = savedShift.id }) {
  const timeZone = useTimeZone();
  const [workerId, date, startTime, endTime, intervalWeeks] = useWatch({
    control: form.control,
    name: ['workerId', 'date', 'startTime', 'endTime', 'intervalWeeks'],
  });
  const times = resolveShiftTimes({ date, startTime, endTime }, timeZone, savedShift);
  const { start, end } = times;

  // The server checks only a changed assignment, and a series leaves unavailable occurrences unfilled.
  const isAssignmentChanged =
    workerId !== savedShift?.workerId || start !== savedShift.start || end !== savedShift.end;
  const needsCheck = isAssignmentChanged && intervalWeeks === 0 && !times.errorMessage;
  const eligibility = useEligibility({ workerId: needsCheck ? workerId : null, start, end, shiftId });

  return { times, eligibility, isSaveBlocked: Boolean(times.errorMessage) || eligibility.isBlocked };
}
