/** Turns the API's ineligibility reasons and award warnings into the user's words. */
import { getLocalDate } from './dateTime';
import { formatDate, formatDateRange, formatDuration, formatTimeRange } from './dateTimeFormat';
import { getFirstName } from './names';

const REASON_TEXT = {
  shift_conflict: {
    label: 'Has a shift',
    ownTitle: 'You already have a shift',
    formatTitle: (name) => `${name} already has a shift`,
    formatDetail({ participantName, start, end }, timeZone) {
      const weekday = formatDate(getLocalDate(start, timeZone), 'weekday');
      return `${participantName}, ${weekday} ${formatTimeRange(start, end, timeZone)}`;
    },
  },
  time_off: {
    label: 'Time off',
    ownTitle: 'You have time off',
    formatTitle: (name) => `${name} has time off`,
    formatDetail: ({ fromDate, toDate }) => formatDateRange(fromDate, toDate),
  },
  screening_expired: {
    label: 'Screening expiry',
    ownTitle: 'Your worker screening expires before this shift',
    formatTitle: (name) => `${name}’s worker screening expires before this shift`,
    formatDetail: ({ expiryDate }) => formatDate(expiryDate, 'dayMonthYear'),
  },
  worker_inactive: {
    label: 'Not active',
    ownTitle: 'Your account isn’t active',
    formatTitle: (name) => `${name} isn’t an active worker`,
    formatDetail: () => null,
  },
};

const WARNING_FORMATTERS = {
  short_period: (duration, limit) => ({
    label: `Under ${limit} of work`,
    detail: `A work period of ${duration}`,
  }),
  daily_hours: (duration, limit) => ({ label: `Over ${limit} that day`, detail: `${duration} in one day` }),
  weekly_hours: (duration, limit) => ({ label: `Goes over ${limit}`, detail: `${duration} in one week` }),
  daily_span: (duration, limit) => ({
    label: `Day spans over ${limit}`,
    detail: `${duration} from first start to last finish`,
  }),
  short_rest: (duration, limit) => ({
    label: `Under ${limit} of rest`,
    detail: `${duration} between working days`,
  }),
};

function appendDetail(text, detail) {
  return detail ? `${text}: ${detail}` : text;
}

/** Returns a notice's text for a coordinator: "Mia already has a shift" and "Oliver Tran, Sat 09:00 – 13:00". */
export function describeIneligibility(reason, workerName, timeZone) {
  const { formatTitle, formatDetail } = REASON_TEXT[reason.code];
  return { title: formatTitle(getFirstName(workerName)), message: formatDetail(reason, timeZone) };
}

/** Returns a notice's text for the ineligible worker. */
export function describeOwnIneligibility(reason, timeZone) {
  const { ownTitle, formatDetail } = REASON_TEXT[reason.code];
  return { title: ownTitle, message: formatDetail(reason, timeZone) };
}

/** Returns one line for a row that already names the worker: "Time off: 8 – 14 March". */
export function formatIneligibility(reason, timeZone) {
  const { label, formatDetail } = REASON_TEXT[reason.code];
  return appendDetail(label, formatDetail(reason, timeZone));
}

/** Returns the sentence for a refused save, whose details are a reason with `workerName`. */
export function formatIneligibilityError(details, timeZone) {
  const { title, message } = describeIneligibility(details, details.workerName, timeZone);
  return `${appendDetail(title, message)}.`;
}

/** Returns a short `label`, such as "Goes over 38 h", and the measured `detail`. */
export function describeAwardWarning({ code, minutes, limitMinutes }) {
  return WARNING_FORMATTERS[code](formatDuration(minutes), formatDuration(limitMinutes));
}
