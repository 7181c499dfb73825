from celery import shared_task
from sqlalchemy import select, update

from rosella.clock import get_current_time
from rosella.database import db, open_transaction
from rosella.live_updates import emit_change, is_socket_process_subscribed
from rosella.models.alert import Alert


@shared_task
def deliver_alerts(alert_ids: list[str]) -> None:
    """Emit each undelivered alert to its recipient's sockets. Delivery is at least once."""
    if not is_socket_process_subscribed():
        # It can take a minute to subscribe again after an outage. The periodic task replays the alerts.
        return
    is_undelivered = Alert.id.in_(alert_ids) & Alert.delivered_at.is_(None)
    with open_transaction(is_write=False):
        rows = db.session.execute(select(Alert.id, Alert.user_id).where(is_undelivered)).all()
    for alert_id, user_id in rows:
        emit_change("alert", alert_id, [user_id])
    with open_transaction(is_write=True):
        db.session.execute(update(Alert).where(is_undelivered).values(delivered_at=get_current_time()))
