import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen, QueryState, Screen, useSnackbar } from '../../components';
import { DeactivatedParticipantNotice } from '../../components/participants/DeactivatedParticipantNotice';
import { DeactivateButton } from '../../components/people/DeactivateButton';
import { ParticipantFields } from '../../components/people/ParticipantFields';
import { useServices } from '../../contexts/ServicesContext';
import { useParticipant, useSaveParticipant, useSetParticipantActive } from '../../hooks/useParticipants';
import { getParticipantFormValues, participantResolver } from '../../utils/peopleForms';

function ParticipantForm({ query }) {
  const participant = query.data;
  const { createId } = useServices();
  const showSnackbar = useSnackbar();
  // A retry sends the same id, so a lost response cannot add the participant twice.
  const [newParticipantId] = useState(createId);
  const saving = useSaveParticipant(participant?.id);
  const activation = useSetParticipantActive(participant?.id);
  const form = useForm({
    resolver: participantResolver,
    values: getParticipantFormValues(participant),
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });

  function saveParticipant({ coordinates, ...values }) {
    const body = { ...values, ...coordinates, ...(!participant && { id: newParticipantId }) };
    saving.mutate(body, {
      onSuccess: ({ name }) => showSnackbar(participant ? 'Changes saved' : `${name} added`),
    });
  }

  return (
    <FormScreen
      title={participant ? 'Edit participant' : 'New participant'}
      form={form}
      onSubmit={saveParticipant}
      submitLabel={participant ? 'Save changes' : 'Save participant'}
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      error={saving.error}
    >
      {participant?.active === false && <DeactivatedParticipantNotice participant={participant} />}
      <ParticipantFields form={form} hasFutureShifts={participant?.futureShiftCount > 0} />
      {participant?.active && (
        <DeactivateButton
          query={query}
          activation={activation}
          shiftOutcome="be cancelled"
          message="Their past shifts, notes and incidents are kept."
        />
      )}
    </FormScreen>
  );
}

export function ParticipantEditorScreen({ route }) {
  const participantId = route.params?.participantId;
  const query = useParticipant(participantId);

  if (participantId && !query.data) {
    return (
      <Screen title="Edit participant">
        <QueryState query={query} />
      </Screen>
    );
  }
  return <ParticipantForm key={participantId} query={query} />;
}
