"""The one write path of shifts: applies transitions with all of their effects."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, update

from rosella.audit import assign_values, record_audit_event
from rosella.database import db
from rosella.live_updates import publish_change
from rosella.models.cover import CoverOffer, OfferStatus
from rosella.models.shift import UNCOVERED_STATUSES, FormerAssignment
from rosella.models.user import User
from rosella.shifts.change_alerts import alert_about_changes
from rosella.shifts.changes import AppliedChange, ShiftChange
from rosella.shifts.transitions import ShiftEvent, get_next_status


def expire_offers(condition: ColumnElement[bool]) -> None:
    """Expire the pending offers that match `condition`."""
    statement = (
        update(CoverOffer)
        .where(CoverOffer.status == OfferStatus.PENDING, condition)
        .values(status=OfferStatus.EXPIRED)
        .returning(CoverOffer)
    )
    offers = db.session.scalars(statement).all()
    for org_id in {offer.org_id for offer in offers}:
        organisation_offers = [offer for offer in offers if offer.org_id == org_id]
        worker_ids = [offer.worker_id for offer in organisation_offers]
        publish_change("offer", organisation_offers[0].id, org_id=org_id, worker_ids=worker_ids)


def get_implied_values(event: ShiftEvent, now: datetime) -> dict[str, Any]:
    match event:
        case ShiftEvent.UNASSIGN | ShiftEvent.REPORT_UNAVAILABLE:
            return {"worker_id": None}
        case ShiftEvent.CANCEL:
            return {"cancelled_at": now}
        case ShiftEvent.DELETE:
            return {"deleted_at": now}
        case _:
            return {}


def write_change(change: ShiftChange, *, actor: User | None, now: datetime) -> AppliedChange:
    shift = change.shift
    applied = AppliedChange(shift, change.event, shift.status, shift.worker_id, shift.start, shift.end)
    status = get_next_status(shift.status, change.event)
    changes = assign_values(
        shift, {**change.values, **get_implied_values(change.event, now), "status": status}
    )
    shift.version += 1
    if changes.keys() & {"status", "worker_id", "start"}:
        shift.deadline_alerted_at = None
    if "worker_id" in changes:
        shift.assigned_at = now if shift.worker_id else None
        if applied.previous_worker_id:
            db.session.add(
                FormerAssignment(shift_id=shift.id, worker_id=applied.previous_worker_id, removed_at=now)
            )
    if change.event == ShiftEvent.REPORT_UNAVAILABLE or applied.is_cover_filled(actor):
        shift.is_individually_changed = True
    record_audit_event(shift, change.event, changes, actor=actor, now=now)
    return applied


def apply_changes(changes: Sequence[ShiftChange], *, actor: User | None, now: datetime) -> None:
    """Apply changes to shifts of one organisation. `actor` is None for the periodic task.

    The caller has checked eligibility. The query count does not depend on the number of shifts.
    """
    if not changes:
        return
    applied_changes = [write_change(change, actor=actor, now=now) for change in changes]
    withdrawn_shift_ids = [
        change.shift.id
        for change in applied_changes
        if change.previous_status in UNCOVERED_STATUSES
        and (change.has_new_times or change.shift.status not in UNCOVERED_STATUSES)
    ]
    if withdrawn_shift_ids:
        expire_offers(CoverOffer.shift_id.in_(withdrawn_shift_ids))
    alert_about_changes(applied_changes, actor=actor, now=now)

    first_shift = changes[0].shift
    worker_ids = {change.shift.worker_id for change in applied_changes}
    worker_ids |= {change.previous_worker_id for change in applied_changes}
    publish_change("shift", first_shift.id, org_id=first_shift.org_id, worker_ids=worker_ids)
