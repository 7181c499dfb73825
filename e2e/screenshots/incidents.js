import { randomUUID } from 'node:crypto';

import { defineScreenshots } from '../support/catalogue';
import { openTab, toInstant } from '../support/fixtures';
import { pressButton } from '../support/formActions';
import { choosePhoto, fillIncidentReport, openIncidentForm } from '../support/incidents';

const LONG_NAME = 'Anastasia Wilhelmina Featherstonehaugh-Papadopoulos-Nguyen';
const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

async function openList({ page }) {
  await openTab(page, 'Incidents');
}

async function openIncident(page, name) {
  await openTab(page, 'Incidents');
  await pressButton(page, name);
  await page.getByRole('heading', { name: 'What happened' }).waitFor();
}

function defineSheet(name, incidentText, buttonName, finishSheet) {
  return {
    name,
    user: 'coordinator',
    async open({ page }) {
      await openIncident(page, incidentText);
      await pressButton(page, buttonName);
      await finishSheet?.(page);
    },
  };
}

async function openMyReports({ page }) {
  await openTab(page, 'More');
  await pressButton(page, 'My reports');
}

async function openPublicHolidays({ page }) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Public holidays');
  await page.getByText('Good Friday').waitFor();
}

async function addOverdueIncident({ organisation, clock }) {
  const { api } = await organisation.addCoordinator({ name: LONG_NAME });
  const { id, version } = await api.post('/incidents', {
    id: randomUUID(),
    participantId: (await organisation.addParticipant({ name: LONG_NAME })).id,
    occurredAt: clock.instant,
    location: 'The accessible change room at the Annette Kellerman Aquatic Centre, Marrickville',
    type: 'abuse_neglect',
    severity: 'critical',
    description: 'She told me that someone took money from her bag.',
    actionsTaken: 'Stayed with her and phoned the police.',
    emergencyServices: true,
  });
  const awareAt = toInstant('2027-03-09 06:30');
  await api.patch(`/incidents/${id}`, { version, reportableCategory: 'abuse_neglect', awareAt });
}

async function saveDraftOffline({ page }) {
  await openIncidentForm(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Save draft');
  await openTab(page, 'Home');
}

defineScreenshots([
  { name: 'list', user: 'coordinator', open: openList },
  { name: 'list-empty', user: 'coordinator', isEmpty: true, open: openList },
  { name: 'list-loading', user: 'coordinator', loading: '/incidents', open: openList },
  {
    name: 'list-failed',
    user: 'coordinator',
    failing: '/incidents',
    async open({ page }) {
      await openList({ page });
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'list-long-names',
    user: 'coordinator',
    isEmpty: true,
    arrange: addOverdueIncident,
    open: openList,
  },
  {
    name: 'export',
    user: 'coordinator',
    async open({ page }) {
      await openList({ page });
      await pressButton(page, 'Export register');
    },
  },
  { name: 'detail', user: 'coordinator', open: ({ page }) => openIncident(page, /wet steps/) },
  {
    name: 'detail-timeline',
    user: 'coordinator',
    async open({ page }) {
      await openIncident(page, /wet steps/);
      await scrollToHeading(page, 'Timeline');
    },
  },
  { name: 'detail-unassessed', user: 'coordinator', open: ({ page }) => openIncident(page, /blister pack/) },
  {
    name: 'detail-closed-offline',
    user: 'coordinator',
    isOffline: true,
    open: ({ page }) => openIncident(page, /kettle/),
  },
  {
    name: 'detail-overdue',
    user: 'coordinator',
    isEmpty: true,
    arrange: addOverdueIncident,
    open: ({ page }) => openIncident(page, /took money/),
  },
  defineSheet('assessment', /blister pack/, 'Assess incident', (page) =>
    page.getByRole('radio', { name: 'Restrictive practice' }).click(),
  ),
  defineSheet('record-notification', /wet steps/, 'Record notification'),
  defineSheet('add-update', /wet steps/, 'Add update'),
  defineSheet('close', /wet steps/, 'Close with outcome'),
  { name: 'form', user: 'Mia Rossi', open: ({ page }) => openIncidentForm(page) },
  { name: 'form-offline', user: 'Mia Rossi', isOffline: true, open: ({ page }) => openIncidentForm(page) },
  {
    name: 'form-errors',
    user: 'Mia Rossi',
    async open({ page }) {
      await openIncidentForm(page);
      await pressButton(page, 'Submit report');
      await scrollToHeading(page, 'What happened');
    },
  },
  {
    name: 'form-failed',
    user: 'Mia Rossi',
    failing: '/incidents',
    async open({ page }) {
      await openIncidentForm(page);
      await fillIncidentReport(page);
      await choosePhoto(page);
      await pressButton(page, 'Submit report');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await scrollToHeading(page, 'Photos');
    },
  },
  {
    name: 'form-leaving',
    user: 'Mia Rossi',
    async open({ page }) {
      await openIncidentForm(page);
      await pressButton(page, 'Close');
    },
  },
  { name: 'draft-on-home', user: 'Mia Rossi', open: saveDraftOffline },
  {
    name: 'draft-after-reconnection',
    user: 'Mia Rossi',
    async open({ page }) {
      await saveDraftOffline({ page });
      await page.context().setOffline(false);
    },
  },
  {
    name: 'draft-in-unsent-items',
    user: 'Mia Rossi',
    async open({ page }) {
      await saveDraftOffline({ page });
      await openTab(page, 'More');
      await pressButton(page, 'Unsent items');
    },
  },
  { name: 'my-reports', user: 'Mia Rossi', open: openMyReports },
  { name: 'my-reports-empty', user: 'worker', isEmpty: true, open: openMyReports },
  {
    name: 'photo-refused',
    user: 'Mia Rossi',
    async open({ page }) {
      await openMyReports({ page });
      await pressButton(page, /wet steps/);
      await choosePhoto(page, TEXT_FILE);
      await page.getByText('can’t be sent').waitFor();
      await scrollToHeading(page, 'Photos');
    },
  },
  {
    name: 'photo-viewer',
    user: 'Mia Rossi',
    async open({ page }) {
      await openIncidentForm(page);
      await choosePhoto(page);
      await pressButton(page, 'Photo 1 of 1');
    },
  },
  {
    name: 'public-holidays',
    user: 'coordinator',
    isEmpty: true,
    async arrange({ account }) {
      await account.api.post('/public-holidays', { date: '2027-02-26', name: 'Newcastle Show Day' });
      await account.api.post('/public-holidays/remove', { date: '2027-03-27' });
    },
    open: openPublicHolidays,
  },
  { name: 'public-holidays-offline', user: 'coordinator', isOffline: true, open: openPublicHolidays },
  {
    name: 'public-holiday-removal',
    user: 'coordinator',
    async open({ page }) {
      await openPublicHolidays({ page });
      await pressButton(page, 'Remove Good Friday');
    },
  },
  {
    name: 'public-holiday-add',
    user: 'coordinator',
    async open({ page }) {
      await openPublicHolidays({ page });
      await pressButton(page, 'Add a public holiday');
    },
  },
]);
