import { expect, test } from '../support/fixtures';

test.use({ isSeeded: true });

async function openDevMenu({ openApp, previewUrl }) {
  const page = await openApp();
  await page.goto(`${previewUrl}/?devMenu=on`);
  await page.getByRole('button', { name: 'Dev menu' }).click();
  return page;
}

test('the dev menu signs in as a demo user', async ({ openApp, previewUrl }) => {
  const page = await openDevMenu({ openApp, previewUrl });

  await page.getByRole('button', { name: 'mia@example.org' }).click();

  await expect(page.getByText('Good morning, Mia')).toBeVisible();
});

test('the dev menu shows an emailed code', async ({ openApp, previewUrl, server }) => {
  const email = 'hannah@example.org';
  const code = await server.captureCode(email, () => server.api.post('/auth/request-code', { email }));
  const page = await openDevMenu({ openApp, previewUrl });

  await page.getByRole('radio', { name: 'Emails' }).click();

  await expect(page.getByText(code, { exact: true })).toBeVisible();
});
