import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  Card,
  EmptyState,
  ListRow,
  Notice,
  QueryList,
  Screen,
  SectionTitle,
  SkeletonCards,
} from '../../components';
import { CollapsedCoverCard } from '../../components/cover/CollapsedCoverCard';
import { ExpandedCoverCard } from '../../components/cover/ExpandedCoverCard';
import { LinkedCoverShift } from '../../components/cover/LinkedCoverShift';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { COVER_KEY, useCoverBoard } from '../../hooks/useCover';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { CoordinatorHeader } from '../../navigation/CoordinatorHeader';
import { buildBoardRows } from '../../utils/coverRows';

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
  const [isExpandedById, setIsExpandedById] = useState({});
  const rows = buildBoardRows(query.data?.items ?? [], { linkedShiftId, now });
  const setExpanded = (shiftId, isExpanded) =>
    setIsExpandedById({ ...isExpandedById, [shiftId]: isExpanded });

  // Storing the first shift's expansion keeps it open when a sooner shift arrives.
  const firstShiftId = linkedShiftId ?? rows.find(({ type }) => type === 'shift')?.id;
  if (firstShiftId && !(firstShiftId in isExpandedById)) {
    setExpanded(firstShiftId, true);
  }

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
      skeleton={<SkeletonCards count={3} lineCount={3} />}
      header={
        <>
          <OfflineBanner
            message="Reconnect to offer or assign shifts. You can still call workers."
            updatedAt={query.dataUpdatedAt}
          />
          {linkedShiftId && <LinkedCoverShift shiftId={linkedShiftId} now={now} />}
        </>
      }
      empty={
        <EmptyState
          compact={Boolean(linkedShiftId)}
          tone="success"
          icon="account-check-outline"
          title={linkedShiftId ? 'No other shifts need cover' : 'No shifts need cover'}
          message="When a worker can’t attend, the shift appears here and you get an alert."
        />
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
                subtitle="See who’s away, or add days off"
                onPress={onOpenTimeOff}
              />
            </Card>
          </>
        )
      }
    />
  );
}
