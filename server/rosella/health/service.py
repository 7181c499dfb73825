"""Detects a stopped periodic task and a stuck outbox."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select

from rosella.database import db
from rosella.errors import ServiceUnavailableError
from rosella.models.alert import Alert
from rosella.models.heartbeat import Heartbeat
from rosella.models.outbound_email import OutboundEmail

PERIODIC_HEARTBEAT_ID = "periodic"
MAX_DELAY_MINUTES = 3


class BackgroundUnhealthyError(ServiceUnavailableError):
    code = "background_unhealthy"


def record_periodic_run(now: datetime) -> None:
    db.session.merge(Heartbeat(id=PERIODIC_HEARTBEAT_ID, finished_at=now))


def validate_background_health(now: datetime) -> None:
    cutoff = now - timedelta(minutes=MAX_DELAY_MINUTES)
    condition_by_problem = {
        "periodic_task_stopped": ~exists().where(
            Heartbeat.id == PERIODIC_HEARTBEAT_ID, Heartbeat.finished_at >= cutoff
        ),
        "alert_outbox_stuck": exists().where(Alert.delivered_at.is_(None), Alert.created_at < cutoff),
        "email_outbox_stuck": exists().where(OutboundEmail.created_at < cutoff),
    }
    problems = [
        problem for problem, condition in condition_by_problem.items() if db.session.scalar(select(condition))
    ]
    if problems:
        raise BackgroundUnhealthyError(f"problems={','.join(problems)}", problems=problems)
