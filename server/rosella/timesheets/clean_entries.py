"""Maintains `TimesheetEntry.is_clean`, which lets a list skip the flag and overlap checks of most rows.

An entry without the mark is checked on every read. Approval never relies on a stored mark.
"""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, Update, bindparam, exists, select, update

from rosella.database import db
from rosella.models.base import UtcDateTime
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.timesheet import TimesheetEntry
from rosella.timesheets.overlaps import MAX_ENTRY_DURATION
from rosella.timesheets.rows import HAS_CLOCKED_TIME_PROBLEM, IS_APPROVED, IS_FINISHED

IS_CLEAN = exists().where(
    Shift.id == TimesheetEntry.shift_id,
    Participant.id == Shift.participant_id,
    # A completed shift's times and address can no longer be edited.
    Shift.status == ShiftStatus.COMPLETED,
    IS_FINISHED,
    HAS_CLOCKED_TIME_PROBLEM.is_not(True),
)


def build_recheck(*conditions: ColumnElement[bool]) -> Update:
    statement = update(TimesheetEntry).where(*conditions, ~IS_APPROVED).values(is_clean=IS_CLEAN)
    return statement.execution_options(synchronize_session=False)


# Built once, because every clock event runs it while holding the write lock.
NEARBY_ENTRIES_RECHECK = build_recheck(
    TimesheetEntry.worker_id == bindparam("worker"),
    TimesheetEntry.clocked_in_at.between(
        bindparam("earliest", type_=UtcDateTime), bindparam("latest", type_=UtcDateTime)
    ),
)


def recheck_entries(condition: ColumnElement[bool]) -> None:
    """Set or clear the mark of the unapproved entries that match `condition`."""
    db.session.execute(build_recheck(condition))


def recheck_worker_entries(worker_id: str, changed_time: datetime) -> None:
    """Call this after one of the worker's entries gets `changed_time` as its clock-in or clock-out."""
    bounds = {"earliest": changed_time - MAX_ENTRY_DURATION, "latest": changed_time + MAX_ENTRY_DURATION}
    db.session.execute(NEARBY_ENTRIES_RECHECK, {"worker": worker_id, **bounds})


def recheck_participant_entries(participant_ids: Collection[str]) -> None:
    """Call this after a change to the address or coordinates of these participants or their shifts."""
    shift_ids = select(Shift.id).where(Shift.participant_id.in_(participant_ids))
    recheck_entries(TimesheetEntry.shift_id.in_(shift_ids))
