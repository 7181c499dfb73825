import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { checkEligibility } from '../services/api/cover';

const NO_FINDINGS = { workerName: '', reasons: [], warnings: [] };

function buildParams({ workerId, start, end, shiftId }) {
  if (!workerId || !start || !end || new Date(end) <= new Date(start)) {
    return null;
  }
  return { workerId, start: new Date(start).toISOString(), end: new Date(end).toISOString(), shiftId };
}

/**
 * Checks a proposed assignment while it is being edited. An incomplete assignment and a pending or
 * failed check block nothing, because the server checks again on save.
 *
 * @param {{ workerId?: string, start?: Date | string, end?: Date | string, shiftId?: string }} assignment
 */
export function useEligibility(assignment) {
  const { httpClient } = useServices();
  const params = buildParams(assignment);
  const { data = NO_FINDINGS } = useQuery({
    // The 'shifts' prefix repeats the check after every roster change.
    queryKey: ['shifts', 'eligibility', params],
    queryFn: () => checkEligibility(httpClient, params),
    enabled: params !== null,
    gcTime: 0,
  });
  return { ...data, isBlocked: data.reasons.length > 0 };
}
