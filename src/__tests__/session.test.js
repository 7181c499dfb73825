import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildToken } from '../../dev/inMemoryServer/tokens';
import { buildParticipant } from '../../jest/builders/participants';
import { buildShift } from '../../jest/builders/shifts';
import { WORKER } from '../../jest/fixtures';
import { enterText, pressRadio, selectOption } from '../../jest/formActions';
import {
  flushUpdates,
  getTab,
  openTab,
  pressButton,
  renderCoordinatorApp,
  renderWorkerApp,
} from '../../jest/renderApp';

function listRequestPaths({ server }) {
  return server.requests.map(({ path }) => path);
}

function listRevokedTokens({ server }) {
  return server.requests.filter(({ path }) => path === '/auth/sign-out').map(({ token }) => token);
}

function updateWorker({ server }, fields) {
  Object.assign(
    server.getRecords('users').find(({ id }) => id === WORKER.id),
    fields,
  );
}

async function listCachedQueryKeys({ services }) {
  const keys = await services.storage.getAllKeys();
  return keys.filter((key) => key.startsWith('queries/'));
}

async function signOut() {
  await openTab('More');
  await pressButton('Sign out');
  const dialog = within(screen.getByLabelText('Sign out?'));
  await flushUpdates(() => fireEvent.press(dialog.getByRole('button', { name: 'Sign out' })));
}

describe('Session', () => {
  test('survives a cold start with no network', async () => {
    const app = await renderWorkerApp();
    await app.setOffline(true);

    await app.restart();

    expect(getTab('Home')).toBeSelected();
  });

  test('is not restored from a token that outlived a reinstall', async () => {
    await renderWorkerApp({ arrange: ({ services }) => services.storage.removeItem('account') });

    expect(screen.getByText('Welcome to Rosella')).toBeOnTheScreen();
  });

  test('starts signed out when secure storage cannot be read', async () => {
    await renderWorkerApp({
      arrange: ({ services }) =>
        jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Keystore failure')),
    });

    expect(screen.getByText('Welcome to Rosella')).toBeOnTheScreen();
  });

  test('keeps a token that is under a day old', async () => {
    const app = await renderWorkerApp({ now: '2027-03-08 08:00' });

    await app.setTime('2027-03-09 07:59');

    expect(listRequestPaths(app)).not.toContain('/auth/refresh');
  });

  test('renews a token that is over a day old', async () => {
    const app = await renderWorkerApp({ now: '2027-03-08 08:00' });

    await app.setTime('2027-03-09 08:01');

    expect(listRequestPaths(app)).toContain('/auth/refresh');
  });

  test('shows the coordinator tabs after a change of role', async () => {
    const app = await renderWorkerApp();
    updateWorker(app, { role: 'coordinator' });

    await app.setTime('2027-03-08 08:05');

    expect(getTab('Roster')).toBeSelected();
  });

  test('ends with an explanation when the user is deactivated', async () => {
    const app = await renderWorkerApp();
    updateWorker(app, { active: false });

    await app.setTime('2027-03-08 08:05');

    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  });

  test('erases cached data when the user is deactivated', async () => {
    const app = await renderWorkerApp({ shifts: [buildShift()] });
    expect(await listCachedQueryKeys(app)).not.toEqual([]);
    updateWorker(app, { active: false });

    await app.setTime('2027-03-08 08:05');

    expect(await listCachedQueryKeys(app)).toEqual([]);
  });

  test("erases a participant's cached data when the worker's only shift with them is reassigned", async () => {
    const participant = buildParticipant();
    const app = await renderWorkerApp({ shifts: [buildShift()], participants: [participant] });
    const participantKey = expect.stringContaining(participant.id);
    expect(await listCachedQueryKeys(app)).toContainEqual(participantKey);
    app.server.getRecords('shifts')[0].workerId = null;

    await app.restart();

    expect(await listCachedQueryKeys(app)).not.toContainEqual(participantKey);
  });
});

test('a clock-in that is waiting for its position is sent when the phone is locked', async () => {
  const app = await renderWorkerApp({ now: '2027-03-08 08:55', shifts: [buildShift()] });
  app.services.location.setPosition(new Promise(() => {}));
  await pressButton('Clock in');

  await app.sendToBackground();

  expect(app.server.getRecords('clockEvents')).toMatchObject([{ kind: 'in', lat: null }]);
});

describe('Sign out', () => {
  test('ends the session on the server once', async () => {
    const app = await renderWorkerApp();

    await signOut();
    await app.restart();

    expect(listRevokedTokens(app)).toEqual([buildToken(WORKER.id)]);
  });

  test('made offline holds after a restart', async () => {
    const app = await renderWorkerApp();
    await app.setOffline(true);
    await signOut();

    await app.restart();

    expect(screen.getByText('Welcome to Rosella')).toBeOnTheScreen();
  });

  test('made offline ends the session on the server after a restart and reconnection', async () => {
    const app = await renderWorkerApp();
    await app.setOffline(true);
    await signOut();
    await app.restart();

    await app.setOffline(false);

    expect(listRevokedTokens(app)).toEqual([buildToken(WORKER.id)]);
  });

  test('names the items that are unsent', async () => {
    const app = await renderWorkerApp({
      now: '2027-03-08 08:55',
      shifts: [buildShift({ start: '2027-03-08 09:00' })],
    });
    await app.setOffline(true);
    await pressButton('Clock in');
    await openTab('More');

    await pressButton('Sign out');

    expect(screen.getByText('Not sent yet: 1 clock-in')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('keeps the chosen appearance after a restart', async () => {
    const app = await renderWorkerApp({ route: { name: 'More' } });
    await pressRadio('Dark');

    await app.restart();
    await openTab('More');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('shows a saved time zone', async () => {
    await renderCoordinatorApp({ route: { name: 'Settings' } });
    await pressButton('Organisation');
    await selectOption('Time zone', 'Perth');

    await pressButton('Save organisation');

    expect(screen.getByText('Perth time zone')).toBeOnTheScreen();
  });

  test('keeps the edited name after a failed save', async () => {
    const app = await renderCoordinatorApp({ route: { name: 'OrganisationEditor' } });
    app.server.refuse('PATCH /organisation', { status: 503, code: 'service_unavailable' });
    await enterText('Organisation name', 'Wattle Care');
    await pressButton('Save organisation');
    app.server.stopRefusing();

    await pressButton('Retry');

    expect(app.server.getRecords('organisations')[0].name).toBe('Wattle Care');
  });
});
