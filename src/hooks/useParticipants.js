import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  createParticipant,
  getParticipant,
  listParticipants,
  setParticipantActive,
  updateParticipant,
} from '../services/api/participants';

// These resources show a participant's name or address, or depend on their status.
const AFFECTED_RESOURCES = ['shifts', 'cover', 'timesheets'];

export function getParticipantQueryOptions(httpClient, participantId) {
  return {
    queryKey: ['participants', 'detail', participantId],
    queryFn: () => getParticipant(httpClient, participantId),
    meta: { persist: true },
  };
}

export function useParticipants(queryOptions) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['participants', 'list'],
    queryFn: () => listParticipants(httpClient),
    ...queryOptions,
  });
}

export function useParticipant(participantId, queryOptions) {
  const { httpClient } = useServices();
  return useQuery({
    ...getParticipantQueryOptions(httpClient, participantId),
    enabled: Boolean(participantId),
    ...queryOptions,
  });
}

function useParticipantMutation(sendChange, { onSuccess } = {}) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendChange(httpClient, variables),
    onSuccess() {
      onSuccess?.();
      AFFECTED_RESOURCES.forEach((resource) => queryClient.invalidateQueries({ queryKey: [resource] }));
      return queryClient.invalidateQueries({ queryKey: ['participants'] });
    },
  });
}

/** Updates the participant, or creates one when `participantId` is undefined. */
export function useSaveParticipant(participantId) {
  return useParticipantMutation((httpClient, values) =>
    participantId
      ? updateParticipant(httpClient, participantId, values)
      : createParticipant(httpClient, values),
  );
}

/** `callbacks.onSuccess` runs even though the change unmounts the calling component. */
export function useSetParticipantActive(participantId, callbacks) {
  return useParticipantMutation(
    (httpClient, isActive) => setParticipantActive(httpClient, participantId, isActive),
    callbacks,
  );
}
