import { useForm } from 'react-hook-form';

import { FormScreen, FormSection, TextField } from '../../components';
import { EmailField } from '../../components/auth/EmailField';
import { OrganisationFields } from '../../components/settings/OrganisationFields';
import { useRequestCode, useSignIn } from '../../hooks/useSignIn';
import { newOrganisationResolver } from '../../utils/accountForms';
import { getPhoneTimeZone } from '../../utils/timeZoneOptions';

/** The route's `code`, if any, was already accepted for its `email`, which saves entering a second one. */
export function CreateOrganisationScreen({ navigation, route }) {
  const { email: initialEmail, code } = route.params;
  const codeRequest = useRequestCode();
  const signIn = useSignIn();
  const form = useForm({
    resolver: newOrganisationResolver,
    defaultValues: { name: '', timeZone: getPhoneTimeZone(), coordinatorName: '', email: initialEmail },
  });
  const isCodeExpired = signIn.error?.code === 'invalid_code';

  function submitOrganisation({ email, ...newOrganisation }) {
    function requestNewCode() {
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CodeEntry', { email, newOrganisation }),
      });
    }

    if (code && !isCodeExpired && email === initialEmail) {
      signIn.mutate(
        { email, code, newOrganisation },
        { onError: (error) => error.code === 'invalid_code' && requestNewCode() },
      );
    } else {
      requestNewCode();
    }
  }

  return (
    <FormScreen
      title="Create organisation"
      form={form}
      onSubmit={submitOrganisation}
      submitLabel="Continue"
      isSaving={codeRequest.isPending || signIn.isPending}
      error={codeRequest.error ?? (isCodeExpired ? null : signIn.error)}
      errorTitle="Not created"
      offlineMessage="You’re offline. Reconnect to continue."
    >
      <FormSection title="Your organisation">
        <OrganisationFields form={form} onNameNext={() => form.setFocus('coordinatorName')} />
      </FormSection>
      <FormSection title="You, the coordinator">
        <TextField
          control={form.control}
          name="coordinatorName"
          label="Your name"
          icon="account-outline"
          required
          autoCapitalize="words"
          autoComplete="name"
          onNext={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          label="Your email"
          required
          hint="We’ll send your sign-in code here."
          returnKeyType="done"
        />
      </FormSection>
    </FormScreen>
  );
}
