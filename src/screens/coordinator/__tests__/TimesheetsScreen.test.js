import { screen } from '@testing-library/react-native';

import { buildTimesheetEntry } from '../../../../jest/builders/timesheets';
import { toInstant } from '../../../../jest/fixtures';
import { pressCheckbox, selectOption } from '../../../../jest/formActions';
import { pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const APPROVED = { approved: true, state: 'approved' };
const NOAH_WITH_VARIANCE = {
  workerId: 'worker-noah',
  workerName: 'Noah Patel',
  clockOut: '13:30',
  flags: ['variance'],
  state: 'needs_attention',
};

function renderTimesheets(entryFields, options) {
  const timesheetEntries = entryFields.map((fields) => buildTimesheetEntry(fields));
  return renderCoordinatorApp({ timesheetEntries, route: { name: 'Timesheets' }, ...options });
}

function getCheckbox(workerName) {
  return screen.getByRole('checkbox', { name: new RegExp(`^Approve ${workerName}`) });
}

describe('list', () => {
  test('opens at the last fortnight', async () => {
    await renderTimesheets([{}]);

    expect(screen.getByRole('button', { name: 'Period, 22 Feb – 7 Mar' })).toBeOnTheScreen();
  });

  test('opens at this fortnight when the last one has no hours', async () => {
    await renderTimesheets([{ date: '2027-03-08' }]);

    expect(screen.getByText('Mon 8 Mar · Oliver Tran')).toBeOnTheScreen();
  });

  test('reads a row as a sentence with its flags', async () => {
    await renderTimesheets([NOAH_WITH_VARIANCE]);

    const name = 'Noah Patel, Monday 1 March with Oliver Tran: 4 h 30 min clocked, 4 h rostered, Variance';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('says so when the chosen period has no hours', async () => {
    await renderTimesheets([{}]);

    await selectOption('Period', 'This week');

    expect(screen.getByText('No hours in this period')).toBeOnTheScreen();
  });

  test('filters by worker', async () => {
    await renderTimesheets([{}, NOAH_WITH_VARIANCE]);

    await selectOption('Worker', /Mia Rossi/);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/Mia Rossi/);
  });

  test('loads on Retry after a failure', async () => {
    const app = await renderTimesheets([{}], {
      arrange: ({ server }) => server.refuse('GET /timesheets', { status: 422, code: 'invalid_input' }),
    });
    app.server.stopRefusing();

    await pressButton('Retry');

    expect(getCheckbox('Mia Rossi')).toBeOnTheScreen();
  });

  test('lists short-notice cancellations with the notice given', async () => {
    const cancellation = { ...buildTimesheetEntry(), cancelledAt: toInstant('2027-02-27 06:00') };
    await renderTimesheets([{}], { cancellations: [cancellation] });

    await pressButton(/1 short-notice cancellation/);

    expect(screen.getByText('Notice: 2 days 3 h')).toBeOnTheScreen();
  });
});

describe('approval', () => {
  test('approves a flagged row at the version that was loaded', async () => {
    const { server } = await renderTimesheets([{ ...NOAH_WITH_VARIANCE, shiftId: 'shift-a', version: 7 }]);

    await pressCheckbox(/Noah Patel/);

    expect(server.requests.find(({ method }) => method === 'POST').body).toEqual({
      shiftIds: ['shift-a'],
      workerId: 'worker-noah',
      version: 7,
      approved: true,
    });
  });

  test('approves only the unflagged rows with one tap', async () => {
    await renderTimesheets([{}, NOAH_WITH_VARIANCE]);

    await pressButton('Approve 1 unflagged');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Mia Rossi/);
  });

  test('sends the digest of the loaded rows', async () => {
    const { server } = await renderTimesheets([{ version: 7 }]);

    await pressButton('Approve 1 unflagged');

    expect(server.requests.find(({ method }) => method === 'POST').body.unflaggedDigest).toBe('7');
  });

  test('withdraws the approval on Undo', async () => {
    await renderTimesheets([{}]);
    await pressButton('Approve 1 unflagged');

    await pressButton('Undo');

    expect(getCheckbox('Mia Rossi')).not.toBeChecked();
  });

  test('says that an entry changed after it was loaded', async () => {
    const { server } = await renderTimesheets([{}]);
    server.refuse('POST /timesheets/approvals', { code: 'entry_changed' });

    await pressCheckbox(/Mia Rossi/);

    expect(screen.getByText(/^Not approved\. These hours changed after you loaded them/)).toBeOnTheScreen();
  });

  test('disables the checkbox of an entry without a clock-out', async () => {
    await renderTimesheets([{ clockOut: null, flags: ['no clock-out'], state: 'needs_attention' }]);

    expect(getCheckbox('Mia Rossi')).toBeDisabled();
  });

  test('disables approval offline and says why', async () => {
    const app = await renderTimesheets([{}]);

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Approve 1 unflagged' })).toBeDisabled();
    expect(screen.getByText(/^Reconnect to approve or export/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test.each([
    [/Payroll/, 'payroll-2027-02-22-to-2027-03-07.csv', '/timesheets/payroll-export'],
    [/Supports delivered/, 'supports-2027-02-22-to-2027-03-07.csv', '/timesheets/supports-export'],
  ])('shares %s as %s', async (optionName, fileName, path) => {
    const { services } = await renderTimesheets([APPROVED]);
    await pressButton('Export');

    await pressButton(optionName);

    expect(services.files.sharedFiles).toMatchObject([{ fileName, text: expect.stringContaining(path) }]);
  });

  test('says how many unapproved rows the payroll file left out', async () => {
    await renderTimesheets([APPROVED, NOAH_WITH_VARIANCE]);
    await pressButton('Export');

    await pressButton(/Payroll/);

    expect(screen.getByText('Payroll exported. 1 unapproved shift left out.')).toBeOnTheScreen();
  });

  test('shares the file on Retry after a failure', async () => {
    const { server, services } = await renderTimesheets([APPROVED]);
    server.refuse('GET /timesheets/payroll-export', { status: 503, code: 'service_unavailable' });
    await pressButton('Export');
    await pressButton(/Payroll/);
    server.stopRefusing();

    await pressButton('Retry');

    expect(services.files.sharedFiles).toHaveLength(1);
  });
});
