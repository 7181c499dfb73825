import { useNavigation } from '@react-navigation/native';

import { Avatar, Card, ListRow, Tag } from '..';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { parseSafetyAlerts } from '../../utils/safetyAlerts';
import { formatCount } from '../../utils/text';

/** A row of the People list. */
export function ParticipantCard({ participant }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const alertCount = parseSafetyAlerts(participant.safetyAlerts).length;

  return (
    <Card padded={false}>
      <ListRow
        title={participant.name}
        subtitle={participant.address}
        leading={
          !isLargeText && <Avatar name={participant.name} tone={participant.active ? undefined : 'neutral'} />
        }
        onPress={() => navigation.navigate('Participant', { participantId: participant.id })}
      >
        {alertCount > 0 && (
          <Tag label={formatCount(alertCount, 'safety alert')} icon="alert-outline" tone="danger" />
        )}
      </ListRow>
    </Card>
  );
}
