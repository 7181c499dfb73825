"""Decides whether a clock event fits its shift.

Only the event's effective time is compared, never the current time, so the result is the same
whether the sync or the periodic task ran first.
"""

from datetime import datetime

from rosella.models.clock_event import ClockEvent, ClockKind, ClockMismatch
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.timesheet import TimesheetEntry
from rosella.shifts.times import get_clock_in_opening, get_clock_out_closing


def find_clock_in_mismatch(
    time: datetime, shift: Shift, entry: TimesheetEntry | None
) -> ClockMismatch | None:
    if entry:
        return ClockMismatch.ALREADY_CLOCKED_IN
    if not get_clock_in_opening(shift.start) <= time < shift.end:
        return ClockMismatch.OUTSIDE_CLOCK_IN_WINDOW
    return None


def find_clock_out_mismatch(
    time: datetime, shift: Shift, entry: TimesheetEntry | None
) -> ClockMismatch | None:
    if entry is None:
        return ClockMismatch.NOT_CLOCKED_IN
    if entry.clocked_out_at:
        return ClockMismatch.ALREADY_CLOCKED_OUT
    if time < entry.clocked_in_at:
        return ClockMismatch.CLOCK_OUT_BEFORE_CLOCK_IN
    if time > get_clock_out_closing(shift.end):
        return ClockMismatch.OUTSIDE_CLOCK_OUT_WINDOW
    return None


def find_mismatch(event: ClockEvent, shift: Shift, entry: TimesheetEntry | None) -> ClockMismatch | None:
    """`entry` is the timesheet entry of the event's worker on this shift."""
    if shift.deleted_at:
        return ClockMismatch.SHIFT_DELETED
    if shift.status == ShiftStatus.CANCELLED:
        return ClockMismatch.SHIFT_CANCELLED
    if shift.worker_id != event.worker_id:
        return ClockMismatch.SHIFT_REASSIGNED
    if entry and entry.corrected_at:
        return ClockMismatch.SHIFT_CORRECTED
    if event.kind == ClockKind.IN:
        return find_clock_in_mismatch(event.effective_time, shift, entry)
    return find_clock_out_mismatch(event.effective_time, shift, entry)
