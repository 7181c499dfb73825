import { useState } from 'react';

import { Button, ConfirmDialog, useSnackbar } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';

/**
 * Deactivates a user or a participant after a confirmation.
 *
 * @param {object} props
 * @param {object} props.query The person's detail query. It is refetched for a current shift count.
 * @param {object} props.activation A mutation that takes the new value of `active`.
 * @param {string} props.message What deactivation does.
 */
export function DeactivateButton({ query, activation, message }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const { name } = query.data;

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
        message={message}
        confirmLabel="Deactivate"
        isSaving={activation.isPending || query.isFetching}
        error={activation.error}
        onConfirm={() => activation.mutate(false, { onSuccess: () => showSnackbar(`${name} deactivated`) })}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
