import { useNavigation } from '@react-navigation/native';

import { Avatar, Card, Icon, ListRow, Row, Tag } from '..';
import { parseSafetyAlerts } from '../../utils/safetyAlerts';
import { formatCount } from '../../utils/text';

/** A row of the People list. */
export function ParticipantCard({ participant }) {
  const navigation = useNavigation();
  const alertCount = parseSafetyAlerts(participant.safetyAlerts).length;

  return (
    <Card
      padded={false}
      onPress={() => navigation.navigate('Participant', { participantId: participant.id })}
    >
      <ListRow
        title={participant.name}
        subtitle={participant.address}
        leading={<Avatar name={participant.name} tone={participant.active ? undefined : 'neutral'} />}
        trailing={<Icon name="chevron-right" size={24} />}
      >
        {alertCount > 0 && (
          <Row>
            <Tag label={formatCount(alertCount, 'safety alert')} icon="alert-outline" tone="danger" />
          </Row>
        )}
      </ListRow>
    </Card>
  );
}
