import { buildPage } from '../responses';
import {
  assignApproval,
  assignTimes,
  buildTotals,
  filterEntries,
  findEntry,
  listVisibleEntries,
} from '../timesheetRecords';

function findShiftEntry(context, shiftId = context.params.shiftId) {
  const workerId = context.body?.workerId;
  return findEntry(
    context,
    (entry) => entry.shiftId === shiftId && (!workerId || entry.workerId === workerId),
  );
}

function correctEntry(entry, { clockIn, clockOut, reason }) {
  return Object.assign(assignTimes(entry, clockIn, clockOut), { corrected: true, correctionReason: reason });
}

function answerRequest(context, answer) {
  const entry = findEntry(
    context,
    ({ correctionRequest }) => correctionRequest?.id === context.params.requestId,
  );
  return Object.assign(entry, {
    correctionRequested: false,
    correctionRequest: { ...entry.correctionRequest, ...answer },
  });
}

function reviewEvents(entry, { clockEventIds }) {
  const events = entry.clockEvents.filter(({ id }) => clockEventIds.includes(id));
  events.forEach((event) => Object.assign(event, { isAwaitingReview: false }));
  entry.needsReview = entry.clockEvents.some((event) => event.isAwaitingReview);
  return events;
}

function buildExportRoute(path) {
  return {
    method: 'GET',
    path,
    handle: ({ query }) => `Route,From,To\r\n${path},${query.from},${query.to}\r\n`,
  };
}

export const timesheetRoutes = [
  ...['/timesheets/export', '/timesheets/payroll-export', '/timesheets/supports-export'].map(
    buildExportRoute,
  ),
  {
    method: 'GET',
    path: '/timesheets',
    handle(context) {
      const entries = filterEntries(context, context.query);
      return {
        ...buildPage(entries),
        totals: buildTotals(entries, context.getRecords('cancellations')),
        unflaggedDigest: entries.map((entry) => entry.version).join(),
      };
    },
  },
  {
    method: 'GET',
    path: '/timesheets/cancellations',
    handle: ({ getRecords }) => buildPage(getRecords('cancellations')),
  },
  {
    method: 'GET',
    path: '/timesheets/:shiftId/entries',
    handle(context) {
      const { shiftId } = findShiftEntry(context);
      return buildPage(listVisibleEntries(context).filter((entry) => entry.shiftId === shiftId));
    },
  },
  {
    method: 'GET',
    path: '/shifts/:shiftId/history',
    handle: ({ params, getRecords }) =>
      buildPage(getRecords('historyEvents').filter((event) => event.shiftId === params.shiftId)),
  },
  {
    method: 'POST',
    path: '/timesheets/approvals',
    handle(context) {
      const { shiftIds, approved } = context.body;
      const entries = shiftIds.map((shiftId) => findShiftEntry(context, shiftId));
      return assignApproval(entries, approved ? context.createId() : null);
    },
  },
  {
    method: 'POST',
    path: '/timesheets/approvals/unflagged',
    handle(context) {
      const entries = filterEntries(context, context.body).filter(({ state }) => state === 'unflagged');
      return assignApproval(entries, context.createId());
    },
  },
  {
    method: 'POST',
    path: '/timesheets/approvals/:approvalId/undo',
    handle(context) {
      const entries = listVisibleEntries(context).filter(
        ({ approvalId }) => approvalId === context.params.approvalId,
      );
      return assignApproval(entries, null);
    },
  },
  {
    method: 'POST',
    path: '/timesheets/:shiftId/corrections',
    status: 201,
    handle: (context) => correctEntry(findShiftEntry(context), context.body),
  },
  {
    method: 'POST',
    path: '/timesheets/:shiftId/correction-requests',
    status: 201,
    handle: (context) =>
      Object.assign(findShiftEntry(context), {
        correctionRequested: true,
        correctionRequest: {
          ...context.body,
          id: context.createId(),
          status: 'pending',
          declineReason: null,
        },
      }),
  },
  {
    method: 'POST',
    path: '/correction-requests/:requestId/accept',
    handle(context) {
      const entry = answerRequest(context, { status: 'accepted' });
      return correctEntry(entry, entry.correctionRequest);
    },
  },
  {
    method: 'POST',
    path: '/correction-requests/:requestId/decline',
    handle: (context) => answerRequest(context, { status: 'declined', declineReason: context.body.reason }),
  },
  {
    method: 'POST',
    path: '/timesheets/:shiftId/clock-events/accept',
    handle(context) {
      const entry = findShiftEntry(context);
      const events = reviewEvents(entry, context.body);
      const findTime = (kind) => events.find((event) => event.kind === kind)?.effectiveTime;
      return assignTimes(entry, findTime('in') ?? entry.clockedInAt, findTime('out') ?? entry.clockedOutAt);
    },
  },
  {
    method: 'POST',
    path: '/timesheets/:shiftId/clock-events/dismiss',
    handle(context) {
      const entry = findShiftEntry(context);
      reviewEvents(entry, context.body);
      return entry;
    },
  },
  {
    method: 'PUT',
    path: '/timesheets/:shiftId/kilometres',
    handle: (context) =>
      Object.assign(findShiftEntry(context), { kilometres: context.body.kilometres || null }),
  },
  {
    method: 'PUT',
    path: '/timesheets/:shiftId/location',
    handle(context) {
      const entry = findShiftEntry(context);
      const event = entry.clockEvents.find(({ id }) => id === context.body.clockEventId);
      event.distanceMetres = 0;
      for (const record of [entry, event]) {
        record.flags = record.flags.filter((flag) => flag !== 'off-site');
      }
      return entry;
    },
  },
];
