import { Card, EmptyState, ListRow, Notice, QueryList, Screen, Tag, Text } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useCancellations } from '../../hooks/useTimesheets';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatDateRange, formatDuration } from '../../utils/dateTimeFormat';
import { NO_WORKER_NAME } from '../../utils/rosterRows';
import { formatNoticeGiven } from '../../utils/shiftEditorText';
import { formatClockTimes } from '../../utils/timesheetFormat';

export function CancellationsScreen({ navigation, route: { params: filter } }) {
  const isCoordinator = useSession().user.role === 'coordinator';
  const timeZone = useTimeZone();
  const { query, items } = useCancellations(filter);

  function renderCancellation({ item: { shiftId, ...cancellation } }) {
    return (
      <Card padded={false}>
        <ListRow
          title={cancellation.participantName}
          subtitle={formatClockTimes(cancellation.start, cancellation.end, timeZone)}
          trailing={
            <Text variant="cardTitle" tabular>
              {formatDuration(cancellation.rosteredMinutes)}
            </Text>
          }
          onPress={() => navigation.navigate(isCoordinator ? 'ShiftEditor' : 'ShiftDetail', { shiftId })}
        >
          <Tag
            icon="timer-sand"
            tone="warning"
            label={`Notice: ${formatNoticeGiven(cancellation.cancelledAt, cancellation.start)}`}
          />
          {isCoordinator && <Tag icon="account-outline" label={cancellation.workerName ?? NO_WORKER_NAME} />}
        </ListRow>
      </Card>
    );
  }

  return (
    <Screen scrollable={false} title="Cancellations">
      <QueryList
        query={query}
        items={items}
        keyExtractor={(cancellation) => cancellation.shiftId}
        renderItem={renderCancellation}
        header={
          <Notice
            icon="calendar-remove-outline"
            title={`Short notice, ${formatDateRange(filter.from, filter.to)}`}
            message={
              isCoordinator
                ? 'These may still be payable and claimable. They’re in the Supports delivered export, but not Payroll.'
                : 'Participants cancelled these shifts, so they aren’t in your hours. Ask your coordinator whether they’re paid.'
            }
          />
        }
        empty={<EmptyState icon="calendar-check-outline" title="No short-notice cancellations" />}
      />
    </Screen>
  );
}
