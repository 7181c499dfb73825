import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { Card, FormScreen, ListRow, QueryState, Screen, useSnackbar } from '../../components';
import { DeactivateButton } from '../../components/people/DeactivateButton';
import { UserFields } from '../../components/people/UserFields';
import { UserStatusCard } from '../../components/people/UserStatusCard';
import { useSession } from '../../hooks/useSession';
import { useSaveUser, useSetUserActive, useUser } from '../../hooks/useUsers';
import { existingUserResolver, getUserFormValues, newUserResolver } from '../../utils/peopleForms';

function UserForm({ query }) {
  const user = query.data;
  const navigation = useNavigation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const saving = useSaveUser(user?.id);
  const activation = useSetUserActive(user?.id);
  const form = useForm({
    resolver: user ? existingUserResolver : newUserResolver,
    values: getUserFormValues(user),
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  function saveUser(values) {
    saving.mutate(values, {
      onSuccess: ({ email }) => showSnackbar(user ? 'Changes saved' : `Invite sent to ${email}`),
    });
  }

  return (
    <FormScreen
      title={user ? `Edit ${user.role}` : `Invite ${role}`}
      form={form}
      onSubmit={saveUser}
      submitLabel={user ? 'Save changes' : 'Send invite'}
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      error={saving.error}
    >
      {user && <UserStatusCard user={user} isCurrentUser={user.id === session.user.id} />}
      {user?.active && user.role === 'worker' && (
        <Card padded={false}>
          <ListRow
            icon="calendar-remove-outline"
            title="Time off"
            subtitle="Days they can’t work"
            onPress={() => navigation.navigate('TimeOff', { workerId: user.id })}
          />
        </Card>
      )}
      <UserFields form={form} user={user} />
      {user && user.status !== 'deactivated' && (
        <DeactivateButton
          query={query}
          activation={activation}
          shiftOutcome="become unfilled"
          message="They’ll lose access straight away. Their past hours, notes and incidents are kept."
        />
      )}
    </FormScreen>
  );
}

export function UserEditorScreen({ route }) {
  const userId = route.params?.userId;
  const query = useUser(userId);

  if (userId && !query.data) {
    return (
      <Screen title="Edit worker">
        <QueryState query={query} />
      </Screen>
    );
  }
  return <UserForm key={userId} query={query} />;
}
