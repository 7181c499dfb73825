export const shiftErrorMessages = {
  invalid_shift_times: 'The end must be after the start.',
  shift_too_long: 'A shift can last up to 24 h.',
  invalid_until_date: 'Choose an Until date within 12 months that includes one of the chosen days.',
  series_date_changed: 'Only one shift at a time can move to another date.',
  participant_inactive: 'That participant has been deactivated. Reactivate them in People first.',
  invalid_transition: ({ status }) =>
    ({
      in_progress: 'This shift has already started.',
      completed: 'This shift has already finished.',
      missed: 'This shift has already finished.',
      cancelled: 'This shift has been cancelled.',
    })[status] ?? 'This shift’s worker has changed since you opened it.',
};
