import { Button, Card } from '..';
import { RosterRowHeader } from './RosterRowHeader';
import { RosterShiftRow } from './RosterShiftRow';

/** One person's shifts on one day. It replaces the week strip at large font scales. */
export function RosterDayRow({ row, dayIndex, view, now, onOpenShift, onAddShift }) {
  return (
    <Card padded={false}>
      <RosterRowHeader row={row} totalSuffix=" this week" />
      {row.shiftsByDay[dayIndex].map((shift) => (
        <RosterShiftRow
          key={shift.id}
          shift={shift}
          view={view}
          now={now}
          onPress={() => onOpenShift(shift)}
        />
      ))}
      {row.isActive && (
        <Button
          variant="text"
          icon="plus"
          label="Add shift"
          aria-label={`Add shift for ${row.name}`}
          onPress={() => onAddShift(row, dayIndex)}
        />
      )}
    </Card>
  );
}
