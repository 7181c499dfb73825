import { useState } from 'react';

import {
  Button,
  Card,
  hasQueryData,
  QueryState,
  Screen,
  SkeletonCards,
  Timeline,
  useSnackbar,
} from '../../components';
import { AssessmentSheet } from '../../components/incidents/AssessmentSheet';
import { CloseIncidentSheet } from '../../components/incidents/CloseIncidentSheet';
import { CommissionRecordsCard } from '../../components/incidents/CommissionRecordsCard';
import { CommissionRecordSheet } from '../../components/incidents/CommissionRecordSheet';
import { DeadlineCard } from '../../components/incidents/DeadlineCard';
import { IncidentActions } from '../../components/incidents/IncidentActions';
import { IncidentPhotosCard } from '../../components/incidents/IncidentPhotosCard';
import { IncidentReport } from '../../components/incidents/IncidentReport';
import { IncidentUpdateSheet } from '../../components/incidents/IncidentUpdateSheet';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIncident } from '../../hooks/useIncidents';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { buildTimelineItems } from '../../utils/incidentTimeline';

function IncidentSheet({ name, ...sheetProps }) {
  switch (name) {
    case 'update':
      return <IncidentUpdateSheet {...sheetProps} />;
    case 'assessment':
      return <AssessmentSheet {...sheetProps} />;
    case 'close':
      return <CloseIncidentSheet {...sheetProps} />;
    case 'notification':
    case 'form':
      return <CommissionRecordSheet kind={name} {...sheetProps} />;
    default:
      return null;
  }
}

function TimelineCard({ timeline, children }) {
  const items = buildTimelineItems(timeline, useCurrentTime(), useTimeZone());
  return (
    <Card title="Timeline">
      <Timeline items={items} />
      {children}
    </Card>
  );
}

export function IncidentDetailScreen({ route }) {
  const query = useIncident(route.params.incidentId);
  const isCoordinator = useSession().user.role === 'coordinator';
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [sheetName, setSheetName] = useState(null);
  const updateButton = (
    <Button
      variant="outlined"
      label="Add update"
      disabled={!isOnline}
      onPress={() => setSheetName('update')}
    />
  );
  const actions = isCoordinator ? (
    <IncidentActions incident={query.data} onOpenSheet={setSheetName} />
  ) : (
    updateButton
  );

  function handleSaved(message) {
    setSheetName(null);
    showSnackbar(message);
  }

  return (
    <Screen title="Incident" onRefresh={query.refetch} footer={hasQueryData(query) && actions}>
      <OfflineBanner message="Reconnect to update this incident." updatedAt={query.dataUpdatedAt} />
      <QueryState hasOfflineBanner query={query} skeleton={<SkeletonCards avatar count={3} lineCount={4} />}>
        {(incident) => (
          <>
            {isCoordinator && <DeadlineCard incident={incident} onOpenSheet={setSheetName} />}
            <IncidentReport incident={incident} />
            <IncidentPhotosCard incident={incident} />
            {isCoordinator && incident.reportableCategory !== null && (
              <CommissionRecordsCard incident={incident} onOpenSheet={setSheetName} />
            )}
            <TimelineCard timeline={incident.timeline}>
              {/* A new incident's footer holds both status changes instead. */}
              {isCoordinator && incident.status === 'submitted' && updateButton}
            </TimelineCard>
            <IncidentSheet
              name={sheetName}
              incident={incident}
              onDismiss={() => setSheetName(null)}
              onSaved={handleSaved}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
