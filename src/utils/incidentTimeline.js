import { INCIDENT_STATUS_DISPLAY, INFORMED_PARTY_LABELS } from '../constants/labels/incidents';
import { formatDateTime, formatTimestamp } from './dateTimeFormat';
import { formatAssessment } from './incidentText';

function describeUpdate({ body, informedParties }) {
  if (informedParties.length === 0) {
    return { icon: 'message-text-outline', title: 'Update', body };
  }
  const names = informedParties.map((party) => INFORMED_PARTY_LABELS[party].toLowerCase());
  return { icon: 'account-voice', tone: 'info', title: `Told ${names.join(', ')}`, body };
}

function describeCommissionRecord(name, sentAt, timeZone) {
  if (!sentAt) {
    return { icon: 'undo', title: `${name} marked as not sent` };
  }
  return {
    icon: 'bank-check',
    tone: 'success',
    title: `${name} recorded`,
    body: `Recorded as sent to the NDIS Commission on ${formatDateTime(sentAt, timeZone)}.`,
  };
}

const DESCRIBERS_BY_KIND = {
  reported: () => ({ icon: 'shield-alert-outline', tone: 'info', title: 'Reported' }),
  update_added: describeUpdate,
  assessed: (event) => ({ icon: 'scale-balance', title: formatAssessment(event) }),
  aware_time_changed: ({ awareAt }, timeZone) => ({
    icon: 'clock-edit-outline',
    title: `Became aware on ${formatDateTime(awareAt, timeZone)}`,
  }),
  notification_recorded: ({ notifiedAt }, timeZone) =>
    describeCommissionRecord('Notification', notifiedAt, timeZone),
  form_recorded: ({ fiveDayFormSubmittedAt }, timeZone) =>
    describeCommissionRecord('5-day form', fiveDayFormSubmittedAt, timeZone),
  reference_changed: ({ commissionReference }) => ({
    icon: 'pound',
    title: `Commission reference ${commissionReference ?? 'removed'}`,
  }),
  status_changed({ status, outcome }) {
    const { label, icon, tone } = INCIDENT_STATUS_DISPLAY[status];
    return { icon, tone, title: label, body: outcome };
  },
};

/** Converts an incident's `timeline` to the items of a Timeline. */
export function buildTimelineItems(timeline, now, timeZone) {
  return timeline.map((event) => ({
    id: event.id,
    caption: `${event.actorName} · ${formatTimestamp(event.createdAt, now, timeZone)}`,
    ...DESCRIBERS_BY_KIND[event.kind](event, timeZone),
  }));
}
