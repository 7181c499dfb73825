import { useState } from 'react';

import { QueryState, Screen } from '../../components';
import { EditCaseNoteForm } from '../../components/caseNotes/EditCaseNoteForm';
import { NewCaseNoteForm } from '../../components/caseNotes/NewCaseNoteForm';
import { ReadOnlyCaseNote } from '../../components/caseNotes/ReadOnlyCaseNote';
import { useServices } from '../../contexts/ServicesContext';
import { useCaseNote } from '../../hooks/useCaseNotes';
import { useParticipant } from '../../hooks/useParticipants';
import { usePendingCaseNotes } from '../../hooks/useQueue';
import { useSession } from '../../hooks/useSession';
import { useWorkerRoster } from '../../hooks/useWorkerRoster';
import { canEditCaseNote } from '../../utils/caseNotes';

/** Falls back to the cached roster, because writing a note must not wait for the network. */
function useParticipantName(participantId) {
  const { data: participant } = useParticipant(participantId);
  const { shifts } = useWorkerRoster();
  const shift = shifts?.find((rosteredShift) => rosteredShift.participantId === participantId);
  return participant?.name ?? shift?.participantName ?? 'Participant';
}

function StoredCaseNote({ participantId, participantName, caseNoteId }) {
  const { clock } = useServices();
  const { user } = useSession();
  const query = useCaseNote({ participantId, caseNoteId });
  // A ticking time would remove the form, and the text in it, when the deadline passes.
  const [openedAt] = useState(() => clock.getCurrentTime());

  if (query.data && canEditCaseNote(query.data, user.id, openedAt)) {
    return <EditCaseNoteForm caseNote={query.data} participantName={participantName} />;
  }
  return (
    <Screen title="Case note">
      <QueryState query={query}>
        {(caseNote) => <ReadOnlyCaseNote caseNote={caseNote} participantName={participantName} />}
      </QueryState>
    </Screen>
  );
}

export function CaseNoteEditorScreen({ route }) {
  const { participantId, shiftId, caseNoteId } = route.params;
  const participantName = useParticipantName(participantId);
  const queuedNote = usePendingCaseNotes(participantId).find(({ id }) => id === caseNoteId);
  const participantProps = { participantId, participantName };

  if (!caseNoteId) {
    return <NewCaseNoteForm key={participantId} shiftId={shiftId} {...participantProps} />;
  }
  if (queuedNote) {
    return (
      <Screen title="Case note">
        <ReadOnlyCaseNote caseNote={queuedNote} participantName={participantName} />
      </Screen>
    );
  }
  return <StoredCaseNote key={caseNoteId} caseNoteId={caseNoteId} {...participantProps} />;
}
