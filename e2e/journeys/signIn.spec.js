import { expect, openTab, test } from '../support/fixtures';
import { buildUniqueEmail, createOrganisation } from '../support/organisation';
import { signInOnScreen } from '../support/signIn';

const WORKER_FIELDS = { name: 'Mia Rossi', role: 'worker' };

test('an invited worker waits, is activated, and signs in with the same code', async ({
  server,
  organisation,
  openApp,
}) => {
  const { api } = organisation.coordinator;
  const worker = await api.post('/users', { ...WORKER_FIELDS, email: buildUniqueEmail() });
  const page = await openApp();

  await signInOnScreen(page, { server, email: worker.email.toUpperCase() });
  await expect(page.getByText('Waiting for your provider to activate you.')).toBeVisible();
  await api.post(`/users/${worker.id}/activate`);
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByText('Good morning, Mia')).toBeVisible();
});

test('a worker of two providers chooses one', async ({ server, organisation, openApp }) => {
  const email = buildUniqueEmail();
  const otherOrganisation = await createOrganisation(server, { name: 'Wattle Care' });
  for (const { coordinator } of [organisation, otherOrganisation]) {
    await coordinator.api.post('/users', { ...WORKER_FIELDS, email, active: true });
  }
  const page = await openApp();

  await signInOnScreen(page, { server, email });
  await page.getByRole('button', { name: 'Wattle Care' }).click();
  await openTab(page, 'More');

  await expect(page.getByText('Wattle Care')).toBeVisible();
});

test('signing out ends the session on the server', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.coordinator);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Welcome to Rosella')).toBeVisible();
  await expect(organisation.coordinator.api.get('/me')).rejects.toThrow('status=401');
});

test("Create organisation preselects the phone's time zone", async ({ openApp }) => {
  const page = await openApp(undefined, { timezoneId: 'Australia/Perth' });

  await page.getByRole('button', { name: 'Create organisation' }).click();

  await expect(page.getByRole('button', { name: 'Time zone, Perth' })).toBeVisible();
});
