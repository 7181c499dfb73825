import { useWatch } from 'react-hook-form';

import { resolveShiftTimes } from '../utils/shiftTimes';
import { useEligibility } from './useEligibility';
import { useTimeZone } from './useTimeZone';

/**
 * Follows the shift editor's `form`, and returns its instants and whether its worker can take them.
 * `mayBeStored` stops the check for a new shift that was sent, which would conflict with itself.
 */
export function useShiftFormState(form, { savedShift, mayBeStored = false }) {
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
  const needsCheck = isAssignmentChanged && intervalWeeks === 0 && !times.errorMessage && !mayBeStored;
  const eligibility = useEligibility({
    workerId: needsCheck ? workerId : null,
    start,
    end,
    shiftId: savedShift?.id,
  });

  return { times, eligibility, isSaveBlocked: Boolean(times.errorMessage) || eligibility.isBlocked };
}
