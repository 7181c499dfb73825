import { formatIneligibilityError } from '../utils/eligibilityText';
import { formatClockTimes } from '../utils/timesheetFormat';
import { OFFER_OUTCOME_DISPLAY } from './labels/cover';

function createIneligibilityMessage(code) {
  return (details, { timeZone }) => formatIneligibilityError({ ...details, code }, timeZone);
}

function quoteNames(names) {
  return names.map((name) => `“${name}”`).join(' and ');
}

/** Maps an ApiError's `code` to its text: a string, or a function of `(details, { timeZone })`. */
export const ERROR_MESSAGES = {
  network: 'Can’t reach Rosella. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected_response:
    'Rosella isn’t answering properly. If this Wi-Fi has a sign-in page, open it and try again.',
  invalid_input: 'Some details aren’t right. Check them and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'Your account isn’t allowed to do that.',
  not_found: 'This is no longer available.',
  stale_version: 'Someone else changed this while you had it open. Check it and try again.',
  already_created:
    'An earlier try was saved, without your latest changes. Close this form and edit the saved one.',
  service_unavailable: 'Rosella is having trouble right now. Try again in a moment.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: ({ isDailyLimit }) =>
    isDailyLimit
      ? 'You’ve reached the limit for today. Try again tomorrow.'
      : 'Too many tries. Wait 15 minutes and try again.',

  // Accounts
  invalid_code: 'That code is wrong or has expired. Try again.',
  account_not_linked: 'Waiting for your provider to activate you.',
  organisation_required: 'Choose which provider to sign in to.',
  new_organisations_closed: 'New organisations can’t be created here. Ask your provider for an invite.',

  // People
  email_taken: ({ name }) => `${name} already has that email address.`,
  last_coordinator: 'Your organisation needs an active coordinator. Make someone else a coordinator first.',
  user_deactivated: 'Someone who is deactivated can’t be invited. Reactivate them first.',

  // Shifts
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

  // Cover
  shift_conflict: createIneligibilityMessage('shift_conflict'),
  time_off: createIneligibilityMessage('time_off'),
  screening_expired: createIneligibilityMessage('screening_expired'),
  worker_inactive: createIneligibilityMessage('worker_inactive'),
  already_covered: OFFER_OUTCOME_DISPLAY.already_covered.title,
  offer_closed: OFFER_OUTCOME_DISPLAY.withdrawn.title,
  cover_not_needed: 'This shift no longer needs cover.',
  shift_ended: 'This shift has already ended.',
  worker_changed: 'This shift’s worker has changed. Close this and check the shift.',

  // Clock events. Each code is also the `reviewReason` of a queued event that did not fit its shift.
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

  // Timesheets
  entry_changed: 'These hours changed after you loaded them. Check them and try again.',
  entry_not_finished: 'This shift needs a clock-in and a clock-out first.',
  entry_approved: 'These hours have been approved, so the kilometres can’t be changed.',
  entry_too_long: 'That’s longer than this shift could have been. Check the dates.',
  hours_overlap: ({ participantName, start, end }, { timeZone }) =>
    `These times overlap the hours with ${participantName}: ${formatClockTimes(start, end, timeZone)}.`,
  invalid_clock_times: 'The clock-out must be after the clock-in.',
  time_in_future: 'That time hasn’t happened yet.',
  time_far_from_shift: 'That’s too far from the rostered start. Check the date.',
  no_timesheet: 'This shift hasn’t started yet.',
  correction_request_answered: 'This request has been answered or replaced since you opened it.',
  already_reviewed: 'Someone has already reviewed this clock time.',
  clock_in_missing: 'There’s no clock-in to go with this clock-out. Use “Correct times” to enter both first.',
  clock_event_has_no_position: 'This clock-in has no location.',

  // Case notes
  case_note_locked: 'The time for changing this note has passed. Add a new note instead.',

  // Incidents and public holidays
  invalid_incident_transition: 'This incident has already been reviewed.',
  incident_not_reportable: 'This incident isn’t marked as reportable. Change the assessment first.',
  invalid_image: 'That file isn’t a photo Rosella can read. Use a JPEG, PNG or WebP.',
  image_too_large: 'That photo is too large. The limit is 10 MB and 50 megapixels.',
  too_many_photos: ({ maxPhotoCount }) => `An incident can have up to ${maxPhotoCount} photos.`,
  already_public_holiday: ({ name }) => `That day is already a public holiday: ${name}.`,

  // Imports
  import_file_too_large: ({ maxMegabytes }) =>
    `This file is over ${maxMegabytes} MB. Split it, or save just this sheet as a CSV.`,
  import_workbook_too_large: 'This workbook holds too much data. Save just this sheet as a CSV.',
  import_too_many_rows: ({ maxRowCount }) =>
    `This file has more than ${maxRowCount.toLocaleString('en-AU')} rows. Split it, or delete the empty rows at its end.`,
  import_not_utf8:
    'Rosella can’t read this kind of file. In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)” with no password.',
  import_invalid_quoting: ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark out of place. Fix that row and save the file again.`,
  import_unreadable_workbook:
    'This file is damaged or isn’t an Excel workbook. Save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
  import_ambiguous_sheet: ({ sheetNames }) =>
    `The sheets ${quoteNames(sheetNames)} could each be the one to import. Save the right one as its own file.`,
  import_missing_columns: ({ columns }) =>
    `Rosella couldn’t find the ${quoteNames(columns)} ${columns.length === 1 ? 'column' : 'columns'}. Check the headings against the template.`,
  import_duplicate_column: ({ columns }) =>
    `The columns ${quoteNames(columns)} mean the same thing. Remove or rename one.`,
  import_no_rows: 'This file has headings, but nobody listed under them.',
  import_invalid_rows:
    'Your people have changed since this preview, so nothing was saved. Choose the file again.',
};
