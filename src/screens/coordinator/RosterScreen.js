import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useRef, useState } from 'react';

import { Fab, QueryList, Screen, SegmentedControl, SkeletonCards } from '../../components';
import { RosterDayHeader } from '../../components/roster/RosterDayHeader';
import { RosterDayRow } from '../../components/roster/RosterDayRow';
import { RosterDaySheet } from '../../components/roster/RosterDaySheet';
import { RosterEmptyState } from '../../components/roster/RosterEmptyState';
import { RosterFilters } from '../../components/roster/RosterFilters';
import { RosterNavigator } from '../../components/roster/RosterNavigator';
import { RosterSkeleton } from '../../components/roster/RosterSkeleton';
import { RosterWeekRow } from '../../components/roster/RosterWeekRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRosterDate } from '../../hooks/useRosterDate';
import { useRosterLayout } from '../../hooks/useRosterLayout';
import { useRosterWeek } from '../../hooks/useRosterWeek';
import { useTimeZone } from '../../hooks/useTimeZone';
import { CoordinatorHeader } from '../../navigation/CoordinatorHeader';
import { getLocalDate } from '../../utils/dateTime';
import { getIsoWeekday, getWeekStart } from '../../utils/dateTimeCalendar';

// About one row. A week change renders the off-screen rows again too.
const DRAW_DISTANCE = 110;
const VIEW_OPTIONS = [
  { value: 'worker', label: 'By worker' },
  { value: 'participant', label: 'By participant' },
];

/** The shift editor passes the route's `date` to bring a saved shift into view. */
export function RosterScreen({ navigation, route }) {
  const now = useCurrentTime(millisecondsInMinute);
  const today = getLocalDate(now, useTimeZone());
  const [date, setDate] = useRosterDate(route.params, today);
  const isDayList = useIsLargeText();
  const { screenMargin } = useRosterLayout();
  const [view, setView] = useState('worker');
  const [statuses, setStatuses] = useState([]);
  const [searchText, setSearchText] = useState('');
  const [openCell, setOpenCell] = useState(null);
  const { query, weekShifts, days, rows, refetchWeek } = useRosterWeek({
    weekStart: getWeekStart(date),
    view,
    statuses,
    searchText,
    now,
  });
  const openRow = openCell && rows.find((row) => row.personId === openCell.personId);

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [view, statuses, searchText]);

  const openEditor = useCallback(
    (params) => {
      setOpenCell(null);
      navigation.navigate('ShiftEditor', { ...params, isFromRoster: true });
    },
    [navigation],
  );
  const openShift = useCallback((shift) => openEditor({ shiftId: shift.id }), [openEditor]);
  const addShift = useCallback(
    ({ personId }, dayIndex) => {
      const person = view === 'worker' ? { workerId: personId } : { participantId: personId };
      openEditor({ date: days[dayIndex].date, ...person });
    },
    [days, openEditor, view],
  );
  const handlePressCell = useCallback(
    (row, dayIndex) => {
      const shifts = row.shiftsByDay[dayIndex];
      if (shifts.length === 0) {
        addShift(row, dayIndex);
      } else if (shifts.length === 1) {
        openShift(shifts[0]);
      } else {
        setOpenCell({ personId: row.personId, dayIndex });
      }
    },
    [addShift, openShift],
  );

  const createShift = () => openEditor({ date });
  const dayListProps = { view, now, onOpenShift: openShift, onAddShift: addShift };

  function renderRow({ item: row }) {
    return isDayList ? (
      <RosterDayRow row={row} dayIndex={getIsoWeekday(date) - 1} {...dayListProps} />
    ) : (
      <RosterWeekRow row={row} days={days} view={view} now={now} onPressCell={handlePressCell} />
    );
  }

  const viewControl = (
    <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
  );
  const navigator = (
    <RosterNavigator unit={isDayList ? 'day' : 'week'} date={date} today={today} onChange={setDate} />
  );
  const filters = (
    <RosterFilters
      shifts={weekShifts}
      now={now}
      view={view}
      statuses={statuses}
      onChangeStatuses={setStatuses}
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );
  // Large text leaves no room to pin every control, so only the navigator stays out of the day list.
  const controls = (
    <>
      {viewControl}
      {!isDayList && navigator}
      {filters}
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={<CoordinatorHeader title="Roster" />}
      toolbar={isDayList ? navigator : controls}
      fab={weekShifts.length > 0 && <Fab label="Create shift" onPress={createShift} />}
    >
      {!isDayList && <RosterDayHeader days={days} today={today} />}
      <QueryList
        ref={listRef}
        query={query}
        items={weekShifts.length > 0 ? rows : []}
        keyExtractor={(row) => String(row.personId)}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        header={isDayList && controls}
        skeleton={isDayList ? <SkeletonCards lineCount={3} /> : <RosterSkeleton />}
        empty={
          <RosterEmptyState
            searchText={weekShifts.length > 0 ? searchText : ''}
            statuses={statuses}
            onClearFilters={() => setStatuses([])}
            onCreateShift={createShift}
          />
        }
        onRefresh={refetchWeek}
        contentContainerStyle={isDayList ? undefined : { paddingHorizontal: screenMargin }}
      />
      {openRow && (
        <RosterDaySheet
          row={openRow}
          dayIndex={openCell.dayIndex}
          dayLabel={days[openCell.dayIndex].label}
          onDismiss={() => setOpenCell(null)}
          {...dayListProps}
        />
      )}
    </Screen>
  );
}
