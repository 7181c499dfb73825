"""Writes timesheet changes to the audit trail of their shift."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum, auto

from pydantic_core import to_jsonable_python
from sqlalchemy import insert

from rosella.audit import Changes
from rosella.database import db
from rosella.live_updates import publish_change
from rosella.models.audit_event import AuditEvent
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
    """Audit and publish `action` for each (shift id, worker id). The keys of `changes` are camelCase."""
    if not row_keys:
        return
    json_changes = to_jsonable_python(changes)
    audit_events = [
        {
            "org_id": actor.org_id,
            "actor_id": actor.id,
            "created_at": now,
            "record_type": Shift.__tablename__,
            "record_id": shift_id,
            "action": action,
            "changes": {"workerId": {"to": worker_id}, **json_changes},
        }
        for shift_id, worker_id in row_keys
    ]
    db.session.connection().execute(insert(AuditEvent), audit_events)
    shift_ids, worker_ids = zip(*row_keys, strict=True)
    publish_change("timesheet", shift_ids[0], org_id=actor.org_id, worker_ids=worker_ids)
