"""Validates and writes times that a coordinator gives an entry."""

from datetime import datetime, timedelta

from rosella.audit import Changes, assign_values
from rosella.database import db
from rosella.errors import InvalidInputError, RuleError
from rosella.local_time import count_minutes, truncate_to_minute
from rosella.models.shift import MAX_SHIFT_HOURS, ShiftStatus
from rosella.models.timesheet import TimesheetEntry
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.times import get_clock_in_opening, get_clock_out_closing
from rosella.shifts.transitions import ShiftEvent
from rosella.timesheets.clean_entries import recheck_worker_entries
from rosella.timesheets.entry_audit import EntryAction
from rosella.timesheets.overlaps import validate_no_overlap
from rosella.timesheets.row_edit import RowEdit

# How far a clock-in may be from the rostered start. A typed one that is further has a wrong date.
MAX_TYPED_OFFSET = timedelta(hours=MAX_SHIFT_HOURS)
# A clock event can be further, because its shift may have been moved while the phone was offline.
MAX_EVENT_OFFSET = timedelta(days=31)


class InvalidClockTimesError(InvalidInputError):
    code = "invalid_clock_times"


class EntryTooLongError(RuleError):
    code = "entry_too_long"


class FutureTimeError(RuleError):
    code = "time_in_future"


class FarFromShiftError(RuleError):
    code = "time_far_from_shift"


def validate_times(
    edit: RowEdit, clock_in: datetime, clock_out: datetime | None, *, max_offset: timedelta
) -> None:
    shift = edit.shift
    if clock_out and count_minutes(clock_in, clock_out) <= 0:
        raise InvalidClockTimesError(
            {"clockOut": f"clockOut={clock_out.isoformat()} is not after clockIn={clock_in.isoformat()}"}
        )
    last_time = clock_out or clock_in
    if count_minutes(edit.now, last_time) > 0:
        raise FutureTimeError(f"time={last_time.isoformat()} is after now={edit.now.isoformat()}")
    clock_window = get_clock_out_closing(shift.end) - get_clock_in_opening(shift.start)
    max_duration = max(clock_window, timedelta(hours=MAX_SHIFT_HOURS))
    if last_time - clock_in > max_duration:
        raise EntryTooLongError(f"duration={last_time - clock_in} is more than {max_duration}")
    known_starts = [shift.start, edit.entry.clocked_in_at] if edit.entry else [shift.start]
    if all(abs(clock_in - start) >= max_offset for start in known_starts):
        raise FarFromShiftError(
            f"clockIn={clock_in.isoformat()} is not within {max_offset} of start={shift.start.isoformat()}"
        )
    validate_no_overlap(shift.id, edit.worker.id, clock_in, clock_out or shift.end)


def advance_shift(edit: RowEdit, *, is_finished: bool) -> None:
    """Give the shift the status that its rostered worker's entry implies."""
    shift = edit.shift
    if shift.worker_id != edit.worker.id or shift.status == ShiftStatus.CANCELLED:
        return
    events = []
    if shift.status in (ShiftStatus.SCHEDULED, ShiftStatus.MISSED):
        events.append(ShiftEvent.CLOCK_IN)
    if is_finished:
        events.append(ShiftEvent.CORRECT)
    apply_changes([ShiftChange(shift, event) for event in events], actor=edit.actor, now=edit.now)


def truncate_times(*instants: datetime | None) -> list[datetime | None]:
    return [instant and truncate_to_minute(instant) for instant in instants]


def write_times(
    edit: RowEdit,
    clock_in: datetime,
    clock_out: datetime | None,
    action: EntryAction,
    **entry_values: object,
) -> None:
    """Create or update the entry with the times and `entry_values`. A changed minute clears approval."""
    entry = edit.entry or TimesheetEntry(
        org_id=edit.shift.org_id, shift_id=edit.shift.id, worker_id=edit.worker.id, version=0
    )
    changes: Changes = {
        "start": {"from": entry.clocked_in_at, "to": clock_in},
        "end": {"from": entry.clocked_out_at, "to": clock_out},
        "reason": {"to": entry_values.get("correction_reason")},
    }
    edit.record_action(action, changes)
    previous_minutes = truncate_times(entry.clocked_in_at, entry.clocked_out_at)
    if entry.approved_by and previous_minutes != truncate_times(clock_in, clock_out):
        entry.approved_by = None
        edit.record_action(EntryAction.WITHDRAW_APPROVAL, {})
    assign_values(entry, {"clocked_in_at": clock_in, "clocked_out_at": clock_out, **entry_values})
    entry.version += 1
    db.session.add(entry)
    advance_shift(edit, is_finished=clock_out is not None)
    recheck_worker_entries(edit.worker.id, clock_in)
