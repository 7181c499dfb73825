import { useNavigation } from '@react-navigation/native';

import { useUnreadAlertCount } from '../../hooks/useAlerts';
import { IconButton } from '..';

export function AlertsBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
