import { useState } from 'react';

import { useTimesheets } from './useTimesheets';

/** Holds the chosen range. Until there is one it is `defaultRange`, or `fallbackRange` if that has no rows. */
export function useTimesheetRange({ defaultRange, fallbackRange }) {
  const [chosenRange, setChosenRange] = useState(null);
  const { totals } = useTimesheets(defaultRange, { enabled: !chosenRange });
  return [chosenRange ?? (totals?.rowCount === 0 ? fallbackRange : defaultRange), setChosenRange];
}
