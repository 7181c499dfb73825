import { useAlertDelivery } from '../hooks/useAlertDelivery';
import { useIncidentSync } from '../hooks/useIncidentSync';
import { useOfflineSync } from '../hooks/useOfflineSync';
import { useSessionRefresh } from '../hooks/useSessionRefresh';

/** Runs the background work of a session. As a sibling of the navigator, its renders do not reach the screens. */
export function SessionEffects() {
  useSessionRefresh();
  useOfflineSync();
  useAlertDelivery();
  useIncidentSync();
  return null;
}
