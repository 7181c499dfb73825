"""Writes timesheet changes to the audit trail of their shift."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum, auto

from rosella.audit import Changes, record_audit_events
from rosella.live_updates import publish_change
from rosella.models.shift import Shift
from rosella.models.user import User


class EntryAction(StrEnum):
    APPROVE = auto()
    WITHDRAW_APPROVAL = auto()
    CORRECT_TIMES = auto()
    REQUEST_CORRECTION = auto()
    DECLINE_CORRECTION = auto()
    ACCEPT_CLOCK_EVENTS = auto()
    DISMISS_CLOCK_EVENTS = auto()
    SET_KILOMETRES = auto()
    ADOPT_LOCATION = auto()


def record_entry_action(
    row_keys: Sequence[tuple[str, str]],
    action: EntryAction,
    changes: Changes,
    *,
    actor: User,
    now: datetime,
) -> None:
    """Audit and publish `action` for each (shift id, worker id)."""
    if not row_keys:
        return
    shift_changes = [
        (shift_id, {"worker_id": {"to": worker_id}, **changes}) for shift_id, worker_id in row_keys
    ]
    record_audit_events(Shift, action, shift_changes, actor=actor, now=now)
    shift_ids, worker_ids = zip(*row_keys, strict=True)
    publish_change("timesheet", shift_ids[0], org_id=actor.org_id, worker_ids=worker_ids)
