import { expect, openTab, test } from '../support/fixtures';
import { pickTime, selectOption } from '../support/formActions';
import { buildUniqueEmail } from '../support/organisation';
import { openParticipantList } from '../support/peoplePages';
import { createOrganisationOnScreen, signInOnScreen } from '../support/signIn';
import { exportCsvLines } from '../support/timesheets';
import { getExactButton } from '../support/workerPages';

test('an empty organisation reaches an approved timesheet CSV through the screens alone', async ({
  server,
  openApp,
  clock,
}) => {
  const workerEmail = buildUniqueEmail();
  const page = await openApp();

  await test.step('the coordinator creates an organisation', async () => {
    await createOrganisationOnScreen(page, { server, email: buildUniqueEmail() });
  });

  await test.step('the coordinator adds a participant', async () => {
    await openParticipantList(page);
    await getExactButton(page, 'Add your first participant').click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Oliver Tran');
    await page.getByRole('textbox', { name: 'Address' }).fill('14 Banksia St, Marrickville');
    await getExactButton(page, 'Save participant').click();
  });

  await test.step('the coordinator invites a worker', async () => {
    await page.getByRole('radio', { name: 'Workers' }).click();
    await getExactButton(page, 'Invite your first worker').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Mia Rossi');
    await page.getByRole('textbox', { name: 'Email' }).fill(workerEmail);
    await page.getByRole('switch', { name: 'Activate now' }).click();
    await getExactButton(page, 'Send invite').click();
  });

  await test.step('the coordinator rosters a shift', async () => {
    await openTab(page, 'Roster');
    await getExactButton(page, 'Create shift').click();
    await selectOption(page, 'Participant', 'Oliver Tran');
    await selectOption(page, 'Worker', 'Mia Rossi');
    await pickTime(page, 'Start', '09:00');
    await pickTime(page, 'End', '13:00');
    await getExactButton(page, 'Save shift').click();
    await expect(page.getByRole('button', { name: '09:00 to 13:00 with Oliver Tran' })).toBeVisible();
  });

  await test.step('the worker signs in, clocks in and clocks out', async () => {
    await clock.setTime('2027-03-08 08:58');
    const geolocation = { latitude: -33.9111, longitude: 151.1549 };
    const workerPage = await openApp(undefined, { permissions: ['geolocation'], geolocation });
    await signInOnScreen(workerPage, { server, email: workerEmail });
    await getExactButton(workerPage, 'Clock in').click();
    await expect(workerPage.getByText('Clocked in 08:58', { exact: true })).toBeVisible();
    await clock.setTime('2027-03-08 13:03');
    await getExactButton(workerPage, 'Clock out').click();
    await expect(page.getByRole('button', { name: 'with Oliver Tran, completed' })).toBeVisible();
  });

  await test.step('the coordinator approves the hours', async () => {
    await openTab(page, 'Timesheets');
    await page.getByRole('checkbox', { name: /^Approve.*Mia Rossi/ }).click();
    await expect(page.getByRole('checkbox', { name: /^Approve.*Mia Rossi/ })).toBeChecked();
  });

  const [, ...rows] = await exportCsvLines(page, 'Timesheet');
  expect(rows).toEqual([
    'Mia Rossi,Oliver Tran,2027-03-08,240,245,,2027-03-08 08:58,2027-03-08 13:03,,Yes,No',
  ]);
});
