import { getLocalDate } from '../../../src/utils/dateTime';
import { buildPage, Refusal } from '../responses';
import { assignShiftFields, insertShift } from '../shiftRecords';

function isShiftVisible(shift, user) {
  return user.role === 'coordinator' || shift.workerId === user.id;
}

export const shiftRoutes = [
  {
    method: 'GET',
    path: '/shifts',
    handle({ query: { from, to, ...filters }, user, organisation, getRecords }) {
      const shifts = getRecords('shifts').filter((shift) => {
        const startDate = getLocalDate(shift.start, organisation.timeZone);
        const matchesFilters = Object.entries(filters).every(([name, value]) => shift[name] === value);
        return isShiftVisible(shift, user) && startDate >= from && startDate <= to && matchesFilters;
      });
      return buildPage(shifts.sort((first, second) => Date.parse(first.start) - Date.parse(second.start)));
    },
  },
  {
    method: 'POST',
    path: '/shifts',
    status: 201,
    handle: (context) => insertShift(context.body, context),
  },
  {
    method: 'GET',
    path: '/shifts/:shiftId',
    handle({ params, user, findRecord }) {
      const shift = findRecord('shifts', params.shiftId);
      if (!isShiftVisible(shift, user)) {
        throw new Refusal({ status: 404, code: 'not_found' });
      }
      return shift;
    },
  },
  {
    method: 'PATCH',
    path: '/shifts/:shiftId',
    handle({ params, body, findRecord }) {
      const shift = findRecord('shifts', params.shiftId);
      return assignShiftFields(shift, { ...body, version: shift.version + 1 }, findRecord);
    },
  },
  {
    method: 'DELETE',
    path: '/shifts/:shiftId',
    status: 204,
    handle({ params, getRecords, findRecord }) {
      const shifts = getRecords('shifts');
      shifts.splice(shifts.indexOf(findRecord('shifts', params.shiftId)), 1);
    },
  },
  {
    method: 'POST',
    path: '/shifts/:shiftId/cancel',
    handle({ params, body, now, findRecord }) {
      const shift = findRecord('shifts', params.shiftId);
      return Object.assign(shift, {
        status: 'cancelled',
        cancelledAt: now.toISOString(),
        cancellationRequestedBy: body.requestedBy ?? 'provider',
        version: shift.version + 1,
      });
    },
  },
];
