import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useShiftHistory } from '../../hooks/useTimesheets';
import { useTimeZone } from '../../hooks/useTimeZone';
import { buildHistoryItems } from '../../utils/shiftHistory';
import { Card, QueryState, Skeleton, SkeletonGroup, Timeline } from '..';

/** A card that lists who changed a shift and when, oldest first. */
export function ShiftHistory({ shiftId }) {
  const query = useShiftHistory(shiftId);
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  if (query.data?.length === 0) {
    return null;
  }

  const skeleton = (
    <SkeletonGroup>
      <Skeleton width="60%" />
      <Skeleton width="40%" />
    </SkeletonGroup>
  );
  return (
    <Card title="History">
      <QueryState compact query={query} skeleton={skeleton}>
        {(events) => <Timeline items={buildHistoryItems(events, now, timeZone)} />}
      </QueryState>
    </Card>
  );
}
