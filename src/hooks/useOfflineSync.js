import { useParticipantPrefetch } from './useParticipantPrefetch';
import { useQueueSending } from './useQueueSending';

/** Sends the offline queue and keeps a worker's offline data current. The signed-in root calls it once. */
export function useOfflineSync() {
  useQueueSending();
  useParticipantPrefetch();
}
