import path from 'node:path';

import { openTab } from './fixtures';
import { selectOption } from './formActions';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/icon.png');

/** Opens a worker's incident form from More, with Oliver Tran and a location filled in. */
export async function openIncidentForm(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Report incident' }).click();
  await selectOption(page, 'Participant', 'Oliver Tran');
  await page.getByRole('textbox', { name: 'Location' }).fill('Back steps at home');
}

export async function fillIncidentReport(page) {
  await page.getByRole('radio', { name: 'Injury' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Slipped on the wet steps.');
  await page.getByRole('textbox', { name: 'Immediate actions' }).fill('Applied ice.');
}

/** `files` is what Playwright's `setFiles` takes. */
export async function choosePhoto(page, files = PHOTO_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles(files);
}
