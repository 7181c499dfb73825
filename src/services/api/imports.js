import { zImportResponse } from './generated/schemas';
import { downloadCsv, sendRequest } from './httpClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {object} request
 * @param {'workers' | 'participants'} request.kind
 * @param {object} request.uploadPart The result of `files.createUploadPart`.
 * @param {boolean} request.dryRun Returns the preview and saves nothing.
 */
export function importPeople(httpClient, { kind, uploadPart, dryRun }) {
  const data = new FormData();
  data.append('file', uploadPart);
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/imports/${kind}`,
    params: { dryRun },
    data,
    // On a phone axios would label the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    schema: zImportResponse,
  });
}

export function downloadImportTemplate(httpClient, kind) {
  return downloadCsv(httpClient, { url: `/imports/${kind}/template` });
}
