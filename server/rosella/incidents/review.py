"""A coordinator's changes to an incident: status, assessment and what was sent to the Commission."""

from datetime import datetime

from rosella.alerts.service import alert_users
from rosella.audit import assign_values
from rosella.errors import InvalidInputError, RuleError, validate_version
from rosella.incidents.queries import get_incident
from rosella.incidents.schemas import UpdateIncidentRequest
from rosella.incidents.service import publish_incident_change, validate_not_after
from rosella.incidents.timeline import record_timeline_events
from rosella.local_time import format_date, get_local_date
from rosella.models.alert import AlertKind
from rosella.models.incident import Incident, IncidentStatus
from rosella.models.user import User

STATUS_ALERT_TEXTS = {
    IncidentStatus.UNDER_REVIEW: "is under review",
    IncidentStatus.CLOSED: "has been closed",
}


class InvalidIncidentTransitionError(RuleError):
    code = "invalid_incident_transition"


class IncidentNotReportableError(RuleError):
    code = "incident_not_reportable"


def validate_request(incident: Incident, body: UpdateIncidentRequest, now: datetime) -> None:
    validate_version(sent_version=body.version, stored_version=incident.version)
    validate_not_after("awareAt", body.aware_at, limit=incident.created_at)
    validate_not_after("notifiedAt", body.notified_at, limit=now)
    validate_not_after("fiveDayFormSubmittedAt", body.five_day_form_submitted_at, limit=now)
    if body.status == IncidentStatus.SUBMITTED and incident.status != IncidentStatus.SUBMITTED:
        raise InvalidIncidentTransitionError(f"status={incident.status} cannot return to {body.status}")


def validate_updated_incident(incident: Incident, body: UpdateIncidentRequest) -> None:
    if incident.status == IncidentStatus.CLOSED and incident.outcome is None:
        raise InvalidInputError({"outcome": "outcome is required when status=closed"})
    if (body.notified_at or body.five_day_form_submitted_at) and not incident.is_reportable:
        raise IncidentNotReportableError(f"reportableCategory={incident.reportable_category} has no deadline")


def alert_reporter(incident: Incident, now: datetime) -> None:
    report_date = format_date(get_local_date(incident.created_at, incident.organisation.zone))
    text = f"The incident you reported on {report_date} {STATUS_ALERT_TEXTS[incident.status]}."
    alert_users([incident.reporter_id], AlertKind.INCIDENT_STATUS_CHANGED, incident.id, text, now=now)


def update_incident(
    incident_id: str, body: UpdateIncidentRequest, *, coordinator: User, now: datetime
) -> Incident:
    incident = get_incident(incident_id, user=coordinator)
    validate_request(incident, body, now)

    values = body.model_dump(exclude_unset=True, exclude={"version"})
    if incident.status == IncidentStatus.CLOSED and body.status == IncidentStatus.UNDER_REVIEW:
        # A reopened incident needs a new outcome. The timeline keeps the previous one.
        values.setdefault("outcome", None)
    changes = assign_values(incident, values)
    validate_updated_incident(incident, body)
    if not changes:
        return incident

    incident.version += 1
    record_timeline_events(incident, changes, actor=coordinator, now=now)
    if "status" in changes and incident.reporter_id != coordinator.id:
        alert_reporter(incident, now)
    publish_incident_change(incident)
    return incident
