import { useNavigation } from '@react-navigation/native';

import { Button, FormSection, Notice, SaveNotice } from '..';
import { useRequestCode } from '../../hooks/useSignIn';

/** Returns to code entry from a later sign-in step, whose code has expired meanwhile. */
export function ExpiredCodeCard({ email }) {
  const navigation = useNavigation();
  const codeRequest = useRequestCode();

  function requestNewCode() {
    codeRequest.mutate(email, { onSuccess: () => navigation.replace('CodeEntry', { email }) });
  }

  return (
    <FormSection featured>
      <Notice announce message="Your code has expired. Get a new one to carry on." />
      <SaveNotice error={codeRequest.error} onRetry={requestNewCode} />
      <Button label="Email me a new code" loading={codeRequest.isPending} onPress={requestNewCode} />
    </FormSection>
  );
}
