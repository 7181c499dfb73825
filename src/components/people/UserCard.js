import { useNavigation } from '@react-navigation/native';

import { Avatar, Card, Icon, ListRow, Row, Tag } from '..';
import { USER_STATUS_DISPLAY } from '../../constants/labels/people';
import { getUserDisplayStatus } from '../../utils/peopleRows';

/** A row of the People list. `today` is the organisation's local date. */
export function UserCard({ user, today }) {
  const navigation = useNavigation();
  const isPending = user.status === 'pending';
  const isDeactivated = user.status === 'deactivated';
  const hasExpiredScreening =
    !isDeactivated && user.screeningExpiryDate !== null && user.screeningExpiryDate < today;

  return (
    <Card padded={false} onPress={() => navigation.navigate('UserEditor', { userId: user.id })}>
      <ListRow
        title={user.name}
        subtitle={user.email}
        leading={<Avatar name={user.name} tone={isDeactivated ? 'neutral' : undefined} />}
        trailing={<Icon name="chevron-right" size={24} />}
      >
        {(isPending || hasExpiredScreening) && (
          <Row wrap>
            {isPending && <Tag {...USER_STATUS_DISPLAY[getUserDisplayStatus(user)]} />}
            {hasExpiredScreening && <Tag label="Screening expired" icon="shield-off-outline" tone="danger" />}
          </Row>
        )}
      </ListRow>
    </Card>
  );
}
