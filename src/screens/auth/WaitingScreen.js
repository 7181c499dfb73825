import { Button, FormSection, IconRow, Notice, SaveNotice, Screen } from '../../components';
import { CreateOrganisationPrompt } from '../../components/auth/CreateOrganisationPrompt';
import { ExpiredCodeCard } from '../../components/auth/ExpiredCodeCard';
import { StepIntroduction } from '../../components/auth/StepIntroduction';
import { useSignIn } from '../../hooks/useSignIn';

function explainAccountStatus({ status, organisationName }) {
  switch (status) {
    case 'pending':
      return `We’ve told the coordinators at ${organisationName} that you’re ready to start.`;
    case 'deactivated':
      return 'Your account has been deactivated. A coordinator can activate it again.';
    default:
      return 'No provider has invited this address yet. Ask your coordinator for an invite, or use the address they invited.';
  }
}

/** Shown when `code` is right but `email` has no active account. The code stays usable until it expires. */
export function WaitingScreen({ navigation, route }) {
  const { email, code, orgId, account } = route.params;
  const signIn = useSignIn();

  function checkAgain() {
    signIn.mutate({ email, code, orgId }, { onError: handleRefusal });
  }

  function handleRefusal(error) {
    if (error.code === 'account_not_linked') {
      navigation.setParams({ account: error.details });
    } else if (error.code === 'organisation_required') {
      navigation.replace('ChooseOrganisation', { email, code, organisations: error.details.organisations });
    }
  }

  return (
    <Screen>
      <StepIntroduction
        icon="account-clock-outline"
        tone="warning"
        title="Waiting for your provider to activate you."
      >
        {explainAccountStatus(account)}
      </StepIntroduction>
      {signIn.error?.code === 'invalid_code' ? (
        <ExpiredCodeCard email={email} />
      ) : (
        <FormSection featured>
          <IconRow icon="email-outline">{email}</IconRow>
          {signIn.error?.code === 'account_not_linked' ? (
            <Notice announce message="Not activated yet. Try again a little later." />
          ) : (
            <SaveNotice error={signIn.error} onRetry={checkAgain} />
          )}
          <Button label="Check again" icon="refresh" loading={signIn.isPending} onPress={checkAgain} />
          <Button variant="outlined" label="Use another email" onPress={() => navigation.popToTop()} />
        </FormSection>
      )}
      <CreateOrganisationPrompt onPress={() => navigation.navigate('CreateOrganisation', { email, code })} />
    </Screen>
  );
}
