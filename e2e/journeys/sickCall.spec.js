import { expect, openTab, test } from '../support/fixtures';

test('a sick call is covered with the alert, Offer to available and Accept', async ({
  organisation,
  openApp,
}) => {
  const sickWorker = await organisation.addWorker({ name: 'Tom Walsh' });
  const freeWorker = await organisation.addWorker({ name: 'Noah Patel' });
  const shift = await organisation.addShift({
    participant: await organisation.addParticipant(),
    worker: sickWorker,
  });
  const coordinatorPage = await openApp(organisation.coordinator);
  const workerPage = await openApp(freeWorker);
  await coordinatorPage.getByRole('button', { name: 'Alerts' }).click();
  await openTab(workerPage, 'Offers');
  await sickWorker.api.post(`/shifts/${shift.id}/unavailable`, { reason: 'illness' });

  await coordinatorPage.getByRole('button', { name: 'Unread, Cover needed' }).click();
  await coordinatorPage.getByRole('button', { name: 'Offer to available (1)' }).click();
  await workerPage.getByRole('button', { name: 'Accept' }).click();

  await expect(coordinatorPage.getByText('Covered by Noah Patel')).toBeVisible();
  await expect(workerPage.getByText('This shift is yours.')).toBeVisible();
});
