import { CommonActions, StackActions } from '@react-navigation/native';

// A push keeps an open form for another record intact, where navigate would replace its params.
const pushScreen = (name, paramName) => (refId) => StackActions.push(name, { [paramName]: refId });

const selectTab = (name, paramName) => (refId) =>
  CommonActions.navigate(
    'Tabs',
    { screen: name, params: paramName && { [paramName]: refId } },
    { pop: true },
  );

const openShiftEditor = pushScreen('ShiftEditor', 'shiftId');
const openShiftDetail = pushScreen('ShiftDetail', 'shiftId');
const openTimesheetEntry = pushScreen('TimesheetEntry', 'shiftId');
const openIncident = pushScreen('IncidentDetail', 'incidentId');
const openUser = pushScreen('UserEditor', 'userId');
const openTimeOff = pushScreen('TimeOff', 'workerId');
const openCoverBoard = selectTab('Cover', 'shiftId');

const ACTION_CREATORS = {
  coordinator: {
    cover_needed: openCoverBoard,
    cover_declined: openCoverBoard,
    shift_uncovered: openCoverBoard,
    cover_filled: openShiftEditor,
    late_clock_in: openShiftEditor,
    shift_missed: openShiftEditor,
    series_ending: openShiftEditor,
    clock_event_review: openTimesheetEntry,
    correction_requested: openTimesheetEntry,
    incident_submitted: openIncident,
    incident_status_changed: openIncident,
    incident_update_added: openIncident,
    incident_deadline: openIncident,
    activation_requested: openUser,
    screening_expiring: openUser,
    time_off_recorded: openTimeOff,
  },
  worker: {
    shift_assigned: openShiftDetail,
    shift_changed: openShiftDetail,
    shift_reminder: openShiftDetail,
    clock_out_overdue: openShiftDetail,
    cover_offer: selectTab('Offers'),
    timesheet_corrected: openTimesheetEntry,
    correction_declined: openTimesheetEntry,
    incident_status_changed: openIncident,
    // The alert's text holds the expiry date, which no worker screen shows.
    screening_expiring: selectTab('Alerts'),
    time_off_recorded: openTimeOff,
  },
};

/**
 * Returns the navigation action that opens the record of `alert`, or undefined when `role` has no screen
 * for its kind. The opened screen reports a record that is no longer available.
 */
export function createAlertAction({ kind, refId }, role) {
  return ACTION_CREATORS[role][kind]?.(refId);
}
