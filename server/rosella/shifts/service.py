"""A coordinator's changes to single shifts."""

from datetime import datetime
from typing import Any

from rosella.cover.eligibility import Assignment, validate_eligibility
from rosella.database import db
from rosella.errors import AlreadyCreatedError, RuleError, validate_version
from rosella.models.base import create_id
from rosella.models.shift import CancellationRequester, Shift, ShiftStatus
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User
from rosella.permissions import (
    get_or_404,
    select_visible_participants,
    select_visible_shifts,
    select_visible_users,
)
from rosella.retries import find_retried_record
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.schemas import CreateShiftRequest, UpdateShiftRequest
from rosella.shifts.times import validate_shift_times
from rosella.shifts.transitions import ShiftEvent

EDITABLE_FIELDS = set(UpdateShiftRequest.model_fields) - {"version"}


class ParticipantInactiveError(RuleError):
    code = "participant_inactive"


def get_shift(shift_id: str, *, user: User) -> Shift:
    return get_or_404(select_visible_shifts(user), shift_id)


def validate_participant(participant_id: str, *, coordinator: User, now: datetime) -> None:
    if not get_or_404(select_visible_participants(coordinator, now), participant_id).active:
        raise ParticipantInactiveError(f"participant id={participant_id} is deactivated")


def find_worker(worker_id: str | None, *, coordinator: User) -> User | None:
    return get_or_404(select_visible_users(coordinator), worker_id) if worker_id else None


def build_creation_changes(
    values: dict[str, Any], worker_id: str | None, *, coordinator: User
) -> list[ShiftChange]:
    """Add an unfilled shift to the session, and return the changes that record and assign it."""
    shift = Shift(
        org_id=coordinator.org_id, created_by=coordinator.id, status=ShiftStatus.UNFILLED, version=0, **values
    )
    db.session.add(shift)
    changes = [ShiftChange(shift, ShiftEvent.CREATE)]
    if worker_id:
        changes.append(ShiftChange(shift, ShiftEvent.ASSIGN, {"worker_id": worker_id}))
    return changes


def create_shift(body: CreateShiftRequest, *, coordinator: User, now: datetime) -> Shift:
    if shift := find_retried_record(select_visible_shifts(coordinator), body.id, body.model_dump()):
        return shift
    # One form creates a shift or a series, under one id.
    if body.id and db.session.get(ShiftSeries, body.id):
        raise AlreadyCreatedError(body.id)
    validate_shift_times(body.start, body.end)
    validate_participant(body.participant_id, coordinator=coordinator, now=now)
    if worker := find_worker(body.worker_id, coordinator=coordinator):
        validate_eligibility(Assignment(worker, body.start, body.end))
    values = {**body.model_dump(exclude={"worker_id"}), "id": body.id or create_id()}
    changes = build_creation_changes(values, body.worker_id, coordinator=coordinator)
    apply_changes(changes, actor=coordinator, now=now)
    return changes[0].shift


def read_changed_values(
    shift: Shift, body: UpdateShiftRequest, *, coordinator: User, now: datetime
) -> dict[str, Any]:
    """Validate `body` against `shift`, except for eligibility, and return the values that differ."""
    validate_version(sent_version=body.version, stored_version=shift.version)
    sent_values = body.model_dump(include=EDITABLE_FIELDS, exclude_unset=True)
    values = {name: value for name, value in sent_values.items() if value != getattr(shift, name)}
    if "address" in values:
        values |= {"lat": body.lat, "lng": body.lng}
    validate_shift_times(values.get("start", shift.start), values.get("end", shift.end))
    if "participant_id" in values:
        validate_participant(body.participant_id, coordinator=coordinator, now=now)
    return values


def build_update_change(shift: Shift, values: dict[str, Any]) -> ShiftChange:
    worker_id = values.get("worker_id", shift.worker_id)
    if worker_id == shift.worker_id:
        return ShiftChange(shift, ShiftEvent.EDIT, values)
    return ShiftChange(shift, ShiftEvent.ASSIGN if worker_id else ShiftEvent.UNASSIGN, values)


def update_shift(shift_id: str, body: UpdateShiftRequest, *, coordinator: User, now: datetime) -> Shift:
    shift = get_shift(shift_id, user=coordinator)
    values = read_changed_values(shift, body, coordinator=coordinator, now=now)
    if not values:
        return shift
    worker = find_worker(values.get("worker_id", shift.worker_id), coordinator=coordinator)
    if worker and values.keys() & {"worker_id", "start", "end"}:
        assignment = Assignment(worker, values.get("start", shift.start), values.get("end", shift.end))
        validate_eligibility(assignment, ignored_shift_ids=[shift.id])
    shift.is_individually_changed = True
    apply_changes([build_update_change(shift, values)], actor=coordinator, now=now)
    return shift


def build_cancellation(shift: Shift, requested_by: CancellationRequester) -> ShiftChange:
    return ShiftChange(shift, ShiftEvent.CANCEL, {"cancellation_requested_by": requested_by})


def cancel_shift(
    shift_id: str, requested_by: CancellationRequester, *, coordinator: User, now: datetime
) -> Shift:
    shift = get_shift(shift_id, user=coordinator)
    apply_changes([build_cancellation(shift, requested_by)], actor=coordinator, now=now)
    return shift


def delete_shift(shift_id: str, *, coordinator: User, now: datetime) -> None:
    apply_changes(
        [ShiftChange(get_shift(shift_id, user=coordinator), ShiftEvent.DELETE)], actor=coordinator, now=now
    )
