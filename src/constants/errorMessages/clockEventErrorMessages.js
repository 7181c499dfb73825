/** Each code is also the `reviewReason` of a queued clock event that did not fit its shift. */
export const clockEventErrorMessages = {
  shift_cancelled: 'The shift was cancelled.',
  shift_deleted: 'The shift was taken off the roster.',
  shift_reassigned: 'The shift is no longer yours.',
  shift_corrected: 'Your coordinator has already set the times for the shift.',
  outside_clock_in_window: 'Clock-in wasn’t open at that time.',
  outside_clock_out_window: 'Clock-out had closed by that time.',
  already_clocked_in: 'You had already clocked in to the shift.',
  already_clocked_out: 'You had already clocked out of the shift.',
  not_clocked_in: 'The shift has no clock-in.',
  clock_out_before_clock_in: 'That time is earlier than your clock-in.',
};
