import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  createParticipant,
  getParticipant,
  listParticipants,
  setParticipantActive,
  updateParticipant,
} from '../services/api/participants';
import { useApiMutation } from './useApiMutation';

export function getParticipantQueryOptions(httpClient, participantId) {
  return {
    queryKey: ['participants', 'detail', participantId],
    queryFn: () => getParticipant(httpClient, participantId),
    meta: { persist: true, participantId },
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

export function useParticipant(participantId) {
  const { httpClient } = useServices();
  return useQuery({
    ...getParticipantQueryOptions(httpClient, participantId),
    enabled: Boolean(participantId),
  });
}

function useParticipantMutation(sendChange, { onSuccess } = {}) {
  return useApiMutation(sendChange, { changeType: 'participant', waitsForRefetch: true, onSuccess });
}

/** Updates the participant, or creates one when `participantId` is undefined. */
export function useSaveParticipant(participantId) {
  return useParticipantMutation((httpClient, values) =>
    participantId
      ? updateParticipant(httpClient, participantId, values)
      : createParticipant(httpClient, values),
  );
}

export function useSetParticipantActive(participantId, callbacks) {
  return useParticipantMutation(
    (httpClient, isActive) => setParticipantActive(httpClient, participantId, isActive),
    callbacks,
  );
}
