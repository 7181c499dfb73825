import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, getWeekRange } from './dateTimeCalendar';

/** Returns DateRangeSheet presets by name. The fortnights are adjacent, so no shift is in both. */
export function getPayPeriods(today) {
  const [weekBeforeLast, lastWeek, thisWeek, nextWeek] = [-2, -1, 0, 1].map((weekOffset) =>
    getWeekRange(addLocalDays(today, weekOffset * daysInWeek)),
  );
  return {
    thisWeek: { label: 'This week', ...thisWeek },
    lastWeek: { label: 'Last week', ...lastWeek },
    thisFortnight: { label: 'This fortnight', from: thisWeek.from, to: nextWeek.to },
    lastFortnight: { label: 'Last fortnight', from: weekBeforeLast.from, to: lastWeek.to },
  };
}
