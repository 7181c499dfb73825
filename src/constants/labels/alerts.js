export const ALERT_KIND_DISPLAY = {
  shift_assigned: { icon: 'calendar-check', tone: 'info' },
  shift_changed: { icon: 'calendar-edit', tone: 'warning' },
  shift_uncovered: { icon: 'account-question', tone: 'warning' },
  shift_missed: { icon: 'close-circle', tone: 'danger' },
  series_ending: { icon: 'calendar-end', tone: 'info' },
  cover_needed: { icon: 'account-alert', tone: 'danger' },
  cover_offer: { icon: 'inbox-arrow-down', tone: 'active' },
  cover_filled: { icon: 'account-check', tone: 'success' },
  cover_declined: { icon: 'account-cancel', tone: 'danger' },
  late_clock_in: { icon: 'clock-alert', tone: 'danger' },
  clock_out_overdue: { icon: 'clock-alert', tone: 'warning' },
  clock_event_review: { icon: 'clipboard-text-clock', tone: 'warning' },
  timesheet_corrected: { icon: 'clock-check', tone: 'success' },
  correction_requested: { icon: 'clock-edit', tone: 'warning' },
  correction_declined: { icon: 'clock-remove', tone: 'neutral' },
  incident_submitted: { icon: 'shield-alert', tone: 'danger' },
  incident_status_changed: { icon: 'shield-check', tone: 'info' },
  incident_update_added: { icon: 'shield-edit', tone: 'info' },
  incident_deadline: { icon: 'timer-alert', tone: 'danger' },
  activation_requested: { icon: 'account-plus', tone: 'info' },
  screening_expiring: { icon: 'card-account-details', tone: 'warning' },
  time_off_recorded: { icon: 'calendar-remove', tone: 'active' },
};

export const UNKNOWN_ALERT_KIND_DISPLAY = { icon: 'bell', tone: 'neutral' };

export const NOTIFICATION_PURPOSE_BY_ROLE = {
  worker: 'Get a reminder 30 minutes before each shift, and one to clock out.',
  coordinator: 'See sick calls, late clock-ins and incidents as they come in while Rosella is open.',
};
