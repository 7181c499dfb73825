"""No two approved entries of one worker share a minute.

Clocking is never blocked, so clocked entries can overlap. The later clock-in then has precedence,
and the earlier entry cannot be approved until it is corrected. An approved entry has precedence
over any other.
"""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, and_, exists, func, literal, or_, select
from sqlalchemy.orm import aliased

from rosella.database import db
from rosella.errors import RuleError
from rosella.local_time import count_minutes
from rosella.models.base import UtcDateTime
from rosella.models.shift import MAX_SHIFT_HOURS, Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.shifts.times import CLOCK_IN_LEAD, CLOCK_OUT_GRACE
from rosella.timesheets.flags import MAX_VARIANCE_MINUTES
from rosella.timesheets.minutes import SqlInstant, build_minute
from rosella.timesheets.schemas import ClockTimes, OverlappingEntry

MAX_ENTRY_DURATION = CLOCK_IN_LEAD + timedelta(hours=MAX_SHIFT_HOURS) + CLOCK_OUT_GRACE

OtherEntry = aliased(TimesheetEntry, name="other_entries")


def describe_entry(entry: TimesheetEntry) -> OverlappingEntry:
    return OverlappingEntry(
        shift_id=entry.shift_id,
        participant_name=entry.shift.participant.name,
        start=entry.clocked_in_at,
        end=entry.clocked_out_at or entry.shift.end,
    )


class HoursOverlapError(RuleError):
    code = "hours_overlap"

    def __init__(self, other_entry: TimesheetEntry) -> None:
        super().__init__(
            f"the times overlap the worker's entry for shiftId={other_entry.shift_id}",
            **describe_entry(other_entry).model_dump(),
        )


def match_other_entries(
    start: SqlInstant, end: SqlInstant, *, open_entry_end: SqlInstant
) -> ColumnElement[bool]:
    other_end = func.coalesce(OtherEntry.clocked_out_at, open_entry_end)
    earliest_start = func.strftime("%Y-%m-%dT%H:%M", start, f"-{MAX_ENTRY_DURATION.total_seconds()} seconds")
    return and_(
        # These bounds are implied by the last condition, but let SQLite use the index on `clocked_in_at`.
        OtherEntry.clocked_in_at.between(earliest_start, end),
        build_minute(func.max(start, OtherEntry.clocked_in_at)) < build_minute(func.min(end, other_end)),
    )


IS_BLOCKING_ENTRY = and_(
    TimesheetEntry.approved_by.is_(None),
    OtherEntry.worker_id == TimesheetEntry.worker_id,
    OtherEntry.id != TimesheetEntry.id,
    or_(OtherEntry.approved_by.is_not(None), OtherEntry.clocked_in_at >= TimesheetEntry.clocked_in_at),
    # An open entry blocks whatever its rostered end, so editing its shift cannot make `is_clean` stale.
    match_other_entries(
        TimesheetEntry.clocked_in_at,
        TimesheetEntry.clocked_out_at,
        open_entry_end=TimesheetEntry.clocked_out_at,
    ),
)
HAS_OVERLAP = exists().where(IS_BLOCKING_ENTRY).correlate_except(OtherEntry)


def select_blocking_entries(entry_ids: list[str]) -> Select[TimesheetEntry]:
    """Select the entries that overlap any of `entry_ids` and have precedence."""
    return (
        select(OtherEntry)
        .join(TimesheetEntry, IS_BLOCKING_ENTRY)
        .where(TimesheetEntry.id.in_(entry_ids))
        .order_by(OtherEntry.clocked_in_at)
    )


def validate_no_overlap(shift_id: str, worker_id: str, start: datetime, end: datetime) -> None:
    """An entry that is still open counts until its rostered end."""
    statement = (
        select(OtherEntry)
        .join(OtherEntry.shift)
        .where(
            OtherEntry.worker_id == worker_id,
            OtherEntry.shift_id != shift_id,
            match_other_entries(
                literal(start, UtcDateTime), literal(end, UtcDateTime), open_entry_end=Shift.end
            ),
        )
    )
    if other_entry := db.session.scalar(statement):
        raise HoursOverlapError(other_entry)


def suggest_times(times: ClockTimes, rostered_end: datetime, other: OverlappingEntry) -> ClockTimes | None:
    """Return `times` shortened to leave out `other`, or None if that would lose rostered work."""
    ends_after_other = count_minutes(other.end, times.clock_out) > 0
    if count_minutes(times.clock_in, other.start) <= 0:
        return ClockTimes(clock_in=other.end, clock_out=times.clock_out) if ends_after_other else None
    # A clock-out long after the next clock-in was forgotten, so it says nothing about the real end.
    is_clock_out_forgotten = count_minutes(other.start, times.clock_out) > MAX_VARIANCE_MINUTES
    if is_clock_out_forgotten and times.clock_in < rostered_end <= other.end:
        return ClockTimes(clock_in=times.clock_in, clock_out=min(rostered_end, other.start))
    return None if ends_after_other else ClockTimes(clock_in=times.clock_in, clock_out=other.start)
