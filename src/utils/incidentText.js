import {
  INCIDENT_TYPE_LABELS,
  REPORTABLE_CATEGORY_DISPLAY,
  SEVERITY_DISPLAY,
} from '../constants/labels/incidents';
import { formatDateTime } from './dateTimeFormat';

/** Returns "Not reportable", "Reportable · serious injury" or "Reportable · restrictive practice, no harm". */
export function formatAssessment({ reportableCategory, harmCaused }) {
  const { label } = REPORTABLE_CATEGORY_DISPLAY[reportableCategory];
  if (reportableCategory === 'not_reportable') {
    return label;
  }
  const text = `Reportable · ${label.toLowerCase()}`;
  if (reportableCategory !== 'restrictive_practice' || harmCaused === null) {
    return text;
  }
  return `${text}, ${harmCaused ? 'caused harm' : 'no harm'}`;
}

function listReportLines(report, timeZone) {
  return [
    `Participant: ${report.participantName}`,
    `When: ${formatDateTime(report.occurredAt, timeZone)}`,
    `Where: ${report.location.replace(/\s+/g, ' ')}`,
    `Type: ${INCIDENT_TYPE_LABELS[report.type]}`,
    `Severity: ${SEVERITY_DISPLAY[report.severity].label}`,
    `What happened: ${report.description}`,
    `Immediate actions: ${report.actionsTaken}`,
    `Emergency services called: ${report.emergencyServices ? 'Yes' : 'No'}`,
    `Witnesses: ${report.witnesses || 'None'}`,
  ];
}

/** Returns an update's text naming what `report` says differently from `storedIncident`, or null if nothing. */
export function describeReportChanges(report, storedIncident, timeZone) {
  const isSameParticipant = report.participantId === storedIncident.participantId;
  const participantName = isSameParticipant ? storedIncident.participantName : report.participantName;
  const storedLines = listReportLines(storedIncident, timeZone);
  const changedLines = listReportLines({ ...report, participantName }, timeZone).filter(
    (line, index) => line !== storedLines[index],
  );
  return changedLines.length > 0
    ? ['Changed after the report was first sent.', ...changedLines].join('\n')
    : null;
}
