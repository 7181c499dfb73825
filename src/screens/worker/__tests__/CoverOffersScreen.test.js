import { screen } from '@testing-library/react-native';

import { buildOffer, buildUncoveredShift } from '../../../../jest/builders/cover';
import { toInstant } from '../../../../jest/fixtures';
import { getTab, openTab, pressButton, renderWorkerApp } from '../../../../jest/renderApp';

const ACCEPT_ROUTE = 'POST /offers/:offerId/accept';

function renderOffer(offerFields, options) {
  const shift = buildUncoveredShift({ start: '2027-03-08 15:00' });
  return renderWorkerApp({
    route: { name: 'Offers' },
    shifts: [shift],
    offers: [buildOffer(shift, offerFields)],
    ...options,
  });
}

test('says that there are no open offers', async () => {
  await renderWorkerApp({ route: { name: 'Offers' } });

  expect(screen.getByText('No open offers')).toBeOnTheScreen();
});

test('shows the times, first name, suburb and resulting weekly hours', async () => {
  await renderOffer({ suburb: 'Marrickville', weekMinutes: 1200 });

  expect(screen.getByText('15:00 – 19:00')).toBeOnTheScreen();
  expect(screen.getByText('Oliver · Marrickville')).toBeOnTheScreen();
  expect(screen.getByText('4 h · takes your week to 24 h')).toBeOnTheScreen();
});

test('counts open offers on the tab', async () => {
  await renderOffer();

  expect(getTab('Offers')).toHaveAccessibleName(/1/);
});

test('opens the offers from their card on Home', async () => {
  await renderOffer({}, { route: undefined });

  await pressButton(/1 open cover offer/);

  expect(screen.getByText('The first to accept gets the shift.')).toBeOnTheScreen();
});

test('confirms an acceptance on its card', async () => {
  await renderOffer();

  await pressButton(/^Accept/);

  expect(screen.getByText('This shift is yours.')).toBeOnTheScreen();
});

test('moves a declined offer to Earlier once the tab is reopened', async () => {
  await renderOffer();
  await pressButton(/^Decline/);
  expect(screen.queryByText('Earlier')).toBeNull();

  await openTab('Home');
  await openTab('Offers');

  expect(screen.getByText('Earlier')).toBeOnTheScreen();
  expect(screen.getByText('Declined')).toBeOnTheScreen();
});

test('tells a late acceptor "Already covered."', async () => {
  const { server } = await renderOffer();
  Object.assign(server.getRecords('offers')[0], { status: 'expired', outcome: 'already_covered' });
  server.refuse(ACCEPT_ROUTE, { code: 'already_covered' });

  await pressButton(/^Accept/);

  expect(screen.getByText('Already covered.')).toBeOnTheScreen();
});

test('retries a failed acceptance', async () => {
  const { server } = await renderOffer();
  server.refuse(ACCEPT_ROUTE, { status: 503, code: 'service_unavailable' });
  await pressButton(/^Accept/);
  server.stopRefusing();

  await pressButton('Retry');

  expect(screen.getByText('This shift is yours.')).toBeOnTheScreen();
});

test('disables Accept with the reason when the worker has a clashing shift', async () => {
  const times = { start: toInstant('2027-03-08 14:00'), end: toInstant('2027-03-08 18:00') };
  await renderOffer({ reasons: [{ code: 'shift_conflict', participantName: 'Grace Okafor', ...times }] });

  expect(screen.getByText('Grace Okafor, Mon 14:00 – 18:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
});

test('disables Accept with the reason while offline', async () => {
  const app = await renderOffer();

  await app.setOffline(true);

  expect(screen.getByText(/Reconnect to accept or decline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
});
