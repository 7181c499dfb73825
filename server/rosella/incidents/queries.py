"""Reads incidents and adds their names and deadlines."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import joinedload

from rosella.database import db
from rosella.incidents.deadlines import compute_deadlines
from rosella.incidents.schemas import (
    IncidentDetailResponse,
    IncidentListQuery,
    IncidentListResponse,
    IncidentResponse,
    StoredIncidentFields,
)
from rosella.incidents.timeline import build_timeline
from rosella.models.incident import REPORTABLE_CATEGORIES, Incident, IncidentStatus, ReportableCategory
from rosella.models.organisation import Organisation
from rosella.models.user import User
from rosella.pagination import load_page
from rosella.permissions import get_or_404, select_visible_incidents
from rosella.public_holidays.service import load_holiday_calendar

MAX_OUTSTANDING_COUNT = 100


def get_incident(incident_id: str, *, user: User) -> Incident:
    return get_or_404(select_visible_incidents(user), incident_id)


def select_incidents_with_people(user: User) -> Select[Incident]:
    return select_visible_incidents(user).options(
        joinedload(Incident.participant), joinedload(Incident.reporter)
    )


def build_unmet_deadline_condition() -> ColumnElement[bool]:
    is_notification_required = or_(
        Incident.reportable_category != ReportableCategory.RESTRICTIVE_PRACTICE,
        Incident.harm_caused.is_not(False),
    )
    return and_(
        Incident.reportable_category.in_(REPORTABLE_CATEGORIES),
        or_(
            Incident.five_day_form_submitted_at.is_(None),
            and_(Incident.notified_at.is_(None), is_notification_required),
        ),
    )


def build_incident_responses(
    incidents: Iterable[Incident], organisation: Organisation
) -> list[IncidentResponse]:
    calendar = load_holiday_calendar(organisation)
    return [
        IncidentResponse(
            **dict(StoredIncidentFields.model_validate(incident)),
            **vars(compute_deadlines(incident, calendar, organisation.zone)),
            participant_name=incident.participant.name,
            reporter_name=incident.reporter.name,
        )
        for incident in incidents
    ]


def build_incident_detail(incident: Incident) -> IncidentDetailResponse:
    (response,) = build_incident_responses([incident], incident.organisation)
    return IncidentDetailResponse(**dict(response), photos=incident.photos, timeline=build_timeline(incident))


def list_incidents(query: IncidentListQuery, *, user: User) -> IncidentListResponse:
    filters = query.model_dump(exclude={"cursor"}, exclude_none=True)
    page = load_page(
        select_incidents_with_people(user).filter_by(**filters), Incident.occurred_at, query.cursor
    )
    items = build_incident_responses(page.items, user.organisation)
    return IncidentListResponse(items=items, next_cursor=page.next_cursor)


def get_urgency_key(incident: IncidentResponse) -> tuple[int, float]:
    """Sort unmet deadlines first, earliest first, then the other incidents, newest report first."""
    if incident.notification_due_at and not incident.notified_at:
        return 0, incident.notification_due_at.timestamp()
    if incident.five_day_form_due_at and not incident.five_day_form_submitted_at:
        return 0, incident.five_day_form_due_at.timestamp()
    return 1, -incident.created_at.timestamp()


def list_outstanding_incidents(coordinator: User) -> IncidentListResponse:
    """List the incidents that are new, are unassessed or have an unmet deadline, most urgent first."""
    has_unmet_deadline = build_unmet_deadline_condition()
    is_unreviewed = or_(Incident.status == IncidentStatus.SUBMITTED, Incident.reportable_category.is_(None))
    statement = (
        select_incidents_with_people(coordinator)
        .where(or_(has_unmet_deadline, is_unreviewed))
        .order_by(has_unmet_deadline.is_(True).desc(), Incident.created_at.desc())
        .limit(MAX_OUTSTANDING_COUNT)
    )
    items = build_incident_responses(db.session.scalars(statement).all(), coordinator.organisation)
    return IncidentListResponse(items=sorted(items, key=get_urgency_key))
