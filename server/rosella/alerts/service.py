"""The alert outbox and feed."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select, update

from rosella.alerts.schemas import AlertListResponse
from rosella.alerts.tasks import deliver_alerts
from rosella.alerts.titles import TITLE_BY_KIND
from rosella.database import db
from rosella.emails.service import queue_emails
from rosella.live_updates import list_coordinator_ids
from rosella.models.alert import Alert, AlertKind
from rosella.models.base import create_id
from rosella.models.user import User
from rosella.pagination import load_page
from rosella.permissions import select_visible_alerts
from rosella.task_queue import enqueue_after_commit, get_replay_cutoff

MAX_REPLAY_COUNT = 5000


def alert_users(
    user_ids: Sequence[str],
    kind: AlertKind,
    ref_id: str,
    body: str,
    *,
    now: datetime,
    is_urgent: bool = False,
) -> None:
    """Write one alert for each user in the open transaction. An urgent alert is also emailed.

    `body` reaches lock screens and inboxes, so it must hold no participant name, address, note or
    incident text.
    """
    if not user_ids:
        return
    title = TITLE_BY_KIND[kind]
    alerts = [
        Alert(
            id=create_id(), user_id=user_id, kind=kind, ref_id=ref_id, title=title, body=body, created_at=now
        )
        for user_id in user_ids
    ]
    db.session.add_all(alerts)
    enqueue_after_commit(deliver_alerts, [alert.id for alert in alerts])
    if is_urgent:
        recipients = list(db.session.scalars(select(User.email).where(User.id.in_(user_ids), User.active)))
        queue_emails(recipients, f"Rosella: {title}", f"{body}\n\nOpen Rosella for the details.\n", now=now)


def alert_coordinators(
    org_id: str, kind: AlertKind, ref_id: str, body: str, *, now: datetime, is_urgent: bool = False
) -> None:
    alert_users(list_coordinator_ids(org_id), kind, ref_id, body, now=now, is_urgent=is_urgent)


def replay_undelivered_alerts(now: datetime) -> None:
    statement = select(Alert.id).where(
        Alert.delivered_at.is_(None), Alert.created_at <= get_replay_cutoff(now)
    )
    if alert_ids := list(db.session.scalars(statement.limit(MAX_REPLAY_COUNT))):
        enqueue_after_commit(deliver_alerts, alert_ids)


def count_unread_alerts(user: User) -> int:
    statement = select_visible_alerts(user).with_only_columns(func.count()).where(~Alert.read)
    return db.session.execute(statement).scalar_one()


def list_alerts(cursor: str | None, *, user: User) -> AlertListResponse:
    page = load_page(select_visible_alerts(user), Alert.created_at, cursor)
    return AlertListResponse(
        items=page.items, next_cursor=page.next_cursor, unread_count=count_unread_alerts(user)
    )


def mark_alerts_read(alert_ids: list[str] | None, *, user: User) -> None:
    unread_ids = select_visible_alerts(user).with_only_columns(Alert.id).where(~Alert.read)
    if alert_ids is not None:
        unread_ids = unread_ids.where(Alert.id.in_(alert_ids))
    db.session.execute(update(Alert).where(Alert.id.in_(unread_ids)).values(read=True))
