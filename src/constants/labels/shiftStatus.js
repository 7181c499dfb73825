/** Tag props for each shift status. `not_covered` is shown for a shift that ended with no worker. */
export const SHIFT_STATUS_DISPLAY = {
  scheduled: { label: 'Scheduled', icon: 'calendar-check', tone: 'info' },
  in_progress: { label: 'In progress', icon: 'progress-clock', tone: 'active' },
  completed: { label: 'Completed', icon: 'check-circle', tone: 'success' },
  unfilled: { label: 'Unfilled', icon: 'account-question', tone: 'warning' },
  needs_cover: { label: 'Needs cover', icon: 'account-alert', tone: 'danger' },
  missed: { label: 'Missed', icon: 'close-circle', tone: 'danger', outlined: true },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'neutral' },
  not_covered: { label: 'Not covered', icon: 'account-off', tone: 'warning', outlined: true },
};
