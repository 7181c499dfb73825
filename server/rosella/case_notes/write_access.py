"""Decides what a new note or incident may refer to. It grants no read access.

An offline phone shows the roster as it last saw it, so a shift still counts here after it was
cancelled, deleted, reassigned or given another participant.
"""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, or_, select

from rosella.models.audit_event import AuditEvent
from rosella.models.participant import Participant
from rosella.models.shift import Shift, build_overlap_condition
from rosella.models.user import User
from rosella.permissions import (
    PARTICIPANT_ACCESS_DAYS,
    select_ever_held_shifts,
    select_rostered_participant_ids,
    select_visible_participants,
)


def select_linkable_shifts(author: User) -> Select[Shift]:
    shifts = select(Shift) if author.is_coordinator else select_ever_held_shifts(author)
    return shifts.where(Shift.org_id == author.org_id)


def match_shift_participants(shifts: Select[Shift]) -> ColumnElement[bool]:
    """Match the current and previous participants of `shifts`."""
    previous_ids = select(AuditEvent.changes["participantId", "from"].as_string()).where(
        AuditEvent.record_id.in_(shifts.with_only_columns(Shift.id))
    )
    current_ids = shifts.with_only_columns(Shift.participant_id)
    return or_(Participant.id.in_(current_ids), Participant.id.in_(previous_ids))


def select_writable_participants(
    author: User, *, written_at: datetime | None, now: datetime
) -> Select[Participant]:
    """`written_at` is None for a request that was not stored on a phone first."""
    if author.is_coordinator or written_at is None:
        return select_visible_participants(author, now)
    margin = timedelta(days=PARTICIPANT_ACCESS_DAYS)
    shifts = select_linkable_shifts(author).where(
        build_overlap_condition(written_at - margin, written_at + margin)
    )
    is_visible = Participant.id.in_(select_rostered_participant_ids(author, now))
    return select(Participant).where(or_(is_visible, match_shift_participants(shifts)))
