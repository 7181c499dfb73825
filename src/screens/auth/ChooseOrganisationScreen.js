import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Avatar, Card, ListRow, SaveNotice, Screen } from '../../components';
import { ExpiredCodeCard } from '../../components/auth/ExpiredCodeCard';
import { StepIntroduction } from '../../components/auth/StepIntroduction';
import { ROLE_LABELS } from '../../constants/labels/organisation';
import { useSignIn } from '../../hooks/useSignIn';

export function ChooseOrganisationScreen({ navigation, route }) {
  const { email, code, organisations } = route.params;
  const { colors } = useTheme();
  const signIn = useSignIn();

  function chooseOrganisation(orgId) {
    const credentials = { email, code, orgId };
    signIn.mutate(credentials, {
      onError(error) {
        if (error.code === 'account_not_linked') {
          signIn.reset();
          navigation.navigate('Waiting', { ...credentials, account: error.details });
        }
      },
    });
  }

  function renderOrganisation({ id, name, role }) {
    const isSigningIn = signIn.isPending && signIn.variables.orgId === id;
    return (
      <Card key={id} padded={false}>
        <ListRow
          title={name}
          subtitle={ROLE_LABELS[role]}
          leading={<Avatar name={name} />}
          trailing={isSigningIn ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
          aria-busy={isSigningIn}
          disabled={signIn.isPending}
          onPress={() => chooseOrganisation(id)}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <StepIntroduction icon="domain" title="Choose your provider">
        You work with more than one. To switch later, sign out and sign in again.
      </StepIntroduction>
      {signIn.error?.code === 'invalid_code' ? (
        <ExpiredCodeCard email={email} />
      ) : (
        <>
          <SaveNotice error={signIn.error} onRetry={() => chooseOrganisation(signIn.variables.orgId)} />
          {organisations.map(renderOrganisation)}
        </>
      )}
    </Screen>
  );
}
