"""Can't attend: takes a worker off shifts, which then need cover."""

from collections.abc import Sequence
from datetime import datetime

from rosella.cover.errors import ShiftEndedError, WorkerChangedError
from rosella.cover.schemas import UnavailabilityRequest
from rosella.database import db
from rosella.models.cover import Unavailability, UnavailabilityReason
from rosella.models.shift import Shift
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_shifts, select_visible_unavailabilities
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.transitions import ShiftEvent


def validate_shift_not_ended(shift: Shift, now: datetime) -> None:
    if shift.end <= now:
        raise ShiftEndedError(f"shift id={shift.id} ended at {shift.end.isoformat()}")


def release_shifts(
    shifts: Sequence[Shift],
    reason: UnavailabilityReason,
    note: str,
    *,
    is_time_off: bool,
    actor: User,
    now: datetime,
) -> list[Unavailability]:
    """Move `shifts` to `needs_cover`, with one alert for each person concerned."""
    unavailabilities = [
        Unavailability(
            org_id=shift.org_id,
            shift_id=shift.id,
            worker_id=shift.worker_id,
            reason=reason,
            note=note,
            is_time_off=is_time_off,
            created_at=now,
        )
        for shift in shifts
    ]
    for shift in shifts:
        shift.is_individually_changed = True
    apply_changes(
        [ShiftChange(shift, ShiftEvent.REPORT_UNAVAILABLE) for shift in shifts], actor=actor, now=now
    )
    db.session.add_all(unavailabilities)
    db.session.flush()
    return unavailabilities


def find_repeated_report(shift_id: str, body: UnavailabilityRequest, user: User) -> Unavailability | None:
    """Return the identical report that already took the worker off the shift, for a retried request."""
    statement = select_visible_unavailabilities(user).where(
        Unavailability.shift_id == shift_id,
        Unavailability.worker_id == (body.worker_id or user.id),
        Unavailability.reason == body.reason,
        Unavailability.note == body.note,
        Unavailability.shift.has(Shift.worker_id.is_distinct_from(Unavailability.worker_id)),
    )
    return db.session.scalar(statement)


def report_unavailability(
    shift_id: str, body: UnavailabilityRequest, *, user: User, now: datetime
) -> Unavailability:
    if repeated_report := find_repeated_report(shift_id, body, user):
        return repeated_report
    shift = get_or_404(select_visible_shifts(user), shift_id)
    if body.worker_id and body.worker_id != shift.worker_id:
        raise WorkerChangedError(f"workerId={body.worker_id} does not hold shift id={shift.id}")
    validate_shift_not_ended(shift, now)
    (unavailability,) = release_shifts(
        [shift], body.reason, body.note, is_time_off=False, actor=user, now=now
    )
    return unavailability
