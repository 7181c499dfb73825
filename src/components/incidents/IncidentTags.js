import { Row, Tag } from '..';
import { INCIDENT_STATUS_DISPLAY, SEVERITY_DISPLAY } from '../../constants/labels/incidents';

export function IncidentTags({ incident }) {
  return (
    <Row wrap>
      <Tag {...SEVERITY_DISPLAY[incident.severity]} outlined={incident.severity === 'critical'} />
      <Tag {...INCIDENT_STATUS_DISPLAY[incident.status]} />
      {incident.emergencyServices && <Tag icon="ambulance" label="000 called" />}
    </Row>
  );
}
