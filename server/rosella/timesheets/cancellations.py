"""Shifts that a participant cancelled at short notice. They may still be payable and claimable."""

from datetime import timedelta

from sqlalchemy import Select, exists, func, tuple_

from rosella.database import db
from rosella.models.participant import Participant
from rosella.models.shift import CancellationRequester, Shift, ShiftStatus
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from rosella.permissions import get_or_404, select_visible_shifts, select_visible_users
from rosella.timesheets.flags import ROSTERED_MINUTES
from rosella.timesheets.minutes import build_minute_count
from rosella.timesheets.rows import AnyRow, match_range
from rosella.timesheets.schemas import TimesheetPageQuery, TimesheetQuery

MAX_SHORT_NOTICE_MINUTES = timedelta(days=7) // timedelta(minutes=1)
NOTICE_MINUTES = func.max(build_minute_count(Shift.cancelled_at, Shift.start), 0)


def select_cancellations(query: TimesheetQuery, *, user: User) -> Select[Shift]:
    # A cancelled shift that was worked anyway counts as worked hours only.
    was_worked = exists().where(TimesheetEntry.shift_id == Shift.id)
    shifts = select_visible_shifts(user).where(
        match_range(query, user.organisation),
        Shift.status == ShiftStatus.CANCELLED,
        Shift.cancellation_requested_by == CancellationRequester.PARTICIPANT,
        NOTICE_MINUTES <= MAX_SHORT_NOTICE_MINUTES,
        ~was_worked,
    )
    if query.worker_id:
        return shifts.where(Shift.worker == get_or_404(select_visible_users(user), query.worker_id))
    return shifts


def sum_cancellations(query: TimesheetQuery, *, user: User) -> tuple[int, int]:
    """Return the number of cancellations and their rostered minutes."""
    statement = select_cancellations(query, user=user).with_only_columns(ROSTERED_MINUTES)
    minutes = db.session.scalars(statement).all()
    return len(minutes), sum(minutes)


def list_cancellations(query: TimesheetPageQuery, *, user: User) -> Page[AnyRow]:
    """Return rows in the shape of `CancellationResponse`, earliest first."""
    statement = (
        select_cancellations(query, user=user)
        .with_only_columns(
            Shift.id.label("shift_id"),
            Participant.name.label("participant_name"),
            User.name.label("worker_name"),
            Shift.start,
            Shift.end,
            ROSTERED_MINUTES.label("rostered_minutes"),
            Shift.cancelled_at,
        )
        .join(Shift.participant)
        .outerjoin(Shift.worker)
        .order_by(Shift.start, Shift.id)
    )
    if query.cursor:
        statement = statement.where(tuple_(Shift.start, Shift.id) > decode_cursor(query.cursor))
    rows: list[AnyRow] = list(db.session.execute(statement.limit(PAGE_SIZE)))
    is_full_page = len(rows) == PAGE_SIZE
    return Page(rows, encode_cursor(rows[-1].start, rows[-1].shift_id) if is_full_page else None)
