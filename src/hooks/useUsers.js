import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  createUser,
  getUser,
  inviteUser,
  inviteUsers,
  listUsers,
  setUserActive,
  updateUser,
} from '../services/api/users';
import { useApiMutation } from './useApiMutation';

export function useUsers() {
  const { httpClient } = useServices();
  return useQuery({ queryKey: ['users', 'list'], queryFn: () => listUsers(httpClient) });
}

export function useUser(userId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['users', 'detail', userId],
    queryFn: () => getUser(httpClient, userId),
    enabled: Boolean(userId),
  });
}

function useUserMutation(sendChange) {
  return useApiMutation(sendChange, { changeType: 'user', waitsForRefetch: true });
}

/** Updates the user, or creates and invites one when `userId` is undefined. */
export function useSaveUser(userId) {
  return useUserMutation((httpClient, values) =>
    userId ? updateUser(httpClient, userId, values) : createUser(httpClient, values),
  );
}

export function useSetUserActive(userId) {
  return useUserMutation((httpClient, isActive) => setUserActive(httpClient, userId, isActive));
}

export function useInviteUser(userId) {
  return useUserMutation((httpClient) => inviteUser(httpClient, userId));
}

export function useInviteUsers() {
  return useUserMutation(inviteUsers);
}
