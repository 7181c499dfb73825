import { buildPage } from '../responses';

const USER_DEFAULTS = {
  phone: null,
  active: false,
  invitedAt: null,
  activationRequestedAt: null,
  payrollId: null,
  screeningExpiryDate: null,
};

const PARTICIPANT_DEFAULTS = {
  supportSummary: '',
  safetyAlerts: '',
  suburb: null,
  lat: null,
  lng: null,
  emergencyContactName: null,
  emergencyContactPhone: null,
  ndisNumber: null,
  active: true,
};

function insertRecord(collection, fields, { organisation, createId, getRecords }) {
  const record = { id: createId(), orgId: organisation.id, ...fields };
  getRecords(collection).push(record);
  return record;
}

/** The routes that users and participants share. `shiftField` is the shift's reference to the record. */
function buildPersonRoutes(collection, shiftField) {
  const findPerson = ({ params, findRecord }) => findRecord(collection, params.id);

  return [
    {
      method: 'GET',
      path: `/${collection}`,
      handle: ({ getRecords }) =>
        buildPage([...getRecords(collection)].sort((first, second) => first.name.localeCompare(second.name))),
    },
    {
      method: 'GET',
      path: `/${collection}/:id`,
      handle(context) {
        const person = findPerson(context);
        const futureShifts = context
          .getRecords('shifts')
          .filter((shift) => shift[shiftField] === person.id && new Date(shift.end) > context.now);
        return { ...person, futureShiftCount: futureShifts.length };
      },
    },
    {
      method: 'PATCH',
      path: `/${collection}/:id`,
      handle: (context) => Object.assign(findPerson(context), context.body),
    },
    {
      method: 'POST',
      path: `/${collection}/:id/activate`,
      handle: (context) => Object.assign(findPerson(context), { active: true, status: 'active' }),
    },
    {
      method: 'POST',
      path: `/${collection}/:id/deactivate`,
      handle: (context) => Object.assign(findPerson(context), { active: false, status: 'deactivated' }),
    },
  ];
}

export const peopleRoutes = [
  ...buildPersonRoutes('users', 'workerId'),
  ...buildPersonRoutes('participants', 'participantId'),
  {
    method: 'POST',
    path: '/users',
    status: 201,
    handle(context) {
      const { body, now, createId } = context;
      const status = body.active ? 'active' : 'pending';
      const fields = { ...USER_DEFAULTS, ...body, status, authId: createId(), invitedAt: now.toISOString() };
      return insertRecord('users', fields, context);
    },
  },
  {
    method: 'POST',
    path: '/users/:id/invite',
    handle: ({ params, now, findRecord }) =>
      Object.assign(findRecord('users', params.id), { invitedAt: now.toISOString() }),
  },
  {
    method: 'POST',
    path: '/users/invitations',
    handle({ body, now, findRecord }) {
      const fields = {
        invitedAt: now.toISOString(),
        ...(body.activate && { active: true, status: 'active' }),
      };
      return buildPage(body.userIds.map((userId) => Object.assign(findRecord('users', userId), fields)));
    },
  },
  {
    method: 'POST',
    path: '/participants',
    status: 201,
    handle: (context) => insertRecord('participants', { ...PARTICIPANT_DEFAULTS, ...context.body }, context),
  },
];
