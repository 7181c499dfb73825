import { screen } from '@testing-library/react-native';

import { buildCaseNote } from '../../../../jest/builders/caseNotes';
import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { pressButton, renderWorkerApp } from '../../../../jest/renderApp';

const SHIFT = buildShift({ start: '2027-03-08 09:00', end: '2027-03-08 13:00' });
const PARTICIPANT = buildParticipant({ supportSummary: 'Uses a picture board.' });
const CACHE_WRITE_DELAY_MS = 2000;

const getButton = (name) => screen.getByRole('button', { name });

async function renderHome(options) {
  const app = await renderWorkerApp({
    now: '2027-03-08 08:58',
    shifts: [SHIFT],
    participants: [PARTICIPANT],
    ...options,
  });
  await app.advanceTime(CACHE_WRITE_DELAY_MS);
  return app;
}

async function clockInOffline() {
  const app = await renderHome();
  await app.setOffline(true);
  await pressButton('Clock in');
  return app;
}

describe('a cold start with no network, three days after the last fetch', () => {
  const laterShift = buildShift({ start: '2027-03-25 09:00' });
  let app;

  beforeEach(async () => {
    app = await renderHome({
      shifts: [buildShift({ start: '2027-03-11 09:00' }), laterShift],
      caseNotes: [buildCaseNote({ participantId: PARTICIPANT.id, body: 'Slight cough.' })],
    });
    await app.setOffline(true);
    await app.setTime('2027-03-11 08:50');
    await app.restart();
  });

  test("offers Clock in for that day's shift", () => {
    expect(getButton('Clock in')).toBeEnabled();
  });

  test("shows the cache's age", () => {
    expect(screen.getByText(/Last updated 3 days ago/)).toBeOnTheScreen();
  });

  test('has the summary and recent notes of a shift 14 days ahead that was never opened', async () => {
    await pressButton(/Thursday 25 March/);

    expect(screen.getByText('Uses a picture board.')).toBeOnTheScreen();
    expect(screen.getByText('Slight cough.')).toBeOnTheScreen();
  });
});

describe('a clock-in made offline', () => {
  test('is still waiting to send after a restart', async () => {
    const app = await clockInOffline();

    await app.restart();

    expect(screen.getByText('Clocked in 08:58 · waiting to send')).toBeOnTheScreen();
  });

  test('is sent on reconnection', async () => {
    const app = await clockInOffline();

    await app.setOffline(false);

    expect(app.server.getRecords('clockEvents')).toMatchObject([{ kind: 'in', source: 'queued' }]);
  });

  test('is sent on foreground while the network service still reports offline', async () => {
    const app = await clockInOffline();
    app.server.setOffline(false);

    await app.setTime('2027-03-08 09:30');

    expect(app.server.getRecords('clockEvents')).toHaveLength(1);
  });

  test('stays queued while the network service reports online and requests time out', async () => {
    const app = await clockInOffline();
    app.server.setDelay(60_000);

    await app.setOffline(false);
    await app.advanceTime(20_000);
    await app.setTime('2027-03-08 09:00');

    expect(screen.getByText('Still trying to send')).toBeOnTheScreen();
  });

  test('is not undone by a refetch that arrives first', async () => {
    const app = await clockInOffline();
    app.server.refuse('POST /clock-events', { status: 503, code: 'service_unavailable' });

    await app.setOffline(false);

    expect(getButton('Clock out')).toBeOnTheScreen();
  });
});

test('an acknowledged clock-in survives a restart whose cache predates it', async () => {
  const app = await renderHome();
  const { storage } = app.services;
  const itemsBeforeTap = await storage.multiGet(await storage.getAllKeys());
  await pressButton('Clock in');
  await app.setOffline(true);

  await Promise.all(itemsBeforeTap.map(([key, value]) => storage.setItem(key, value)));
  jest.spyOn(storage, 'setItem').mockResolvedValue();
  await app.restart();

  expect(screen.getByText('Clocked in 08:58')).toBeOnTheScreen();
});

describe('a queued clock-in for a shift that was reassigned', () => {
  let app;

  beforeEach(async () => {
    app = await clockInOffline();
    app.server.getRecords('shifts')[0].workerId = null;
    await app.setOffline(false);
  });

  test('is reported as sent for review, also after a restart', async () => {
    await app.restart();

    expect(screen.getByRole('alert')).toHaveTextContent(/sent for review.*today 08:58.*no longer yours/);
  });

  test('is no longer reported after Got it', async () => {
    await pressButton('Got it');

    expect(screen.queryByText(/sent for review/)).toBeNull();
  });
});

describe('a clock-in that the server refuses', () => {
  let app;

  beforeEach(async () => {
    app = await renderHome();
    app.server.refuse('POST /clock-events', { status: 409, code: 'outside_clock_in_window' });
    await pressButton('Clock in');
    app.server.stopRefusing();
  });

  test('is reported on Home with the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Clock-in wasn’t open at that time/);
  });

  test('is no longer reported on Home after a second tap succeeds', async () => {
    await app.advanceTime(2000);

    await pressButton('Clock in');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is sent as queued by Retry in Unsent items', async () => {
    await pressButton('View unsent items');

    await pressButton('Retry');

    expect(app.server.getRecords('clockEvents')).toMatchObject([{ source: 'queued' }]);
  });

  test('is kept when Discard is not confirmed', async () => {
    await pressButton('View unsent items');

    await pressButton('Discard');
    await pressButton('Keep');

    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });

  test('is deleted from the phone when Discard is confirmed', async () => {
    await pressButton('View unsent items');

    await pressButton('Discard');
    await pressButton('Discard');
    await app.restart();
    await app.navigate('UnsentItems');

    expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
  });
});

test('Send now in Unsent items does not wait for the retry timer', async () => {
  const app = await clockInOffline();
  await app.navigate('UnsentItems');
  app.server.setOffline(false);

  await pressButton('Send now');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});
