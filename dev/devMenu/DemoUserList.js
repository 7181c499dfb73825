import { useMutation, useQuery } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { Avatar, EmptyState, ListRow, QueryState, useSnackbar } from '../../src/components';
import { useServices } from '../../src/contexts/ServicesContext';
import { useStores } from '../../src/contexts/StoresContext';
import { getErrorMessage } from '../../src/utils/errorMessage';
import { listDemoUsers, signInWithEmailedCode } from './devApi';

export function DemoUserList({ onSignIn }) {
  const { devHttpClient } = useServices();
  const { sessionStore } = useStores();
  const showSnackbar = useSnackbar();
  const query = useQuery({ queryKey: ['dev', 'demoUsers'], queryFn: () => listDemoUsers(devHttpClient) });
  const signIn = useMutation({
    mutationFn: async (email) =>
      sessionStore.getState().startSession(await signInWithEmailedCode(devHttpClient, email)),
    onSuccess: onSignIn,
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  function renderUser({ name, email, role }) {
    const isSigningIn = signIn.isPending && signIn.variables === email;
    return (
      <ListRow
        key={email}
        padded={false}
        title={name}
        subtitle={`${role === 'coordinator' ? 'Coordinator' : 'Worker'} · ${email}`}
        leading={<Avatar name={name} />}
        trailing={isSigningIn ? <ActivityIndicator aria-label="Signing in" /> : undefined}
        disabled={signIn.isPending}
        onPress={() => signIn.mutate(email)}
      />
    );
  }

  return (
    <QueryState compact query={query}>
      {(users) =>
        users.length > 0 ? (
          <View>{users.map(renderUser)}</View>
        ) : (
          <EmptyState
            compact
            icon="account-off-outline"
            title="No demo users"
            message="The dev server was started with --no-seed."
          />
        )
      }
    </QueryState>
  );
}
