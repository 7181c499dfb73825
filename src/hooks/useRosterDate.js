import { useState } from 'react';

/**
 * Returns the roster's `[date, setDate]`. It is `today` until the user picks a date or a navigation passes
 * `params.date`. A picked date is not written to the route, since that would render every navigator again.
 */
export function useRosterDate(params, today) {
  const [selection, setSelection] = useState(null);
  const isSelectionCurrent = selection !== null && selection.params === params;

  return [
    isSelectionCurrent ? selection.date : (params?.date ?? today),
    (date) => setSelection({ date, params }),
  ];
}
