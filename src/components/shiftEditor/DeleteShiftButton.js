import { useState } from 'react';

import { ConfirmDialog, IconButton, SaveNotice, useSnackbar } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteShift } from '../../hooks/useShiftMutations';
import { getFirstName } from '../../utils/names';

export function DeleteShiftButton({ shift, onDeleted }) {
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const deletion = useDeleteShift(shift.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    deletion.reset();
    setIsConfirming(false);
  }

  function deleteShift() {
    deletion.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        showSnackbar('Shift deleted');
        onDeleted();
      },
    });
  }

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete shift" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Delete this shift?"
        message={`${getFirstName(shift.workerName)} will get an alert. To keep a record on the roster, cancel the shift instead.`}
        confirmLabel="Delete"
        cancelLabel="Keep shift"
        confirmDisabled={!isOnline}
        isSaving={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteShift}
        onDismiss={closeDialog}
      >
        <SaveNotice isOffline={!isOnline} />
      </ConfirmDialog>
    </>
  );
}
