from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import joinedload

from rosella.alerts.service import alert_coordinators, alert_users
from rosella.audit import assign_values, record_audit_event
from rosella.cover.pending_offers import withdraw_worker_offers
from rosella.cover.unavailability import release_shifts
from rosella.database import db
from rosella.errors import InvalidInputError
from rosella.live_updates import publish_change
from rosella.local_time import format_date, get_local_date, get_range_bounds
from rosella.models.alert import AlertKind
from rosella.models.cover import CoverOffer, TimeOff, UnavailabilityReason
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import Role, User
from rosella.permissions import (
    get_or_404,
    select_visible_shifts,
    select_visible_time_off,
    select_visible_users,
)
from rosella.time_off.schemas import (
    CreatedTimeOffResponse,
    CreateTimeOffRequest,
    TimeOffRange,
    TimeOffResponse,
)


def get_worker(worker_id: str | None, user: User) -> User:
    if user.is_coordinator and worker_id is None:
        raise InvalidInputError({"workerId": "workerId is required when the caller is a coordinator"})
    return get_or_404(select_visible_users(user).where(User.role == Role.WORKER), worker_id or user.id)


def validate_range_not_past(dates: TimeOffRange, user: User, now: datetime) -> None:
    today = get_local_date(now, user.organisation.zone)
    if dates.to_date < today:
        raise InvalidInputError({"to": f"to={dates.to_date} is before today={today}"})


def list_time_off(worker_id: str | None, *, user: User, now: datetime) -> Sequence[TimeOff]:
    """Return current and future time off, soonest first."""
    today = get_local_date(now, user.organisation.zone)
    statement = select_visible_time_off(user).where(TimeOff.to_date >= today)
    if worker_id:
        statement = statement.where(TimeOff.worker_id == get_worker(worker_id, user).id)
    return db.session.scalars(
        statement.options(joinedload(TimeOff.worker)).order_by(TimeOff.from_date, TimeOff.id)
    ).all()


def list_affected_shifts(worker: User, dates: TimeOffRange, now: datetime) -> Sequence[Shift]:
    """Return the worker's shifts that start on `dates` and have neither a clock-in nor ended."""
    range_start, range_end = get_range_bounds(dates.from_date, dates.to_date, worker.organisation.zone)
    statement = select_visible_shifts(worker).where(
        Shift.status == ShiftStatus.SCHEDULED,
        Shift.start >= range_start,
        Shift.start < range_end,
        Shift.end > now,
    )
    return db.session.scalars(statement).all()


def count_affected_shifts(dates: TimeOffRange, *, user: User, now: datetime) -> int:
    validate_range_not_past(dates, user, now)
    return len(list_affected_shifts(get_worker(dates.worker_id, user), dates, now))


def find_identical_time_off(worker: User, body: CreateTimeOffRequest) -> TimeOff | None:
    return db.session.scalar(
        select_visible_time_off(worker).filter_by(**body.model_dump(exclude={"worker_id"}))
    )


def insert_time_off(worker: User, body: CreateTimeOffRequest, *, actor: User, now: datetime) -> TimeOff:
    time_off = TimeOff(org_id=worker.org_id, note=body.note, created_at=now)
    changes = assign_values(
        time_off, {"worker_id": worker.id, "from_date": body.from_date, "to_date": body.to_date}
    )
    db.session.add(time_off)
    db.session.flush()
    record_audit_event(time_off, "create", changes, actor=actor, now=now)
    publish_change("time_off", time_off.id, org_id=worker.org_id, worker_ids=[worker.id])
    return time_off


def withdraw_offers_during(time_off: TimeOff, now: datetime) -> None:
    zone = time_off.worker.organisation.zone
    range_start, range_end = get_range_bounds(time_off.from_date, time_off.to_date, zone)
    withdraw_worker_offers(
        time_off.worker_id, CoverOffer.start >= range_start, CoverOffer.start < range_end, now=now
    )


def alert_about_time_off(time_off: TimeOff, *, actor: User, now: datetime) -> None:
    worker = time_off.worker
    if time_off.from_date == time_off.to_date:
        dates = f"on {format_date(time_off.from_date)}"
    else:
        dates = f"from {format_date(time_off.from_date)} to {format_date(time_off.to_date)}"
    if actor.is_coordinator:
        body = f"{actor.name} recorded time off for you {dates}."
        alert_users([worker.id], AlertKind.TIME_OFF_RECORDED, worker.id, body, now=now)
    else:
        body = f"{worker.name} has time off {dates}. No shifts are affected."
        alert_coordinators(worker.org_id, AlertKind.TIME_OFF_RECORDED, worker.id, body, now=now)


def build_created_response(time_off: TimeOff, shift_count: int) -> CreatedTimeOffResponse:
    return CreatedTimeOffResponse(**dict(TimeOffResponse.model_validate(time_off)), shift_count=shift_count)


def create_time_off(body: CreateTimeOffRequest, *, user: User, now: datetime) -> CreatedTimeOffResponse:
    """A repeated request returns the stored record and changes nothing."""
    validate_range_not_past(body, user, now)
    worker = get_worker(body.worker_id, user)
    if identical_time_off := find_identical_time_off(worker, body):
        return build_created_response(identical_time_off, shift_count=0)

    time_off = insert_time_off(worker, body, actor=user, now=now)
    withdraw_offers_during(time_off, now)
    shifts = list_affected_shifts(worker, body, now)
    # Each person gets one alert, and releasing shifts writes its own.
    if shifts:
        release_shifts(shifts, UnavailabilityReason.OTHER, body.note, is_time_off=True, actor=user, now=now)
    else:
        alert_about_time_off(time_off, actor=user, now=now)
    return build_created_response(time_off, shift_count=len(shifts))


def delete_time_off(time_off_id: str, *, user: User, now: datetime) -> None:
    """Released shifts stay as they are, because another worker may already cover them."""
    time_off = get_or_404(select_visible_time_off(user), time_off_id)
    record_audit_event(time_off, "delete", {}, actor=user, now=now)
    publish_change("time_off", time_off.id, org_id=time_off.org_id, worker_ids=[time_off.worker_id])
    db.session.delete(time_off)
