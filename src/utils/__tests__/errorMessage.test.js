import { readdirSync, readFileSync } from 'node:fs';

import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { ApiError } from '../../services/api/ApiError';
import { zClockMismatch, zIneligibilityCode } from '../../services/api/generated/schemas';
import { getErrorMessage } from '../errorMessage';
import { setFieldErrors } from '../fieldErrors';

const SERVER_DIRECTORY = 'server/rosella';
const TRANSPORT_CODES = ['network', 'timeout', 'unexpected_response'];
const MONITORING_CODE = 'background_unhealthy';

/** Returns the `code` attribute of each server error class, and the enums whose values serve as codes. */
function listServerCodes() {
  const source = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.py'))
    .map((path) => readFileSync(`${SERVER_DIRECTORY}/${path}`, 'utf8'))
    .join('\n');
  const classCodes = Array.from(source.matchAll(/^ {4}code = "(\w+)"$/gm), ([, code]) => code);
  return [...classCodes, ...zClockMismatch.options, ...zIneligibilityCode.options];
}

test('has text for exactly the codes that a request can fail with', () => {
  const expectedCodes = [...TRANSPORT_CODES, ...listServerCodes().filter((code) => code !== MONITORING_CODE)];

  expect(new Set(Object.keys(ERROR_MESSAGES).sort())).toEqual(new Set(expectedCodes.sort()));
});

test('hides the text of an error that is not from the API', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('That didn’t work. Please try again.');
});

test('blames the server for a 5xx with an unknown code', () => {
  const error = new ApiError({ kind: 'refusal', status: 500, code: 'internal_server_error' });

  expect(getErrorMessage(error)).toBe('Rosella is having trouble right now. Try again in a moment.');
});

test("marks the fields of a 422 without the server's technical text", () => {
  const details = { fields: { timeZone: 'timeZone=Mars is not an IANA time zone' } };
  const setError = jest.fn();

  setFieldErrors(new ApiError({ kind: 'refusal', status: 422, code: 'invalid_input', details }), setError);

  expect(setError.mock.calls).toEqual([
    ['timeZone', { type: 'server', message: 'Check this and try again.' }],
  ]);
});
