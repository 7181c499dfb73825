import { expect, openTab, test } from '../support/fixtures';
import { selectOption } from '../support/formActions';

test('Acceptance check 3: Shift assigned alert', async ({ organisation, openApp }) => {
  const worker = await organisation.addWorker({ name: 'Mia Rossi' });
  const shift = await organisation.addShift({ participant: await organisation.addParticipant() });
  const coordinatorPage = await openApp(organisation.coordinator);
  const workerPage = await openApp(worker);
  await openTab(workerPage, 'Alerts');
  await expect(workerPage.getByText('No alerts yet')).toBeVisible();

  await coordinatorPage.getByRole('button', { name: /^No worker, Monday 8 March: .*unfilled$/ }).click();
  await selectOption(coordinatorPage, 'Worker', 'Mia Rossi');
  await coordinatorPage.getByRole('button', { name: 'Save shift' }).click();

  await expect(
    coordinatorPage.getByRole('button', { name: /^Mia Rossi, Monday 8 March: .*scheduled$/ }),
  ).toBeVisible();
  await expect(workerPage.getByRole('button', { name: 'Unread, New shift' })).toContainText(
    'Mon 8 March, 09:00 – 13:00',
  );
  await expect
    .poll(() => workerPage.evaluate(() => window.rosellaServices.pushGateway.sentAlerts))
    .toMatchObject([{ userId: worker.id, alert: { kind: 'shift_assigned', refId: shift.id } }]);
});
