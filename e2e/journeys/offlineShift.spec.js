import { expect, openTab, test } from '../support/fixtures';
import { getExactButton, openFeaturedShift } from '../support/workerPages';

const NOTE_BODY = 'Swam four laps without a break.';

function isStored(page, text) {
  return page.evaluate((value) => Object.values(localStorage).some((item) => item.includes(value)), text);
}

/** Restarts the app without letting it reach the API. A browser needs the network to load the app's files. */
async function restartOffline(page, apiUrl) {
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.reload();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

test('a whole shift offline, with a note and a restart, is paid by the times of the taps', async ({
  organisation,
  openApp,
  clock,
  server,
}) => {
  const { api } = organisation.coordinator;
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant({ supportSummary: 'Uses a picture board.' });
  const shift = await organisation.addShift({
    participant,
    worker,
    start: '2027-03-08 09:00',
    end: '2027-03-08 13:00',
  });
  const page = await openApp(worker, {
    permissions: ['geolocation'],
    geolocation: { latitude: -33.91, longitude: 151.155 },
  });
  await expect.poll(() => isStored(page, 'Uses a picture board.')).toBe(true);
  await page.context().setOffline(true);

  await test.step('clock in and write a note', async () => {
    await clock.setTime('2027-03-08 08:58');
    await getExactButton(page, 'Clock in').click();
    await getExactButton(page, 'Add case note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_BODY);
    await getExactButton(page, 'Save note').click();
    await expect(page.getByText('2 items are saved on this phone.')).toBeVisible();
  });

  await test.step('restart, read the shift and clock out', async () => {
    await restartOffline(page, server.url);
    await expect(page.getByText('Clocked in 08:58 · waiting to send')).toBeVisible();
    await openFeaturedShift(page);
    await expect(page.getByText('Uses a picture board.')).toBeVisible();
    await expect(page.getByRole('button', { name: NOTE_BODY })).toContainText(/waiting to send/i);
    await clock.setTime('2027-03-08 13:03');
    await getExactButton(page, 'Clock out').click();
    await getExactButton(page, 'Back').click();
    await expect(page.getByRole('button', { name: 'Clocked out 13:03 · waiting to send' })).toBeVisible();
  });

  await test.step('reconnect after the server has marked the shift missed', async () => {
    await clock.setTime('2027-03-08 15:00');
    await server.runPeriodicTasks();
    expect(await api.get(`/shifts/${shift.id}`)).toMatchObject({ status: 'missed' });
    await openTab(page, 'More');
    await page.getByRole('button', { name: /^Unsent items/ }).click();
    await expect(page.getByText('Waiting to send', { exact: true })).toHaveCount(3);
    await page.context().setOffline(false);
    await expect(page.getByText('Waiting to send', { exact: true })).toHaveCount(0);
  });

  expect((await api.get('/timesheets?from=2027-03-08&to=2027-03-08')).items).toMatchObject([
    { clockedMinutes: 245, flags: ['offline time'] },
  ]);
  expect((await api.get(`/case-notes?participantId=${participant.id}`)).items).toMatchObject([
    { shiftId: shift.id, body: NOTE_BODY },
  ]);
});
