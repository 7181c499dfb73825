import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import {
  addIncidentUpdate,
  getIncident,
  listIncidents,
  listOutstandingIncidents,
  updateIncident,
} from '../services/api/incidents';
import { flattenPages, PAGING_OPTIONS } from '../services/cache/paging';
import { useApiMutation } from './useApiMutation';
import { useContentId } from './useContentId';

export const incidentKeys = {
  outstanding: ['incidents', 'list', 'outstanding'],
  getPages: (params) => ['incidents', 'list', 'pages', params],
  getDetail: (incidentId) => ['incidents', 'detail', incidentId],
};

export function writeIncidentToCache(queryClient, incident) {
  queryClient.setQueryData(incidentKeys.getDetail(incident.id), incident);
}

/**
 * An infinite query whose `data` is the incidents of all loaded pages, latest `occurredAt` first.
 *
 * @param {{ status?: string, participantId?: string }} [params]
 */
export function useIncidents(params = {}, queryOptions) {
  const { httpClient } = useServices();
  return useInfiniteQuery({
    queryKey: incidentKeys.getPages(params),
    queryFn: ({ pageParam }) => listIncidents(httpClient, { ...params, cursor: pageParam }),
    ...PAGING_OPTIONS,
    select: flattenPages,
    ...queryOptions,
  });
}

export function useOutstandingIncidents() {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: incidentKeys.outstanding,
    queryFn: () => listOutstandingIncidents(httpClient),
  });
}

export function useOutstandingIncidentCount() {
  return useOutstandingIncidents().data?.length ?? 0;
}

export function useIncident(incidentId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: incidentKeys.getDetail(incidentId),
    queryFn: () => getIncident(httpClient, incidentId),
  });
}

function useIncidentMutation(sendChange, { onError } = {}) {
  const queryClient = useQueryClient();
  return useApiMutation(sendChange, {
    changeType: 'incident',
    onSuccess: (incident) => writeIncidentToCache(queryClient, incident),
    onError,
  });
}

/**
 * A mutation of `incident` as it was when the caller mounted, so that a live update cannot make an open
 * form overwrite a colleague's change unnoticed. After a `stale_version` refusal, a retry uses the new version.
 * Fields that the user did not change are left out, so the retry keeps the colleague's values for them.
 */
export function useUpdateIncident(incident) {
  const [initialIncident] = useState(incident);
  const [version, setVersion] = useState(incident.version);

  function sendChangedFields(httpClient, fields) {
    const changedEntries = Object.entries(fields).filter(([name, value]) => value !== initialIncident[name]);
    return updateIncident(httpClient, incident.id, { version, ...Object.fromEntries(changedEntries) });
  }

  return useIncidentMutation(sendChangedFields, {
    onError({ code, details }) {
      if (code === 'stale_version') {
        setVersion(details.version);
      }
    },
  });
}

export function useStartIncidentReview({ id, version }) {
  return useIncidentMutation((httpClient) =>
    updateIncident(httpClient, id, { version, status: 'under_review' }),
  );
}

export function useAddIncidentUpdate(incidentId) {
  const getContentId = useContentId();
  return useIncidentMutation((httpClient, values) =>
    addIncidentUpdate(httpClient, incidentId, { ...values, id: getContentId(values) }),
  );
}
