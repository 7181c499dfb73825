import { useState } from 'react';

import { EmptyState, QueryList, Screen, SectionTitle } from '../../components';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { CancellationsLink } from '../../components/timesheets/CancellationsLink';
import { HoursRow } from '../../components/timesheets/HoursRow';
import { HoursSummary } from '../../components/timesheets/HoursSummary';
import { PeriodBanner } from '../../components/timesheets/PeriodBanner';
import { PeriodSheet } from '../../components/timesheets/PeriodSheet';
import { TimesheetsSkeleton } from '../../components/timesheets/TimesheetsSkeleton';
import { usePayPeriods } from '../../hooks/usePayPeriods';
import { useTimesheetRange } from '../../hooks/useTimesheetRange';
import { useTimesheets } from '../../hooks/useTimesheets';
import { getEntryKey } from '../../utils/timesheetRows';

export function HoursScreen() {
  const periods = usePayPeriods();
  const [range, setRange] = useTimesheetRange({
    defaultRange: periods.thisFortnight,
    fallbackRange: periods.lastFortnight,
  });
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const period = Object.values(periods).find(({ from, to }) => from === range.from && to === range.to);
  const { query, entries, totals } = useTimesheets(range);

  return (
    <Screen scrollable={false} title="My hours">
      <QueryList
        hasOfflineBanner
        query={query}
        items={entries}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => <HoursRow entry={item} />}
        skeleton={<TimesheetsSkeleton />}
        header={
          <>
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            <PeriodBanner
              range={range}
              periodName={period?.label ?? 'Change'}
              onPress={() => setIsChoosingRange(true)}
            />
            {entries.length > 0 && <HoursSummary totals={totals} />}
            {totals?.cancellationCount > 0 && <CancellationsLink filter={range} totals={totals} />}
            {entries.length > 0 && (
              <SectionTitle
                title="Shifts"
                trailing={`${totals.approvedCount} of ${totals.rowCount} approved`}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="clock-outline"
            title="No hours in this period"
            message="A shift appears here when you clock in."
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
