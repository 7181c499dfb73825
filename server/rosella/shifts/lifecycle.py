"""Applies every change of a shift's status, worker or times, with all of its effects."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from rosella.audit import assign_values, record_audit_event
from rosella.cover.pending_offers import expire_offers, recheck_offers
from rosella.database import db
from rosella.live_updates import publish_change
from rosella.models.cover import CoverOffer
from rosella.models.shift import FormerAssignment
from rosella.models.user import User
from rosella.shifts.change_alerts import alert_about_changes
from rosella.shifts.changes import AppliedChange, ShiftChange
from rosella.shifts.transitions import ShiftEvent, get_next_status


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
    record_audit_event(shift, change.event, changes, actor=actor, now=now)
    return applied


def collect_worker_ids(changes: list[AppliedChange]) -> set[str]:
    """Return the workers who hold the shifts, or held them before the changes."""
    return {
        worker_id
        for change in changes
        for worker_id in (change.shift.worker_id, change.previous_worker_id)
        if worker_id
    }


def update_offers(changes: list[AppliedChange], now: datetime) -> None:
    if shift_ids := [change.shift.id for change in changes if change.closes_offers]:
        expire_offers(CoverOffer.shift_id.in_(shift_ids))
    if worker_ids := collect_worker_ids([change for change in changes if change.affects_conflicts]):
        recheck_offers(worker_ids, now)


def apply_changes(changes: Sequence[ShiftChange], *, actor: User | None, now: datetime) -> None:
    """Apply changes to shifts of one organisation. `actor` is None for the periodic task.

    The caller has checked eligibility. The query count does not depend on the number of shifts.
    """
    if not changes:
        return
    applied_changes = [write_change(change, actor=actor, now=now) for change in changes]
    alert_about_changes(applied_changes, actor=actor, now=now)
    update_offers(applied_changes, now)
    first_shift = changes[0].shift
    publish_change(
        "shift", first_shift.id, org_id=first_shift.org_id, worker_ids=collect_worker_ids(applied_changes)
    )
