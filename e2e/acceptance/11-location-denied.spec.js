import { expect, openTab, test } from '../support/fixtures';
import { getExactButton } from '../support/workerPages';

test('Acceptance check 11: Location denied', async ({ organisation, openApp, clock }) => {
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant();
  await organisation.addShift({ participant, worker, start: '2027-03-08 09:00' });
  await clock.setTime('2027-03-08 08:58');
  const workerPage = await openApp(worker, { permissions: [] });
  await expect(workerPage.getByText('Location is off for Rosella. You can still clock in.')).toBeVisible();

  await getExactButton(workerPage, 'Clock in').click();

  await expect(workerPage.getByText('Clocked in 08:58', { exact: true })).toBeVisible();
  const coordinatorPage = await openApp(organisation.coordinator);
  await openTab(coordinatorPage, 'Timesheets');
  await expect(coordinatorPage.getByRole('button', { name: /^Mia Rossi.*No location/ })).toBeVisible();
});
