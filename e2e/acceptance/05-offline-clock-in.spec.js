import { expect, test } from '../support/fixtures';
import { getExactButton } from '../support/workerPages';

test('Acceptance check 5: Offline clock-in', async ({ organisation, openApp, clock }) => {
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant();
  const shift = await organisation.addShift({ participant, worker, start: '2027-03-08 09:00' });
  const page = await openApp(worker);
  await expect(page.getByText('Oliver Tran')).toBeVisible();
  await page.context().setOffline(true);
  await clock.setTime('2027-03-08 08:58');

  await getExactButton(page, 'Clock in').click();
  await expect(page.getByText('Your clock-in is saved on this phone.')).toBeVisible();
  await expect(page.getByText('Clocked in 08:58 · waiting to send')).toBeVisible();

  await clock.setTime('2027-03-08 09:30');
  await page.context().setOffline(false);

  await expect(page.getByText('Clocked in 08:58', { exact: true })).toBeVisible();
  expect(await organisation.coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({
    status: 'in_progress',
    clockedInAt: expect.stringMatching(/^2027-03-07T21:58/),
  });
});
