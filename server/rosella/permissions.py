"""Scoped selects. Every list, detail, count and export starts from one of these."""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from rosella.database import db
from rosella.errors import NotFoundError
from rosella.models.alert import Alert
from rosella.models.base import Record
from rosella.models.case_note import CaseNote
from rosella.models.clock_event import ClockEvent
from rosella.models.cover import CoverOffer, TimeOff, Unavailability
from rosella.models.incident import Incident
from rosella.models.participant import Participant
from rosella.models.shift import FormerAssignment, Shift, ShiftStatus, build_overlap_condition
from rosella.models.shift_series import ShiftSeries
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User

PARTICIPANT_ACCESS_DAYS = 30

RecordT = TypeVar("RecordT", bound=Record)


def get_or_404(scope: Select[RecordT], record_id: str) -> RecordT:
    """Return the record of `scope` with this id. A record outside the scope does not exist."""
    model = scope.column_descriptions[0]["entity"]
    record = db.session.scalar(scope.where(model.id == record_id))
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} was not found")
    return record


def select_visible_users(user: User) -> Select[User]:
    scope = select(User).where(User.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(User.id == user.id)


def select_visible_shifts(user: User) -> Select[Shift]:
    is_visible = Shift.org_id == user.org_id if user.is_coordinator else Shift.worker_id == user.id
    return select(Shift).where(is_visible, Shift.deleted_at.is_(None))


def select_ever_held_shifts(worker: User) -> Select[Shift]:
    """Include deleted and reassigned shifts, which a queued clock event or note may refer to."""
    was_assigned = exists().where(
        FormerAssignment.shift_id == Shift.id, FormerAssignment.worker_id == worker.id
    )
    return select(Shift).where(or_(Shift.worker_id == worker.id, was_assigned))


def select_visible_series(coordinator: User) -> Select[ShiftSeries]:
    return select(ShiftSeries).where(ShiftSeries.org_id == coordinator.org_id)


def build_participant_access_condition(now: datetime) -> ColumnElement[bool]:
    """Match the shifts that give their worker access to the participant's details and notes."""
    margin = timedelta(days=PARTICIPANT_ACCESS_DAYS)
    return and_(Shift.status != ShiftStatus.CANCELLED, build_overlap_condition(now - margin, now + margin))


def select_rostered_participant_ids(worker: User, now: datetime) -> Select[str]:
    return select(Shift.participant_id).where(
        Shift.worker_id == worker.id, build_participant_access_condition(now)
    )


def select_rostered_worker_ids(participant_ids: list[str], now: datetime) -> Select[str | None]:
    """Select the workers who may see any of these participants."""
    return (
        select(Shift.worker_id)
        .where(Shift.participant_id.in_(participant_ids), build_participant_access_condition(now))
        .distinct()
    )


def select_visible_participants(user: User, now: datetime) -> Select[Participant]:
    scope = select(Participant).where(Participant.org_id == user.org_id)
    if user.is_coordinator:
        return scope
    return scope.where(Participant.id.in_(select_rostered_participant_ids(user, now)))


def select_visible_case_notes(user: User, now: datetime) -> Select[CaseNote]:
    scope = select(CaseNote).where(CaseNote.org_id == user.org_id, CaseNote.deleted_at.is_(None))
    if user.is_coordinator:
        return scope
    return scope.where(CaseNote.participant_id.in_(select_rostered_participant_ids(user, now)))


def select_visible_incidents(user: User) -> Select[Incident]:
    scope = select(Incident).where(Incident.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(Incident.reporter_id == user.id)


def select_visible_offers(user: User) -> Select[CoverOffer]:
    scope = select(CoverOffer).where(CoverOffer.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(CoverOffer.worker_id == user.id)


def select_visible_unavailabilities(user: User) -> Select[Unavailability]:
    scope = select(Unavailability).where(Unavailability.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(Unavailability.worker_id == user.id)


def select_visible_time_off(user: User) -> Select[TimeOff]:
    scope = select(TimeOff).where(TimeOff.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(TimeOff.worker_id == user.id)


def select_visible_clock_events(user: User) -> Select[ClockEvent]:
    scope = select(ClockEvent).where(ClockEvent.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(ClockEvent.worker_id == user.id)


def select_visible_timesheet_entries(user: User) -> Select[TimesheetEntry]:
    scope = select(TimesheetEntry).where(TimesheetEntry.org_id == user.org_id)
    return scope if user.is_coordinator else scope.where(TimesheetEntry.worker_id == user.id)


def select_visible_alerts(user: User) -> Select[Alert]:
    return select(Alert).where(Alert.user_id == user.id)
