import { useState } from 'react';
import { useStore } from 'zustand';

import { Card, ConfirmDialog, ListRow, Notice } from '..';
import { useStores } from '../../contexts/StoresContext';
import { useQueueEntries } from '../../hooks/useQueue';
import { useSignOut } from '../../hooks/useSignOut';
import { describeUnsentItems } from '../../utils/signOutText';

export function SignOutButton() {
  const signOut = useSignOut();
  const entries = useQueueEntries();
  const drafts = useStore(useStores().draftStore, (state) => state.drafts);
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentItems = describeUnsentItems({ entries, drafts });

  return (
    <Card padded={false}>
      <ListRow
        title="Sign out"
        icon="logout"
        tone="danger"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Sign out?"
        message="You’ll need reception and a new emailed code to sign in again."
        confirmLabel="Sign out"
        destructive
        isSaving={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onDismiss={() => setIsConfirming(false)}
      >
        {unsentItems !== '' && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={`Not sent yet: ${unsentItems}`}
            message="Unsent items stay on this phone, and can’t be sent until you sign in here again."
          />
        )}
      </ConfirmDialog>
    </Card>
  );
}
