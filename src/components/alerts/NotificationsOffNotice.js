import { NOTIFICATION_PURPOSE_BY_ROLE } from '../../constants/labels/alerts';
import { useServices } from '../../contexts/ServicesContext';
import {
  useNotificationPermissionStatus,
  useRequestNotificationPermission,
} from '../../hooks/useNotificationPermission';
import { useSession } from '../../hooks/useSession';
import { Notice } from '..';

/** Offers the way to turn notifications on for as long as they are off. */
export function NotificationsOffNotice() {
  const { links } = useServices();
  const { user } = useSession();
  const status = useNotificationPermissionStatus();
  const permissionRequest = useRequestNotificationPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }

  return (
    <Notice
      icon="bell-off-outline"
      title="Notifications are off"
      message={NOTIFICATION_PURPOSE_BY_ROLE[user.role]}
      action={
        status === 'blocked'
          ? { label: 'Open Settings', onPress: () => links.openSettings() }
          : {
              label: 'Turn on',
              loading: permissionRequest.isPending,
              onPress: () => permissionRequest.mutate(),
            }
      }
    />
  );
}
