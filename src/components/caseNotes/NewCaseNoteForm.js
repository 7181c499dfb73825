import { useMutation } from '@tanstack/react-query';

import { FormScreen, useSnackbar } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useCaseNoteForm } from '../../hooks/useCaseNoteForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useEnqueueCaseNote } from '../../hooks/useQueue';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate } from '../../utils/dateTimeFormat';
import { OfflineBanner } from '../offline/OfflineBanner';
import { CaseNoteFields } from './CaseNoteFields';
import { CaseNoteSubject } from './CaseNoteSubject';

const EMPTY_NOTE = { category: 'interaction', body: '' };

export function NewCaseNoteForm({ participantId, participantName, shiftId = null }) {
  const { clock, createId } = useServices();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const enqueueCaseNote = useEnqueueCaseNote();
  const { form, hasUnsavedChanges, draftStatus, storeDraft, discardDraft } = useCaseNoteForm(
    participantId,
    EMPTY_NOTE,
  );
  const saving = useMutation({
    mutationFn(values) {
      const createdAt = clock.getCurrentTime().toISOString();
      return enqueueCaseNote(
        { id: createId(), participantId, shiftId, createdAt, ...values },
        { participantName },
      );
    },
    async onSuccess() {
      await discardDraft();
      showSnackbar(isOnline ? 'Case note saved' : 'Case note saved. It’ll send when you’re back online.');
    },
  });

  return (
    <FormScreen
      worksOffline
      title="New case note"
      form={form}
      onSubmit={saving.mutate}
      submitLabel="Save note"
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      error={saving.error}
      hasUnsavedChanges={hasUnsavedChanges}
      onDiscard={discardDraft}
    >
      <OfflineBanner message="You can still save this note." />
      <CaseNoteSubject
        participantName={participantName}
        detail={formatDate(getLocalDate(clock.getCurrentTime(), timeZone), 'long')}
      />
      <CaseNoteFields form={form} draftStatus={draftStatus} onChange={storeDraft} />
    </FormScreen>
  );
}
