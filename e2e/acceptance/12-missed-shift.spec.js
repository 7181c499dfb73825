import { expect, test } from '../support/fixtures';

test('Acceptance check 12: Missed shift', async ({ organisation, openApp, clock, server }) => {
  const worker = await organisation.addWorker({ name: 'Mia Rossi' });
  const participant = await organisation.addParticipant({ name: 'Oliver Tran' });
  await organisation.addShift({ participant, worker, start: '2027-03-08 09:00', end: '2027-03-08 13:00' });
  await clock.setTime('2027-03-08 12:58');
  const coordinatorPage = await openApp(organisation.coordinator);
  const workerPage = await openApp(worker);
  const rosterCell = coordinatorPage.getByRole('button', { name: 'Mia Rossi, Monday 8 March' });
  await workerPage.getByRole('button', { name: 'Oliver Tran' }).first().click();
  await expect(rosterCell).toHaveAccessibleName(/scheduled$/);

  await clock.setTime('2027-03-08 13:01');
  await server.runPeriodicTasks();

  await expect(rosterCell).toHaveAccessibleName(/missed$/);
  await expect(workerPage.getByText('Missed', { exact: true })).toBeVisible();
  await coordinatorPage.getByRole('button', { name: /^Alerts/ }).click();
  await expect(coordinatorPage.getByRole('button', { name: 'Unread, Missed shift' })).toContainText(
    'Mia Rossi',
  );
});
