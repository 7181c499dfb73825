import { SHIFT_STATUS_DISPLAY } from '../constants/labels/shiftStatus';
import {
  APPROVED_DISPLAY,
  ENTRY_FIELD_DISPLAY,
  FLAG_DISPLAY,
  SECTION_TITLES,
  UNAPPROVED_DISPLAY,
} from '../constants/labels/timesheets';
import { formatDate, formatDuration } from './dateTimeFormat';
import { formatKilometres } from './timesheetFormat';

/** A shift has two entries when two workers worked it. */
export function getEntryKey({ shiftId, workerId }) {
  return `${shiftId}:${workerId}`;
}

export function canApproveEntry(entry) {
  return entry.clockedMinutes !== null && !entry.hasOverlap;
}

/** Returns the Tag props of everything that sets `entry` apart from an ordinary shift. */
export function listEntryTags(entry) {
  return [
    entry.missed && SHIFT_STATUS_DISPLAY.missed,
    ...Object.entries(ENTRY_FIELD_DISPLAY).map(([name, display]) => entry[name] && display),
    ...entry.flags.map((flag) => FLAG_DISPLAY[flag]),
    entry.kilometres && { label: formatKilometres(entry.kilometres), icon: 'car-outline', tone: 'info' },
  ].filter(Boolean);
}

/** Returns the Tag props of `entry`'s approval state. */
export function getApprovalTag(entry) {
  if (entry.missed) {
    return SHIFT_STATUS_DISPLAY.missed;
  }
  if (entry.clockedInAt && !entry.clockedOutAt) {
    return entry.flags.includes('no clock-out')
      ? FLAG_DISPLAY['no clock-out']
      : SHIFT_STATUS_DISPLAY.in_progress;
  }
  return entry.approved ? APPROVED_DISPLAY : UNAPPROVED_DISPLAY;
}

/** Returns "Monday 8 March with Oliver Tran: 4 h 30 min clocked, 4 h rostered, Variance" for a screen reader. */
export function describeEntry(entry, tags) {
  const facts = [
    entry.clockedMinutes === null ? 'no hours clocked' : `${formatDuration(entry.clockedMinutes)} clocked`,
    `${formatDuration(entry.rosteredMinutes)} rostered`,
    ...tags.map((tag) => tag.label),
  ];
  return `${formatDate(entry.date, 'long')} with ${entry.participantName}: ${facts.join(', ')}`;
}

function buildSection(entries, state) {
  const rows = entries
    .filter((entry) => entry.state === state)
    .map((entry) => ({ id: getEntryKey(entry), type: 'entry', entry }));
  return rows.length > 0 ? [{ id: state, type: 'title', title: SECTION_TITLES[state] }, ...rows] : [];
}

/** Builds a coordinator's list. Cancellations follow the first section, since the others can be very long. */
export function buildTimesheetRows(entries, totals) {
  const [firstSection, ...otherSections] = Object.keys(SECTION_TITLES).map((state) =>
    buildSection(entries, state),
  );
  const cancellationRows = totals?.cancellationCount ? [{ id: 'cancellations', type: 'cancellations' }] : [];
  return [firstSection, cancellationRows, ...otherSections].flat();
}
