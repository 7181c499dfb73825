/** Predicates and selectors over the offline queue's entries. */

export function isUnsent(entry) {
  return entry.status !== 'sent';
}

/** Whether `entry` is a clock event that has changed its shift or is expected to. */
function isEffectiveClockEntry(entry) {
  return entry.type === 'clockEvent' && entry.status !== 'rejected' && !entry.needsReview;
}

export function findEffectiveClockEntry(entries, shiftId, kind) {
  return entries.find(
    (entry) =>
      isEffectiveClockEntry(entry) && entry.payload.shiftId === shiftId && entry.payload.kind === kind,
  );
}

/** Whether the worker repeated the tap of the rejected `entry` with success. */
export function isSuperseded({ type, payload }, entries) {
  return (
    type === 'clockEvent' && findEffectiveClockEntry(entries, payload.shiftId, payload.kind) !== undefined
  );
}
