/** Indexed by ISO weekday minus one. */
export const WEEKDAYS = [
  { value: 1, label: 'Monday', shortLabel: 'Mon' },
  { value: 2, label: 'Tuesday', shortLabel: 'Tue' },
  { value: 3, label: 'Wednesday', shortLabel: 'Wed' },
  { value: 4, label: 'Thursday', shortLabel: 'Thu' },
  { value: 5, label: 'Friday', shortLabel: 'Fri' },
  { value: 6, label: 'Saturday', shortLabel: 'Sat' },
  { value: 7, label: 'Sunday', shortLabel: 'Sun' },
];

/** Indexed by `intervalWeeks`. */
export const REPEAT_OPTIONS = [
  { value: 0, label: 'Once' },
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Fortnightly' },
];

export const CANCELLATION_REQUESTER_LABELS = { participant: 'Participant', provider: 'Provider' };

export const SERIES_SCOPE_LABELS = { single: 'This shift', following: 'This and following' };

export const KEPT_SHIFTS_HINT = 'Shifts that have started, or were changed on their own, stay as they are.';

/** Shown beside a disabled Save, since the notice with the details can be scrolled out of view. */
export function getSaveBlockedHint(eligibility) {
  return eligibility.isBlocked ? 'That worker can’t take this shift.' : 'Change the times to save.';
}
