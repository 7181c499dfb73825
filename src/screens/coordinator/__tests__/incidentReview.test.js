import { screen } from '@testing-library/react-native';

import { buildIncident, buildReportableIncident } from '../../../../jest/builders/incidents';
import { toInstant } from '../../../../jest/fixtures';
import { enterText, pickDate, pickTime, pressCheckbox, pressRadio } from '../../../../jest/formActions';
import { getTab, pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const CLOSED_INCIDENT = buildIncident({
  id: 'incident-2',
  participantName: 'Ruby Nguyen',
  status: 'closed',
  outcome: 'Kettle replaced.',
  reportableCategory: 'not_reportable',
});

function renderList(incidents) {
  return renderCoordinatorApp({ incidents, route: { name: 'Incidents' } });
}

function renderDetail(incident) {
  const route = { name: 'IncidentDetail', params: { incidentId: incident.id } };
  return renderCoordinatorApp({ incidents: [incident], route });
}

function listPatchBodies({ server }) {
  return server.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => body);
}

describe('the Incidents list', () => {
  test('says when there are none', async () => {
    await renderList([]);

    expect(screen.getByText('No incidents reported.')).toBeOnTheScreen();
  });

  test('puts an incident with a deadline first, with its countdown', async () => {
    await renderList([CLOSED_INCIDENT, buildReportableIncident()]);

    expect(screen.getAllByRole('button', { name: /Injury/ })[0]).toHaveTextContent(
      /23 h 40 min left to notify/,
    );
  });

  test('counts the incidents that need action on its tab', async () => {
    await renderList([CLOSED_INCIDENT, buildIncident()]);

    expect(getTab('Incidents')).toHaveAccessibleName(/^Incidents, 1\b/);
  });

  test('filters by status', async () => {
    await renderList([CLOSED_INCIDENT, buildIncident()]);

    await pressRadio('Closed');

    expect(screen.getByRole('button', { name: /Injury/ })).toHaveTextContent(/Ruby Nguyen/);
  });

  test('shares the register for the chosen dates', async () => {
    const app = await renderList([CLOSED_INCIDENT]);
    await pressButton('Export register');

    await pressButton('Export CSV');

    expect(app.services.files.sharedFiles).toMatchObject([
      { fileName: 'incident-register-2027-02-07-to-2027-03-08.csv' },
    ]);
  });
});

describe('the incident detail', () => {
  test('shows an overdue notification when the app returns after the deadline', async () => {
    const app = await renderDetail(buildReportableIncident());

    await app.setTime('2027-03-09 09:45');

    expect(screen.getByRole('heading', { name: 'Notification 2 h 5 min overdue' })).toBeOnTheScreen();
  });

  test('sets an incident under review', async () => {
    await renderDetail(buildIncident());

    await pressButton('Set under review');

    expect(screen.getByText('Under review')).toBeOnTheScreen();
  });

  test('saves an assessment with an earlier aware time', async () => {
    const app = await renderDetail(buildIncident());
    await pressButton('Assess incident');
    await pressRadio('Restrictive practice');
    await pressRadio('No harm');
    await pickTime('Time', '07:20');

    await pressButton('Save assessment');

    expect(listPatchBodies(app)).toEqual([
      {
        version: 1,
        reportableCategory: 'restrictive_practice',
        harmCaused: false,
        awareAt: toInstant('2027-03-08 07:20'),
      },
    ]);
  });

  test('needs an answer about harm for a restrictive practice', async () => {
    await renderDetail(buildIncident());
    await pressButton('Assess incident');
    await pressRadio('Restrictive practice');

    await pressButton('Save assessment');

    expect(screen.getByText('Choose an answer.')).toBeOnTheScreen();
  });

  test('records the notification’s time and reference', async () => {
    const app = await renderDetail(buildReportableIncident());
    await pressButton('Record notification');
    await enterText('Commission reference', 'RI-4021 ');

    await pressButton('Save record');

    expect(listPatchBodies(app)).toEqual([
      { version: 1, notifiedAt: toInstant('2027-03-08 08:00'), commissionReference: 'RI-4021' },
    ]);
  });

  test('does not close an unassessed incident until the question is answered', async () => {
    const app = await renderDetail(buildIncident());
    await pressButton('Close with outcome');
    await enterText('Outcome', 'Handrail fitted.');

    await pressButton('Close incident');

    expect(screen.getByText('Choose an answer.')).toBeOnTheScreen();
    expect(listPatchBodies(app)).toEqual([]);
  });

  test('keeps the outcome after a stale version and sends it with the new one', async () => {
    const app = await renderDetail(buildReportableIncident());
    app.server.refuse('PATCH /incidents/:incidentId', {
      status: 409,
      code: 'stale_version',
      details: { version: 4 },
    });
    await pressButton('Close with outcome');
    await enterText('Outcome', 'Handrail fitted.');
    await pressButton('Close incident');
    app.server.stopRefusing();

    await pressButton('Close incident');

    expect(listPatchBodies(app)[1]).toEqual({ version: 4, status: 'closed', outcome: 'Handrail fitted.' });
  });

  test('adds who was told to the timeline', async () => {
    await renderDetail(buildReportableIncident());
    await pressButton('Add update');
    await pressCheckbox('Family');
    await pressCheckbox('Guardian');

    await pressButton('Save update');

    expect(screen.getByText('Told family, guardian')).toBeOnTheScreen();
  });

  test('disables status changes offline', async () => {
    const app = await renderDetail(buildIncident());

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Set under review' })).toBeDisabled();
  });
});

describe('the public holidays that deadlines skip', () => {
  const AUSTRALIA_DAY = { date: '2027-01-26', name: 'Australia Day', isAdded: false, isRemoved: false };

  function renderHolidays(holiday) {
    return renderCoordinatorApp({ publicHolidays: [holiday], route: { name: 'PublicHolidays' } });
  }

  test('show an added day in its own year', async () => {
    await renderHolidays(AUSTRALIA_DAY);
    await pressButton('Add a public holiday');
    await pickDate('Date', '2028-02-25');
    await enterText('Name', 'Show day');

    await pressButton('Add holiday');

    expect(screen.getByText('Friday 25 February')).toBeOnTheScreen();
  });

  test('mark a removed day', async () => {
    await renderHolidays(AUSTRALIA_DAY);
    await pressButton('Remove Australia Day');

    await pressButton('Remove');

    expect(screen.getByText('Removed')).toBeOnTheScreen();
  });

  test('refresh the open timesheets without a live update', async () => {
    const app = await renderCoordinatorApp({
      publicHolidays: [{ ...AUSTRALIA_DAY, isRemoved: true }],
      route: { name: 'Timesheets' },
    });
    await app.navigate('PublicHolidays');
    const requestCount = app.server.requests.length;

    await pressButton('Restore Australia Day');

    expect(app.server.requests.slice(requestCount).map(({ path }) => path)).toContain('/timesheets');
  });

  test('take a removed day back', async () => {
    await renderHolidays({ ...AUSTRALIA_DAY, isRemoved: true });

    await pressButton('Restore Australia Day');

    expect(screen.getByRole('button', { name: 'Remove Australia Day' })).toBeOnTheScreen();
  });
});
