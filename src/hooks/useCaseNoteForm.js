import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '../contexts/ServicesContext';
import { caseNoteResolver } from '../utils/caseNoteForm';
import { useDraft } from './useDraft';

/** `draftId` is the participant's id for a new note, or the note's id for an edit. */
export function useCaseNoteDraft(draftId) {
  return useDraft(`caseNote/${draftId}`);
}

/** Returns a note form that starts from its stored draft, or else from `savedValues`. */
export function useCaseNoteForm(draftId, savedValues) {
  const { crashReporter } = useServices();
  const { draft, saveDraft, removeDraft } = useCaseNoteDraft(draftId);
  const isChanged = ({ category, body }) => category !== savedValues.category || body !== savedValues.body;
  const [draftStatus, setDraftStatus] = useState(draft && isChanged(draft) ? 'restored' : null);
  const form = useForm({ resolver: caseNoteResolver, defaultValues: draft ?? savedValues });
  const hasUnsavedChanges = useWatch({ control: form.control, compute: isChanged });

  return {
    form,
    hasUnsavedChanges,
    draftStatus,
    storeDraft: () => saveDraft(form.getValues()).catch(() => setDraftStatus('failed')),
    discardDraft: () =>
      removeDraft().catch((error) => crashReporter.recordError(error, 'removeCaseNoteDraft')),
  };
}
