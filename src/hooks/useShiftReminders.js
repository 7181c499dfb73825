import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { buildShiftReminders } from '../utils/shiftReminders';
import { useNotificationPermissionStatus } from './useNotificationPermission';
import { useSession } from './useSession';
import { useTimeZone } from './useTimeZone';
import { useWorkerRoster } from './useWorkerRoster';

/** Reschedules the phone's reminders after each change to the worker's roster, queued clock events included. */
export function useShiftReminders() {
  const { reminders, clock, crashReporter } = useServices();
  const userId = useSession().user.id;
  const timeZone = useTimeZone();
  const { shifts } = useWorkerRoster();
  const isGranted = useNotificationPermissionStatus() === 'granted';

  useEffect(() => {
    if (isGranted && shifts) {
      reminders
        .replaceAll(userId, buildShiftReminders(shifts, clock.getCurrentTime(), timeZone))
        .catch((error) => crashReporter.recordError(error, 'scheduleReminders'));
    }
  }, [isGranted, shifts, userId, timeZone, reminders, clock, crashReporter]);
}
