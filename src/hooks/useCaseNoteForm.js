import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '../contexts/ServicesContext';
import { caseNoteResolver } from '../utils/caseNoteForm';
import { useDraft } from './useDraft';

/**
 * Returns a note form whose values are stored on the phone at every change.
 *
 * @param {string} draftId The participant's id for a new note, or the note's id for an edit.
 * @param {{ category: string, body: string }} savedValues The values without the user's changes.
 */
export function useCaseNoteForm(draftId, savedValues) {
  const { crashReporter } = useServices();
  const { draft, saveDraft, removeDraft } = useCaseNoteDraft(draftId);
  const isChanged = ({ category, body }) => category !== savedValues.category || body !== savedValues.body;
  const [draftStatus, setDraftStatus] = useState(draft && isChanged(draft) ? 'restored' : null);
  const form = useForm({ resolver: caseNoteResolver, defaultValues: draft ?? savedValues });
  const { control, subscribe } = form;
  const hasUnsavedChanges = useWatch({ control, compute: isChanged });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values).catch(() => setDraftStatus('failed')),
      }),
    [subscribe, saveDraft],
  );

  const discardDraft = () =>
    removeDraft().catch((error) => crashReporter.recordError(error, 'removeCaseNoteDraft'));

  return { form, hasUnsavedChanges, draftStatus, discardDraft };
}

export function useCaseNoteDraft(draftId) {
  return useDraft(`caseNote/${draftId}`);
}
