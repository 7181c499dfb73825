from datetime import timedelta

from sqlalchemy import update

from dev.seed.provider import DemoProvider
from rosella.alerts.service import alert_users
from rosella.database import db
from rosella.models.alert import Alert
from rosella.models.shift import ShiftStatus
from rosella.shifts.change_alerts import ASSIGNED, format_shift_times

ASSIGNMENT_AGES = (timedelta(hours=18, minutes=25), timedelta(hours=22, minutes=10), timedelta(hours=46))
MAX_UNREAD_AGE = timedelta(hours=12)


def seed_alerts(provider: DemoProvider) -> None:
    """Give each worker's feed some history, and mark the older alerts of every feature as read."""
    for worker_name, worker in provider.workers.items():
        latest_shifts = reversed(provider.list_shifts(worker_name, ShiftStatus.SCHEDULED))
        for shift, age in zip(latest_shifts, ASSIGNMENT_AGES, strict=False):
            body = ASSIGNED.body.format(shifts=format_shift_times(shift))
            alert_users([worker.id], ASSIGNED.kind, shift.id, body, now=provider.now - age)

    user_ids = [user.id for user in (provider.coordinator, *provider.workers.values())]
    db.session.execute(
        update(Alert)
        .where(Alert.user_id.in_(user_ids), Alert.created_at < provider.now - MAX_UNREAD_AGE)
        .values(read=True)
    )
