import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { previewShiftSeries } from '../services/api/shiftSeries';

/** Asks what creating the series in `request` would do, without saving it. */
export function useSeriesPreview(request) {
  const { httpClient } = useServices();
  // The key is outside 'shifts': a refetch after saving would find the series in conflict with itself.
  return useQuery({
    queryKey: ['seriesPreview', request],
    queryFn: () => previewShiftSeries(httpClient, request),
    gcTime: 0,
  });
}
