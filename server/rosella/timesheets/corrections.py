"""A coordinator's corrections, and a worker's requests for one."""

from datetime import datetime

from sqlalchemy import select

from rosella.alerts.service import alert_coordinators, alert_users
from rosella.database import db
from rosella.errors import RuleError
from rosella.local_time import format_interval
from rosella.models.alert import AlertKind
from rosella.models.timesheet import CorrectionRequest, CorrectionRequestStatus
from rosella.models.user import User
from rosella.permissions import get_or_404
from rosella.shifts.change_alerts import format_shift_times
from rosella.timesheets.entry_audit import EntryAction
from rosella.timesheets.entry_times import MAX_TYPED_OFFSET, truncate_times, validate_times, write_times
from rosella.timesheets.row_edit import RowEdit, start_edit
from rosella.timesheets.schemas import CorrectTimesRequest, EntryRequest, TimesheetDetail


class RequestAnsweredError(RuleError):
    code = "correction_request_answered"


def find_pending_request(edit: RowEdit) -> CorrectionRequest | None:
    statement = select(CorrectionRequest).filter_by(
        shift_id=edit.shift.id, worker_id=edit.worker.id, status=CorrectionRequestStatus.PENDING
    )
    return db.session.scalar(statement)


def has_requested_times(request: CorrectionRequest, body: CorrectTimesRequest) -> bool:
    return truncate_times(request.clock_in, request.clock_out) == truncate_times(
        body.clock_in, body.clock_out
    )


def correct_times(edit: RowEdit, body: CorrectTimesRequest) -> TimesheetDetail:
    """A correction also answers the worker's pending request."""
    validate_times(edit, body.clock_in, body.clock_out, max_offset=MAX_TYPED_OFFSET)
    write_times(
        edit,
        body.clock_in,
        body.clock_out,
        EntryAction.CORRECT_TIMES,
        corrected_at=edit.now,
        correction_reason=body.reason,
    )
    if request := find_pending_request(edit):
        is_accepted = has_requested_times(request, body)
        request.status = (
            CorrectionRequestStatus.ACCEPTED if is_accepted else CorrectionRequestStatus.SUPERSEDED
        )
    times = format_interval(body.clock_in, body.clock_out, edit.actor.organisation.zone)
    alert_body = f"Your hours are now {times}."
    alert_users([edit.worker.id], AlertKind.TIMESHEET_CORRECTED, edit.shift.id, alert_body, now=edit.now)
    return edit.load_detail()


def request_correction(edit: RowEdit, body: CorrectTimesRequest) -> TimesheetDetail:
    """A request replaces the pending one. An identical request is a retry, and changes nothing."""
    validate_times(edit, body.clock_in, body.clock_out, max_offset=MAX_TYPED_OFFSET)
    if pending_request := find_pending_request(edit):
        if has_requested_times(pending_request, body) and pending_request.reason == body.reason:
            return edit.load_detail()
        pending_request.status = CorrectionRequestStatus.SUPERSEDED
    shift = edit.shift
    db.session.add(
        CorrectionRequest(
            **body.model_dump(include={"clock_in", "clock_out", "reason"}),
            org_id=shift.org_id,
            shift_id=shift.id,
            worker_id=edit.worker.id,
            created_at=edit.now,
        )
    )
    if edit.entry:
        edit.entry.version += 1
    edit.record_action(
        EntryAction.REQUEST_CORRECTION,
        {"start": {"to": body.clock_in}, "end": {"to": body.clock_out}, "reason": {"to": body.reason}},
    )
    alert_body = f"{edit.worker.name} asked for a correction to {format_shift_times(shift)}."
    alert_coordinators(shift.org_id, AlertKind.CORRECTION_REQUESTED, shift.id, alert_body, now=edit.now)
    return edit.load_detail()


def start_answer(request_id: str, *, coordinator: User, now: datetime) -> tuple[CorrectionRequest, RowEdit]:
    request = get_or_404(select(CorrectionRequest).filter_by(org_id=coordinator.org_id), request_id)
    if request.status != CorrectionRequestStatus.PENDING:
        raise RequestAnsweredError(f"correction request id={request_id} has status={request.status}")
    row_request = EntryRequest(worker_id=request.worker_id)
    return request, start_edit(request.shift_id, row_request, user=coordinator, now=now)


def accept_request(request_id: str, *, coordinator: User, now: datetime) -> TimesheetDetail:
    request, edit = start_answer(request_id, coordinator=coordinator, now=now)
    return correct_times(edit, CorrectTimesRequest.model_validate(request))


def decline_request(request_id: str, reason: str, *, coordinator: User, now: datetime) -> TimesheetDetail:
    request, edit = start_answer(request_id, coordinator=coordinator, now=now)
    request.status = CorrectionRequestStatus.DECLINED
    request.decline_reason = reason
    edit.record_action(EntryAction.DECLINE_CORRECTION, {"reason": {"to": reason}})
    alert_body = f"Your hours for {format_shift_times(edit.shift)} stay as they were."
    alert_users([edit.worker.id], AlertKind.CORRECTION_DECLINED, edit.shift.id, alert_body, now=now)
    return edit.load_detail()
