function buildSection(title, incidents) {
  const incidentRows = incidents.map((incident) => ({ id: incident.id, incident }));
  return incidents.length > 0 ? [{ id: title, title }, ...incidentRows] : [];
}

/**
 * Returns the Incidents list's rows: `outstandingIncidents` first, so that an old incident's deadline
 * is never pages away, then the rest of `incidents`. `status` filters the former; the server filtered the latter.
 */
export function buildIncidentRows({ incidents, outstandingIncidents, status }) {
  const pinnedIncidents = outstandingIncidents.filter((incident) => !status || incident.status === status);
  const pinnedIds = new Set(pinnedIncidents.map(({ id }) => id));
  const otherIncidents = incidents.filter(({ id }) => !pinnedIds.has(id));
  return [
    ...buildSection('Needs action', pinnedIncidents),
    ...buildSection(pinnedIncidents.length > 0 ? 'Other incidents' : 'Latest first', otherIncidents),
  ];
}
