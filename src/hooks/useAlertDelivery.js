import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { useLiveUpdates } from './useLiveUpdates';
import {
  useAppIconBadge,
  useNewAlertNotifications,
  useNotificationTaps,
  usePushRegistration,
} from './usePushNotifications';
import { useSession } from './useSession';
import { useShiftReminders } from './useShiftReminders';

/** Connects the signed-in user to live updates, notifications and shift reminders. */
export function useAlertDelivery() {
  useLiveUpdates();
  usePushRegistration();
  useNewAlertNotifications();
  useNotificationTaps();
  useAppIconBadge();
  useShiftReminders();
  useNotificationCleanup();
}

/** Clears reminders and notifications after a sign-out or a change of user or role. */
function useNotificationCleanup() {
  const { reminders, pushGateway, crashReporter } = useServices();
  const { sessionStore } = useStores();
  const { id: userId, role } = useSession().user;

  useEffect(() => {
    return () => {
      // Android also unmounts the app when it destroys the activity. Reminders must outlive that.
      const nextUser = sessionStore.getState().session?.user;
      if (nextUser?.id !== userId || nextUser.role !== role) {
        Promise.all([reminders.cancelAll(), pushGateway.dismissAll(), pushGateway.setBadgeCount(0)]).catch(
          (error) => crashReporter.recordError(error, 'clearNotifications'),
        );
      }
    };
  }, [userId, role, sessionStore, reminders, pushGateway, crashReporter]);
}
