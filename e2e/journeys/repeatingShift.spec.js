import { expect, test } from '../support/fixtures';
import { pickDate, pressButton, selectOption } from '../support/formActions';

test('a weekly shift is created, reassigned from a date, extended and cancelled', async ({
  organisation,
  openApp,
}) => {
  const mia = await organisation.addWorker({ name: 'Mia Rossi' });
  await organisation.addWorker({ name: 'Noah Patel' });
  const oliver = await organisation.addParticipant({ name: 'Oliver Tran' });
  const grace = await organisation.addParticipant({ name: 'Grace Okafor' });
  await organisation.addShift({
    participant: grace,
    worker: mia,
    start: '2027-03-15 12:00',
    end: '2027-03-15 15:00',
  });
  const page = await openApp(organisation.coordinator);

  await test.step('create it, leaving the clashing week unfilled', async () => {
    await pressButton(page, 'Create shift');
    await selectOption(page, 'Participant', 'Oliver Tran');
    await selectOption(page, 'Worker', 'Mia Rossi');
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await pickDate(page, 'Until', '2027-04-05');
    await expect(page.getByText('5 shifts will be created')).toBeVisible();
    await expect(page.getByText('Mon 15 March')).toBeVisible();
    await pressButton(page, 'Save shift');
    await expect(page.getByText('5 shifts created · 1 unfilled')).toBeVisible();
  });

  await test.step('reassign it from 22 March', async () => {
    await pickDate(page, '8 – 14 March', '2027-03-22');
    await pressButton(page, 'Mia Rossi, Monday 22 March: 09:00');
    await selectOption(page, 'Worker', 'Noah Patel');
    await pressButton(page, 'Save shift');
    await pressButton(page, 'This and following');
    await expect(page.getByText('3 shifts saved')).toBeVisible();
  });

  await test.step('extend it from the first week after daylight saving ends', async () => {
    await pickDate(page, '22 – 28 March', '2027-04-05');
    await pressButton(page, 'Noah Patel, Monday 5 April: 09:00 to 13:00');
    await pressButton(page, 'Extend');
    await pickDate(page, 'Until', '2027-04-12');
    await pressButton(page, 'Add shifts');
    await expect(page.getByText('Until 12 April 2027')).toBeVisible();
  });

  await test.step('cancel it from 5 April', async () => {
    await pressButton(page, 'Cancel shift');
    await page.getByRole('radio', { name: 'Participant' }).click();
    await page.getByRole('radio', { name: 'This and following' }).click();
    await pressButton(page, 'Cancel shifts');
    await expect(page.getByText('2 shifts cancelled')).toBeVisible();
  });

  const { items } = await organisation.coordinator.api.get(
    `/shifts?from=2027-03-08&to=2027-04-30&participantId=${oliver.id}`,
  );
  expect(items.map(({ workerName, status }) => [workerName, status])).toEqual([
    ['Mia Rossi', 'scheduled'],
    [null, 'unfilled'],
    ['Noah Patel', 'scheduled'],
    ['Noah Patel', 'scheduled'],
    ['Noah Patel', 'cancelled'],
    ['Noah Patel', 'cancelled'],
  ]);
});
