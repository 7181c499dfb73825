import { useState } from 'react';

import { Button, hasQueryData, IconButton, QueryState, Screen } from '../../components';
import { CaseNoteExportSheet } from '../../components/caseNotes/CaseNoteExportSheet';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { ParticipantProfile } from '../../components/participants/ParticipantProfile';
import { ParticipantTimeline } from '../../components/participants/ParticipantTimeline';
import { useParticipant } from '../../hooks/useParticipants';
import { useSession } from '../../hooks/useSession';

export function ParticipantScreen({ navigation, route }) {
  const { participantId } = route.params;
  const isCoordinator = useSession().user.role === 'coordinator';
  const query = useParticipant(participantId);
  const [isExporting, setIsExporting] = useState(false);

  if (!hasQueryData(query)) {
    return (
      <Screen title="Participant">
        <QueryState query={query} />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label="Edit participant"
      onPress={() => navigation.navigate('ParticipantEditor', { participantId })}
    />
  );
  const addNoteButton = (
    <Button
      icon="note-edit-outline"
      label="Add case note"
      onPress={() => navigation.navigate('CaseNoteEditor', { participantId })}
    />
  );

  return (
    <Screen
      title="Participant"
      scrollable={false}
      headerRight={isCoordinator && editButton}
      footer={addNoteButton}
    >
      <ParticipantTimeline
        key={participantId}
        participantId={participantId}
        isCoordinator={isCoordinator}
        onExport={() => setIsExporting(true)}
      >
        <OfflineBanner
          message="Showing the latest notes saved on this phone. You can still add one."
          updatedAt={query.dataUpdatedAt}
        />
        <ParticipantProfile participant={query.data} isCoordinator={isCoordinator} />
      </ParticipantTimeline>
      <CaseNoteExportSheet
        participant={query.data}
        visible={isExporting}
        onDismiss={() => setIsExporting(false)}
      />
    </Screen>
  );
}
