import { buildPage } from '../responses';

function createRemovalRoute(action, isRemoved) {
  return {
    method: 'POST',
    path: `/public-holidays/${action}`,
    status: 204,
    handle({ body, getRecords }) {
      getRecords('publicHolidays').find(({ date }) => date === body.date).isRemoved = isRemoved;
    },
  };
}

export const publicHolidayRoutes = [
  {
    method: 'GET',
    path: '/public-holidays',
    handle: ({ query, getRecords }) =>
      buildPage(getRecords('publicHolidays').filter(({ date }) => date.startsWith(query.year))),
  },
  {
    method: 'POST',
    path: '/public-holidays',
    status: 201,
    handle({ body, getRecords }) {
      const holiday = { ...body, isAdded: true, isRemoved: false };
      getRecords('publicHolidays').push(holiday);
      return holiday;
    },
  },
  createRemovalRoute('remove', true),
  createRemovalRoute('restore', false),
];
