import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { toInstant } from './fixtures';

/** Sends `worker`'s online clock events through the API. `times` maps 'in' and 'out' to local times. */
export async function clockShift(clock, worker, shift, times) {
  for (const [kind, localDateTime] of Object.entries(times)) {
    await clock.setTime(localDateTime);
    await worker.api.post('/clock-events', {
      id: randomUUID(),
      shiftId: shift.id,
      kind,
      deviceTime: toInstant(localDateTime),
      source: 'online',
      lat: -33.9111,
      lng: 151.1549,
    });
  }
}

/** Exports from the Timesheets screen, and returns the lines of the shared file without its BOM. */
export async function exportCsvLines(page, exportTitle) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: exportTitle }).click();
  const download = await downloadPromise;
  return (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
}
