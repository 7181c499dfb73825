import { zImportResponse } from './generated/schemas';
import { downloadCsv, uploadForm } from './httpClient';

/**
 * @param {object} request
 * @param {'workers' | 'participants'} request.kind
 * @param {object} request.uploadPart The result of `files.createUploadPart`.
 * @param {boolean} request.dryRun Returns the preview and saves nothing.
 */
export function importPeople(httpClient, { kind, uploadPart, dryRun }) {
  return uploadForm(httpClient, {
    url: `/imports/${kind}`,
    params: { dryRun },
    fields: { file: uploadPart },
    schema: zImportResponse,
  });
}

export function downloadImportTemplate(httpClient, kind) {
  return downloadCsv(httpClient, { url: `/imports/${kind}/template` });
}
