import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useOnForeground } from './useOnForeground';

/**
 * Returns the current time as a Date. It updates on foreground and at each multiple of `intervalMs`,
 * so a control that opens at 08:45 opens at 08:45:00.
 */
export function useCurrentTime(intervalMs = 15_000) {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useOnForeground(() => setCurrentTime(clock.getCurrentTime()));

  useEffect(() => {
    const delayMs = intervalMs - (currentTime.getTime() % intervalMs);
    const timer = setTimeout(() => setCurrentTime(clock.getCurrentTime()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, currentTime, intervalMs]);

  return currentTime;
}
