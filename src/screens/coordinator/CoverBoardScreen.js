import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Card, EmptyState, ListRow, Notice, QueryList, Screen, SectionTitle } from '../../components';
import { CollapsedCoverCard } from '../../components/cover/CollapsedCoverCard';
import { CoverBoardSkeleton } from '../../components/cover/CoverSkeletons';
import { ExpandedCoverCard } from '../../components/cover/ExpandedCoverCard';
import { LinkedCoverShift } from '../../components/cover/LinkedCoverShift';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { COVER_KEY, useCoverBoard, useCoverShift } from '../../hooks/useCover';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { CoordinatorHeader } from '../../navigation/CoordinatorHeader';
import { buildBoardRows, isAwaitingWorker } from '../../utils/coverRows';

/** The shifts without a worker. The optional `shiftId` param shows that shift above the others. */
export function CoverBoardScreen({ navigation, route }) {
  const linkedShiftId = route.params?.shiftId;
  useRefetchOnFocus(COVER_KEY);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.setParams({ shiftId: undefined })),
    [navigation],
  );

  return (
    <Screen header={<CoordinatorHeader title="Cover" />} scrollable={false}>
      {/* The key resets the scroll offset and the expanded cards for each linked shift. */}
      <CoverList
        key={linkedShiftId}
        linkedShiftId={linkedShiftId}
        onOpenTimeOff={() => navigation.navigate('TimeOff', {})}
      />
    </Screen>
  );
}

function CoverList({ linkedShiftId, onOpenTimeOff }) {
  const queryClient = useQueryClient();
  const query = useCoverBoard();
  const now = useCurrentTime();
  const linkedQuery = useCoverShift(linkedShiftId);
  const rows = buildBoardRows(query.data?.items ?? [], { linkedShiftId, now });
  const hasLinkedCard = linkedQuery.data ? isAwaitingWorker(linkedQuery.data, now) : linkedQuery.isLoading;
  const [isExpandedById, setExpanded] = useExpansion(
    hasLinkedCard ? undefined : rows.find(({ type }) => type === 'shift')?.id,
  );

  function renderRow({ item: { id, type, heading, shift } }) {
    if (type === 'heading') {
      return <SectionTitle {...heading} />;
    }
    return isExpandedById[id] ? (
      <ExpandedCoverCard key={id} shift={shift} now={now} onCollapse={() => setExpanded(id, false)} />
    ) : (
      <CollapsedCoverCard shift={shift} now={now} onExpand={() => setExpanded(id, true)} />
    );
  }

  return (
    <QueryList
      hasOfflineBanner
      query={query}
      items={rows}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: COVER_KEY })}
      skeleton={<CoverBoardSkeleton />}
      header={
        <>
          <OfflineBanner
            message="Reconnect to offer or assign shifts. You can still call workers."
            updatedAt={query.dataUpdatedAt}
          />
          {linkedShiftId && <LinkedCoverShift query={linkedQuery} now={now} />}
        </>
      }
      empty={
        !hasLinkedCard && (
          <EmptyState
            compact={Boolean(linkedShiftId)}
            tone="success"
            icon="account-check-outline"
            title={linkedShiftId ? 'No other shifts need cover' : 'No shifts need cover'}
            message="When a worker can’t attend, the shift appears here and you get an alert."
          />
        )
      }
      footer={
        query.data && (
          <>
            {query.data.isTruncated && (
              <Notice message="These are the soonest shifts. Later ones are on the roster." />
            )}
            <Card padded={false}>
              <ListRow
                icon="calendar-remove-outline"
                title="Time off"
                subtitle="See or add days off"
                onPress={onOpenTimeOff}
              />
            </Card>
          </>
        )
      }
    />
  );
}

/** Tracks the expanded cards. `defaultId` is expanded once, so it stays open when a sooner shift arrives. */
function useExpansion(defaultId) {
  const [isExpandedById, setIsExpandedById] = useState({});

  function setExpanded(id, isExpanded) {
    setIsExpandedById({ ...isExpandedById, [id]: isExpanded });
  }

  if (defaultId && !(defaultId in isExpandedById)) {
    setExpanded(defaultId, true);
  }
  return [isExpandedById, setExpanded];
}
