import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from './useSession';

const PERMISSION_KEY = ['notificationPermission'];

/**
 * Like every query, it is read again on foreground, so it follows a change made in the Settings app.
 * @returns {import('../services/device/permissionStatus').PermissionStatus | undefined}
 */
export function useNotificationPermissionStatus() {
  const { pushGateway } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => pushGateway.getPermissionStatus() }).data;
}

/** A mutation that shows the system prompt. */
export function useRequestNotificationPermission() {
  const { pushGateway, crashReporter } = useServices();
  const { user } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => pushGateway.register(user.id),
    onError: (error) => crashReporter.recordError(error, 'requestNotificationPermission'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}

/** Whether the user chose "Not now" on this phone. `isDismissed` is true until storage has been read. */
export function useNotificationPromptDismissal() {
  const { storage } = useServices();
  const storageKey = `notificationPromptDismissed/${useSession().user.id}`;
  const queryClient = useQueryClient();
  const { data: isDismissed = true } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await storage.getItem(storageKey)) !== null,
  });
  const { mutate } = useMutation({
    mutationFn: () => storage.setItem(storageKey, 'true'),
    onSettled: () => queryClient.setQueryData([storageKey], true),
  });

  return { isDismissed, dismissPrompt: () => mutate() };
}
