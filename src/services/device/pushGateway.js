import * as Notifications from 'expo-notifications';

import { ALERT_CHANNEL, createNotificationChannel } from './notificationChannels';
import { toPermissionStatus } from './permissionStatus';

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * @typedef {object} PushEvent
 * @property {'delivered' | 'tapped'} type
 * @property {string} userId The recipient.
 * @property {{ id?: string, kind: string, refId: string }} alert A shift reminder has no `id`.
 */

function toPushEvent(type, notification) {
  const { userId, alert } = notification.request.content.data;
  return { type, userId, alert };
}

/** Presents alerts as local notifications. There is no push vendor, so nothing here reaches a closed app. */
export function createPushGateway({ storage, createId }) {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });

  return {
    /** @returns {Promise<import('./permissionStatus').PermissionStatus>} */
    async getPermissionStatus() {
      return toPermissionStatus(await Notifications.getPermissionsAsync());
    },

    /**
     * Asks for notification permission, unless it is already granted or blocked.
     * @param {string} userId
     * @returns {Promise<string | null>} This installation's token for the user, or null without permission.
     */
    async register(userId) {
      // Android 13 shows the prompt only after a channel exists.
      await createNotificationChannel(ALERT_CHANNEL);
      const permission = await Notifications.requestPermissionsAsync();
      if (!permission.granted) {
        return null;
      }
      const storageKey = `installationToken/${userId}`;
      const token = (await storage.getItem(storageKey)) ?? createId();
      await storage.setItem(storageKey, token);
      return token;
    },

    /**
     * @param {string} userId
     * @param {{ id: string, kind: string, refId: string, title: string, body: string }} alert
     */
    async send(userId, { id, kind, refId, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { userId, alert: { id, kind, refId } } },
        trigger: { channelId: ALERT_CHANNEL.id },
      });
    },

    /**
     * Reports deliveries and taps, including the tap that started the app.
     * @param {(event: PushEvent) => void} handler
     * @returns {() => void} Removes the handler.
     */
    onReceive(handler) {
      function handleResponse(response) {
        // Otherwise the next subscriber would receive the same tap.
        Notifications.clearLastNotificationResponse();
        handler(toPushEvent('tapped', response.notification));
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handler(toPushEvent('delivered', notification)),
        ),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    /** Sets the number on the app's icon. */
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    /** Removes Rosella's notifications from the notification centre. */
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
