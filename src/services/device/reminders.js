import * as Notifications from 'expo-notifications';

import { createNotificationChannel, REMINDER_CHANNEL } from './notificationChannels';

/** @typedef {{ id: string, shiftId: string, date: Date, title: string, body: string }} Reminder */

async function scheduleReminders(userId, reminders) {
  await createNotificationChannel(REMINDER_CHANNEL);
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, shiftId, date, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { userId, alert: { kind: 'shift_reminder', refId: shiftId } },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: REMINDER_CHANNEL.id,
      },
    });
  }
}

/** Notifications that the system presents while the app is closed. `pushGateway.onReceive` reports their taps. */
export function createReminders() {
  let lastOperation = Promise.resolve();

  // An update that is still scheduling must not add reminders after a sign-out has cancelled them.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    /** @type {(userId: string, reminders: Reminder[]) => Promise<void>} */
    replaceAll: (userId, reminders) => enqueueOperation(() => scheduleReminders(userId, reminders)),

    /** @type {() => Promise<void>} */
    cancelAll: () => enqueueOperation(() => Notifications.cancelAllScheduledNotificationsAsync()),
  };
}
