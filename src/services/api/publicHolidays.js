import { zPublicHolidayListResponse, zPublicHolidayResponse } from './generated/schemas';
import { requestItems, sendRequest } from './httpClient';

/** Includes the state's holidays that the organisation removed, marked `isRemoved`. */
export function listPublicHolidays(httpClient, year) {
  return requestItems(httpClient, {
    method: 'GET',
    url: '/public-holidays',
    params: { year },
    schema: zPublicHolidayListResponse,
  });
}

export function addPublicHoliday(httpClient, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/public-holidays',
    data,
    schema: zPublicHolidayResponse,
  });
}

export function removePublicHoliday(httpClient, date) {
  return sendRequest(httpClient, { method: 'POST', url: '/public-holidays/remove', data: { date } });
}

export function restorePublicHoliday(httpClient, date) {
  return sendRequest(httpClient, { method: 'POST', url: '/public-holidays/restore', data: { date } });
}
