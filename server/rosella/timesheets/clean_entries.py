"""Maintains `TimesheetEntry.is_clean`, which lets a list skip the flag and overlap checks of most rows.

An entry without the mark is checked on every read. Approval never relies on a stored mark.
"""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, exists, select, update

from rosella.database import db
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.timesheet import TimesheetEntry
from rosella.timesheets.overlaps import MAX_ENTRY_DURATION
from rosella.timesheets.rows import IS_APPROVED, IS_FINISHED, match_flag_or_overlap


def recheck_entries(condition: ColumnElement[bool], now: datetime) -> None:
    """Set or clear the mark of the unapproved entries that match `condition`."""
    is_clean = exists().where(
        Shift.id == TimesheetEntry.shift_id,
        Participant.id == Shift.participant_id,
        # A completed shift's times and address can no longer be edited.
        Shift.status == ShiftStatus.COMPLETED,
        IS_FINISHED,
        match_flag_or_overlap(now).is_not(True),
    )
    statement = update(TimesheetEntry).where(condition, ~IS_APPROVED).values(is_clean=is_clean)
    db.session.execute(statement.execution_options(synchronize_session=False))


def recheck_worker_entries(worker_id: str, changed_time: datetime, now: datetime) -> None:
    """Call this after one of the worker's entries gets `changed_time` as its clock-in or clock-out."""
    is_nearby = TimesheetEntry.clocked_in_at.between(
        changed_time - MAX_ENTRY_DURATION, changed_time + MAX_ENTRY_DURATION
    )
    recheck_entries((TimesheetEntry.worker_id == worker_id) & is_nearby, now)


def recheck_participant_entries(participant_ids: Collection[str], now: datetime) -> None:
    """Call this after a change to the address or coordinates of these participants or their shifts."""
    shift_ids = select(Shift.id).where(Shift.participant_id.in_(participant_ids))
    recheck_entries(TimesheetEntry.shift_id.in_(shift_ids), now)
