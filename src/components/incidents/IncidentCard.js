import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Row, Text } from '..';
import { INCIDENT_TYPE_LABELS, SEVERITY_DISPLAY } from '../../constants/labels/incidents';
import { SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimestamp } from '../../utils/dateTimeFormat';
import { formatCountdown, getDeadlineTone, getNextDeadline } from '../../utils/incidentDeadlines';
import { IncidentTags } from './IncidentTags';

function getNextAction(incident, now) {
  if (incident.reportableCategory === null) {
    return { icon: 'help-circle-outline', tone: 'warning', text: 'Is this reportable?' };
  }
  const deadline = getNextDeadline(incident);
  return (
    deadline && {
      icon: 'timer-alert-outline',
      tone: getDeadlineTone(deadline, now),
      text: formatCountdown(deadline, now),
    }
  );
}

/** Opens the incident's detail. `hidesParticipant` is for a list that belongs to one participant. */
export function IncidentCard({ incident, hidesParticipant }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const isCoordinator = useSession().user.role === 'coordinator';
  const nextAction = isCoordinator && getNextAction(incident, now);
  const facts = [
    INCIDENT_TYPE_LABELS[incident.type],
    formatTimestamp(incident.occurredAt, now, timeZone),
    isCoordinator && incident.reporterName,
  ];

  return (
    <Card
      edgeTone={SEVERITY_DISPLAY[incident.severity].tone}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
    >
      <Row>
        <View style={styles.text}>
          <Text variant="cardTitle">{hidesParticipant ? 'Incident' : incident.participantName}</Text>
          <Text tone="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        <Icon name="chevron-right" size={24} />
      </Row>
      <Text numberOfLines={2}>{incident.description}</Text>
      <IncidentTags incident={incident} />
      {nextAction && (
        <>
          <Divider style={styles.divider} />
          <Row>
            <Icon name={nextAction.icon} tone={nextAction.tone} />
            <Text variant="bodyStrong" tone={nextAction.tone} style={styles.text}>
              {nextAction.text}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  divider: { marginVertical: SPACING.xs },
});
