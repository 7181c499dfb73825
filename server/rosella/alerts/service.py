"""The alert outbox and feed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select, update

from rosella.alerts.schemas import AlertListResponse
from rosella.alerts.tasks import deliver_alerts
from rosella.alerts.titles import TITLE_BY_KIND
from rosella.database import db, insert_rows
from rosella.emails.service import NewEmail, queue_emails
from rosella.live_updates import list_coordinator_ids
from rosella.models.alert import Alert, AlertKind
from rosella.models.base import create_id
from rosella.models.user import User
from rosella.pagination import load_page
from rosella.permissions import select_visible_alerts
from rosella.task_queue import enqueue_after_commit, get_replay_cutoff

MAX_REPLAY_COUNT = 5000


@dataclass(frozen=True)
class NewAlert:
    user_id: str
    kind: AlertKind
    ref_id: str
    # It reaches lock screens and inboxes, so it holds no participant name, address, note or incident text.
    body: str
    # An urgent alert is also emailed.
    is_urgent: bool


def queue_alert_emails(alerts: list[NewAlert], now: datetime) -> None:
    statement = select(User.id, User.email).where(
        User.id.in_([alert.user_id for alert in alerts]), User.active
    )
    email_by_user_id = {row.id: row.email for row in db.session.execute(statement)}
    emails = [
        NewEmail(
            email_by_user_id[alert.user_id],
            f"Rosella: {TITLE_BY_KIND[alert.kind]}",
            f"{alert.body}\n\nOpen Rosella for the details.\n",
        )
        for alert in alerts
        if alert.user_id in email_by_user_id
    ]
    queue_emails(emails, now=now)


def write_alerts(alerts: list[NewAlert], *, now: datetime) -> None:
    """Add the alerts to the open transaction, and deliver them after its commit."""
    if not alerts:
        return
    alert_ids = [create_id() for _alert in alerts]
    rows = [
        {
            "id": alert_id,
            "user_id": alert.user_id,
            "kind": alert.kind,
            "ref_id": alert.ref_id,
            "title": TITLE_BY_KIND[alert.kind],
            "body": alert.body,
            "created_at": now,
        }
        for alert_id, alert in zip(alert_ids, alerts, strict=True)
    ]
    insert_rows(Alert, rows)
    enqueue_after_commit(deliver_alerts, alert_ids)
    if urgent_alerts := [alert for alert in alerts if alert.is_urgent]:
        queue_alert_emails(urgent_alerts, now)


def alert_users(
    user_ids: Sequence[str],
    kind: AlertKind,
    ref_id: str,
    body: str,
    *,
    now: datetime,
    is_urgent: bool = False,
) -> None:
    write_alerts([NewAlert(user_id, kind, ref_id, body, is_urgent) for user_id in user_ids], now=now)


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
