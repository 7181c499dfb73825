import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../contexts/ServicesContext';
import { createReportResolver } from '../utils/incidentForms';
import { createInstantValue } from '../utils/instantValue';
import { useIncidentDrafts } from './useIncidentDrafts';
import { useIsOnline } from './useIsOnline';
import { useParticipants } from './useParticipants';
import { useSession } from './useSession';
import { useTimeZone } from './useTimeZone';
import { useWorkerRoster } from './useWorkerRoster';

function createBlankValues({ participantId, location = '', now, timeZone }) {
  return {
    participantId: participantId ?? null,
    occurredAt: createInstantValue(now, timeZone),
    location,
    type: null,
    severity: null,
    description: '',
    actionsTaken: '',
    emergencyServices: false,
    witnesses: '',
    photos: [],
  };
}

/** The persisted roster and the draft name participants too, so that the list is usable offline. */
function listParticipantOptions({ participants = [], shifts = [], draft }) {
  const namesById = new Map([
    [draft.values.participantId, draft.participantName],
    ...shifts.map((shift) => [shift.participantId, shift.participantName]),
    ...participants.map(({ id, name }) => [id, name]),
  ]);
  return Array.from(namesById, ([id, name]) => ({ id, name }))
    .filter(({ name }) => name)
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Returns the report form, which stores its draft on the phone at every change. `draftId` resumes a draft. */
export function useIncidentForm({ draftId, shiftId = null, participantId }) {
  const { clock, createId, files } = useServices();
  const { user } = useSession();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const { shifts } = useWorkerRoster();
  // A worker's stored list would outlive their access. Their roster names the participants offline.
  const { data: participants } = useParticipants({ meta: { persist: user.role === 'coordinator' } });
  const { drafts, saveDraft, removeDraft } = useIncidentDrafts();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  const [initialDraft] = useState(() => {
    const location = shifts?.find(({ id }) => id === shiftId)?.address;
    const values = createBlankValues({ participantId, location, now: clock.getCurrentTime(), timeZone });
    return drafts.find(({ id }) => id === draftId) ?? { id: createId(), shiftId, values };
  });
  const participantOptions = useMemo(
    () => listParticipantOptions({ participants, shifts, draft: initialDraft }),
    [participants, shifts, initialDraft],
  );
  // Offline the form only saves its draft, which may be incomplete.
  const form = useForm({
    resolver: isOnline ? createReportResolver(clock) : undefined,
    defaultValues: initialDraft.values,
  });

  function getDraft() {
    const values = form.getValues();
    const participantName = participantOptions.find(({ id }) => id === values.participantId)?.name;
    return { ...initialDraft, participantName, values };
  }

  const storeDraft = () => saveDraft(getDraft());

  async function discardDraft() {
    await removeDraft(initialDraft.id);
    await Promise.all(form.getValues('photos').map(({ file }) => files.deleteLocalFile(file)));
  }

  const handleChange = useEffectEvent(() =>
    storeDraft().then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    ),
  );
  const { subscribe } = form;
  useEffect(() => subscribe({ formState: { values: true }, callback: () => handleChange() }), [subscribe]);

  const hasDraft = drafts.some(({ id }) => id === initialDraft.id);
  return { form, participantOptions, hasDraft, hasStorageFailed, getDraft, storeDraft, discardDraft };
}
