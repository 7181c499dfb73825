import { openTab } from './fixtures';

export async function openParticipantList(page) {
  await openTab(page, 'People');
  await page.getByRole('radio', { name: 'Participants' }).click();
}

/** Opens the person called `name` from the People list that is showing. */
export async function openPerson(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
}
