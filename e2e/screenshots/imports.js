import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';
import { chooseCsvFile } from '../support/importActions';

const STAFF_LINES = [
  'Name,Email,Mobile,Screening expiry,Team',
  'Mia Rossi,mia@example.org,491570156,03/04/2029,North',
  'Zoë Lee,zoe@example.org,491573770,01/11/2028,North',
  'Anh Pham,anh@example.org,,,South',
];

async function openImport(page, lines) {
  await openTab(page, 'People');
  await page.getByRole('button', { name: 'Import workers' }).click();
  if (lines) {
    await chooseCsvFile(page, 'Staff list March.csv', lines);
  }
}

const entries = [
  { name: 'instructions', open: ({ page }) => openImport(page) },
  { name: 'checking', loading: '/imports', open: ({ page }) => openImport(page, STAFF_LINES) },
  {
    name: 'preview',
    async open({ page }) {
      await openImport(page, STAFF_LINES);
      await page.getByText('Zoë Lee').waitFor();
    },
  },
  {
    name: 'invalid-rows',
    async open({ page }) {
      await openImport(page, [...STAFF_LINES, 'Sam Ford,sam@example,,soon,', ',kai@example.org,,,']);
      await page.getByText('Fix 2 rows first').waitFor();
    },
  },
  {
    name: 'refused-file',
    async open({ page }) {
      await openImport(page, ['Name,Team', 'Zoë Lee,North']);
      await page.getByText('Couldn’t use this file').waitFor();
    },
  },
  {
    name: 'saved',
    isEmpty: true,
    async open({ page }) {
      await openImport(page, [STAFF_LINES[0], ...STAFF_LINES.slice(2)]);
      await page.getByRole('button', { name: 'Import 2 workers' }).click();
      await page.getByText('2 workers added').waitFor();
    },
  },
  {
    name: 'failed-check',
    failing: '/imports',
    async open({ page }) {
      await openImport(page, STAFF_LINES);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  { name: 'offline', isOffline: true, open: ({ page }) => openImport(page) },
];

defineScreenshots(entries.map((entry) => ({ user: 'coordinator', ...entry })));
