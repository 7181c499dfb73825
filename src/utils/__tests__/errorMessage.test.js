import { ApiError } from '../../services/api/ApiError';
import { getErrorMessage } from '../errorMessage';
import { setFieldErrors } from '../fieldErrors';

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
