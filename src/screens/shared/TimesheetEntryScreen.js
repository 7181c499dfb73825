import { Fragment, useState } from 'react';

import { ChoiceChips, hasQueryData, QueryState, Screen } from '../../components';
import { ClockReviewCard } from '../../components/timesheets/ClockReviewCard';
import { CorrectionRequestCard } from '../../components/timesheets/CorrectionRequestCard';
import { CoordinatorEntryActions, WorkerEntryActions } from '../../components/timesheets/EntryActions';
import { EntryChecksCard } from '../../components/timesheets/EntryChecksCard';
import { EntrySummaryCard } from '../../components/timesheets/EntrySummaryCard';
import { KilometresCard } from '../../components/timesheets/KilometresCard';
import { OverlapCard } from '../../components/timesheets/OverlapCard';
import { ShiftHistory } from '../../components/timesheets/ShiftHistory';
import { useSession } from '../../hooks/useSession';
import { useShiftEntries } from '../../hooks/useTimesheets';

/** An alert names only the shift, so it opens at the worker who is waiting for a decision. */
function useSelectedEntry(entries, initialWorkerId) {
  const [workerId, setWorkerId] = useState(initialWorkerId);
  const entry =
    entries.find((candidate) => candidate.workerId === workerId) ??
    entries.find((candidate) => candidate.needsReview || candidate.correctionRequested) ??
    entries[0];
  // Storing the choice keeps that worker selected after the decision is made.
  if (entry && entry.workerId !== workerId) {
    setWorkerId(entry.workerId);
  }
  return [entry, setWorkerId];
}

export function TimesheetEntryScreen({ navigation, route }) {
  const { shiftId, workerId } = route.params;
  const isCoordinator = useSession().user.role === 'coordinator';
  const query = useShiftEntries(shiftId);
  const entries = hasQueryData(query) ? query.data : [];
  const [entry, selectWorker] = useSelectedEntry(entries, workerId);
  const cardProps = { entry, isCoordinator };

  function handleApproved() {
    if (entries.length === 1 && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const actions = isCoordinator ? (
    <CoordinatorEntryActions entry={entry} onApproved={handleApproved} />
  ) : (
    <WorkerEntryActions entry={entry} />
  );

  return (
    <Screen
      title={isCoordinator ? 'Timesheet' : 'Shift hours'}
      footer={entry && actions}
      onRefresh={query.refetch}
    >
      {entries.length > 1 && (
        <ChoiceChips
          label="Worker"
          options={entries.map((option) => ({ value: option.workerId, label: option.workerName }))}
          value={entry.workerId}
          onChange={selectWorker}
        />
      )}
      <QueryState query={query} hasOfflineBanner>
        {() => (
          <Fragment key={entry.workerId}>
            <EntrySummaryCard {...cardProps} />
            {entry.needsReview && <ClockReviewCard {...cardProps} />}
            {entry.correctionRequest && <CorrectionRequestCard {...cardProps} />}
            {entry.hasOverlap && <OverlapCard {...cardProps} />}
            <EntryChecksCard {...cardProps} />
            {entry.clockedMinutes !== null && <KilometresCard entry={entry} />}
            <ShiftHistory shiftId={shiftId} />
          </Fragment>
        )}
      </QueryState>
    </Screen>
  );
}
