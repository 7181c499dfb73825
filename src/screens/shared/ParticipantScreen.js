import { useState } from 'react';

import { Button, hasQueryData, IconButton, QueryState, Screen, SkeletonCards } from '../../components';
import { CsvExportSheet } from '../../components/exports/CsvExportSheet';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { ParticipantProfile } from '../../components/participants/ParticipantProfile';
import { ParticipantTimeline } from '../../components/participants/ParticipantTimeline';
import { useParticipant } from '../../hooks/useParticipants';
import { useSession } from '../../hooks/useSession';
import { exportCaseNotes } from '../../services/api/caseNotes';

export function ParticipantScreen({ navigation, route }) {
  const { participantId } = route.params;
  const isCoordinator = useSession().user.role === 'coordinator';
  const query = useParticipant(participantId);
  const [isExporting, setIsExporting] = useState(false);

  if (!hasQueryData(query)) {
    return (
      <Screen title="Participant">
        <QueryState query={query} skeleton={<SkeletonCards avatar lineCount={2} />} />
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
        <OfflineBanner message="Older notes need a connection." updatedAt={query.dataUpdatedAt} />
        <ParticipantProfile participant={query.data} isCoordinator={isCoordinator} />
      </ParticipantTimeline>
      {isExporting && (
        <CsvExportSheet
          title="Export case notes"
          subtitle={query.data.name}
          fileNamePrefix="case-notes"
          downloadCsv={(httpClient, range) => exportCaseNotes(httpClient, { participantId, ...range })}
          onDismiss={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
