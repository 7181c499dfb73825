import { expect, test } from '../support/fixtures';
import { getExactButton, openFeaturedShift } from '../support/workerPages';

test('Acceptance check 4: Clock-in window', async ({ organisation, openApp, clock }) => {
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant();
  await organisation.addShift({ participant, worker, start: '2027-03-08 09:00' });
  await clock.setTime('2027-03-08 08:30');
  const page = await openApp(worker);

  await openFeaturedShift(page);
  await expect(page.getByRole('heading', { name: 'Support summary' })).toBeVisible();
  await expect(getExactButton(page, 'Clock in opens at 08:45')).toBeDisabled();

  await clock.setTime('2027-03-08 08:46');
  await expect(getExactButton(page, 'Clock in')).toBeEnabled();
});
