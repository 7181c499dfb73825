import { expect, openTab, test } from '../support/fixtures';

test('Acceptance check 7: First acceptance wins', async ({ organisation, openApp, server }) => {
  const { coordinator } = organisation;
  const workerA = await organisation.addWorker({ name: 'Tom Walsh' });
  const workerB = await organisation.addWorker({ name: 'Noah Patel' });
  const workerC = await organisation.addWorker({ name: 'Jack Lee' });
  const shift = await organisation.addShift({
    participant: await organisation.addParticipant(),
    worker: workerA,
  });
  await workerA.api.post(`/shifts/${shift.id}/unavailable`, { reason: 'illness' });
  await coordinator.api.post(`/shifts/${shift.id}/offers`);
  const coordinatorPage = await openApp(coordinator);
  const pageB = await openApp(workerB);
  const pageC = await openApp(workerC);
  await openTab(coordinatorPage, 'Cover');
  await openTab(pageB, 'Offers');
  await openTab(pageC, 'Offers');
  await expect(coordinatorPage.getByText('Waiting for 2 workers')).toBeVisible();
  await expect(pageC.getByRole('button', { name: 'Accept' })).toBeVisible();
  // C's refetches stall, as on a slow connection. Otherwise the live update would remove C's Accept button.
  await pageC.route(`${server.url}/offers`, () => {});

  await pageB.getByRole('button', { name: 'Accept' }).click();
  await expect(pageB.getByText('This shift is yours.')).toBeVisible();
  await pageC.getByRole('button', { name: 'Accept' }).click();

  await expect(pageC.getByText('Already covered.')).toBeVisible();
  await expect(coordinatorPage.getByText('No shifts need cover')).toBeVisible();
  expect(await coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({
    status: 'scheduled',
    workerId: workerB.id,
  });
  expect((await workerC.api.get('/offers')).items).toMatchObject([{ status: 'expired' }]);
});
