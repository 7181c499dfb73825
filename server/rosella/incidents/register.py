"""The incident register: one CSV row for each incident that occurred in a date range."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import selectinload

from rosella.database import db
from rosella.incidents.deadlines import Deadlines, compute_deadlines
from rosella.incidents.queries import select_incidents_with_people
from rosella.local_time import get_range_bounds
from rosella.models.incident import Incident, InformedParty
from rosella.models.user import User
from rosella.public_holidays.service import load_holiday_calendar
from rosella.schemas import DateRangeQuery

REGISTER_HEADER = (
    "Occurred at",
    "Participant",
    "Type",
    "Severity",
    "Status",
    "Location",
    "Description",
    "Immediate actions",
    "Emergency services called",
    "Witnesses",
    "Reported by",
    "Reported at",
    "People told",
    "Outcome",
    "Reportable category",
    "Harm caused",
    "Aware at",
    "Notification due",
    "Notified at",
    "5-day form due",
    "5-day form submitted at",
    "Commission reference",
    "Photos",
    "Incident id",
)
ANSWER_LABELS = {True: "Yes", False: "No", None: ""}
IRREGULAR_LABELS = {"abuse_neglect": "Abuse or neglect"}


def format_label(value: str) -> str:
    return IRREGULAR_LABELS.get(value, value.replace("_", " ").capitalize())


def format_instant(instant: datetime | None, zone: ZoneInfo) -> str:
    return f"{instant.astimezone(zone):%Y-%m-%d %H:%M}" if instant else ""


def format_informed_parties(incident: Incident) -> str:
    informed_parties = {party for update in incident.updates for party in update.informed_parties}
    return "; ".join(format_label(party) for party in InformedParty if party in informed_parties)


def build_register_row(incident: Incident, deadlines: Deadlines, zone: ZoneInfo) -> list[object]:
    return [
        format_instant(incident.occurred_at, zone),
        incident.participant.name,
        format_label(incident.type),
        format_label(incident.severity),
        format_label(incident.status),
        incident.location,
        incident.description,
        incident.actions_taken,
        ANSWER_LABELS[incident.emergency_services],
        incident.witnesses,
        incident.reporter.name,
        format_instant(incident.created_at, zone),
        format_informed_parties(incident),
        incident.outcome,
        format_label(incident.reportable_category or "not_assessed"),
        ANSWER_LABELS[incident.harm_caused],
        format_instant(incident.aware_at, zone),
        format_instant(deadlines.notification_due_at, zone),
        format_instant(incident.notified_at, zone),
        deadlines.five_day_form_due_date,
        format_instant(incident.five_day_form_submitted_at, zone),
        incident.commission_reference,
        len(incident.photos),
        incident.id,
    ]


def list_register_rows(query: DateRangeQuery, *, coordinator: User) -> list[list[object]]:
    zone = coordinator.organisation.zone
    calendar = load_holiday_calendar(coordinator.organisation)
    start, end = get_range_bounds(query.from_date, query.to_date, zone)
    statement = (
        select_incidents_with_people(coordinator)
        .options(selectinload(Incident.updates), selectinload(Incident.photos))
        .where(Incident.occurred_at >= start, Incident.occurred_at < end)
        .order_by(Incident.occurred_at, Incident.id)
    )
    return [
        build_register_row(incident, compute_deadlines(incident, calendar, zone), zone)
        for incident in db.session.scalars(statement)
    ]
