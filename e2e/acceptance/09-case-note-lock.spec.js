import { expect, test } from '../support/fixtures';

test('Acceptance check 9: Case note lock', async ({ organisation, openApp, clock }) => {
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant({ name: 'Oliver Tran' });
  await organisation.addShift({ participant, worker, start: '2027-03-08 09:00', end: '2027-03-08 13:00' });
  const page = await openApp(worker);
  await page.getByRole('button', { name: 'Next shift: Oliver Tran' }).click();
  await page.getByRole('button', { name: 'Add case note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Chose two library books.');
  const upload = page.waitForResponse((response) => response.status() === 201);
  await page.getByRole('button', { name: 'Save note' }).click();
  await upload;

  await clock.setTime('2027-03-09 09:00');
  await page.getByRole('button', { name: 'Chose two library books.' }).click();

  await expect(page.getByText('Read-only')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
});
