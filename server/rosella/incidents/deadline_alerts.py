"""The periodic task's step for the NDIS Commission's deadlines. It ignores the incident's status."""

from datetime import datetime
from functools import cache

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rosella.alerts.service import alert_coordinators
from rosella.database import db
from rosella.incidents.deadlines import Deadlines, compute_deadlines, find_latest_reminder_time
from rosella.incidents.queries import build_unmet_deadline_condition
from rosella.local_time import format_date
from rosella.models.alert import AlertKind
from rosella.models.incident import Incident
from rosella.public_holidays.service import load_holiday_calendar


def send_reminder(incident: Incident, text: str, now: datetime) -> None:
    body = f"{text} Send it through the Commission’s portal, then record it in Rosella."
    alert_coordinators(
        incident.org_id, AlertKind.INCIDENT_DEADLINE, incident.id, body, now=now, is_urgent=True
    )


def describe_due_state(due_at: datetime, now: datetime) -> str:
    return "is due" if now < due_at else "is overdue. It was due"


def remind_about_notification(incident: Incident, deadlines: Deadlines, now: datetime) -> None:
    due_at = deadlines.notification_due_at
    if due_at is None or incident.notified_at:
        return
    reminder_time = find_latest_reminder_time(due_at, now)
    if reminder_time and reminder_time != incident.notification_reminder_at:
        incident.notification_reminder_at = reminder_time
        local_due_at = due_at.astimezone(incident.organisation.zone)
        due_text = f"{describe_due_state(due_at, now)} by {local_due_at:%H:%M} on {format_date(local_due_at)}"
        send_reminder(incident, f"An incident’s 24-hour notification {due_text}.", now)


def remind_about_five_day_form(incident: Incident, deadlines: Deadlines, now: datetime) -> None:
    due_at, due_date = deadlines.five_day_form_due_at, deadlines.five_day_form_due_date
    if due_at is None or due_date is None or incident.five_day_form_submitted_at:
        return
    reminder_time = find_latest_reminder_time(due_at, now)
    if reminder_time and reminder_time != incident.five_day_form_reminder_at:
        incident.five_day_form_reminder_at = reminder_time
        due_text = f"{describe_due_state(due_at, now)} by the end of {format_date(due_date)}"
        send_reminder(incident, f"An incident’s 5-day form {due_text}.", now)


def alert_incident_deadlines(now: datetime) -> None:
    statement = (
        select(Incident).where(build_unmet_deadline_condition()).options(joinedload(Incident.organisation))
    )
    get_calendar = cache(load_holiday_calendar)
    for incident in db.session.scalars(statement).all():
        organisation = incident.organisation
        deadlines = compute_deadlines(incident, get_calendar(organisation), organisation.zone)
        remind_about_notification(incident, deadlines, now)
        remind_about_five_day_form(incident, deadlines, now)
