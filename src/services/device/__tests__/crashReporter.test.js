import { inspect } from 'node:util';

import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';
import { z } from 'zod';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

// The second line has the form of a stack frame.
const NOTE_TEXT = 'Oliver had a seizure\n    at home with Oliver, 10:15:00';

const originalGlobalHandler = global.ErrorUtils.getGlobalHandler();
const crashlyticsGlobalHandler = jest.fn();

const inspectCall = (mockFunction) => inspect(mockFunction.mock.lastCall, { depth: null, showHidden: true });

function catchError(operation) {
  try {
    return operation();
  } catch (error) {
    return error;
  }
}

function buildAxiosError() {
  const config = { url: '/case-notes', data: JSON.stringify({ body: NOTE_TEXT }) };
  return new AxiosError(
    NOTE_TEXT,
    'ERR_BAD_REQUEST',
    config,
    {},
    { status: 422, data: { message: NOTE_TEXT } },
  );
}

const buildZodError = () => catchError(() => z.string().max(5).parse(NOTE_TEXT, { reportInput: true }));

beforeEach(() => {
  jest.clearAllMocks();
  getCrashlytics.mockImplementation(() => global.ErrorUtils.setGlobalHandler(crashlyticsGlobalHandler));
});

afterEach(() => global.ErrorUtils.setGlobalHandler(originalGlobalHandler));

test.each([
  ['an axios error', buildAxiosError],
  ['a zod error', buildZodError],
  ['the cause of an error', () => new Error('Saving failed', { cause: buildAxiosError() })],
  ['a thrown string', () => NOTE_TEXT],
])("sends none of a note's text from %s", (_, buildThrownValue) => {
  const thrownValue = buildThrownValue();
  expect(inspect(thrownValue)).toContain('Oliver');

  createCrashReporter().recordError(thrownValue, 'sendCaseNote');

  expect(recordError).toHaveBeenCalledTimes(1);
  expect(inspectCall(recordError)).not.toMatch(/Oliver|seizure/);
});

test("sends the error's type and the context name", () => {
  createCrashReporter().recordError(buildAxiosError(), 'sendCaseNote');

  const [, error, contextName] = recordError.mock.lastCall;
  expect([error.message, contextName]).toEqual(['AxiosError', 'sendCaseNote']);
});

test('sends the original stack frames', () => {
  createCrashReporter().recordError(buildAxiosError(), 'sendCaseNote');

  const [, error] = recordError.mock.lastCall;
  expect(error.stack).toContain('at buildAxiosError');
});

test("redacts an uncaught error before Crashlytics' own handler receives it", () => {
  createCrashReporter();

  global.ErrorUtils.getGlobalHandler()(buildAxiosError(), true);

  expect(crashlyticsGlobalHandler).toHaveBeenCalledWith(new Error('AxiosError'), true);
  expect(inspectCall(crashlyticsGlobalHandler)).not.toMatch(/Oliver|seizure/);
});
