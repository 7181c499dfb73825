import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const ALERT_CHANNEL = { id: 'alerts', name: 'Alerts' };
export const REMINDER_CHANNEL = { id: 'shift-reminders', name: 'Shift reminders' };

/** Creates the category that Android's Settings app lists under `name`. Repeating it changes nothing. */
export async function createNotificationChannel({ id, name }) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
