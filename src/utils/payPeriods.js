import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, getWeekRange } from './dateTimeCalendar';

/**
 * Returns DateRangeSheet presets by name. Providers' pay fortnights end on alternate Sundays, so the two
 * fortnights end one week apart: this one on the coming Sunday, and the last one on the previous Sunday.
 */
export function getPayPeriods(today) {
  const [thisWeek, lastWeek, weekBeforeLast] = [0, 1, 2].map((weekCount) =>
    getWeekRange(addLocalDays(today, -weekCount * daysInWeek)),
  );
  return {
    thisWeek: { label: 'This week', ...thisWeek },
    lastWeek: { label: 'Last week', ...lastWeek },
    thisFortnight: { label: 'This fortnight', from: lastWeek.from, to: thisWeek.to },
    lastFortnight: { label: 'Last fortnight', from: weekBeforeLast.from, to: lastWeek.to },
  };
}
