import { useQueryClient } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { addLocalDays, getWeekRange, listWeekDates } from '../utils/dateTimeCalendar';
import { formatDate } from '../utils/dateTimeFormat';
import { buildRosterRows, filterShiftsByStatus, hasShifts, searchRosterRows } from '../utils/rosterRows';
import { useParticipants } from './useParticipants';
import { getShiftListQueryOptions, useShifts } from './useShifts';
import { useTimeZone } from './useTimeZone';
import { useUsers } from './useUsers';

const NO_RECORDS = [];

function usePrefetchNextWeek(weekStart, isEnabled) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isEnabled) {
      const nextWeekRange = getWeekRange(addLocalDays(weekStart, daysInWeek));
      queryClient.prefetchQuery(getShiftListQueryOptions(httpClient, nextWeekRange));
    }
  }, [httpClient, isEnabled, queryClient, weekStart]);
}

/** Loads the week that starts on `weekStart`, and returns the rows that match `statuses` and `searchText`. */
export function useRosterWeek({ weekStart, view, statuses, searchText, now }) {
  const timeZone = useTimeZone();
  const query = useShifts(getWeekRange(weekStart));
  const usersQuery = useUsers();
  const participantsQuery = useParticipants();
  usePrefetchNextWeek(weekStart, query.isSuccess);

  const peopleQuery = view === 'worker' ? usersQuery : participantsQuery;
  const records = peopleQuery.data ?? NO_RECORDS;
  const weekShifts = query.data ?? NO_RECORDS;
  const shifts = useMemo(() => filterShiftsByStatus(weekShifts, statuses, now), [weekShifts, statuses, now]);
  const dates = useMemo(() => listWeekDates(weekStart), [weekStart]);
  const days = useMemo(() => dates.map((date) => ({ date, label: formatDate(date, 'long') })), [dates]);

  const allRows = useMemo(() => {
    const people = view === 'worker' ? records.filter(({ role }) => role === 'worker') : records;
    return buildRosterRows({ shifts, people, view, dates, timeZone });
  }, [shifts, records, view, dates, timeZone]);
  const rows = useMemo(
    () => searchRosterRows(statuses.length > 0 ? allRows.filter(hasShifts) : allRows, searchText),
    [allRows, statuses, searchText],
  );

  return {
    query,
    weekShifts,
    days,
    rows,
    refetchWeek: () => Promise.all([query.refetch(), peopleQuery.refetch()]),
  };
}
