"""The rows of one shift, with everything that explains them."""

from datetime import datetime

from sqlalchemy import select

from rosella.clock_events.schemas import ClockEventSummary
from rosella.database import db
from rosella.errors import NotFoundError
from rosella.models.clock_event import ClockEvent
from rosella.models.shift import Shift
from rosella.models.timesheet import CorrectionRequest, TimesheetEntry
from rosella.models.user import User
from rosella.timesheets.flags import EVENT_CONDITION_BY_FLAG, EVENT_DISTANCE_METRES, IS_ENTRY_EVENT
from rosella.timesheets.overlaps import describe_entry, select_blocking_entries, suggest_times
from rosella.timesheets.rows import (
    IS_AWAITING_REVIEW,
    IS_ROW_EVENT,
    AnyRow,
    AnySelect,
    build_row,
    select_response_fields,
    select_rows,
)
from rosella.timesheets.schemas import ClockTimes, TimesheetClockEvent, TimesheetDetail


def load_clock_events(rows: AnySelect) -> list[TimesheetClockEvent]:
    statement = rows.join(ClockEvent, IS_ROW_EVENT).with_only_columns(
        ClockEvent,
        EVENT_DISTANCE_METRES.label("distance_metres"),
        IS_ENTRY_EVENT.label("is_in_entry"),
        IS_AWAITING_REVIEW.label("is_awaiting_review"),
        *(condition.label(flag.name) for flag, condition in EVENT_CONDITION_BY_FLAG.items()),
    )
    events = [
        TimesheetClockEvent(
            **dict(ClockEventSummary.model_validate(row.ClockEvent)),
            effective_time=row.ClockEvent.effective_time,
            distance_metres=row.distance_metres,
            flags=[flag for flag in EVENT_CONDITION_BY_FLAG if getattr(row, flag.name)],
            is_in_entry=bool(row.is_in_entry),
            is_awaiting_review=row.is_awaiting_review,
        )
        for row in db.session.execute(statement)
    ]
    return sorted(events, key=lambda event: event.effective_time)


def find_latest_request(shift_id: str, worker_id: str) -> CorrectionRequest | None:
    statement = select(CorrectionRequest).filter_by(shift_id=shift_id, worker_id=worker_id)
    return db.session.scalar(statement.order_by(CorrectionRequest.id.desc()).limit(1))


def build_detail(row: AnyRow, clock_events: list[TimesheetClockEvent], user: User) -> TimesheetDetail:
    overlapping_entry = suggested_times = None
    if blocking_entry := db.session.scalar(select_blocking_entries([row.entry_id])):
        overlapping_entry = describe_entry(blocking_entry)
        times = ClockTimes(clock_in=row.clocked_in_at, clock_out=row.clocked_out_at)
        suggested_times = suggest_times(times, row.end, overlapping_entry)
    return TimesheetDetail(
        **dict(build_row(row, user.organisation.zone)),
        address=row.address,
        shift_status=row.status,
        correction_reason=row.correction_reason,
        clock_events=[event for event in clock_events if event.worker_id == row.worker_id],
        correction_request=find_latest_request(row.shift_id, row.worker_id),
        overlapping_entry=overlapping_entry,
        suggested_times=suggested_times,
    )


def list_details(
    shift_id: str, worker_id: str | None = None, *, user: User, now: datetime
) -> list[TimesheetDetail]:
    """Return one detail for each worker of the shift whom `user` may see."""
    rows = select_rows(Shift.id == shift_id, worker_id, user=user, now=now)
    statement = select_response_fields(rows, now).add_columns(
        TimesheetEntry.id.label("entry_id"), TimesheetEntry.correction_reason, Shift.address, Shift.status
    )
    result = db.session.execute(statement.order_by(User.name)).all()
    if not result:
        raise NotFoundError(f"shiftId={shift_id} has no timesheet row")
    clock_events = load_clock_events(rows)
    return [build_detail(row, clock_events, user) for row in result]
