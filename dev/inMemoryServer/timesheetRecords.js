import { getMinutesBetween } from '../../src/utils/dateTime';
import { Refusal } from './responses';

/** Returns the stored entries that the request's user may see. */
export function listVisibleEntries({ user, getRecords }) {
  return getRecords('timesheetEntries').filter(
    ({ workerId }) => user.role === 'coordinator' || workerId === user.id,
  );
}

export function filterEntries(context, { from, to, workerId }) {
  return listVisibleEntries(context).filter(
    (entry) => from <= entry.date && entry.date <= to && (!workerId || entry.workerId === workerId),
  );
}

export function findEntry(context, predicate) {
  const entry = listVisibleEntries(context).find(predicate);
  if (!entry) {
    throw new Refusal({ status: 404, code: 'not_found' });
  }
  return entry;
}

export function assignTimes(entry, clockedInAt, clockedOutAt) {
  return Object.assign(entry, {
    clockedInAt,
    clockedOutAt,
    clockedMinutes: clockedOutAt && getMinutesBetween(clockedInAt, clockedOutAt),
    missed: false,
    hasOverlap: false,
    version: entry.version + 1,
  });
}

/** A null `approvalId` withdraws the approval. */
export function assignApproval(entries, approvalId) {
  const approved = approvalId !== null;
  for (const entry of entries) {
    const unapprovedState = entry.flags.length > 0 ? 'needs_attention' : 'unflagged';
    Object.assign(entry, { approved, approvalId, state: approved ? 'approved' : unapprovedState });
  }
  return { approvalId, entryCount: entries.length };
}

function sumField(records, name) {
  return records.reduce((total, record) => total + (record[name] ?? 0), 0);
}

/** An entry's minutes count under its stored `dayType`. Splitting them is the real server's rule. */
export function buildTotals(entries, cancellations) {
  const filterBy = (name, value) => entries.filter((entry) => entry[name] === value);
  const sumDayType = (dayType) => sumField(filterBy('dayType', dayType), 'clockedMinutes');
  return {
    rowCount: entries.length,
    rosteredMinutes: sumField(entries, 'rosteredMinutes'),
    clockedMinutes: sumField(entries, 'clockedMinutes'),
    approvedMinutes: sumField(filterBy('approved', true), 'clockedMinutes'),
    kilometres: sumField(entries, 'kilometres'),
    needsAttentionCount: filterBy('state', 'needs_attention').length,
    unflaggedCount: filterBy('state', 'unflagged').length,
    approvedCount: filterBy('approved', true).length,
    cancellationCount: cancellations.length,
    cancellationMinutes: sumField(cancellations, 'rosteredMinutes'),
    minutesByDayType: {
      weekday: sumDayType('weekday'),
      saturday: sumDayType('saturday'),
      sunday: sumDayType('sunday'),
      publicHoliday: sumDayType('publicHoliday'),
    },
  };
}
