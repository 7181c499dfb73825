import { useState } from 'react';

import { Button, FormSection, SaveNotice, Screen, Text } from '../../components';
import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { StepIntroduction } from '../../components/auth/StepIntroduction';
import { useSignIn } from '../../hooks/useSignIn';
import { getErrorMessage } from '../../utils/errorMessage';
import { CODE_LENGTH } from '../../utils/signInCode';

/** Takes the code that was sent to `email`. With `newOrganisation`, the code creates that organisation. */
export function CodeEntryScreen({ navigation, route }) {
  const { email, newOrganisation } = route.params;
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const isCodeRejected = signIn.error?.code === 'invalid_code';

  function submitCode(enteredCode) {
    if (enteredCode.length < CODE_LENGTH || signIn.isPending) {
      return;
    }
    const credentials = { email, code: enteredCode };
    signIn.mutate(
      { ...credentials, newOrganisation },
      { onError: (error) => handleRefusal(error, credentials) },
    );
  }

  function handleRefusal(error, credentials) {
    if (error.code === 'invalid_code') {
      setCode('');
    } else if (error.code === 'account_not_linked') {
      navigation.replace('Waiting', { ...credentials, account: error.details });
    } else if (error.code === 'organisation_required') {
      navigation.replace('ChooseOrganisation', {
        ...credentials,
        organisations: error.details.organisations,
      });
    }
  }

  function handleChangeCode(nextCode) {
    setCode(nextCode);
    submitCode(nextCode);
  }

  function clearCode() {
    setCode('');
    signIn.reset();
  }

  return (
    <Screen>
      <StepIntroduction icon="email-check-outline" title="Check your email">
        Enter the six-digit code we sent to <Text variant="bodyLargeStrong">{email}</Text>
      </StepIntroduction>
      <FormSection featured>
        <CodeInput
          code={code}
          onChangeCode={handleChangeCode}
          onSubmit={() => submitCode(code)}
          error={isCodeRejected && code === '' ? getErrorMessage(signIn.error) : undefined}
        />
        {!isCodeRejected && <SaveNotice error={signIn.error} onRetry={() => submitCode(code)} />}
        <Button
          label={newOrganisation ? 'Create organisation' : 'Sign in'}
          disabled={code.length < CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      </FormSection>
      <ResendCodeButton email={email} onResent={clearCode} />
      <Text tone="secondary" centered>
        Can’t see the email? Check your junk mail.
      </Text>
    </Screen>
  );
}
