import { expect, openTab, test } from '../support/fixtures';
import { clockShift, exportCsvLines } from '../support/timesheets';

test('Acceptance check 10: Timesheet export', async ({ organisation, openApp, clock }) => {
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant();
  const shift = await organisation.addShift({
    participant,
    worker,
    start: '2027-03-08 09:00',
    end: '2027-03-08 13:00',
  });
  await clockShift(clock, worker, shift, { in: '2027-03-08 09:00', out: '2027-03-08 13:30' });
  const page = await openApp(organisation.coordinator);

  await openTab(page, 'Timesheets');

  await expect(page.getByRole('button', { name: /^Mia Rossi.*4 h 30 min clocked/ })).toContainText(
    'Variance',
  );
  expect(await exportCsvLines(page, 'Timesheet')).toEqual([
    'Worker,Participant,Date,Rostered minutes,Clocked minutes,Flags,Clock in,Clock out,Kilometres,Approved,Corrected',
    'Mia Rossi,Oliver Tran,2027-03-08,240,270,variance,2027-03-08 09:00,2027-03-08 13:30,,No,No',
  ]);
});
