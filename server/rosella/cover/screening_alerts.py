"""The periodic task's step for NDIS worker screenings that are about to expire."""

from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rosella.alerts.service import alert_coordinators, alert_users
from rosella.database import db
from rosella.local_time import format_date, get_day_start, get_local_date
from rosella.models.alert import AlertKind
from rosella.models.user import User

SCREENING_ALERT_LEADS = (timedelta(days=60), timedelta(days=14))
# An organisation's local date is at most one day ahead of the UTC date.
MAX_UTC_OFFSET = timedelta(days=1)


def is_alert_due(user: User, expiry_date: date, now: datetime) -> bool:
    """Return whether a lead time has passed since the last alert. Several yield one alert."""
    deadlines = [get_day_start(expiry_date - lead, user.organisation.zone) for lead in SCREENING_ALERT_LEADS]
    alerted_at = user.screening_alerted_at
    return any(deadline <= now and (alerted_at is None or alerted_at < deadline) for deadline in deadlines)


def alert_about_screening(user: User, expiry_date: date, now: datetime) -> None:
    user.screening_alerted_at = now
    verb = "expired" if expiry_date < get_local_date(now, user.organisation.zone) else "expires"
    text = f"NDIS worker screening {verb} on {format_date(expiry_date)} {expiry_date.year}."
    alert_coordinators(user.org_id, AlertKind.SCREENING_EXPIRING, user.id, f"{user.name}’s {text}", now=now)
    if not user.is_coordinator:
        alert_users([user.id], AlertKind.SCREENING_EXPIRING, user.id, f"Your {text}", now=now)


def alert_expiring_screenings(now: datetime) -> None:
    latest_expiry_date = now.date() + max(SCREENING_ALERT_LEADS) + MAX_UTC_OFFSET
    statement = (
        select(User)
        .where(User.active, User.screening_expiry_date <= latest_expiry_date)
        .options(joinedload(User.organisation))
    )
    for user in db.session.scalars(statement).all():
        expiry_date = user.screening_expiry_date
        if expiry_date and is_alert_due(user, expiry_date, now):
            alert_about_screening(user, expiry_date, now)
