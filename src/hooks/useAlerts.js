import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { listAlerts, markAlertsRead } from '../services/api/alerts';
import { flattenPages, PAGING_OPTIONS } from '../services/cache/paging';
import { useApiMutation } from './useApiMutation';

const ALERTS_KEY = ['alerts'];

const selectUnreadCount = ({ pages }) => pages[0].unreadCount;
const selectNewestAlerts = ({ pages }) => pages[0].items;
const keepFirstPage = (data) =>
  data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };

function useAlertsQuery(select) {
  const { httpClient } = useServices();
  return useInfiniteQuery({
    queryKey: ALERTS_KEY,
    queryFn: ({ pageParam }) => listAlerts(httpClient, { cursor: pageParam }),
    ...PAGING_OPTIONS,
    select,
    meta: { persist: true },
  });
}

/** The paged feed. Its `data` is every loaded alert, newest first. */
export function useAlertFeed() {
  const queryClient = useQueryClient();

  // The badge keeps this query active, and each refetch requests every loaded page again.
  useEffect(() => {
    return () => {
      const updatedAt = queryClient.getQueryState(ALERTS_KEY)?.dataUpdatedAt;
      queryClient.setQueryData(ALERTS_KEY, keepFirstPage, { updatedAt });
    };
  }, [queryClient]);

  return useAlertsQuery(flattenPages);
}

/** Returns the feed's first page, or undefined until it has loaded. */
export function useNewestAlerts() {
  return useAlertsQuery(selectNewestAlerts).data;
}

export function useUnreadAlertCount() {
  return useAlertsQuery(selectUnreadCount).data ?? 0;
}

/** `mutate({ ids })` marks those alerts as read, and `mutate({})` marks all. */
export function useMarkAlertsRead() {
  return useApiMutation(markAlertsRead, { changeType: 'alert', waitsForRefetch: true });
}
