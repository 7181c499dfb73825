/** Returns the key of SHIFT_STATUS_DISPLAY for `shift` at the Date `now`. */
export function getDisplayStatus(shift, now) {
  const hasNoWorker = shift.status === 'unfilled' || shift.status === 'needs_cover';
  return hasNoWorker && Date.parse(shift.end) <= now.getTime() ? 'not_covered' : shift.status;
}

/** Reports whether a coordinator can still change or cancel `shift`. */
export function isShiftEditable(shift) {
  return ['unfilled', 'needs_cover', 'scheduled'].includes(shift.status);
}
