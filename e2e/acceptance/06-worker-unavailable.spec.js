import { expect, openTab, test } from '../support/fixtures';

test('Acceptance check 6: Worker unavailable', async ({ organisation, openApp }) => {
  const { coordinator } = organisation;
  const otherCoordinator = await organisation.addCoordinator();
  const worker = await organisation.addWorker({ name: 'Mia Rossi' });
  const shift = await organisation.addShift({ participant: await organisation.addParticipant(), worker });
  const coordinatorPage = await openApp(coordinator);
  const workerPage = await openApp(worker);
  await openTab(coordinatorPage, 'Cover');
  await expect(coordinatorPage.getByText('No shifts need cover')).toBeVisible();

  await workerPage.getByRole('button', { name: 'Oliver Tran' }).click();
  await workerPage.getByRole('button', { name: 'Can’t attend' }).click();
  await workerPage.getByRole('radio', { name: 'Illness' }).click();
  await workerPage.getByRole('button', { name: 'Tell my coordinators' }).click();

  await expect(coordinatorPage.getByText('Mia Rossi can’t attend · illness')).toBeVisible();
  expect(await coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({
    status: 'needs_cover',
    workerId: null,
  });
  await coordinatorPage.getByRole('button', { name: 'Alerts' }).click();
  await expect(coordinatorPage.getByRole('button', { name: 'Unread, Cover needed' })).toBeVisible();
  expect((await otherCoordinator.api.get('/alerts')).items).toContainEqual(
    expect.objectContaining({ kind: 'cover_needed', refId: shift.id }),
  );
});
