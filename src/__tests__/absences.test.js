import { screen } from '@testing-library/react-native';

import { buildTimeOff } from '../../jest/builders/cover';
import { buildParticipant } from '../../jest/builders/participants';
import { buildShift } from '../../jest/builders/shifts';
import { WORKER } from '../../jest/fixtures';
import { enterText, pickDate, pressRadio, selectOption } from '../../jest/formActions';
import { pressButton, renderCoordinatorApp, renderWorkerApp } from '../../jest/renderApp';

describe('Can’t attend', () => {
  async function openSheet() {
    const participant = buildParticipant();
    const shift = buildShift({ participantId: participant.id });
    const app = await renderWorkerApp({
      route: { name: 'ShiftDetail', params: { shiftId: shift.id } },
      participants: [participant],
      shifts: [shift],
    });
    await pressButton('Can’t attend');
    return app;
  }

  test('sends the reason and note', async () => {
    const { server } = await openSheet();
    await pressRadio('Illness');
    await enterText('Note', 'Fever');

    await pressButton('Tell my coordinators');

    expect(server.getRecords('unavailabilities')).toMatchObject([
      { workerId: WORKER.id, reason: 'illness', note: 'Fever' },
    ]);
    expect(screen.getByText('Your coordinators have been told')).toBeOnTheScreen();
  });

  test('requires a reason', async () => {
    await openSheet();

    await pressButton('Tell my coordinators');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('keeps the note after a failed save', async () => {
    const { server } = await openSheet();
    server.refuse('POST /shifts/:shiftId/unavailable', { status: 503, code: 'service_unavailable' });
    await pressRadio('Illness');
    await enterText('Note', 'Fever');

    await pressButton('Tell my coordinators');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fever');
  });

  test('suggests phoning while offline', async () => {
    const app = await openSheet();

    await app.setOffline(true);

    expect(screen.getByText(/Reconnect to send this, or phone your coordinator/)).toBeOnTheScreen();
  });
});

describe('Time off', () => {
  const route = { name: 'TimeOff', params: {} };

  async function submitTimeOff(from, to) {
    await pressButton('Add time off');
    await pickDate('First day', from);
    await pickDate('Last day', to);
    await pressButton('Save time off');
  }

  test('saves without a confirmation when no shift is affected', async () => {
    await renderWorkerApp({ route });

    await submitTimeOff('2027-03-15', '2027-03-19');

    expect(screen.getByText('15 – 19 March')).toBeOnTheScreen();
  });

  test('saves only after the affected shifts are confirmed', async () => {
    const shifts = [buildShift({ start: '2027-03-15 09:00' }), buildShift({ start: '2027-03-19 09:00' })];
    const { server } = await renderWorkerApp({ route, shifts });
    await submitTimeOff('2027-03-15', '2027-03-19');
    expect(screen.getByText('2 shifts will need cover')).toBeOnTheScreen();
    expect(server.getRecords('timeOff')).toEqual([]);

    await pressButton('Confirm time off');

    expect(screen.getByText('Time off saved. 2 shifts need cover.')).toBeOnTheScreen();
  });

  test('refuses more than a year', async () => {
    await renderWorkerApp({ route });

    await submitTimeOff('2027-03-15', '2028-04-01');

    expect(screen.getByText('Choose a year or less.')).toBeOnTheScreen();
  });

  test('marks the missing fields', async () => {
    await renderCoordinatorApp({ route });
    await pressButton('Add time off');

    await pressButton('Save time off');

    expect(screen.getByText('Choose a worker.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the first day.')).toBeOnTheScreen();
  });

  test('lets a coordinator add one day for a chosen worker', async () => {
    const { server } = await renderCoordinatorApp({ route });
    await pressButton('Add time off');
    await selectOption('Worker', 'Mia Rossi');
    await pickDate('First day', '2027-03-15');

    await pressButton('Save time off');

    expect(server.getRecords('timeOff')).toMatchObject([
      { workerId: WORKER.id, from: '2027-03-15', to: '2027-03-15' },
    ]);
  });

  test('removes time off after a confirmation', async () => {
    await renderWorkerApp({ route, timeOff: [buildTimeOff()] });

    await pressButton('Remove time off, 15 – 19 March');
    await pressButton('Remove');

    expect(screen.getByText('No time off coming up')).toBeOnTheScreen();
  });
});
