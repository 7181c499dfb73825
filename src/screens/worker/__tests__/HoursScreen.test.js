import { screen } from '@testing-library/react-native';

import { buildCorrectionRequest, buildTimesheetEntry } from '../../../../jest/builders/timesheets';
import { enterText, pickTime } from '../../../../jest/formActions';
import { pressButton, renderWorkerApp } from '../../../../jest/renderApp';

function renderHours(...entryFields) {
  const timesheetEntries = entryFields.map((fields) => buildTimesheetEntry(fields));
  return renderWorkerApp({ timesheetEntries, route: { name: 'Hours' } });
}

async function openEntry(fields) {
  const app = await renderHours(fields);
  await pressButton(/^Monday 1 March with Oliver Tran/);
  return app;
}

test('says so when the period has no hours', async () => {
  await renderHours();

  expect(screen.getByText('No hours in this period')).toBeOnTheScreen();
});

test('totals the hours of one kind of day', async () => {
  await renderHours(
    { clockOut: '13:10' },
    { date: '2027-03-02' },
    { date: '2027-03-06', dayType: 'saturday' },
  );

  expect(screen.getByText('8 h 10 min')).toBeOnTheScreen();
});

test('reads a row as a sentence with its approval state', async () => {
  await renderHours({ approved: true, corrected: true, kilometres: 18.4 });

  const name = 'Monday 1 March with Oliver Tran: 4 h clocked, 4 h rostered, Approved, Corrected, 18.4 km';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('shows the reason for a correction', async () => {
  await openEntry({ corrected: true, correctionReason: 'Stayed for the handover' });

  expect(screen.getByText('Stayed for the handover')).toBeOnTheScreen();
});

test('shows a sent request for a correction', async () => {
  await openEntry({});

  await pressButton('Ask for a correction');
  await pickTime('Clock-out time', '13:40');
  await enterText('Reason', 'Waited for his mum');
  await pressButton('Send request');

  expect(screen.getByText('09:00 – 13:40 · 4 h 40 min')).toBeOnTheScreen();
});

test('shows why a request was declined', async () => {
  await openEntry({
    correctionRequest: buildCorrectionRequest({ status: 'declined', declineReason: 'The family says 13:00' }),
  });

  expect(screen.getByText('The family says 13:00')).toBeOnTheScreen();
});

test('disables Ask for a correction offline', async () => {
  const app = await openEntry({});

  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Ask for a correction' })).toBeDisabled();
});

test('adds kilometres to a finished shift', async () => {
  await openEntry({});

  await pressButton(/Kilometres driven/);
  await enterText('Kilometres', '12.5');
  await pressButton('Save kilometres');

  expect(screen.getByRole('button', { name: /Kilometres driven/ })).toHaveTextContent(/12\.5 km/);
});

test('locks the kilometres of an approved shift', async () => {
  await openEntry({ approved: true, kilometres: 18.4 });

  expect(screen.getByText('18.4 km · locked once approved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Kilometres driven/ })).toBeNull();
});
