import { screen } from '@testing-library/react-native';

import { getTab, pressButton, renderWorkerApp } from '../../../../jest/renderApp';

jest.mock('../../../screens/shared/AlertsScreen', () => ({
  AlertsScreen() {
    throw new Error('Render failure');
  },
}));

const renderFailingScreen = () => renderWorkerApp({ route: { name: 'Alerts' } });

// React logs every error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('shows the recovery screen after a render error', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('reports the error', async () => {
  const app = await renderFailingScreen();

  expect(app.services.crashReporter.reports).toEqual([
    { error: new Error('Render failure'), contextName: 'renderScreen' },
  ]);
});

test('"Restart Rosella" returns to Home, still signed in', async () => {
  await renderFailingScreen();

  await pressButton('Restart Rosella');

  expect(getTab('Home')).toBeSelected();
});
