import { useNavigation } from '@react-navigation/native';

import { Avatar, Card, ListRow, Tag } from '..';
import { SCREENING_EXPIRED_DISPLAY, USER_STATUS_DISPLAY } from '../../constants/labels/people';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getUserDisplayStatus } from '../../utils/peopleRows';

/** A row of the People list. `today` is the organisation's local date. */
export function UserCard({ user, today }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isDeactivated = user.status === 'deactivated';
  const hasExpiredScreening =
    !isDeactivated && user.screeningExpiryDate !== null && user.screeningExpiryDate < today;
  const tags = [
    user.status === 'pending' && USER_STATUS_DISPLAY[getUserDisplayStatus(user)],
    hasExpiredScreening && SCREENING_EXPIRED_DISPLAY,
  ].filter(Boolean);

  return (
    <Card padded={false}>
      <ListRow
        title={user.name}
        subtitle={user.email}
        leading={!isLargeText && <Avatar name={user.name} tone={isDeactivated ? 'neutral' : undefined} />}
        onPress={() => navigation.navigate('UserEditor', { userId: user.id })}
      >
        {tags.length > 0 && tags.map((tag) => <Tag key={tag.label} {...tag} />)}
      </ListRow>
    </Card>
  );
}
