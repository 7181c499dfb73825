"""Decides what a new note may refer to. A queued note can arrive after the roster has changed."""

from datetime import datetime, timedelta

from sqlalchemy import Select, exists, or_, select

from rosella.models.participant import Participant
from rosella.models.shift import FormerAssignment, Shift, ShiftStatus, build_overlap_condition
from rosella.models.user import User
from rosella.permissions import (
    PARTICIPANT_ACCESS_DAYS,
    select_ever_held_shifts,
    select_rostered_participant_ids,
)


def select_formerly_rostered_participant_ids(worker: User, instant: datetime) -> Select[str]:
    """Apply the 30-day rule to the roster as it stood at `instant`."""
    margin = timedelta(days=PARTICIPANT_ACCESS_DAYS)
    was_removed_later = exists().where(
        FormerAssignment.shift_id == Shift.id,
        FormerAssignment.worker_id == worker.id,
        FormerAssignment.removed_at > instant,
    )
    return select(Shift.participant_id).where(
        Shift.org_id == worker.org_id,
        build_overlap_condition(instant - margin, instant + margin),
        or_(Shift.worker_id == worker.id, was_removed_later),
        or_(Shift.status != ShiftStatus.CANCELLED, Shift.cancelled_at > instant, Shift.deleted_at > instant),
    )


def select_writable_participants(author: User, *, written_at: datetime, now: datetime) -> Select[Participant]:
    scope = select(Participant).where(Participant.org_id == author.org_id)
    if author.is_coordinator:
        return scope
    return scope.where(
        or_(
            Participant.id.in_(select_rostered_participant_ids(author, now)),
            Participant.id.in_(select_formerly_rostered_participant_ids(author, written_at)),
        )
    )


def select_linkable_shifts(author: User) -> Select[Shift]:
    """Include deleted shifts, and for a worker reassigned ones."""
    if author.is_coordinator:
        return select(Shift).where(Shift.org_id == author.org_id)
    return select_ever_held_shifts(author)
