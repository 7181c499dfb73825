import { expect, openTab, test } from '../support/fixtures';

test('a deactivated worker is signed out without touching the app', async ({ organisation, openApp }) => {
  const worker = await organisation.addWorker();
  const page = await openApp(worker);
  await expect(page.getByText('No shifts rostered yet')).toBeVisible();

  await organisation.coordinator.api.post(`/users/${worker.id}/deactivate`);

  await expect(page.getByText('Welcome to Rosella')).toBeVisible();
});

test('an alert written while the socket is down appears when it reconnects', async ({
  organisation,
  openApp,
}) => {
  const worker = await organisation.addWorker();
  let isSocketDown = true;
  const page = await openApp(worker, {
    prepareContext: (context) =>
      context.routeWebSocket(/socket\.io/, (socket) =>
        isSocketDown ? socket.close() : socket.connectToServer(),
      ),
  });
  await openTab(page, 'Alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();

  await organisation.addShift({ worker, participant: await organisation.addParticipant() });
  isSocketDown = false;

  await expect(page.getByRole('button', { name: 'Unread, New shift' })).toBeVisible();
});
