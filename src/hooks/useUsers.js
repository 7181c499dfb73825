import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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

// These resources show a user's name or depend on their status.
const AFFECTED_RESOURCES = ['me', 'shifts', 'cover', 'timesheets'];

export function useUsers(queryOptions) {
  const { httpClient } = useServices();
  return useQuery({ queryKey: ['users', 'list'], queryFn: () => listUsers(httpClient), ...queryOptions });
}

export function useUser(userId, queryOptions) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['users', 'detail', userId],
    queryFn: () => getUser(httpClient, userId),
    enabled: Boolean(userId),
    ...queryOptions,
  });
}

function useUserMutation(sendChange) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendChange(httpClient, variables),
    onSuccess() {
      AFFECTED_RESOURCES.forEach((resource) => queryClient.invalidateQueries({ queryKey: [resource] }));
      return queryClient.invalidateQueries({ queryKey: ['users'] });
    },
  });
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
