import { expect, openTab, test } from '../support/fixtures';

test('a deactivated worker is signed out without touching the app', async ({ organisation, openApp }) => {
  const worker = await organisation.addWorker();
  const page = await openApp(worker);
  await expect(page.getByText('No shifts rostered yet')).toBeVisible();

  await organisation.coordinator.api.post(`/users/${worker.id}/deactivate`);

  await expect(page.getByText('Welcome to Rosella')).toBeVisible();
});

test('an alert whose event was lost appears after the socket reconnects', async ({
  organisation,
  openApp,
}) => {
  const worker = await organisation.addWorker();
  const connections = [];
  const page = await openApp(worker, {
    prepareContext: (context) =>
      context.routeWebSocket(/socket\.io/, (pageSocket) =>
        connections.push({ pageSocket, serverSocket: pageSocket.connectToServer() }),
      ),
  });
  const participant = await organisation.addParticipant();
  const alerts = page.getByRole('button', { name: 'Unread, New shift' });
  await openTab(page, 'Alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await organisation.addShift({ worker, participant });
  await expect(alerts).toHaveCount(1);

  // The connection fails on the server's next message, which the app therefore never receives.
  const [{ pageSocket, serverSocket }] = connections;
  serverSocket.onMessage(() => pageSocket.close());
  await organisation.addShift({ worker, participant, start: '2027-03-09 09:00', end: '2027-03-09 13:00' });

  await expect(alerts).toHaveCount(2);
});
