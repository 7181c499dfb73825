"""A coordinator's decisions on clock events that need review. The events themselves never change."""

from rosella.alerts.service import alert_users
from rosella.database import db
from rosella.errors import NotFoundError, RuleError
from rosella.models.alert import AlertKind
from rosella.models.clock_event import ClockEvent, ClockKind
from rosella.models.timesheet import ClockEventReview
from rosella.permissions import select_visible_clock_events
from rosella.shifts.change_alerts import format_shift_times
from rosella.timesheets.entry_audit import EntryAction
from rosella.timesheets.entry_times import MAX_EVENT_OFFSET, validate_times, write_times
from rosella.timesheets.row_edit import RowEdit
from rosella.timesheets.rows import IS_AWAITING_REVIEW
from rosella.timesheets.schemas import TimesheetDetail


class AlreadyReviewedError(RuleError):
    code = "already_reviewed"


class ClockInMissingError(RuleError):
    code = "clock_in_missing"


def record_reviews(edit: RowEdit, event_ids: list[str], *, accepted: bool) -> list[ClockEvent]:
    """Return the reviewed events, earliest first."""
    statement = (
        select_visible_clock_events(edit.actor)
        .filter_by(shift_id=edit.shift.id, worker_id=edit.worker.id)
        .where(ClockEvent.id.in_(event_ids))
    )
    events = db.session.scalars(statement).all()
    if missing_ids := set(event_ids) - {event.id for event in events}:
        raise NotFoundError(f"clockEventIds={sorted(missing_ids)} were not found for this shift and worker")
    if reviewed_event := db.session.scalar(statement.where(~IS_AWAITING_REVIEW)):
        raise AlreadyReviewedError(f"clock event id={reviewed_event.id} is not awaiting review")
    db.session.add_all(
        ClockEventReview(org_id=event.org_id, clock_event_id=event.id, accepted=accepted) for event in events
    )
    return sorted(events, key=lambda event: event.effective_time)


def build_entry_values(in_event: ClockEvent | None, out_event: ClockEvent | None) -> dict[str, object]:
    if in_event and out_event:
        # Neither time of an earlier correction remains.
        return {
            "clock_in_event": in_event,
            "clock_out_event": out_event,
            "corrected_at": None,
            "correction_reason": None,
        }
    return {"clock_in_event": in_event} if in_event else {"clock_out_event": out_event}


def accept_clock_events(edit: RowEdit, event_ids: list[str]) -> TimesheetDetail:
    """The earliest clock-in and the latest clock-out replace the entry's times of their kind."""
    events = record_reviews(edit, event_ids, accepted=True)
    in_event = next((event for event in events if event.kind == ClockKind.IN), None)
    out_event = next((event for event in reversed(events) if event.kind == ClockKind.OUT), None)
    stored_in, stored_out = (
        (edit.entry.clocked_in_at, edit.entry.clocked_out_at) if edit.entry else (None, None)
    )
    clock_in = in_event.effective_time if in_event else stored_in
    clock_out = out_event.effective_time if out_event else stored_out
    if clock_in is None:
        raise ClockInMissingError(f"neither clockEventIds={event_ids} nor the entry has a clock-in")
    validate_times(edit, clock_in, clock_out, max_offset=MAX_EVENT_OFFSET)

    write_times(
        edit, clock_in, clock_out, EntryAction.ACCEPT_CLOCK_EVENTS, **build_entry_values(in_event, out_event)
    )
    alert_body = f"Your clock time for {format_shift_times(edit.shift)} was accepted."
    alert_users([edit.worker.id], AlertKind.TIMESHEET_CORRECTED, edit.shift.id, alert_body, now=edit.now)
    return edit.load_detail()


def dismiss_clock_events(edit: RowEdit, event_ids: list[str], reason: str) -> TimesheetDetail:
    record_reviews(edit, event_ids, accepted=False)
    edit.record_action(EntryAction.DISMISS_CLOCK_EVENTS, {"reason": {"to": reason}})
    alert_body = f"Your clock time for {format_shift_times(edit.shift)} wasn’t accepted."
    alert_users([edit.worker.id], AlertKind.CORRECTION_DECLINED, edit.shift.id, alert_body, now=edit.now)
    return edit.load_detail()
