import { matchesSearch } from './text';

const USER_SECTIONS = {
  Pending: ({ status }) => status === 'pending',
  Active: ({ active, role }) => active && role === 'worker',
  Coordinators: ({ active, role }) => active && role === 'coordinator',
  Deactivated: ({ status }) => status === 'deactivated',
};

const PARTICIPANT_SECTIONS = {
  Active: ({ active }) => active,
  Deactivated: ({ active }) => !active,
};

/** Returns `{ id, title, count }` for each section with members, followed by `{ id, person }` for each. */
function buildSectionRows(people, sections) {
  return Object.entries(sections).flatMap(([title, isMember]) => {
    const rows = people.filter(isMember).map((person) => ({ id: person.id, person }));
    return rows.length > 0 ? [{ id: title, title, count: rows.length }, ...rows] : [];
  });
}

export function buildUserRows(users, searchText) {
  const matchingUsers = users.filter(({ name, email, phone, payrollId }) =>
    matchesSearch([name, email, phone?.replace(/\D/g, ''), payrollId].join(' '), searchText),
  );
  return buildSectionRows(matchingUsers, USER_SECTIONS);
}

export function buildParticipantRows(participants, searchText) {
  const matchingParticipants = participants.filter(({ name, address, suburb, ndisNumber }) =>
    matchesSearch([name, address, suburb, ndisNumber].join(' '), searchText),
  );
  return buildSectionRows(matchingParticipants, PARTICIPANT_SECTIONS);
}

export function isPendingWorker({ role, status }) {
  return role === 'worker' && status === 'pending';
}

/** Returns a key of USER_STATUS_DISPLAY, which splits `pending` into its three stages. */
export function getUserDisplayStatus({ status, invitedAt, activationRequestedAt }) {
  if (status !== 'pending') {
    return status;
  }
  if (activationRequestedAt) {
    return 'activation_requested';
  }
  return invitedAt ? 'invited' : 'not_invited';
}
