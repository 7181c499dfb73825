from datetime import datetime

from rosella.alerts.service import alert_coordinators
from rosella.clock_events.mismatches import find_mismatch
from rosella.clock_events.schemas import ClockEventRequest, ClockEventResponse, ClockEventSummary
from rosella.database import db
from rosella.errors import ForbiddenError, RuleError
from rosella.live_updates import publish_change
from rosella.models.alert import AlertKind
from rosella.models.clock_event import ClockEvent, ClockMismatch, ClockSource
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.permissions import (
    get_or_404,
    select_ever_held_shifts,
    select_visible_clock_events,
    select_visible_shifts,
    select_visible_timesheet_entries,
)
from rosella.shifts.change_alerts import format_shift_times
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.queries import build_shift_detail
from rosella.shifts.transitions import ShiftEvent
from rosella.timesheets.clean_entries import recheck_worker_entries


class ClockMismatchError(RuleError):
    def __init__(self, event: ClockEvent, mismatch: ClockMismatch) -> None:
        super().__init__(
            f"kind={event.kind} at {event.effective_time.isoformat()} does not fit shiftId={event.shift_id}"
        )
        self.code = mismatch


def clock_in(event: ClockEvent, worker: User) -> None:
    db.session.add(
        TimesheetEntry(
            org_id=event.org_id,
            shift_id=event.shift_id,
            worker_id=worker.id,
            clocked_in_at=event.effective_time,
            clock_in_event=event,
        )
    )
    apply_changes([ShiftChange(event.shift, ShiftEvent.CLOCK_IN)], actor=worker, now=event.server_time)


def clock_out(event: ClockEvent, worker: User, entry: TimesheetEntry) -> None:
    entry.clocked_out_at = event.effective_time
    entry.clock_out_event = event
    entry.version += 1
    apply_changes([ShiftChange(event.shift, ShiftEvent.CLOCK_OUT)], actor=worker, now=event.server_time)


def request_review(event: ClockEvent, worker: User) -> None:
    body = f"{worker.name}’s clock-{event.kind} doesn’t fit the roster for {format_shift_times(event.shift)}."
    alert_coordinators(
        event.org_id, AlertKind.CLOCK_EVENT_REVIEW, event.shift_id, body, now=event.server_time
    )
    publish_change("timesheet", event.shift_id, org_id=event.org_id, worker_ids=[worker.id])


def record_clock_event(body: ClockEventRequest, *, worker: User, now: datetime) -> tuple[ClockEvent, bool]:
    """Return the stored event, and whether this request created it."""
    if db.session.get(ClockEvent, body.id):
        return get_or_404(select_visible_clock_events(worker), body.id), False

    if worker.is_coordinator and not db.session.scalar(
        select_ever_held_shifts(worker).filter_by(id=body.shift_id)
    ):
        raise ForbiddenError("a coordinator can only send events for a shift that they held as a worker")
    shift = get_or_404(select_ever_held_shifts(worker), body.shift_id)
    entry = db.session.scalar(
        select_visible_timesheet_entries(worker).filter_by(shift_id=shift.id, worker_id=worker.id)
    )
    event = ClockEvent(
        **body.model_dump(), org_id=worker.org_id, worker_id=worker.id, shift=shift, server_time=now
    )
    event.review_reason = find_mismatch(event, shift, entry)
    if event.review_reason and event.source == ClockSource.ONLINE:
        raise ClockMismatchError(event, event.review_reason)

    db.session.add(event)
    if event.needs_review:
        request_review(event, worker)
    elif entry is None:
        clock_in(event, worker)
    else:
        clock_out(event, worker, entry)
    recheck_worker_entries(worker.id, event.effective_time)
    return event, True


def build_clock_event_response(event: ClockEvent, *, worker: User) -> ClockEventResponse:
    shift = db.session.scalar(select_visible_shifts(worker).where(Shift.id == event.shift_id))
    summary = ClockEventSummary.model_validate(event)
    return ClockEventResponse(**dict(summary), shift=build_shift_detail(shift) if shift else None)
