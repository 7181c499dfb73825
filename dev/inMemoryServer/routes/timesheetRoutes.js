import { buildPage } from '../responses';

export const timesheetRoutes = [
  {
    method: 'GET',
    path: '/shifts/:shiftId/history',
    handle: ({ params, getRecords }) =>
      buildPage(getRecords('historyEvents').filter((event) => event.shiftId === params.shiftId)),
  },
];
