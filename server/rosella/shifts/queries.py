"""Reads shifts as column rows in the shape of `ShiftResponse`.

ORM objects with schema serialisation cost several times as much for a large roster week.
"""

from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Select, and_, case, func, select, tuple_

from rosella.cover.screening import is_screening_expired
from rosella.database import db
from rosella.local_time import get_range_bounds
from rosella.models.participant import Participant
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.pagination import Page, decode_cursor, encode_cursor
from rosella.permissions import select_visible_shifts
from rosella.shifts.schemas import ShiftDetailResponse, ShiftListQuery
from rosella.shifts.times import get_clock_in_opening, get_clock_out_closing

# A roster week of 5,000 workers fits one page.
SHIFT_PAGE_SIZE = 40_000

# A shift without its own coordinates uses the participant's while it is at their address.
IS_AT_PARTICIPANT_ADDRESS = func.lower(Shift.address) == func.lower(Participant.address)
EFFECTIVE_LAT = func.coalesce(Shift.lat, case((IS_AT_PARTICIPANT_ADDRESS, Participant.lat)))
EFFECTIVE_LNG = func.coalesce(Shift.lng, case((IS_AT_PARTICIPANT_ADDRESS, Participant.lng)))

ShiftRow = dict[str, Any]

SHIFT_COLUMNS = (
    Shift.id,
    Shift.org_id.label("orgId"),
    Shift.participant_id.label("participantId"),
    Participant.name.label("participantName"),
    Shift.worker_id.label("workerId"),
    User.name.label("workerName"),
    Shift.start,
    Shift.end,
    Shift.address,
    EFFECTIVE_LAT.label("lat"),
    EFFECTIVE_LNG.label("lng"),
    Shift.notes,
    Shift.status,
    Shift.created_by.label("createdBy"),
    Shift.version,
    Shift.series_id.label("seriesId"),
    TimesheetEntry.clocked_in_at.label("clockedInAt"),
    TimesheetEntry.clocked_out_at.label("clockedOutAt"),
    User.screening_expiry_date,
)


def load_shift_rows(shifts: Select[Shift], zone: ZoneInfo, *, limit: int) -> list[ShiftRow]:
    statement = (
        shifts.with_only_columns(*SHIFT_COLUMNS)
        .join(Shift.participant)
        .outerjoin(Shift.worker)
        .outerjoin(
            TimesheetEntry,
            and_(TimesheetEntry.shift_id == Shift.id, TimesheetEntry.worker_id == Shift.worker_id),
        )
        .order_by(Shift.start, Shift.id)
        .limit(limit)
    )
    result = db.session.execute(statement)
    column_names = list(result.keys())
    rows: list[ShiftRow] = [dict(zip(column_names, values, strict=True)) for values in result]
    for row in rows:
        row["clockInOpensAt"] = get_clock_in_opening(row["start"])
        row["clockOutClosesAt"] = get_clock_out_closing(row["end"])
        row["screeningExpired"] = is_screening_expired(row.pop("screening_expiry_date"), row["start"], zone)
    return rows


def list_shifts(query: ShiftListQuery, *, user: User) -> Page[ShiftRow]:
    zone = user.organisation.zone
    range_start, range_end = get_range_bounds(query.from_date, query.to_date, zone)
    filters = query.model_dump(include={"worker_id", "participant_id", "status"}, exclude_none=True)
    shifts = (
        select_visible_shifts(user)
        .filter_by(**filters)
        .where(Shift.start >= range_start, Shift.start < range_end)
    )
    if query.cursor:
        shifts = shifts.where(tuple_(Shift.start, Shift.id) > decode_cursor(query.cursor))
    rows = load_shift_rows(shifts, zone, limit=SHIFT_PAGE_SIZE)
    is_full_page = len(rows) == SHIFT_PAGE_SIZE
    return Page(rows, encode_cursor(rows[-1]["start"], rows[-1]["id"]) if is_full_page else None)


def build_shift_detail(shift: Shift) -> ShiftDetailResponse:
    """The caller has checked that its user may see `shift`."""
    (row,) = load_shift_rows(select(Shift).where(Shift.id == shift.id), shift.organisation.zone, limit=1)
    return ShiftDetailResponse(
        **row,
        cancelled_at=shift.cancelled_at,
        cancellation_requested_by=shift.cancellation_requested_by,
        series=shift.series,
    )
