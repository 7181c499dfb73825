import { useState } from 'react';

import {
  ActionTile,
  Card,
  Columns,
  EmptyState,
  hasQueryData,
  Notice,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { RecentCaseNotes } from '../../components/caseNotes/RecentCaseNotes';
import { CantAttendSheet } from '../../components/cover/CantAttendSheet';
import { QueueNotices } from '../../components/offline/QueueNotices';
import { SafetyAlertsNotice } from '../../components/participants/SafetyAlertsNotice';
import { SupportSummaryCard } from '../../components/participants/SupportSummaryCard';
import { MissingClockEventNotice } from '../../components/workerShifts/MissingClockEventNotice';
import { ShiftFooter } from '../../components/workerShifts/ShiftFooter';
import { ShiftSummaryCard } from '../../components/workerShifts/ShiftSummaryCard';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useParticipant } from '../../hooks/useParticipants';
import { useRefreshScreen } from '../../hooks/useRefreshScreen';
import { useShiftActions } from '../../hooks/useShiftActions';
import { useWorkerShift } from '../../hooks/useWorkerRoster';
import { hasMissedClockWindow } from '../../utils/clockState';

export function ShiftDetailScreen({ navigation, route }) {
  const now = useCurrentTime();
  const refreshScreen = useRefreshScreen();
  const { shift, query } = useWorkerShift(route.params.shiftId);
  // The sheet keeps its own copy, because recording Can't attend removes the shift from the worker's queries.
  const [cantAttendShift, setCantAttendShift] = useState(null);
  const hasFooter = shift && shift.status !== 'cancelled' && !hasMissedClockWindow(shift, now);

  return (
    <Screen
      title="Shift"
      onRefresh={refreshScreen}
      footer={hasFooter && <ShiftFooter shift={shift} now={now} />}
    >
      <QueueNotices now={now} updatedAt={query.dataUpdatedAt} />
      {query.error?.code === 'not_found' ? (
        <EmptyState
          tone="neutral"
          icon="calendar-remove"
          title="This shift is no longer on your roster"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryState query={query} hasOfflineBanner>
          {() => (
            <>
              <ShiftSummaryCard shift={shift} now={now} />
              {shift.status === 'cancelled' ? (
                <Notice
                  tone="neutral"
                  icon="cancel"
                  title="This shift was cancelled"
                  message="You don’t need to attend."
                />
              ) : (
                <SupportSections shift={shift} now={now} onCantAttend={() => setCantAttendShift(shift)} />
              )}
            </>
          )}
        </QueryState>
      )}
      {cantAttendShift && (
        <CantAttendSheet
          visible
          shift={cantAttendShift}
          onDismiss={() => setCantAttendShift(null)}
          onRecorded={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

function SupportSections({ shift, now, onCantAttend }) {
  const participantQuery = useParticipant(shift.participantId);
  const { caseNoteAction, incidentAction } = useShiftActions(shift);
  const isClockEventMissing = hasMissedClockWindow(shift, now);

  return (
    <>
      {hasQueryData(participantQuery) && <SafetyAlertsNotice participant={participantQuery.data} />}
      {isClockEventMissing && <MissingClockEventNotice shift={shift} />}
      {shift.notes ? (
        <Card title="Shift notes">
          <Text>{shift.notes}</Text>
        </Card>
      ) : null}
      <QueryState compact query={participantQuery}>
        {(participant) => <SupportSummaryCard participant={participant} />}
      </QueryState>
      <Columns gap="sm">
        <ActionTile {...caseNoteAction} />
        <ActionTile {...incidentAction} />
        {shift.status === 'scheduled' && !isClockEventMissing && (
          <ActionTile icon="calendar-remove" label="Can’t attend" onPress={onCantAttend} />
        )}
      </Columns>
      <RecentCaseNotes participantId={shift.participantId} />
    </>
  );
}
