import { useState } from 'react';

import { ConfirmDialog, FormScreen, IconButton, useSnackbar } from '..';
import { useCaseNoteForm } from '../../hooks/useCaseNoteForm';
import { useDeleteCaseNote, useUpdateCaseNote } from '../../hooks/useCaseNotes';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimestamp } from '../../utils/dateTimeFormat';
import { CaseNoteFields } from './CaseNoteFields';
import { CaseNoteSubject } from './CaseNoteSubject';

export function EditCaseNoteForm({ caseNote, participantName }) {
  const { id, category, body, editableUntil } = caseNote;
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const deadlineText = formatTimestamp(editableUntil, useCurrentTime(), useTimeZone());
  const { form, hasUnsavedChanges, draftStatus, storeDraft, discardDraft } = useCaseNoteForm(id, {
    category,
    body,
  });
  const saving = useUpdateCaseNote(id);
  const deletion = useDeleteCaseNote(id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function finishEditing(message) {
    discardDraft();
    setIsConfirmingDeletion(false);
    showSnackbar(message);
  }

  return (
    <FormScreen
      title="Edit case note"
      headerRight={
        <IconButton
          icon="trash-can-outline"
          label="Delete note"
          disabled={!isOnline || saving.isPending}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      form={form}
      onSubmit={(values) => saving.mutate(values, { onSuccess: () => finishEditing('Changes saved') })}
      submitLabel="Save changes"
      offlineMessage="You’re offline. Reconnect to change or delete this note."
      isSaving={saving.isPending}
      isSaved={saving.isSuccess || deletion.isSuccess}
      error={saving.error}
      hasUnsavedChanges={hasUnsavedChanges}
      onDiscard={discardDraft}
    >
      <CaseNoteSubject participantName={participantName} detail={`You can edit this until ${deadlineText}`} />
      <CaseNoteFields form={form} draftStatus={draftStatus} onChange={storeDraft} />
      <ConfirmDialog
        destructive
        visible={isConfirmingDeletion}
        title="Delete this note?"
        message={`It will be removed from ${participantName}’s case notes. You can’t undo this.`}
        confirmLabel="Delete"
        isSaving={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: () => finishEditing('Case note deleted') })}
        onDismiss={() => setIsConfirmingDeletion(false)}
      />
    </FormScreen>
  );
}
