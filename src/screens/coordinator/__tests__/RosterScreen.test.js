import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { buildUser } from '../../../../jest/builders/users';
import { enterText, pickDate, pressCheckbox, pressRadio } from '../../../../jest/formActions';
import { pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const MONDAY_CELL = 'Mia Rossi, Monday 8 March: 09:00 to 13:00 with Oliver Tran, scheduled';

function renderRoster(options) {
  return renderCoordinatorApp({ participants: [buildParticipant()], shifts: [buildShift()], ...options });
}

function listRowNames() {
  const [, ...rowHeadings] = screen.getAllByRole('heading');
  return rowHeadings.map((heading) => heading.props.children);
}

describe('cells', () => {
  test('a cell reads as a sentence', async () => {
    await renderRoster();

    expect(screen.getByRole('button', { name: MONDAY_CELL })).toBeOnTheScreen();
  });

  test('a cell with two shifts opens a list of both', async () => {
    await renderRoster({ shifts: [buildShift(), buildShift({ start: '2027-03-08 15:00' })] });

    await pressButton('+1');

    expect(screen.getAllByRole('button', { name: /09:00 – 13:00|15:00 – 19:00/ })).toHaveLength(2);
  });

  test('a shift that ended with no worker is not covered', async () => {
    await renderRoster({ now: '2027-03-08 13:00', shifts: [buildShift({ workerId: null })] });

    expect(screen.getByLabelText(/^No worker, Monday 8 March: .*, not covered$/)).toBeOnTheScreen();
  });

  test('a shift after the worker’s screening expiry is marked', async () => {
    await renderRoster({ shifts: [buildShift({ screeningExpired: true })] });

    expect(screen.getByLabelText(`${MONDAY_CELL}, screening expired`)).toBeOnTheScreen();
  });

  test('large text lists one day’s shifts instead of cells', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
    await renderRoster({ shifts: [buildShift(), buildShift({ start: '2027-03-09 15:00' })] });

    await pressButton('Next day');

    expect(screen.getByText(/\d\d:\d\d – /)).toHaveTextContent('15:00 – 19:00');
  });
});

describe('rows', () => {
  test('By participant lists participants', async () => {
    await renderRoster();

    await pressRadio('By participant');

    expect(listRowNames()).toEqual(['Oliver Tran']);
  });

  test.each([
    ['Needs cover 1', /needs cover$/],
    ['Unfilled 1', /unfilled$/],
  ])('the filter "%s" leaves only that shift', async (filterName, expectedCellName) => {
    const unfilledShift = buildShift({ start: '2027-03-09 09:00', workerId: null });
    const uncoveredShift = buildShift({ start: '2027-03-10 09:00', workerId: null, status: 'needs_cover' });
    await renderRoster({ shifts: [buildShift(), unfilledShift, uncoveredShift] });

    await pressCheckbox(filterName);

    expect(screen.getByLabelText(/with Oliver Tran/)).toHaveAccessibleName(expectedCellName);
  });

  test('search leaves the matching person', async () => {
    await renderRoster({ users: [buildUser({ name: 'Noah Patel' })] });
    await pressButton('Search');

    await enterText('Search workers', 'pat');

    expect(listRowNames()).toEqual(['Noah Patel']);
  });
});

describe('weeks', () => {
  test('Next week twice from 21 December 2026 reaches 4 January 2027', async () => {
    await renderRoster({ now: '2026-12-21 09:00' });

    await pressButton('Next week');
    await pressButton('Next week');

    expect(screen.getByText('4 – 10 January 2027')).toBeOnTheScreen();
  });

  test('a picked date opens its week', async () => {
    await renderRoster();

    await pickDate('8 – 14 March', '2027-04-14');

    expect(screen.getByText('12 – 18 April')).toBeOnTheScreen();
  });

  test('Go to today returns to the current week', async () => {
    await renderRoster();
    await pressButton('Previous week');

    await pressButton('Go to today');

    expect(screen.getByText('8 – 14 March')).toBeOnTheScreen();
  });

  test('foregrounding after Sunday midnight shows the new week', async () => {
    const app = await renderRoster({ now: '2027-03-14 23:00' });

    await app.setTime('2027-03-15 06:00');

    expect(screen.getByText('15 – 21 March')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an empty week says so', async () => {
    await renderRoster({ shifts: [] });

    expect(screen.getByText('No shifts rostered yet')).toBeOnTheScreen();
  });

  test('a slow load shows a skeleton', async () => {
    await renderRoster({ arrange: ({ server }) => server.setDelay(3000) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the week after a failure', async () => {
    const app = await renderRoster({
      arrange: ({ server }) => server.refuse('GET /shifts', { status: 500, code: 'internal_error' }),
    });
    await app.advanceTime(1000);
    app.server.stopRefusing();

    await pressButton('Retry');

    expect(screen.getByLabelText(MONDAY_CELL)).toBeOnTheScreen();
  });

  test('offline, the loaded week stays visible with its age', async () => {
    const app = await renderRoster();
    await app.setOffline(true);

    await app.setTime('2027-03-08 08:20');

    expect(screen.getByText('Last updated 20 min ago.')).toBeOnTheScreen();
    expect(screen.getByLabelText(MONDAY_CELL)).toBeOnTheScreen();
  });
});
