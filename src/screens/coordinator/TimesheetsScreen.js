import { useState } from 'react';

import { EmptyState, QueryList, Screen, SectionTitle, useSnackbar } from '../../components';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { CancellationsLink } from '../../components/timesheets/CancellationsLink';
import { PeriodBanner } from '../../components/timesheets/PeriodBanner';
import { PeriodSheet } from '../../components/timesheets/PeriodSheet';
import { TimesheetRow } from '../../components/timesheets/TimesheetRow';
import { TimesheetsSkeleton } from '../../components/timesheets/TimesheetsSkeleton';
import { TimesheetsSummary } from '../../components/timesheets/TimesheetsSummary';
import { WorkerFilter } from '../../components/timesheets/WorkerFilter';
import { useApprovalActions } from '../../hooks/useApprovalActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayPeriods } from '../../hooks/usePayPeriods';
import { useTimesheetRange } from '../../hooks/useTimesheetRange';
import { useTimesheets } from '../../hooks/useTimesheets';
import { CoordinatorHeader } from '../../navigation/CoordinatorHeader';
import { buildTimesheetRows, getEntryKey } from '../../utils/timesheetRows';

/** Starts at the last fortnight, which is the one to pay, or at this fortnight for a new organisation. */
export function TimesheetsScreen() {
  const { lastFortnight, thisFortnight } = usePayPeriods();
  const [range, setRange] = useTimesheetRange({ defaultRange: lastFortnight, fallbackRange: thisFortnight });
  const [worker, setWorker] = useState(null);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const filter = { from: range.from, to: range.to, workerId: worker?.id };
  const { query, entries, totals, unflaggedDigest } = useTimesheets(filter);
  const { setEntryApproval, approveUnflagged, pendingApproval, isApprovingUnflagged } =
    useApprovalActions(useSnackbar());
  const isOnline = useIsOnline();

  function renderRow({ item: row }) {
    if (row.type === 'title') {
      return <SectionTitle title={row.title} />;
    }
    if (row.type === 'cancellations') {
      return <CancellationsLink filter={filter} totals={totals} />;
    }
    const isSaving = pendingApproval && getEntryKey(pendingApproval) === row.id;
    return (
      <TimesheetRow
        entry={row.entry}
        isChecked={isSaving ? pendingApproval.approved : row.entry.approved}
        isOnline={isOnline}
        onApprovalChange={(approved) => setEntryApproval(row.entry, approved)}
      />
    );
  }

  return (
    <Screen scrollable={false} header={<CoordinatorHeader title="Timesheets" />}>
      <QueryList
        hasOfflineBanner
        query={query}
        items={buildTimesheetRows(entries, totals)}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        skeleton={<TimesheetsSkeleton />}
        header={
          <>
            <OfflineBanner message="Reconnect to approve or export." updatedAt={query.dataUpdatedAt} />
            <PeriodBanner range={range} onPress={() => setIsChoosingRange(true)}>
              <WorkerFilter worker={worker} onChange={setWorker} />
            </PeriodBanner>
            {(totals?.rowCount > 0 || totals?.cancellationCount > 0) && (
              <TimesheetsSummary
                filter={filter}
                worker={worker}
                totals={totals}
                isApproving={isApprovingUnflagged}
                onApprove={() => approveUnflagged({ ...filter, unflaggedDigest })}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="clock-check-outline"
            title="No hours in this period"
            message="A shift appears here when its worker clocks in."
            action={{ label: 'Choose other dates', onPress: () => setIsChoosingRange(true) }}
          />
        }
      />
      <PeriodSheet
        visible={isChoosingRange}
        range={range}
        onChange={setRange}
        onDismiss={() => setIsChoosingRange(false)}
      />
    </Screen>
  );
}
