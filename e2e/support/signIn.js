/** Submits `email` on the Sign in screen and returns the code that it is sent. */
export async function requestCodeOnScreen(page, { server, email }) {
  return server.captureCode(email, async () => {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
  });
}

export async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

export async function signInOnScreen(page, { server, email }) {
  await enterCode(page, await requestCodeOnScreen(page, { server, email }));
}

export async function createOrganisationOnScreen(page, { server, email }) {
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await page.getByRole('textbox', { name: 'Organisation name' }).fill('Banksia Support');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Hannah Brooks');
  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  const code = await server.captureCode(email, () => page.getByRole('button', { name: 'Continue' }).click());
  await enterCode(page, code);
}
