import { getLocalDate } from '../../../src/utils/dateTime';
import { buildPage } from '../responses';

function listAffectedShifts({ workerId, from, to }, { organisation, getRecords }) {
  return getRecords('shifts').filter((shift) => {
    const startDate = getLocalDate(shift.start, organisation.timeZone);
    return (
      shift.workerId === workerId && shift.status === 'scheduled' && from <= startDate && startDate <= to
    );
  });
}

export const timeOffRoutes = [
  {
    method: 'GET',
    path: '/time-off',
    handle: ({ query, getRecords }) =>
      buildPage(
        getRecords('timeOff').filter(({ workerId }) => !query.workerId || workerId === query.workerId),
      ),
  },
  {
    method: 'GET',
    path: '/time-off/preview',
    handle: (context) => ({ shiftCount: listAffectedShifts(context.query, context).length }),
  },
  {
    method: 'POST',
    path: '/time-off',
    status: 201,
    handle(context) {
      const { body, now, createId, getRecords, findRecord } = context;
      const workerName = findRecord('users', body.workerId).name;
      const timeOff = { ...body, id: createId(), workerName, createdAt: now.toISOString() };
      const shifts = listAffectedShifts(body, context);
      getRecords('timeOff').push(timeOff);
      for (const shift of shifts) {
        Object.assign(shift, { status: 'needs_cover', workerId: null, workerName: null });
      }
      return { ...timeOff, shiftCount: shifts.length };
    },
  },
  {
    method: 'DELETE',
    path: '/time-off/:timeOffId',
    status: 204,
    handle({ params, getRecords, findRecord }) {
      const records = getRecords('timeOff');
      records.splice(records.indexOf(findRecord('timeOff', params.timeOffId)), 1);
    },
  },
];
