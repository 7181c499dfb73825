import { useEffect } from 'react';

import { announceMessage } from '../services/device/screenReader';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
