import { expect, openTab, test } from '../support/fixtures';
import { pickTime, pressButton } from '../support/formActions';
import { clockShift, exportCsvLines } from '../support/timesheets';

async function correctToRosteredTimes(page, reason) {
  await pressButton(page, 'Correct times', { exact: true });
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Save correction', { exact: true });
}

test('a fortnight with a forgotten clock-out, a missed shift and a request reaches the payroll CSV', async ({
  organisation,
  openApp,
  clock,
  server,
}) => {
  const worker = await organisation.addWorker({ payrollId: 'E101' });
  const participant = await organisation.addParticipant();
  const addShift = (start, end) => organisation.addShift({ participant, worker, start, end });
  const openShift = await addShift('2027-03-09 09:00', '2027-03-09 13:00');
  const overnightShift = await addShift('2027-03-12 22:00', '2027-03-13 06:00');
  const disputedShift = await addShift('2027-03-17 09:00', '2027-03-17 13:00');
  await addShift('2027-03-21 10:00', '2027-03-21 12:00');
  await clockShift(clock, worker, openShift, { in: '2027-03-09 08:58' });
  await clockShift(clock, worker, overnightShift, { in: '2027-03-12 22:00', out: '2027-03-13 06:05' });
  await clockShift(clock, worker, disputedShift, { in: '2027-03-17 09:00', out: '2027-03-17 13:00' });
  await clock.setTime('2027-03-22 09:00');
  await server.runPeriodicTasks();
  const workerPage = await openApp(worker);
  const page = await openApp(organisation.coordinator);

  await test.step('the worker adds kilometres and asks for a correction', async () => {
    await openTab(workerPage, 'Hours');
    await pressButton(workerPage, /^Wednesday 17 March with/);
    await pressButton(workerPage, /^Kilometres driven/);
    await workerPage.getByRole('textbox', { name: 'Kilometres' }).fill('12.5');
    await pressButton(workerPage, 'Save kilometres', { exact: true });
    await pressButton(workerPage, 'Ask for a correction', { exact: true });
    await pickTime(workerPage, 'Clock-out time', '13:40');
    await workerPage.getByRole('textbox', { name: 'Reason' }).fill('Waited for his mum');
    await pressButton(workerPage, 'Send request', { exact: true });
    await expect(workerPage.getByText('Waiting for your coordinator.')).toBeVisible();
  });

  await test.step('the coordinator corrects the open shift and the missed shift', async () => {
    await openTab(page, 'Timesheets');
    await pressButton(page, /Tuesday 9 March.*No clock-out/);
    await correctToRosteredTimes(page, 'Forgot to clock out');
    await pressButton(page, 'Approve', { exact: true });
    await pressButton(page, /Sunday 21 March.*Missed/);
    await correctToRosteredTimes(page, 'Flat battery');
    await pressButton(page, 'Approve', { exact: true });
  });

  await test.step('the coordinator accepts the request', async () => {
    await pressButton(page, /Wednesday 17 March.*Correction requested/);
    await pressButton(page, 'Accept', { exact: true });
    await expect(page.getByText('40 min longer than rostered.')).toBeVisible();
    await pressButton(page, 'Approve', { exact: true });
    await expect(workerPage.getByText('Hours approved')).toBeVisible();
  });

  await pressButton(page, 'Approve 1 unflagged', { exact: true });
  await expect(page.getByRole('button', { name: 'All approved' })).toBeVisible();

  expect(await exportCsvLines(page, 'Payroll')).toEqual([
    'Payroll ID,Worker,Start date,Start time,End date,End time,Weekday minutes,Saturday minutes,Sunday minutes,Public holiday minutes,Total minutes,Kilometres',
    'E101,Mia Rossi,2027-03-09,08:58,2027-03-09,13:00,242,0,0,0,242,',
    'E101,Mia Rossi,2027-03-12,22:00,2027-03-13,06:05,120,365,0,0,485,',
    'E101,Mia Rossi,2027-03-17,09:00,2027-03-17,13:40,280,0,0,0,280,12.5',
    'E101,Mia Rossi,2027-03-21,10:00,2027-03-21,12:00,0,0,120,0,120,',
  ]);
});
