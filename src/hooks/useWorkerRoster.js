import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { listShifts } from '../services/api/shifts';
import { applyClockEntries } from '../utils/clockState';
import { getLocalDate } from '../utils/dateTime';
import { addLocalDays } from '../utils/dateTimeCalendar';
import { UPCOMING_DAY_COUNT } from '../utils/homeShifts';
import { useQueueEntries } from './useQueue';
import { useSession } from './useSession';
import { shiftKeys, useShift } from './useShifts';
import { useTimeZone } from './useTimeZone';

// Covers the week strip on a Sunday, and any earlier shift that is still open.
const PAST_DAY_COUNT = 6;
// The extra week keeps the upcoming days complete when the app starts offline days after the last fetch.
const FUTURE_DAY_COUNT = UPCOMING_DAY_COUNT + 7;

/** The persisted query of the signed-in worker's shifts, as the server last returned them. */
export function useWorkerRosterQuery() {
  const { httpClient, clock } = useServices();
  const { user } = useSession();
  const timeZone = useTimeZone();

  return useQuery({
    queryKey: shiftKeys.workerRoster,
    queryFn() {
      const today = getLocalDate(clock.getCurrentTime(), timeZone);
      return listShifts(httpClient, {
        from: addLocalDays(today, -PAST_DAY_COUNT),
        to: addLocalDays(today, FUTURE_DAY_COUNT),
      });
    },
    enabled: user.role === 'worker',
    meta: { persist: true },
  });
}

/** Returns the worker's `shifts` with queued clock events applied (undefined until loaded) and their `query`. */
export function useWorkerRoster() {
  const query = useWorkerRosterQuery();
  const entries = useQueueEntries();
  const shifts = useMemo(
    () => query.data?.map((shift) => applyClockEntries(shift, entries)),
    [query.data, entries],
  );
  return { shifts, query };
}

/** Returns one `shift` from the persisted roster, or from the server when the roster does not hold it. */
export function useWorkerShift(shiftId) {
  const rosterQuery = useWorkerRosterQuery();
  const entries = useQueueEntries();
  const rosterShift = rosterQuery.data?.find(({ id }) => id === shiftId);
  const detailQuery = useShift(shiftId, { enabled: !rosterShift });
  const fetchedShift = rosterShift ?? detailQuery.data;

  return {
    shift: fetchedShift && applyClockEntries(fetchedShift, entries),
    query: rosterShift ? rosterQuery : detailQuery,
  };
}
