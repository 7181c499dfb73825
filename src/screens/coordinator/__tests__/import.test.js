import { screen } from '@testing-library/react-native';

import { buildLocalFile } from '../../../../dev/standIns/fakes/fakeFiles';
import { buildImportResult, buildImportRow } from '../../../../jest/builders/imports';
import { pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const FILE = buildLocalFile({ name: 'staff.csv', mimeType: 'text/csv' });

function renderImport({ result = buildImportResult(), file = FILE } = {}) {
  return renderCoordinatorApp({
    route: { name: 'Import', params: { kind: 'workers' } },
    importResults: [result],
    arrange: ({ services }) => services.documentPicker.setResult(file),
  });
}

function listUploadQueries({ server }) {
  return server.requests.filter(({ path }) => path === '/imports/workers').map(({ query }) => query);
}

test('shares a template', async () => {
  const app = await renderImport();

  await pressButton('Share a template');

  expect(app.services.files.sharedFiles).toMatchObject([{ fileName: 'workers-template.csv' }]);
});

test('only previews a chosen file', async () => {
  const app = await renderImport();

  await pressButton('Choose file');

  expect(listUploadQueries(app)).toEqual([{ dryRun: 'true' }]);
});

test('shows an invalid row’s number and cause instead of the Import button', async () => {
  const error = { code: 'invalid', field: 'email', value: 'ben@', maxLength: null, otherRowNumber: null };
  const rows = [buildImportRow(), buildImportRow({ rowNumber: 7, status: 'invalid', errors: [error] })];
  await renderImport({ result: buildImportResult({ rows }) });

  await pressButton('Choose file');

  expect(screen.getAllByText(/^Row \d/)[0]).toHaveTextContent('Row 7');
  expect(screen.getByText('Email “ben@” isn’t a complete email address.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('says when the order of day and month was assumed', async () => {
  await renderImport({ result: buildImportResult({ dateOrder: 'assumed_day_first' }) });

  await pressButton('Choose file');

  expect(screen.getByText(/^Dates were read day first/)).toBeOnTheScreen();
});

test('says how to save a file that is not UTF-8', async () => {
  const app = await renderImport();
  app.server.refuse('POST /imports/workers', { status: 422, code: 'import_not_utf8' });

  await pressButton('Choose file');

  expect(screen.getByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

test('refuses a file over 5 MB without uploading it', async () => {
  const app = await renderImport({ file: { ...FILE, sizeBytes: 6_000_000 } });

  await pressButton('Choose file');

  expect(screen.getByText(/^This file is over 5 MB/)).toBeOnTheScreen();
  expect(listUploadQueries(app)).toEqual([]);
});

test('offers to invite the workers after importing them', async () => {
  await renderImport();
  await pressButton('Choose file');

  await pressButton('Import 1 worker');

  expect(screen.getByText('1 worker added')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite and activate' })).toBeOnTheScreen();
});

test('deletes the copy of the file on leaving', async () => {
  const app = await renderImport();
  await pressButton('Choose file');

  await pressButton('Back');

  expect(app.services.files.deletedFiles).toEqual([FILE]);
});
