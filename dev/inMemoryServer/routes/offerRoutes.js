import { getFirstName } from '../../../src/utils/names';
import { buildPage } from '../responses';
import { assignShiftFields } from '../shiftRecords';

/** Returns a pending offer of `shift` with the fields that its worker receives. */
export function createOfferRecord(shift, fields) {
  return {
    shiftId: shift.id,
    start: shift.start,
    end: shift.end,
    status: 'pending',
    outcome: 'open',
    respondedAt: null,
    participantFirstName: getFirstName(shift.participantName),
    suburb: null,
    weekMinutes: 0,
    reasons: [],
    ...fields,
  };
}

export const offerRoutes = [
  {
    method: 'POST',
    path: '/shifts/:shiftId/offers',
    status: 201,
    handle({ params, now, createId, getRecords, findRecord }) {
      const shift = findRecord('shifts', params.shiftId);
      const offers = getRecords('candidates')
        .filter(({ isOfferable }) => isOfferable)
        .map(({ id }) =>
          createOfferRecord(shift, { id: createId(), workerId: id, sentAt: now.toISOString() }),
        );
      getRecords('offers').unshift(...offers);
      return buildPage(offers);
    },
  },
  {
    method: 'GET',
    path: '/offers',
    handle: ({ user, getRecords }) =>
      buildPage(getRecords('offers').filter(({ workerId }) => workerId === user.id)),
  },
  {
    method: 'POST',
    path: '/offers/:offerId/accept',
    handle({ params, now, findRecord }) {
      const offer = findRecord('offers', params.offerId);
      Object.assign(offer, { status: 'accepted', outcome: 'assigned', respondedAt: now.toISOString() });
      return assignShiftFields(findRecord('shifts', offer.shiftId), { workerId: offer.workerId }, findRecord);
    },
  },
  {
    method: 'POST',
    path: '/offers/:offerId/decline',
    handle({ params, now, findRecord }) {
      const offer = findRecord('offers', params.offerId);
      return Object.assign(offer, {
        status: 'declined',
        outcome: 'declined',
        respondedAt: now.toISOString(),
      });
    },
  },
];
