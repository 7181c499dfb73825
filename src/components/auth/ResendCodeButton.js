import { useState } from 'react';

import { Button, SaveNotice, useSnackbar } from '..';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRequestCode } from '../../hooks/useSignIn';

// The server allows few codes for each address, so the button waits for the previous email to arrive.
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }) {
  const showSnackbar = useSnackbar();
  const codeRequest = useRequestCode();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor((currentTime - sentAt) / 1000);

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        setSentAt(currentTime);
        showSnackbar('New code sent');
        onResent();
      },
    });
  }

  return (
    <>
      <Button
        variant="text"
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        disabled={remainingSeconds > 0}
        loading={codeRequest.isPending}
        onPress={resendCode}
      />
      <SaveNotice error={codeRequest.error} onRetry={resendCode} />
    </>
  );
}
