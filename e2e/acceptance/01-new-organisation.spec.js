import { expect, openTab, test } from '../support/fixtures';
import { buildUniqueEmail } from '../support/organisation';
import { createOrganisationOnScreen } from '../support/signIn';

test('Acceptance check 1: New organisation', async ({ server, openApp }) => {
  const page = await openApp();

  await createOrganisationOnScreen(page, { server, email: buildUniqueEmail() });

  await expect(page.getByText('No shifts rostered yet')).toBeVisible();
  await openTab(page, 'People');
  await expect(page.getByText('No workers yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Participants' }).click();
  await expect(page.getByText('No participants yet')).toBeVisible();
  await openTab(page, 'Incidents');
  await expect(page.getByText('No incidents reported.')).toBeVisible();
});
