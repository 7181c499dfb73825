import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Divider, IconRow, Row, Text } from '..';
import { INCIDENT_TYPE_LABELS } from '../../constants/labels/incidents';
import { SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDateTime } from '../../utils/dateTimeFormat';
import { IncidentTags } from './IncidentTags';

function ReportSection({ title, text }) {
  if (!text) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="cardTitle">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** The report as it was submitted, with its outcome. The text is selectable, to paste into the portal. */
export function IncidentReport({ incident }) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const getYear = (instant) => getLocalDate(instant, timeZone).slice(0, 4);
  const dateStyle = getYear(incident.occurredAt) === getYear(now) ? 'medium' : 'dayMonthYear';

  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={incident.participantName} />
          <View style={styles.names}>
            <Text variant="cardTitle">{incident.participantName}</Text>
            <Text tone="secondary">
              {`${INCIDENT_TYPE_LABELS[incident.type]} · reported by ${incident.reporterName}`}
            </Text>
          </View>
        </Row>
        <IncidentTags incident={incident} />
        <Divider style={styles.divider} />
        <IconRow icon="clock-outline">{formatDateTime(incident.occurredAt, timeZone, dateStyle)}</IconRow>
        <IconRow icon="map-marker-outline">{incident.location}</IconRow>
      </Card>
      <Card style={styles.sections}>
        <ReportSection title="What happened" text={incident.description} />
        <ReportSection title="Immediate actions" text={incident.actionsTaken} />
        <ReportSection title="Witnesses" text={incident.witnesses} />
      </Card>
      {incident.outcome !== null && (
        <Card edgeTone="success">
          <ReportSection title="Outcome" text={incident.outcome} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  divider: { marginVertical: SPACING.xs / 2 },
  sections: { gap: SPACING.lg },
  section: { gap: SPACING.xs },
});
