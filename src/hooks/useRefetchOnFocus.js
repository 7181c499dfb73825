import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the queries under the constant `queryKey` when a tab, which stays mounted, gains focus. */
export function useRefetchOnFocus(queryKey) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
