"""Tells open apps that a record changed. They refetch it over HTTP, where permissions apply."""

from collections.abc import Iterable
from typing import Literal

from flask import current_app
from sqlalchemy import bindparam, select

from rosella.database import db, run_after_commit
from rosella.models.user import Role, User

SOCKET_CHANNEL = "rosella-sockets"

ChangeType = Literal[
    "alert",
    "shift",
    "offer",
    "incident",
    "timesheet",
    "case_note",
    "user",
    "participant",
    "time_off",
    "organisation",
]

# Built once, because nearly every write runs it while holding the write lock.
COORDINATOR_IDS = select(User.id).where(
    User.org_id == bindparam("org_id"), User.role == Role.COORDINATOR, User.active
)


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def list_coordinator_ids(org_id: str) -> list[str]:
    return list(db.session.scalars(COORDINATOR_IDS, {"org_id": org_id}))


def is_socket_process_subscribed() -> bool:
    """Return whether an event can reach sockets. Redis drops a message that has no subscriber."""
    redis = current_app.extensions.get("redis")
    if redis is None:
        return True
    ((_channel, subscriber_count),) = redis.pubsub_numsub(SOCKET_CHANNEL)
    return bool(subscriber_count)


def emit_change(change_type: ChangeType, record_id: str, user_ids: Iterable[str]) -> None:
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty `to` as a broadcast to every socket.
    if rooms:
        current_app.extensions["socketio"].emit("change", {"type": change_type, "id": record_id}, to=rooms)


def publish_change(
    change_type: ChangeType, record_id: str, *, org_id: str, worker_ids: Iterable[str | None] = ()
) -> None:
    """After the commit, notify the organisation's coordinators and the given workers."""
    user_ids = {*list_coordinator_ids(org_id), *filter(None, worker_ids)}
    run_after_commit(lambda: emit_change(change_type, record_id, user_ids))
