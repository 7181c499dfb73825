import { formatTimestamp } from './dateTimeFormat';
import { formatClockTimes, formatKilometres } from './timesheetFormat';

const FIELD_LABELS = {
  participantId: 'participant',
  address: 'address',
  lat: 'location',
  notes: 'notes',
};
const ROSTER_EDIT_ACTIONS = ['edit', 'assign', 'unassign'];

/** Maps a history event's action to its Timeline props. */
const DISPLAY_BUILDERS = {
  create: () => ({ icon: 'calendar-plus', title: 'Created' }),
  edit: () => ({ icon: 'pencil-outline', title: 'Changed' }),
  assign: ({ workerName, previousWorkerName }) => ({
    icon: 'account-arrow-right-outline',
    title: previousWorkerName
      ? `Reassigned from ${previousWorkerName} to ${workerName}`
      : `Assigned to ${workerName}`,
  }),
  unassign: ({ previousWorkerName }) => ({
    icon: 'account-minus-outline',
    title: `${previousWorkerName} removed`,
  }),
  report_unavailable: ({ previousWorkerName }) => ({
    icon: 'account-alert',
    tone: 'danger',
    title: `${previousWorkerName} can’t attend`,
  }),
  cancel: ({ cancellationRequestedBy }) => ({
    icon: 'cancel',
    title: `Cancelled at the ${cancellationRequestedBy}’s request`,
  }),
  delete: () => ({ icon: 'delete-outline', title: 'Deleted' }),
  miss: () => ({ icon: 'close-circle', tone: 'danger', title: 'Marked as missed' }),
  clock_in: () => ({ icon: 'login', tone: 'info', title: 'Clocked in' }),
  clock_out: () => ({ icon: 'logout', tone: 'info', title: 'Clocked out' }),
  correct_times: () => ({ icon: 'clock-edit-outline', tone: 'warning', title: 'Hours corrected' }),
  request_correction: () => ({
    icon: 'message-question-outline',
    tone: 'warning',
    title: 'Correction requested',
  }),
  decline_correction: () => ({ icon: 'close', title: 'Correction declined' }),
  accept_clock_events: () => ({ icon: 'clock-check-outline', title: 'Clock time accepted' }),
  dismiss_clock_events: () => ({ icon: 'clock-remove-outline', title: 'Clock time dismissed' }),
  set_kilometres: ({ kilometres }) => ({
    icon: 'car-outline',
    title: kilometres ? `Kilometres set to ${formatKilometres(kilometres)}` : 'Kilometres removed',
  }),
  adopt_location: () => ({ icon: 'map-marker-check-outline', title: 'Address’s location set' }),
  approve: () => ({ icon: 'check', tone: 'success', title: 'Hours approved' }),
  withdraw_approval: () => ({ icon: 'undo', title: 'Approval removed' }),
};

function describeRosterEdit({ changedFields, start, end }, now, timeZone) {
  const timeTexts = [
    start && `start ${formatTimestamp(start, now, timeZone)}`,
    end && `end ${formatTimestamp(end, now, timeZone)}`,
  ];
  const changeTexts = [...timeTexts, ...changedFields.map((name) => FIELD_LABELS[name])].filter(Boolean);
  return changeTexts.length > 0 ? `New ${changeTexts.join(', ')}` : '';
}

function describeHours({ start, end, reason }, timeZone) {
  const timesText = start && formatClockTimes(start, end, timeZone);
  return [timesText, reason && `“${reason}”`].filter(Boolean).join('\n');
}

function isEntryEvent({ action, workerName }) {
  return Boolean(workerName) && !ROSTER_EDIT_ACTIONS.includes(action);
}

/** Converts history events to Timeline items. Changes to hours name their worker when the shift has two. */
export function buildHistoryItems(events, now, timeZone) {
  const hasSeveralWorkers = new Set(events.filter(isEntryEvent).map((event) => event.workerName)).size > 1;

  return events.map((event) => {
    const { title, ...display } = (DISPLAY_BUILDERS[event.action] ?? DISPLAY_BUILDERS.edit)(event);
    return {
      ...display,
      id: event.id,
      title: hasSeveralWorkers && isEntryEvent(event) ? `${title} (${event.workerName})` : title,
      caption: `${event.actorName ?? 'Rosella'} · ${formatTimestamp(event.createdAt, now, timeZone)}`,
      body: ROSTER_EDIT_ACTIONS.includes(event.action)
        ? describeRosterEdit(event, now, timeZone)
        : describeHours(event, timeZone),
    };
  });
}
