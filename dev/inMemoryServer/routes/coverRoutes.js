import { buildPage } from '../responses';

function listShiftsByStatus(status, getRecords) {
  return getRecords('shifts')
    .filter((shift) => shift.status === status)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

function buildCoverShift(shift, getRecords) {
  const isForShift = ({ shiftId }) => shiftId === shift.id;
  const offers = getRecords('offers').filter(isForShift);
  return {
    ...shift,
    unavailability: getRecords('unavailabilities').find(isForShift) ?? null,
    pendingOfferCount: offers.filter(({ status }) => status === 'pending').length,
    declinedOfferCount: offers.filter(({ status }) => status === 'declined').length,
  };
}

/** The `candidates` collection holds each worker's figures, reasons and warnings, for every shift. */
export const coverRoutes = [
  {
    method: 'GET',
    path: '/eligibility',
    handle({ query, getRecords, findRecord }) {
      const { reasons = [], warnings = [] } =
        getRecords('candidates').find(({ id }) => id === query.workerId) ?? {};
      return { workerName: findRecord('users', query.workerId).name, reasons, warnings };
    },
  },
  {
    method: 'POST',
    path: '/shifts/:shiftId/unavailable',
    status: 201,
    handle({ params: { shiftId }, body, now, createId, getRecords, findRecord }) {
      const shift = findRecord('shifts', shiftId);
      const unavailability = {
        ...body,
        id: createId(),
        shiftId,
        workerName: shift.workerName,
        isTimeOff: false,
        createdAt: now.toISOString(),
      };
      getRecords('unavailabilities').unshift(unavailability);
      Object.assign(shift, {
        status: 'needs_cover',
        workerId: null,
        workerName: null,
        version: shift.version + 1,
      });
      return unavailability;
    },
  },
  {
    method: 'GET',
    path: '/cover',
    handle({ getRecords }) {
      const shifts = ['needs_cover', 'unfilled'].flatMap((status) => listShiftsByStatus(status, getRecords));
      return { ...buildPage(shifts.map((shift) => buildCoverShift(shift, getRecords))), isTruncated: false };
    },
  },
  {
    method: 'GET',
    path: '/cover/count',
    handle: ({ getRecords }) => ({ count: listShiftsByStatus('needs_cover', getRecords).length }),
  },
  {
    method: 'GET',
    path: '/shifts/:shiftId/cover',
    handle: ({ params, getRecords, findRecord }) =>
      buildCoverShift(findRecord('shifts', params.shiftId), getRecords),
  },
  {
    method: 'GET',
    path: '/shifts/:shiftId/candidates',
    handle({ params, getRecords }) {
      const offers = getRecords('offers').filter(({ shiftId }) => shiftId === params.shiftId);
      return buildPage(
        getRecords('candidates').map((candidate) => {
          const offerStatus = offers.find(({ workerId }) => workerId === candidate.id)?.status ?? null;
          return {
            ...candidate,
            offerStatus,
            isOfferable: candidate.isOfferable && offerStatus !== 'pending',
          };
        }),
      );
    },
  },
];
