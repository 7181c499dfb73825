import { expect, test } from '../support/fixtures';
import { fillIncidentReport, openIncidentForm } from '../support/incidents';

test('Acceptance check 8: Incident alert', async ({ organisation, openApp }) => {
  const coordinators = [organisation.coordinator, await organisation.addCoordinator()];
  const worker = await organisation.addWorker();
  await organisation.addShift({ worker, participant: await organisation.addParticipant() });
  const page = await openApp(worker);

  await openIncidentForm(page);
  await fillIncidentReport(page);
  await page.getByRole('button', { name: 'Submit report' }).click();

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  const { items: incidents } = await organisation.coordinator.api.get('/incidents');
  expect(incidents).toMatchObject([{ status: 'submitted', severity: 'high' }]);
  for (const coordinator of coordinators) {
    const { items: alerts } = await coordinator.api.get('/alerts');
    expect(alerts).toMatchObject([{ kind: 'incident_submitted', refId: incidents[0].id }]);
  }
});
