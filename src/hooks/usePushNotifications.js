import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { savePushToken } from '../services/api/alerts';
import { useNewestAlerts, useUnreadAlertCount } from './useAlerts';
import { useIsOnline } from './useIsOnline';
import { useNotificationPermissionStatus } from './useNotificationPermission';
import { useOpenAlert } from './useOpenAlert';
import { useSession } from './useSession';

// A backlog that arrives in one refetch is presented only in part. The feed holds the rest.
const MAX_NOTIFICATIONS_PER_REFETCH = 3;

/** Sends the installation token to the server. It waits for permission, so it never shows the prompt. */
export function usePushRegistration() {
  const { pushGateway, httpClient } = useServices();
  const { user } = useSession();
  const isGranted = useNotificationPermissionStatus() === 'granted';
  const isOnline = useIsOnline();
  const { mutate: registerInstallation, isSuccess: isRegistered } = useMutation({
    mutationFn: async () => savePushToken(httpClient, await pushGateway.register(user.id)),
  });

  useEffect(() => {
    if (isGranted && isOnline && !isRegistered) {
      registerInstallation();
    }
  }, [isGranted, isOnline, isRegistered, registerInstallation]);
}

/** Presents a notification for each unread alert that joins the feed after its first load. */
export function useNewAlertNotifications() {
  const { pushGateway, crashReporter } = useServices();
  const alerts = useNewestAlerts();
  const isGranted = useNotificationPermissionStatus() === 'granted';
  const previousAlertsRef = useRef(undefined);

  useEffect(() => {
    const previousAlerts = previousAlertsRef.current;
    previousAlertsRef.current = alerts;
    if (!isGranted || !previousAlerts || !alerts) {
      return;
    }
    const previousIds = new Set(previousAlerts.map(({ id }) => id));
    const newAlerts = alerts.filter(({ id, read }) => !read && !previousIds.has(id));
    for (const alert of newAlerts.slice(0, MAX_NOTIFICATIONS_PER_REFETCH).reverse()) {
      pushGateway
        .send(alert.userId, alert)
        .catch((error) => crashReporter.recordError(error, 'sendNotification'));
    }
  }, [alerts, isGranted, pushGateway, crashReporter]);
}

/** Opens the record of a tapped notification, unless it was for another user of this phone. */
export function useNotificationTaps() {
  const { pushGateway } = useServices();
  const { user } = useSession();
  const openAlert = useOpenAlert();

  const handlePushEvent = useEffectEvent(({ type, userId, alert }) => {
    if (type === 'tapped' && userId === user.id) {
      openAlert(alert);
    }
  });

  useEffect(() => pushGateway.onReceive((event) => handlePushEvent(event)), [pushGateway]);
}

export function useAppIconBadge() {
  const { pushGateway, crashReporter } = useServices();
  const unreadCount = useUnreadAlertCount();
  const isGranted = useNotificationPermissionStatus() === 'granted';

  useEffect(() => {
    if (isGranted) {
      pushGateway
        .setBadgeCount(unreadCount)
        .catch((error) => crashReporter.recordError(error, 'setBadgeCount'));
    }
  }, [isGranted, unreadCount, pushGateway, crashReporter]);
}
