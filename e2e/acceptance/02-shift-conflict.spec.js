import { expect, test } from '../support/fixtures';
import { pickTime, selectOption } from '../support/formActions';

test('Acceptance check 2: Shift conflict', async ({ organisation, openApp }) => {
  const worker = await organisation.addWorker({ name: 'Mia Rossi' });
  const participant = await organisation.addParticipant({ name: 'Oliver Tran' });
  await organisation.addParticipant({ name: 'Grace Okafor' });
  await organisation.addShift({ participant, worker, start: '2027-03-08 09:00', end: '2027-03-08 13:00' });
  const page = await openApp(organisation.coordinator);

  await page.getByRole('button', { name: 'Create shift' }).click();
  await selectOption(page, 'Participant', 'Grace Okafor');
  await pickTime(page, 'Start', '12:00');
  await pickTime(page, 'End', '15:00');
  await selectOption(page, 'Worker', 'Mia Rossi');

  await expect(page.getByRole('alert')).toContainText('Mia already has a shift');
  await expect(page.getByRole('alert')).toContainText('Oliver Tran, Mon 09:00 – 13:00');
  await expect(page.getByRole('button', { name: 'Save shift' })).toBeDisabled();
});
