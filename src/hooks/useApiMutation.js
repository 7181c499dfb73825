import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { invalidateChange } from '../services/cache/invalidation';

/**
 * A mutation that calls `sendChange(httpClient, variables)`, then refetches what a live update of `changeType`
 * would. A failure refetches too: a refusal often means stale data, and a lost response can hide a saved change.
 *
 * @param {Function} sendChange
 * @param {object} [options] Any other option goes to useMutation.
 * @param {string} [options.changeType] A key of RESOURCES_BY_CHANGE_TYPE.
 * @param {boolean} [options.waitsForRefetch] Stays pending after a success until the main list shows the change.
 * @param {Function} [options.onSuccess] Unlike a callback of `mutate`, it runs after the caller has unmounted.
 */
export function useApiMutation(sendChange, { changeType, waitsForRefetch = false, ...options } = {}) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    mutationFn: (variables) => sendChange(httpClient, variables),
    async onSettled(_result, error) {
      const refetch = changeType && invalidateChange(queryClient, changeType);
      if (waitsForRefetch && !error) {
        await refetch;
      }
    },
  });
}
