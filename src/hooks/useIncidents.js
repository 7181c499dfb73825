import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import {
  addIncidentUpdate,
  getIncident,
  listIncidents,
  listOutstandingIncidents,
  updateIncident,
} from '../services/api/incidents';

export const incidentKeys = {
  lists: ['incidents', 'list'],
  outstanding: ['incidents', 'list', 'outstanding'],
  getPages: (params) => ['incidents', 'list', 'pages', params],
  getDetail: (incidentId) => ['incidents', 'detail', incidentId],
};

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

export function writeIncidentToCache(queryClient, incident) {
  queryClient.setQueryData(incidentKeys.getDetail(incident.id), incident);
  queryClient.invalidateQueries({ queryKey: incidentKeys.lists });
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
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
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

/**
 * A mutation of `incident` as it was when the caller mounted, so that a live update cannot make an open
 * form overwrite a colleague's change unnoticed. After a `stale_version` refusal, a retry uses the new version.
 * Fields that the user did not change are left out, so the retry keeps the colleague's values for them.
 */
export function useUpdateIncident(incident) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const [initialIncident] = useState(incident);
  const [version, setVersion] = useState(incident.version);

  return useMutation({
    mutationFn(fields) {
      const changedEntries = Object.entries(fields).filter(
        ([name, value]) => value !== initialIncident[name],
      );
      return updateIncident(httpClient, incident.id, { version, ...Object.fromEntries(changedEntries) });
    },
    onSuccess: (updatedIncident) => writeIncidentToCache(queryClient, updatedIncident),
    onError({ code, details }) {
      if (code === 'stale_version') {
        setVersion(details.version);
        queryClient.invalidateQueries({ queryKey: incidentKeys.getDetail(incident.id) });
      }
    },
  });
}

export function useStartIncidentReview({ id, version }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => updateIncident(httpClient, id, { version, status: 'under_review' }),
    onSuccess: (incident) => writeIncidentToCache(queryClient, incident),
    onError() {
      queryClient.invalidateQueries({ queryKey: incidentKeys.getDetail(id) });
    },
  });
}

/** A retry reuses its id and so makes no duplicate. Edited text gets a new id, or the server would ignore it. */
export function useAddIncidentUpdate(incidentId) {
  const { httpClient, createId } = useServices();
  const queryClient = useQueryClient();
  const [idsByContent] = useState(() => new Map());

  function getUpdateId(values) {
    const content = JSON.stringify(values);
    if (!idsByContent.has(content)) {
      idsByContent.set(content, createId());
    }
    return idsByContent.get(content);
  }

  return useMutation({
    mutationFn: (values) => addIncidentUpdate(httpClient, incidentId, { ...values, id: getUpdateId(values) }),
    onSuccess: (incident) => writeIncidentToCache(queryClient, incident),
  });
}
