import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../../index';
import { createFakeDeviceServices } from '../../../dev/standIns/fakes/createFakeDeviceServices';

jest.mock('../../App', () => ({
  App() {
    throw new TypeError('Oliver had a seizure');
  },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://rosella.test' } } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const [ProductionApp] = registerRootComponent.mock.lastCall;
const { services } = ProductionApp().props.children.props;
const fakeServices = createFakeDeviceServices();

test('sends requests to the configured API address', () => {
  expect(services.httpClient.defaults.baseURL).toBe('https://rosella.test');
});

test('crashes with only the type of an uncaught render error', () => {
  expect(() => render(<ProductionApp />)).toThrow(/^TypeError$/);
});

test('provides every service that the screen tests fake', () => {
  expect(Object.keys(fakeServices).filter((name) => !(name in services))).toEqual(['socketServer']);
});

test('every method of a device adapter has a fake', () => {
  const { apiUrl, httpClient, clock, storage, ...adapters } = services;

  const missingMethods = Object.entries(adapters).flatMap(([name, adapter]) =>
    Object.keys(adapter).filter((methodName) => !(methodName in fakeServices[name])),
  );

  expect(missingMethods).toEqual([]);
});
