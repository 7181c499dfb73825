"""The periodic task's steps for shifts."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import joinedload

from rosella.alerts.service import alert_coordinators, alert_users
from rosella.cover.pending_offers import expire_offers
from rosella.database import db
from rosella.models.alert import AlertKind
from rosella.models.cover import CoverOffer
from rosella.models.shift import UNCOVERED_STATUSES, Shift, ShiftStatus
from rosella.models.user import User
from rosella.shifts.change_alerts import format_shift_times
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.transitions import ShiftEvent

LATE_CLOCK_IN_DELAY = timedelta(minutes=10)
OVERDUE_CLOCK_OUT_DELAY = timedelta(minutes=30)
UNCOVERED_ALERT_LEADS = (timedelta(hours=24), timedelta(hours=2), timedelta(0))


def load_shifts(*conditions: ColumnElement[bool]) -> Sequence[Shift]:
    statement = (
        select(Shift).where(*conditions).options(joinedload(Shift.organisation), joinedload(Shift.worker))
    )
    return db.session.scalars(statement.order_by(Shift.start)).all()


def alert_late_clock_ins(now: datetime) -> None:
    cutoff = now - LATE_CLOCK_IN_DELAY
    for shift in load_shifts(
        Shift.status == ShiftStatus.SCHEDULED,
        Shift.start <= cutoff,
        Shift.assigned_at <= cutoff,
        Shift.deadline_alerted_at.is_(None),
    ):
        shift.deadline_alerted_at = now
        worker = db.session.get_one(User, shift.worker_id)
        body = f"{worker.name} hasn’t clocked in for {format_shift_times(shift)}."
        alert_coordinators(shift.org_id, AlertKind.LATE_CLOCK_IN, shift.id, body, now=now, is_urgent=True)


def mark_missed_shifts(now: datetime) -> None:
    for shift in load_shifts(Shift.status == ShiftStatus.SCHEDULED, Shift.start < now, Shift.end <= now):
        apply_changes([ShiftChange(shift, ShiftEvent.MISS)], actor=None, now=now)


def alert_uncovered_shifts(now: datetime) -> None:
    """Alert for the latest lead time that has passed, and skip any earlier one."""
    for shift in load_shifts(
        Shift.status.in_(UNCOVERED_STATUSES),
        Shift.start <= now + max(UNCOVERED_ALERT_LEADS),
        or_(Shift.deadline_alerted_at.is_(None), Shift.deadline_alerted_at < Shift.start),
    ):
        deadline = max(shift.start - lead for lead in UNCOVERED_ALERT_LEADS if shift.start - lead <= now)
        if shift.deadline_alerted_at is None or shift.deadline_alerted_at < deadline:
            shift.deadline_alerted_at = now
            body = f"Nobody is rostered for {format_shift_times(shift)}."
            alert_coordinators(
                shift.org_id, AlertKind.SHIFT_UNCOVERED, shift.id, body, now=now, is_urgent=True
            )


def alert_overdue_clock_outs(now: datetime) -> None:
    for shift in load_shifts(
        Shift.status == ShiftStatus.IN_PROGRESS,
        Shift.end <= now - OVERDUE_CLOCK_OUT_DELAY,
        Shift.deadline_alerted_at.is_(None),
    ):
        shift.deadline_alerted_at = now
        worker = db.session.get_one(User, shift.worker_id)
        body = f"You haven’t clocked out of {format_shift_times(shift)}."
        alert_users([worker.id], AlertKind.CLOCK_OUT_OVERDUE, shift.id, body, now=now)


def expire_ended_offers(now: datetime) -> None:
    expire_offers(CoverOffer.end <= now)
