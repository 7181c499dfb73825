"""Writes the append-only audit trail."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from rosella.database import db, insert_rows
from rosella.models.audit_event import AuditEvent
from rosella.models.base import OrganisationRecord
from rosella.models.user import User

# Maps an attribute name to {"from": previous value, "to": new value}.
Changes = dict[str, dict[str, Any]]


def assign_values(record: object, values: Mapping[str, Any]) -> Changes:
    """Set the attributes in `values` on `record`, and return those that changed."""
    changes: Changes = {}
    for name, value in values.items():
        previous_value = getattr(record, name)
        if value != previous_value:
            changes[name] = {"from": previous_value, "to": value}
            setattr(record, name, value)
    return changes


@cache
def get_json_name(attribute_name: str) -> str:
    return to_camel(attribute_name)


def serialise_changes(changes: Changes) -> dict[str, Any]:
    return {get_json_name(name): to_jsonable_python(change) for name, change in changes.items()}


def record_audit_event(
    record: OrganisationRecord, action: str, changes: Changes, *, actor: User | None, now: datetime
) -> None:
    """`actor` is None for the periodic task. The keys of `changes` are stored in camelCase."""
    db.session.add(
        AuditEvent(
            org_id=record.org_id,
            actor_id=actor.id if actor else None,
            created_at=now,
            record_type=record.__tablename__,
            record_id=record.id,
            action=action,
            changes=serialise_changes(changes),
        )
    )


def record_audit_events(
    model: type[OrganisationRecord],
    action: str,
    record_changes: Sequence[tuple[str, Changes]],
    *,
    actor: User,
    now: datetime,
) -> None:
    """Insert an event for each (record id, changes) without ORM objects, which shortens the write lock."""
    shared_values = {
        "org_id": actor.org_id,
        "actor_id": actor.id,
        "created_at": now,
        "record_type": model.__tablename__,
        "action": action,
    }
    rows = [
        shared_values | {"record_id": record_id, "changes": serialise_changes(changes)}
        for record_id, changes in record_changes
    ]
    insert_rows(AuditEvent, rows)
