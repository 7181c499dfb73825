import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';
import { pickDate, selectOption } from '../support/formActions';

async function openTimeOff({ page, account }) {
  await openTab(page, account.role === 'worker' ? 'More' : 'Cover');
  await page.getByRole('button', { name: 'Time off' }).click();
}

async function openLoadedTimeOff({ page, account }) {
  await openTimeOff({ page, account });
  await page.getByRole('button', { name: 'Remove time off' }).first().waitFor();
}

async function fillTimeOffForm({ page, account }) {
  await openTimeOff({ page, account });
  await page.getByRole('button', { name: 'Add time off' }).click();
  await pickDate(page, 'First day', '2027-03-15');
  await pickDate(page, 'Last day', '2027-03-21');
}

defineScreenshots([
  { name: 'time-off', user: 'Mia Rossi', open: openLoadedTimeOff },
  { name: 'time-off-all-workers', user: 'coordinator', open: openLoadedTimeOff },
  { name: 'time-off-offline', user: 'Mia Rossi', isOffline: true, open: openLoadedTimeOff },
  {
    name: 'time-off-empty',
    user: 'worker',
    isEmpty: true,
    async open({ page, account }) {
      await openTimeOff({ page, account });
      await page.getByText('No time off coming up').waitFor();
    },
  },
  {
    name: 'time-off-form',
    user: 'coordinator',
    async open({ page, account }) {
      await fillTimeOffForm({ page, account });
      await selectOption(page, 'Worker', 'Aisha Khan');
    },
  },
  {
    name: 'time-off-confirmation',
    user: 'Mia Rossi',
    async open({ page, account }) {
      await fillTimeOffForm({ page, account });
      await page.getByRole('button', { name: 'Save time off' }).click();
      await page.getByRole('button', { name: 'Confirm time off' }).waitFor();
    },
  },
  {
    name: 'time-off-removal',
    user: 'Mia Rossi',
    async open({ page, account }) {
      await openTimeOff({ page, account });
      await page.getByRole('button', { name: 'Remove time off' }).click();
    },
  },
]);
