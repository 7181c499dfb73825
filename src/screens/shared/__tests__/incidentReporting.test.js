import { screen } from '@testing-library/react-native';

import { buildLocalFile } from '../../../../dev/standIns/fakes/fakeFiles';
import { buildIncident, buildReportableIncident } from '../../../../jest/builders/incidents';
import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { toInstant } from '../../../../jest/fixtures';
import { enterText, pickTime, pressRadio } from '../../../../jest/formActions';
import { pressButton, renderWorkerApp } from '../../../../jest/renderApp';

const SHIFT = buildShift({ start: '2027-03-08 09:00' });
const FORM_ROUTE = {
  name: 'IncidentForm',
  params: { shiftId: SHIFT.id, participantId: SHIFT.participantId },
};
const DETAIL_ROUTE = { name: 'IncidentDetail', params: { incidentId: 'incident-1' } };
const UPLOAD_ROUTE = 'POST /incidents/:incidentId/photos';
const UNAVAILABLE = { status: 503, code: 'service_unavailable' };

function renderForm(options) {
  return renderWorkerApp({
    shifts: [SHIFT],
    participants: [buildParticipant()],
    route: FORM_ROUTE,
    ...options,
  });
}

async function renderFilledForm() {
  const app = await renderForm();
  await pressRadio('Injury');
  await pressRadio('High');
  await enterText('Description', 'Slipped on the steps.');
  await enterText('Immediate actions', 'Applied ice.');
  return app;
}

async function renderOfflineDraft() {
  const app = await renderForm();
  await app.setOffline(true);
  await pressButton('Save draft');
  return app;
}

function choosePhoto({ services }, file = buildLocalFile()) {
  services.imagePicker.setResult({ status: 'picked', photos: [file] });
  return pressButton('Library');
}

describe('the incident form', () => {
  test('sends the report with the shift’s participant and address and the current time', async () => {
    const app = await renderFilledForm();

    await pressButton('Submit report');

    expect(app.server.getRecords('incidents')).toMatchObject([
      {
        shiftId: SHIFT.id,
        participantName: 'Oliver Tran',
        occurredAt: toInstant('2027-03-08 08:00'),
        location: SHIFT.address,
        type: 'injury',
        severity: 'high',
        description: 'Slipped on the steps.',
        timeline: [{ kind: 'reported' }],
      },
    ]);
  });

  test('names a missing field', async () => {
    await renderForm();

    await pressButton('Submit report');

    expect(screen.getByText('Describe what happened.')).toBeOnTheScreen();
  });

  test('refuses a time in the future', async () => {
    await renderForm();
    await pickTime('Time', '08:01');

    await pressButton('Submit report');

    expect(screen.getByText('That time is in the future.')).toBeOnTheScreen();
  });

  test('makes no second incident when a lost response is retried', async () => {
    const app = await renderFilledForm();
    app.server.loseNextResponse();
    await pressButton('Submit report');

    await pressButton('Retry');

    expect(app.server.getRecords('incidents')).toHaveLength(1);
  });

  test('sends text that was edited after a lost response as an update', async () => {
    const app = await renderFilledForm();
    app.server.loseNextResponse();
    await pressButton('Submit report');
    await enterText('Immediate actions', 'Called an ambulance.');

    await pressButton('Retry');

    expect(screen.getByText(/first sent\.\s+Immediate actions: Called an ambulance\.$/)).toBeOnTheScreen();
  });

  test('repeats the id of that update on a further retry', async () => {
    const app = await renderFilledForm();
    app.server.loseNextResponse();
    await pressButton('Submit report');
    await enterText('Immediate actions', 'Called an ambulance.');
    app.server.refuse('POST /incidents/:incidentId/updates', UNAVAILABLE);

    await pressButton('Retry');
    await pressButton('Retry');

    const updateIds = app.server.requests
      .filter(({ path }) => path.endsWith('/updates'))
      .map(({ body }) => body.id);
    expect(updateIds).toEqual([expect.any(String), updateIds[0]]);
  });

  test('offers the roster’s participants when their list cannot be loaded', async () => {
    await renderForm({ arrange: ({ server }) => server.refuse('GET /participants', UNAVAILABLE) });

    expect(screen.getByRole('button', { name: 'Participant, Oliver Tran' })).toBeOnTheScreen();
  });
});

describe('an incident draft', () => {
  test('offers a call to 000 offline', async () => {
    const app = await renderForm();
    await app.setOffline(true);

    await pressButton('Call 000');

    expect(app.services.links.openedLinks).toEqual([{ type: 'call', phoneNumber: '000' }]);
  });

  test('shows as Not sent on Home', async () => {
    await renderOfflineDraft();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test('is listed in Unsent items', async () => {
    const app = await renderOfflineDraft();

    await app.navigate('UnsentItems');

    expect(screen.getByText('Incident report')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing waiting to send')).toBeNull();
  });

  test('prompts on reconnection instead of sending itself', async () => {
    const app = await renderOfflineDraft();

    await app.setOffline(false);

    expect(screen.getByText(/Your incident report still needs to be sent/)).toBeOnTheScreen();
    expect(app.server.getRecords('incidents')).toEqual([]);
  });

  test('survives the app being killed during typing', async () => {
    const app = await renderForm();
    await enterText('Description', 'Slipped on');

    await app.restart();
    await pressButton('Review and send');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Slipped on');
  });

  test('leaves Home once it is submitted', async () => {
    const app = await renderFilledForm();
    await pressButton('Submit report');

    await app.restart();

    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('says that it has not been sent when the form is closed', async () => {
    await renderForm();
    await pressRadio('Injury');

    await pressButton('Close');

    expect(screen.getByText('This report hasn’t been sent')).toBeOnTheScreen();
  });

  test('is discarded with its photos', async () => {
    const app = await renderForm();
    await choosePhoto(app);

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.queryByText('Not sent')).toBeNull();
    expect(app.services.files.deletedFiles).toEqual([buildLocalFile()]);
  });

  test('warns when the phone cannot store it', async () => {
    const app = await renderForm();
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await enterText('Description', 'Slipped on');

    expect(screen.getByText('Couldn’t save the draft')).toBeOnTheScreen();
  });
});

describe('an incident photo', () => {
  test('does not hold the report back when its upload fails', async () => {
    const app = await renderFilledForm();
    await choosePhoto(app);
    app.server.refuse(UPLOAD_ROUTE, UNAVAILABLE);

    await pressButton('Submit report');

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
    expect(screen.getByText('1 photo not sent yet')).toBeOnTheScreen();
  });

  test.each([
    ['Retry', () => pressButton('Retry')],
    ['a restart', (app) => app.restart()],
    ['a minute', (app) => app.advanceTime(60_000)],
  ])('is sent again after %s', async (_trigger, triggerRetry) => {
    const app = await renderWorkerApp({ incidents: [buildIncident()], route: DETAIL_ROUTE });
    app.server.refuse(UPLOAD_ROUTE, UNAVAILABLE);
    await choosePhoto(app);
    app.server.stopRefusing();

    await triggerRetry(app);

    expect(app.server.getRecords('incidents')[0].photos).toHaveLength(1);
  });

  test('is deleted from the phone once the server has it', async () => {
    const app = await renderWorkerApp({ incidents: [buildIncident()], route: DETAIL_ROUTE });

    await choosePhoto(app);

    expect(app.services.files.deletedFiles).toEqual([buildLocalFile()]);
  });

  test('says why the server refused it', async () => {
    const app = await renderWorkerApp({ incidents: [buildIncident()], route: DETAIL_ROUTE });
    app.server.refuse(UPLOAD_ROUTE, { status: 422, code: 'invalid_image' });

    await choosePhoto(app);

    expect(screen.getByText(/That file isn’t a photo Rosella can read/)).toBeOnTheScreen();
  });

  test('is refused on the phone when it is over 10 MB', async () => {
    const app = await renderForm();

    await choosePhoto(app, buildLocalFile({ sizeBytes: 11_000_000 }));

    expect(screen.getByText(/That photo is too large/)).toBeOnTheScreen();
  });

  test('offers Settings when the camera is blocked', async () => {
    const app = await renderForm();
    app.services.imagePicker.setResult({ status: 'blocked', photos: [] });
    await pressButton('Camera');

    await pressButton('Settings');

    expect(app.services.links.openedLinks).toEqual([{ type: 'settings' }]);
  });
});

test('My reports opens a report whose only action is Add update', async () => {
  await renderWorkerApp({ incidents: [buildReportableIncident()], route: { name: 'MyReports' } });

  await pressButton(/Oliver Tran/);

  expect(screen.getByRole('button', { name: 'Add update' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Close with outcome|Record notification/ })).toBeNull();
});
