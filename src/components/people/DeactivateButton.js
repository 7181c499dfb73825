import { useState } from 'react';

import { Button, ConfirmDialog, useSnackbar } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/text';

/**
 * Deactivates a user or a participant after a confirmation.
 *
 * @param {object} props
 * @param {object} props.query The person's detail query. It is refetched for a current shift count.
 * @param {object} props.activation A mutation that takes the new value of `active`.
 * @param {string} props.shiftOutcome Completes "2 upcoming shifts will …".
 * @param {string} props.message What else deactivation does.
 */
export function DeactivateButton({ query, activation, shiftOutcome, message }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const { name, futureShiftCount } = query.data;
  const shiftText =
    futureShiftCount > 0
      ? `${formatCount(futureShiftCount, 'upcoming shift')} will ${shiftOutcome}.`
      : 'They have no upcoming shifts.';

  function openDialog() {
    activation.reset();
    query.refetch();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="outlined"
        tone="danger"
        icon="account-off-outline"
        label="Deactivate"
        disabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={`Deactivate ${name}?`}
        message={`${shiftText} ${message}`}
        confirmLabel="Deactivate"
        isSaving={activation.isPending || query.isFetching}
        error={activation.error}
        onConfirm={() => activation.mutate(false, { onSuccess: () => showSnackbar(`${name} deactivated`) })}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
