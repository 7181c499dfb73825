import { configure } from '@testing-library/react-native';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';

// React's development build captures a stack trace for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// React Native's preset makes this a mock function, which records each of React's calls for every fiber.
performance.now = Date.now;

// React Native's preset reports version 1000.0, for which React Navigation uses a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// React Native's preset reports a font scale of 2, which selects the large-text layouts.
beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

// Fake milliseconds. A failed query is retried after one second before a screen shows its error.
configure({ asyncUtilTimeout: 3000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup refers to a component that the package does not export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
