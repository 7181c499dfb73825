import { ORGANISATION, toInstant } from '../fixtures';

/** Builds a worker whose id and email derive from `name`. */
export function buildUser({ name = 'Noah Patel', status = 'active', ...fields } = {}) {
  const slug = name.toLowerCase().replace(/\W+/g, '-');
  return {
    id: `user-${slug}`,
    authId: `auth-${slug}`,
    orgId: ORGANISATION.id,
    role: 'worker',
    name,
    email: `${slug}@example.org`,
    phone: null,
    active: status === 'active',
    status,
    invitedAt: toInstant('2027-03-01 09:00'),
    activationRequestedAt: null,
    payrollId: null,
    screeningExpiryDate: null,
    ...fields,
  };
}
