import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { toInstant, WORKER } from '../../../../jest/fixtures';
import {
  enterText,
  pickDate,
  pickTime,
  pressCheckbox,
  pressRadio,
  selectOption,
} from '../../../../jest/formActions';
import { flushUpdates, pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const OLIVER = buildParticipant();
const GRACE = buildParticipant({ id: 'grace', name: 'Grace Okafor', address: '8 Wattle Ave, Ashfield' });

function renderNewShift({ date = '2027-03-08', ...options } = {}) {
  const params = { date, workerId: WORKER.id, participantId: OLIVER.id, isFromRoster: true };
  return renderCoordinatorApp({
    participants: [GRACE, OLIVER],
    route: { name: 'ShiftEditor', params },
    ...options,
  });
}

function listCreateRequests(server) {
  return server.requests.filter(({ method, path }) => method === 'POST' && path === '/shifts');
}

describe('fields', () => {
  test('an empty roster cell presets its worker and date', async () => {
    await renderCoordinatorApp({ participants: [OLIVER], shifts: [buildShift()] });

    await pressButton('Mia Rossi, Wednesday 10 March: add a shift');

    expect(screen.getByLabelText('Worker, Mia Rossi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date, Wednesday 10 March')).toBeOnTheScreen();
  });

  test('a participant is required', async () => {
    await renderCoordinatorApp({ participants: [OLIVER], route: { name: 'ShiftEditor' } });

    await pressButton('Save shift');

    expect(screen.getByText('Choose a participant.')).toBeOnTheScreen();
  });

  test('the address follows the participant', async () => {
    await renderNewShift();

    await selectOption('Participant', /Grace Okafor/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('8 Wattle Ave, Ashfield');
  });

  test('a typed address outlives a change of participant', async () => {
    await renderNewShift();
    await enterText('Address', 'Ashfield Aquatic Centre');

    await selectOption('Participant', /Grace Okafor/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ashfield Aquatic Centre');
  });
});

describe('a picker sheet', () => {
  test('is filtered by its search', async () => {
    await renderNewShift();
    await pressButton(/^Participant, /);

    await enterText('Search', 'okaf');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/Grace Okafor/);
  });

  test('closes on Android’s back button, leaving the form open', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderNewShift();
    await pressButton(/^Participant, /);
    const [, handleBackPress] = addListener.mock.lastCall;

    await flushUpdates(handleBackPress);

    expect(screen.getByRole('heading', { name: 'New shift' })).toBeOnTheScreen();
  });

  test('does not cover a screen that opens above its own', async () => {
    const app = await renderNewShift();
    await pressButton(/^Participant, /);

    await app.navigate('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('times', () => {
  test('today is the organisation’s date', async () => {
    const route = { name: 'ShiftEditor', params: { participantId: OLIVER.id } };
    const { server } = await renderNewShift({ now: '2027-03-09 01:30', route });

    await pressButton('Save shift');

    expect(server.getRecords('shifts')[0].start).toBe('2027-03-08T22:00:00.000Z');
  });

  test('an overnight shift says that the clocks change', async () => {
    await renderNewShift({ date: '2027-04-03' });

    await pickTime('End', '06:00');

    expect(screen.getByText('Clocks go back 1 h during this shift')).toBeOnTheScreen();
  });

  test('a start that does not exist blocks saving with the reason', async () => {
    await renderNewShift({ date: '2027-10-03' });

    await pickTime('Start', '02:30');

    expect(screen.getByRole('alert')).toHaveTextContent(/02:30 doesn’t exist on 3 October/);
    expect(screen.getByLabelText('Save shift')).toBeDisabled();
  });
});

describe('a conflict', () => {
  const conflict = {
    code: 'shift_conflict',
    participantName: 'Grace Okafor',
    start: toInstant('2027-03-08 12:00'),
    end: toInstant('2027-03-08 15:00'),
  };
  const candidates = [{ id: WORKER.id, reasons: [conflict], warnings: [] }];

  test('blocks a one-off shift and names the other shift', async () => {
    await renderNewShift({ candidates });

    expect(screen.getByText('Grace Okafor, Mon 12:00 – 15:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save shift')).toBeDisabled();
  });

  test('does not block a series', async () => {
    await renderNewShift({ candidates });

    await pressRadio('Weekly');

    expect(screen.getByLabelText('Save shift')).toBeEnabled();
  });
});

describe('saving', () => {
  test('the roster moves to the saved shift’s week', async () => {
    await renderNewShift({ date: '2027-03-17' });

    await pressButton('Save shift');

    expect(screen.getByLabelText(/^Mia Rossi, Wednesday 17 March: 09:00 to 13:00/)).toBeOnTheScreen();
  });

  test('the roster leaves a picked week for the saved shift’s week', async () => {
    await renderCoordinatorApp({ participants: [OLIVER] });
    await pressButton('Next week');
    await pressButton('Create shift');
    await selectOption('Participant', /Oliver Tran/);
    await pickDate('Date', '2027-03-24');

    await pressButton('Save shift');

    expect(screen.getByText('22 – 28 March')).toBeOnTheScreen();
  });

  test('two quick presses send one request', async () => {
    const { server } = await renderNewShift();
    server.setDelay(3000);

    fireEvent.press(screen.getByLabelText('Save shift'));
    await flushUpdates(() => fireEvent.press(screen.getByLabelText('Save shift')));

    expect(server.getRecords('shifts')).toHaveLength(1);
  });

  test('Retry after a lost response repeats the request with the same id', async () => {
    const { server } = await renderNewShift();
    server.loseNextResponse();
    await pressButton('Save shift');

    await pressButton('Retry');

    const [first, second] = listCreateRequests(server);
    expect(first.body.id).toEqual(expect.any(String));
    expect(second.body).toEqual(first.body);
  });

  test('an edit after a lost response keeps the id, so it cannot create a second shift', async () => {
    const { server } = await renderNewShift();
    server.loseNextResponse();
    await pressButton('Save shift');
    await enterText('Notes', 'Bring swimmers');

    await pressButton('Save shift');

    expect(new Set(listCreateRequests(server).map(({ body }) => body.id)).size).toBe(1);
  });

  test('offline, saving is disabled with the reason', async () => {
    const app = await renderNewShift();

    await app.setOffline(true);

    expect(screen.getByText('You’re offline. Reconnect to save.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save shift')).toBeDisabled();
  });

  test('Keep editing returns to the entered text', async () => {
    await renderNewShift();
    await enterText('Notes', 'Bring swimmers');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring swimmers');
  });

  test('Discard leaves an edited form', async () => {
    await renderNewShift();
    await enterText('Notes', 'Bring swimmers');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText('No shifts rostered yet')).toBeOnTheScreen();
  });
});

describe('repeating', () => {
  test('a series is created from the chosen interval, weekdays and end date', async () => {
    const { server } = await renderNewShift();
    await pressRadio('Fortnightly');
    await pressCheckbox('Thursday');
    await pickDate('Until', '2027-03-31');

    await pressButton('Save shift');

    expect(server.getRecords('shifts')[0].series).toMatchObject({
      intervalWeeks: 2,
      weekdays: [1, 4],
      untilDate: '2027-03-31',
    });
  });

  test('a series needs a weekday', async () => {
    await renderNewShift();
    await pressRadio('Weekly');
    await pressCheckbox('Monday');

    await pressButton('Save shift');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('a refused end date is explained at its field', async () => {
    const { server } = await renderNewShift();
    const details = { fields: { untilDate: 'no chosen weekday falls before untilDate=2027-05-30' } };
    server.refuse('POST /shift-series', { status: 422, code: 'invalid_until_date', details });
    await pressRadio('Weekly');

    await pressButton('Save shift');

    const [fieldError] = screen.getAllByRole('alert');
    expect(fieldError).toHaveTextContent(/^Choose an Until date/);
  });

  test('a single weekday follows the date', async () => {
    await renderNewShift();
    await pressRadio('Weekly');

    await pickDate('Date', '2027-03-12');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Friday');
  });

  test('the preview lists an occurrence that daylight saving moves', async () => {
    await renderNewShift({
      movedOccurrences: [{ start: toInstant('2027-10-03 03:30'), end: toInstant('2027-10-03 07:30') }],
    });

    await pressRadio('Weekly');

    expect(screen.getByText('03:30 – 07:30')).toBeOnTheScreen();
  });
});
