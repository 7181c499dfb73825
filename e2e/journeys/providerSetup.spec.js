import { expect, openTab, test } from '../support/fixtures';
import { pickDate, pressButton, selectOption } from '../support/formActions';
import { chooseCsvFile } from '../support/importActions';

function listNames(firstNames, lastNames) {
  return firstNames.flatMap((firstName) => lastNames.map((lastName) => ({ firstName, lastName })));
}

const WORKER_LINES = [
  'Staff list',
  '',
  'First name;Surname;Email address;Mobile;Screening expiry',
  ...listNames(
    ['Aisha', 'Ben', 'Chloe', 'Daniel', 'Emma', 'Jack', 'Mia', 'Noah'],
    ['Khan', 'Lee', 'Patel', 'Rossi', 'Walsh'],
  ).map(
    ({ firstName, lastName }) =>
      `${firstName};${lastName};${firstName}.${lastName}@example.org;491570156;31/03/2029`,
  ),
];

const PARTICIPANT_LINES = [
  'Client name,Address,NDIS no.',
  ...listNames(
    ['Amelia', 'Archie', 'Ethan', 'Grace', 'Isla', 'Leo', 'Oliver', 'Poppy', 'Ruby', 'Samir', 'Zara'],
    ['Chen', 'Evans', 'Okafor', 'Singh', 'Tran'],
  ).map(
    ({ firstName, lastName }, index) =>
      `${firstName} ${lastName},"${index + 1} Wattle Ave, Ashfield",${430000100 + index}`,
  ),
];

test('a provider imports its people, rosters a series, changes it and covers a week of time off', async ({
  organisation,
  openApp,
}) => {
  test.slow();
  const page = await openApp(organisation.coordinator);
  const pressRadio = (name) => page.getByRole('radio', { name }).click();

  await test.step('import, invite and activate 40 workers', async () => {
    await openTab(page, 'People');
    await pressButton(page, 'Import workers');
    await chooseCsvFile(page, 'staff.csv', WORKER_LINES);
    await pressButton(page, 'Import 40 workers');
    await pressButton(page, 'Invite and activate');
    await pressButton(page, 'Invite 40 workers');
    await expect(page.getByText('40 workers invited and activated')).toBeVisible();
  });

  await test.step('import 55 participants', async () => {
    await pressRadio('Participants');
    await pressButton(page, 'Import participants');
    await chooseCsvFile(page, 'clients.csv', PARTICIPANT_LINES);
    await pressButton(page, 'Import 55 participants');
    await expect(page.getByText('55 participants added')).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('create a weekly series', async () => {
    await openTab(page, 'Roster');
    await page.getByRole('button', { name: 'Create shift' }).first().click();
    await selectOption(page, 'Participant', 'Amelia Chen');
    await selectOption(page, 'Worker', 'Aisha Khan');
    await pressRadio('Weekly');
    await pickDate(page, 'Until', '2027-04-05');
    await pressButton(page, 'Save shift');
    await expect(page.getByText('5 shifts created')).toBeVisible();
  });

  await test.step('reassign it from 29 March', async () => {
    await pickDate(page, '8 – 14 March', '2027-03-29');
    await pressButton(page, 'Aisha Khan, Monday 29 March: 09:00');
    await selectOption(page, 'Worker', 'Aisha Lee');
    await pressButton(page, 'Save shift');
    await pressButton(page, 'This and following');
    await expect(page.getByText('2 shifts saved')).toBeVisible();
  });

  await test.step('record a week of time off', async () => {
    await openTab(page, 'People');
    await pressRadio('Workers');
    await pressButton(page, 'aisha.khan@example.org');
    await pressButton(page, 'Time off');
    await pressButton(page, 'Add time off');
    await pickDate(page, 'First day', '2027-03-15');
    await pickDate(page, 'Last day', '2027-03-21');
    await pressButton(page, 'Save time off');
    await expect(page.getByText('1 shift will need cover')).toBeVisible();
    await pressButton(page, 'Confirm time off');
    await pressButton(page, 'Back');
    await pressButton(page, 'Close');
  });

  await test.step('cover the shift in that week', async () => {
    await openTab(page, 'Cover');
    await pressButton(page, 'Assign Aisha Patel');
    await page.getByRole('dialog').getByRole('button', { name: 'Assign' }).click();
  });

  async function listRosteredWorkerNames() {
    const { items } = await organisation.coordinator.api.get('/shifts?from=2027-03-08&to=2027-04-30');
    return items.map(({ workerName }) => workerName);
  }
  await expect
    .poll(listRosteredWorkerNames)
    .toEqual(['Aisha Khan', 'Aisha Patel', 'Aisha Khan', 'Aisha Lee', 'Aisha Lee']);
});
