/**
 * @typedef {{ from: string, to: string, workerId?: string }} TimesheetFilter
 */
import {
  zApprovalResponse,
  zCancellationListResponse,
  zHistoryListResponse,
  zTimesheetDetail,
  zTimesheetDetailListResponse,
  zTimesheetListResponse,
} from './generated/schemas';
import { downloadCsv, requestItems, sendRequest } from './httpClient';

const EXPORT_URLS = {
  timesheets: '/timesheets/export',
  payroll: '/timesheets/payroll-export',
  supports: '/timesheets/supports-export',
};

/** Returns one page of rows, with the totals of the whole range. */
export function listTimesheets(httpClient, params) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: '/timesheets',
    params,
    schema: zTimesheetListResponse,
  });
}

export function listCancellations(httpClient, params) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: '/timesheets/cancellations',
    params,
    schema: zCancellationListResponse,
  });
}

/** Returns one entry for each worker of the shift. */
export function listShiftEntries(httpClient, shiftId) {
  return requestItems(httpClient, {
    method: 'GET',
    url: `/timesheets/${shiftId}/entries`,
    schema: zTimesheetDetailListResponse,
  });
}

export function listShiftHistory(httpClient, shiftId) {
  return requestItems(httpClient, {
    method: 'GET',
    url: `/shifts/${shiftId}/history`,
    schema: zHistoryListResponse,
  });
}

/**
 * @param {keyof typeof EXPORT_URLS} exportKind
 * @param {TimesheetFilter} params
 */
export function exportTimesheets(httpClient, exportKind, params) {
  return downloadCsv(httpClient, { url: EXPORT_URLS[exportKind], params });
}

function postApproval(httpClient, url, data) {
  return sendRequest(httpClient, { method: 'POST', url, data, schema: zApprovalResponse });
}

export function setApproval(httpClient, { shiftId, ...data }) {
  return postApproval(httpClient, '/timesheets/approvals', { ...data, shiftIds: [shiftId] });
}

export function approveUnflagged(httpClient, data) {
  return postApproval(httpClient, '/timesheets/approvals/unflagged', data);
}

export function undoApproval(httpClient, approvalId) {
  return postApproval(httpClient, `/timesheets/approvals/${approvalId}/undo`);
}

function changeEntry(httpClient, method, url, data) {
  return sendRequest(httpClient, { method, url, data, schema: zTimesheetDetail });
}

export function correctTimes(httpClient, { shiftId, ...data }) {
  return changeEntry(httpClient, 'POST', `/timesheets/${shiftId}/corrections`, data);
}

export function requestCorrection(httpClient, { shiftId, ...data }) {
  return changeEntry(httpClient, 'POST', `/timesheets/${shiftId}/correction-requests`, data);
}

export function acceptCorrectionRequest(httpClient, { requestId }) {
  return changeEntry(httpClient, 'POST', `/correction-requests/${requestId}/accept`);
}

export function declineCorrectionRequest(httpClient, { requestId, reason }) {
  return changeEntry(httpClient, 'POST', `/correction-requests/${requestId}/decline`, { reason });
}

export function acceptClockEvents(httpClient, { shiftId, ...data }) {
  return changeEntry(httpClient, 'POST', `/timesheets/${shiftId}/clock-events/accept`, data);
}

export function dismissClockEvents(httpClient, { shiftId, ...data }) {
  return changeEntry(httpClient, 'POST', `/timesheets/${shiftId}/clock-events/dismiss`, data);
}

export function setKilometres(httpClient, { shiftId, ...data }) {
  return changeEntry(httpClient, 'PUT', `/timesheets/${shiftId}/kilometres`, data);
}

export function adoptLocation(httpClient, { shiftId, clockEventId }) {
  return changeEntry(httpClient, 'PUT', `/timesheets/${shiftId}/location`, { clockEventId });
}
