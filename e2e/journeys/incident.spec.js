import { readFile } from 'node:fs/promises';

import { expect, openTab, test } from '../support/fixtures';
import { pressButton } from '../support/formActions';
import { choosePhoto, fillIncidentReport, openIncidentForm } from '../support/incidents';

test('an offline draft with a photo becomes a closed incident', async ({ organisation, openApp, clock }) => {
  const worker = await organisation.addWorker();
  await organisation.addShift({ worker, participant: await organisation.addParticipant() });
  const workerPage = await openApp(worker);

  await test.step('the worker saves a draft offline', async () => {
    await workerPage.getByText('Oliver Tran').first().waitFor();
    await workerPage.context().setOffline(true);
    await openIncidentForm(workerPage);
    await expect(workerPage.getByRole('alert')).toContainText('call emergency services directly');
    await fillIncidentReport(workerPage);
    await choosePhoto(workerPage);
    await expect(workerPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
    await pressButton(workerPage, 'Save draft');
    await openTab(workerPage, 'Home');
    await expect(workerPage.getByText('Not sent', { exact: true })).toBeVisible();
  });

  await test.step('reconnecting prompts the worker and sends nothing', async () => {
    await workerPage.context().setOffline(false);
    await expect(workerPage.getByText('Your incident report still needs to be sent.')).toBeVisible();
    expect((await worker.api.get('/incidents')).items).toEqual([]);
  });

  await test.step('the worker sends it after a restart', async () => {
    await workerPage.reload();
    await pressButton(workerPage, 'Review and send');
    const upload = workerPage.waitForResponse((response) => response.url().endsWith('/photos'));
    await pressButton(workerPage, 'Submit report');
    expect((await upload).status()).toBe(201);
  });

  await clock.setTime('2027-03-08 08:30');
  const page = await openApp(organisation.coordinator);

  await test.step('the coordinator sees the report and its photo', async () => {
    await openTab(page, 'Incidents');
    await pressButton(page, /Slipped on the wet steps/);
    const image = page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', 480);
  });

  await test.step('assessing it starts the countdown', async () => {
    await pressButton(page, 'Set under review');
    await expect(page.getByText('Now under review')).toBeVisible();
    await pressButton(page, 'Assess incident');
    await page.getByRole('radio', { name: 'Serious injury' }).click();
    await pressButton(page, 'Save assessment');
    await expect(page.getByRole('heading', { name: /23 h \d+ min left to notify/ })).toBeVisible();
    await expect(page.getByText('by 08:00 tomorrow. The 5-day form is due Mon 15 March.')).toBeVisible();
  });

  await test.step('the five-day countdown outlasts the notification and the closing', async () => {
    await pressButton(page, 'Record notification');
    await page.getByRole('textbox', { name: 'Commission reference' }).fill('RI-4021');
    await pressButton(page, 'Save record');
    await pressButton(page, 'Close with outcome');
    await page.getByRole('textbox', { name: 'Outcome' }).fill('Handrail fitted.');
    await pressButton(page, 'Close incident');
    await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
    await expect(page.getByRole('heading', { name: '7 days left for the 5-day form' })).toBeVisible();
  });

  await test.step('the worker sees the outcome', async () => {
    await expect(workerPage.getByText('Handrail fitted.').first()).toBeVisible();
  });

  await test.step('the register holds it', async () => {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await pressButton(page, 'Export register');
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export CSV');
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/2027-03-08 08:00,Oliver Tran,Injury,High,Closed,.*,RI-4021,1,/);
  });
});
