"""Selects timesheet rows. Lists, totals, details and exports all start here.

A row is one worker on one shift: the rostered worker once the shift is clocked into or over, and
any worker who sent a clock event for it that needs review. A row without clocked time has no entry.
"""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    and_,
    case,
    exists,
    func,
    literal_column,
    or_,
    select,
    union,
)

from rosella.local_time import get_local_date, get_range_bounds
from rosella.models.clock_event import ClockEvent
from rosella.models.organisation import Organisation
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.timesheet import (
    HAS_REVIEW_REASON,
    ClockEventReview,
    CorrectionRequest,
    CorrectionRequestStatus,
    TimesheetEntry,
)
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_users
from rosella.timesheets.flags import (
    CLOCKED_MINUTES,
    HAS_FLAGGED_EVENT,
    HAS_VARIANCE,
    ROSTERED_MINUTES,
    Flag,
    build_flag_conditions,
    match_no_clock_out,
)
from rosella.timesheets.overlaps import HAS_OVERLAP
from rosella.timesheets.schemas import TimesheetQuery, TimesheetRow, TimesheetState

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

# A column of the subquery in `select_rows`. It differs from `Shift.worker_id` after a reassignment.
WORKER_ID: ColumnElement[str] = literal_column("row_keys.worker_id")

IS_AWAITING_REVIEW = and_(
    HAS_REVIEW_REASON,
    ~exists().where(ClockEventReview.clock_event_id == ClockEvent.id),
)
IS_ROW_EVENT = and_(ClockEvent.shift_id == Shift.id, ClockEvent.worker_id == WORKER_ID)
NEEDS_REVIEW = exists().where(IS_ROW_EVENT, IS_AWAITING_REVIEW).correlate_except(ClockEvent)
IS_CORRECTION_REQUESTED = exists().where(
    CorrectionRequest.shift_id == Shift.id,
    CorrectionRequest.worker_id == WORKER_ID,
    CorrectionRequest.status == CorrectionRequestStatus.PENDING,
)
AWAITS_DECISION = or_(NEEDS_REVIEW, IS_CORRECTION_REQUESTED)
IS_APPROVED = TimesheetEntry.approved_by.is_not(None)
IS_FINISHED = TimesheetEntry.clocked_out_at.is_not(None)
HAS_CLOCKED_TIME_PROBLEM = or_(HAS_VARIANCE, HAS_FLAGGED_EVENT, HAS_OVERLAP)


def match_missed_shifts(now: datetime) -> ColumnElement[bool]:
    """Include a shift that the periodic task has yet to mark."""
    is_overdue = and_(Shift.status == ShiftStatus.SCHEDULED, Shift.end <= now)
    return or_(Shift.status == ShiftStatus.MISSED, is_overdue)


def match_missed_rows(now: datetime) -> ColumnElement[bool]:
    return and_(TimesheetEntry.id.is_(None), Shift.worker_id.is_(WORKER_ID), match_missed_shifts(now))


def match_flag_or_overlap(now: datetime) -> ColumnElement[bool]:
    return or_(match_no_clock_out(now), HAS_CLOCKED_TIME_PROBLEM)


def build_state(now: datetime) -> ColumnElement[str]:
    """The first matching case gives the row's `TimesheetState`."""
    return case(
        (AWAITS_DECISION, TimesheetState.NEEDS_ATTENTION),
        (IS_APPROVED, TimesheetState.APPROVED),
        (TimesheetEntry.is_clean, TimesheetState.UNFLAGGED),
        (or_(TimesheetEntry.id.is_(None), match_flag_or_overlap(now)), TimesheetState.NEEDS_ATTENTION),
        (IS_FINISHED, TimesheetState.UNFLAGGED),
        else_=TimesheetState.IN_PROGRESS,
    )


def disable_indexes(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """SQLite prefers an index on `org_id` or `status` to `id IN (...)`, and would scan all of history."""
    return condition.is_(True)


def match_organisation(user: User) -> ColumnElement[bool]:
    return disable_indexes(Shift.org_id == user.org_id)


def select_rows(
    shift_condition: ColumnElement[bool], worker_id: str | None = None, *, user: User, now: datetime
) -> AnySelect:
    """Select the rows that `user` may see. The caller chooses columns with `with_only_columns`."""
    is_clocked = Shift.status.in_([ShiftStatus.IN_PROGRESS, ShiftStatus.COMPLETED])
    rostered_keys = select(Shift.id.label("shift_id"), Shift.worker_id).where(
        match_organisation(user), shift_condition, disable_indexes(is_clocked | match_missed_shifts(now))
    )
    reviewed_keys = (
        select(ClockEvent.shift_id, ClockEvent.worker_id)
        .join(ClockEvent.shift)
        .where(match_organisation(user), shift_condition, HAS_REVIEW_REASON)
    )
    if worker_id or not user.is_coordinator:
        worker = get_or_404(select_visible_users(user), worker_id or user.id)
        rostered_keys = rostered_keys.where(Shift.worker_id == worker.id)
        reviewed_keys = reviewed_keys.where(ClockEvent.worker_id == worker.id)
    keys = union(rostered_keys, reviewed_keys).subquery("row_keys")
    return (
        select(keys)
        .select_from(keys)
        .join(Shift, Shift.id == keys.c.shift_id)
        .join(Participant, Participant.id == Shift.participant_id)
        .outerjoin(
            TimesheetEntry, and_(TimesheetEntry.shift_id == Shift.id, TimesheetEntry.worker_id == WORKER_ID)
        )
    )


def match_range(query: TimesheetQuery, organisation: Organisation) -> ColumnElement[bool]:
    range_start, range_end = get_range_bounds(query.from_date, query.to_date, organisation.zone)
    return and_(Shift.org_id == organisation.id, Shift.start >= range_start, Shift.start < range_end)


def select_listed_rows(query: TimesheetQuery, *, user: User, now: datetime) -> AnySelect:
    """Leave out a row that has nothing but dismissed clock events."""
    rows = select_rows(match_range(query, user.organisation), query.worker_id, user=user, now=now)
    return rows.where(or_(TimesheetEntry.id.is_not(None), match_missed_rows(now), AWAITS_DECISION))


def join_worker(rows: AnySelect) -> AnySelect:
    return rows.join(User, User.id == WORKER_ID)


def select_row_fields(rows: AnySelect, now: datetime) -> AnySelect:
    return join_worker(rows).with_only_columns(
        Shift.id.label("shift_id"),
        User.id.label("worker_id"),
        User.name.label("worker_name"),
        Shift.participant_id,
        Participant.name.label("participant_name"),
        Shift.start,
        Shift.end,
        TimesheetEntry.clocked_in_at,
        TimesheetEntry.clocked_out_at,
        ROSTERED_MINUTES.label("rostered_minutes"),
        CLOCKED_MINUTES.label("clocked_minutes"),
        TimesheetEntry.kilometres,
        IS_APPROVED.label("approved"),
        TimesheetEntry.approved_by,
        TimesheetEntry.corrected_at.is_not(None).label("corrected"),
        *(condition.label(flag.name) for flag, condition in build_flag_conditions(now).items()),
    )


def select_response_fields(rows: AnySelect, now: datetime) -> AnySelect:
    """Select what `build_row` reads."""
    return select_row_fields(rows, now).add_columns(
        match_missed_rows(now).label("missed"),
        HAS_OVERLAP.label("has_overlap"),
        NEEDS_REVIEW.label("needs_review"),
        IS_CORRECTION_REQUESTED.label("correction_requested"),
        build_state(now).label("state"),
        func.coalesce(TimesheetEntry.version, 0).label("version"),
    )


def read_flags(row: AnyRow) -> list[Flag]:
    return [flag for name, flag in Flag.__members__.items() if getattr(row, name)]


def build_row(row: AnyRow, zone: ZoneInfo) -> TimesheetRow:
    return TimesheetRow(**row._asdict(), date=get_local_date(row.start, zone), flags=read_flags(row))
