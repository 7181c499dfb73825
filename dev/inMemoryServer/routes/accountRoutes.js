import { buildToken } from '../tokens';

function buildSession(user, { findRecord }) {
  return { token: buildToken(user.id), user, organisation: findRecord('organisations', user.orgId) };
}

function verifyCode(context) {
  const { email, orgId } = context.body;
  const users = context.getRecords('users');
  return buildSession(
    users.find((user) => user.email === email && (!orgId || user.orgId === orgId)),
    context,
  );
}

function createOrganisation(context) {
  const { body, now, createId, getRecords } = context;
  const organisation = {
    id: createId(),
    name: body.name,
    timeZone: body.timeZone,
    state: null,
    createdAt: now.toISOString(),
  };
  const user = {
    id: createId(),
    authId: createId(),
    orgId: organisation.id,
    role: 'coordinator',
    name: body.coordinatorName,
    email: body.email,
    phone: null,
    active: true,
    status: 'active',
    invitedAt: null,
    activationRequestedAt: null,
    payrollId: null,
    screeningExpiryDate: null,
  };
  getRecords('organisations').push(organisation);
  getRecords('users').push(user);
  return buildSession(user, context);
}

export const accountRoutes = [
  { method: 'GET', path: '/health', isPublic: true, handle: () => ({ status: 'ok' }) },
  { method: 'GET', path: '/health/background', isPublic: true, handle: () => ({ status: 'ok' }) },
  { method: 'POST', path: '/auth/request-code', isPublic: true, status: 204, handle: () => undefined },
  { method: 'POST', path: '/auth/verify', isPublic: true, handle: verifyCode },
  { method: 'POST', path: '/auth/refresh', handle: (context) => buildSession(context.user, context) },
  { method: 'POST', path: '/auth/sign-out', status: 204, handle: () => undefined },
  { method: 'POST', path: '/organisations', isPublic: true, status: 201, handle: createOrganisation },
  { method: 'GET', path: '/me', handle: ({ user, organisation }) => ({ user, organisation }) },
  {
    method: 'PATCH',
    path: '/organisation',
    handle: ({ organisation, body }) => Object.assign(organisation, body),
  },
];
