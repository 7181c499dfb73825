/** Tag props for each flag. */
export const FLAG_DISPLAY = {
  variance: { label: 'Variance', icon: 'swap-vertical', tone: 'warning' },
  'offline time': { label: 'Offline time', icon: 'cloud-off-outline', tone: 'neutral' },
  'off-site': { label: 'Off-site', icon: 'map-marker-alert-outline', tone: 'warning' },
  'no location': { label: 'No location', icon: 'map-marker-off-outline', tone: 'neutral' },
  'no clock-out': { label: 'No clock-out', icon: 'timer-off-outline', tone: 'danger' },
};

/** Tag props for an entry's boolean fields. */
export const ENTRY_FIELD_DISPLAY = {
  needsReview: { label: 'Clock time to review', icon: 'clock-alert-outline', tone: 'danger' },
  correctionRequested: { label: 'Correction requested', icon: 'message-question-outline', tone: 'active' },
  hasOverlap: { label: 'Overlap', icon: 'set-center', tone: 'danger' },
  corrected: { label: 'Corrected', icon: 'clock-edit-outline', tone: 'info' },
};

export const APPROVED_DISPLAY = { label: 'Approved', icon: 'check-circle', tone: 'success' };
export const UNAPPROVED_DISPLAY = { label: 'Not approved yet', icon: 'timer-sand', tone: 'neutral' };

/** A coordinator's list has one section for each entry state. */
export const SECTION_TITLES = {
  needs_attention: 'Needs a look',
  unflagged: 'Ready to approve',
  in_progress: 'On shift now',
  approved: 'Approved',
};

export const DAY_TYPE_LABELS = {
  weekday: 'Weekday',
  saturday: 'Saturday',
  sunday: 'Sunday',
  publicHoliday: 'Public holiday',
};

export const REVIEW_REASON_LABELS = {
  shift_cancelled: 'The shift had been cancelled.',
  shift_deleted: 'The shift had been deleted.',
  shift_reassigned: 'The shift had been reassigned.',
  shift_corrected: 'The hours had already been corrected.',
  outside_clock_in_window: 'The clock-in was too early, or after the shift had ended.',
  outside_clock_out_window: 'The clock-out was too long after the shift had ended.',
  already_clocked_in: 'There was already a clock-in.',
  already_clocked_out: 'There was already a clock-out.',
  not_clocked_in: 'The clock-out had no clock-in to go with it.',
  clock_out_before_clock_in: 'The clock-out was earlier than the clock-in.',
};

export const SUGGESTED_CORRECTION_REASONS = ['Forgot to clock out', 'Forgot to clock in', 'Flat battery'];
