import { fireEvent, screen } from '@testing-library/react-native';

import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { buildUser } from '../../../../jest/builders/users';
import { COORDINATOR, WORKER } from '../../../../jest/fixtures';
import { enterText, pressCheckbox, pressRadio } from '../../../../jest/formActions';
import { flushUpdates, pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const PARTICIPANT_ID = buildParticipant().id;

function renderPeople(options) {
  return renderCoordinatorApp({ route: { name: 'People' }, ...options });
}

function renderUserEditor(userId, options) {
  return renderCoordinatorApp({ route: { name: 'UserEditor', params: { userId } }, ...options });
}

function renderParticipantEditor(fields, options) {
  return renderCoordinatorApp({
    route: { name: 'ParticipantEditor', params: { participantId: PARTICIPANT_ID } },
    participants: [buildParticipant(fields)],
    ...options,
  });
}

async function fillInvite() {
  await enterText('Name', 'Tom Walsh');
  await enterText('Email', 'tom@example.org ');
}

describe('People list', () => {
  test('shows only the workers that match the search', async () => {
    await renderPeople({ users: [buildUser({ name: 'Zoë Lee' })] });

    await enterText('Search workers', 'zoe');

    expect(screen.getByText('Zoë Lee')).toBeOnTheScreen();
    expect(screen.queryByText(WORKER.name)).toBeNull();
  });

  test('marks a worker whose screening expired yesterday', async () => {
    await renderPeople({ users: [buildUser({ screeningExpiryDate: '2027-03-07' })] });

    expect(screen.getByText('Screening expired')).toBeOnTheScreen();
  });

  test('offers to add the first participant', async () => {
    await renderPeople();

    await pressRadio('Participants');

    expect(screen.getByRole('button', { name: 'Add your first participant' })).toBeOnTheScreen();
  });

  test('invites and activates only the selected pending workers', async () => {
    const users = ['Ben Tuala', 'Tom Walsh'].map((name) =>
      buildUser({ name, status: 'pending', invitedAt: null }),
    );
    const app = await renderPeople({ users });
    await pressButton(/Invite and activate/);
    await pressCheckbox(/Tom Walsh/);

    await pressButton('Invite 1 worker');

    expect(app.server.getRecords('users').slice(-2)).toMatchObject([
      { status: 'active' },
      { status: 'pending' },
    ]);
  });
});

describe('User editor', () => {
  test('lists an invited worker as pending', async () => {
    await renderPeople();
    await pressButton('Invite worker');
    await fillInvite();

    await pressButton('Send invite');

    expect(screen.getByRole('button', { name: /Tom Walsh/ })).toHaveTextContent(/Invited/);
  });

  test('activates an invited worker when Activate now is on', async () => {
    const app = await renderUserEditor();
    await fillInvite();
    await flushUpdates(() => fireEvent(screen.getByLabelText('Activate now'), 'valueChange', true));

    await pressButton('Send invite');

    expect(app.server.getRecords('users').at(-1)).toMatchObject({ email: 'tom@example.org', active: true });
  });

  test('marks an incomplete email address', async () => {
    await renderUserEditor();
    await enterText('Email', 'tom@example');

    await pressButton('Send invite');

    expect(screen.getByText('Enter a complete email address.')).toBeOnTheScreen();
  });

  test('keeps the form when the email address is taken', async () => {
    const app = await renderUserEditor();
    app.server.refuse('POST /users', { code: 'email_taken', details: { name: 'Thomas Walsh' } });
    await fillInvite();

    await pressButton('Send invite');

    expect(screen.getByText('Thomas Walsh already has that email address.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom Walsh');
  });

  test('clears a payroll ID', async () => {
    const user = buildUser({ payrollId: 'E102' });
    const app = await renderUserEditor(user.id, { users: [user] });
    await enterText('Payroll ID', '');

    await pressButton('Save changes');

    expect(app.server.getRecords('users').at(-1)).toEqual({ ...buildUser(), payrollId: null });
  });

  test('resends an invite', async () => {
    await renderUserEditor(buildUser().id, { users: [buildUser({ status: 'pending' })] });

    await pressButton('Resend invite');

    expect(screen.getByText('Invited today 08:00')).toBeOnTheScreen();
  });

  test('keeps unsaved edits while activating a pending worker', async () => {
    await renderUserEditor(buildUser().id, { users: [buildUser({ status: 'pending' })] });
    await enterText('Payroll ID', 'E102');

    await pressButton('Activate');

    expect(screen.getByText('Noah Patel can now sign in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Payroll ID')).toHaveDisplayValue('E102');
  });

  test('states how many shifts a deactivation leaves unfilled', async () => {
    await renderUserEditor(WORKER.id, { shifts: [buildShift()] });

    await pressButton('Deactivate');

    expect(screen.getByText(/^1 upcoming shift will become unfilled\./)).toBeOnTheScreen();
  });

  test('offers Reactivate after a deactivation', async () => {
    await renderUserEditor(WORKER.id);
    await pressButton('Deactivate');

    await pressButton('Deactivate');

    expect(screen.getByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  });

  test('explains why the last coordinator cannot be deactivated', async () => {
    const app = await renderUserEditor(COORDINATOR.id);
    app.server.refuse('POST /users/:id/deactivate', { code: 'last_coordinator' });
    await pressButton('Deactivate');

    await pressButton('Deactivate');

    expect(screen.getByText(/needs an active coordinator/)).toBeOnTheScreen();
  });
});

describe('Participant editor', () => {
  test('saves a new participant with pasted coordinates', async () => {
    const app = await renderCoordinatorApp({ route: { name: 'ParticipantEditor' } });
    await enterText('Name', 'Grace Okafor');
    await enterText('Coordinates', '33.8688° S, 151.2093° E');
    await enterText('Address', '8 Wattle Ave');

    await pressButton('Save participant');

    expect(app.server.getRecords('participants')).toMatchObject([
      { name: 'Grace Okafor', lat: -33.8688, lng: 151.2093 },
    ]);
  });

  test('marks an NDIS number of eight digits', async () => {
    await renderParticipantEditor();
    await enterText('NDIS number', '430 000 10');

    await pressButton('Save changes');

    expect(screen.getByText('An NDIS number has nine digits.')).toBeOnTheScreen();
  });

  test('clears the saved coordinates when the address changes', async () => {
    await renderParticipantEditor({ lat: -33.9, lng: 151.1 });

    await enterText('Address', '8 Wattle Ave');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
  });

  test('fills the coordinates from the current location', async () => {
    const app = await renderParticipantEditor();
    app.services.location.setPosition({ lat: -33.8688123, lng: 151.2093456, accuracyMetres: 8 });

    await pressButton('Use my current location');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('-33.86881, 151.20935');
  });

  test('links to Settings when location is blocked', async () => {
    const app = await renderParticipantEditor();
    app.services.location.setAccessStatus('blocked');

    await pressButton('Use my current location');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('states how many shifts a deactivation cancels', async () => {
    await renderParticipantEditor({}, { shifts: [buildShift()] });

    await pressButton('Deactivate');

    expect(screen.getByText(/^1 upcoming shift will be cancelled\./)).toBeOnTheScreen();
  });

  test('reactivates a participant', async () => {
    const app = await renderParticipantEditor({ active: false });

    await pressButton('Reactivate');

    expect(app.server.getRecords('participants')).toMatchObject([{ active: true }]);
  });
});
