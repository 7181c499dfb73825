"""Reports and their updates, which workers and coordinators both write."""

from datetime import datetime

from rosella.alerts.service import alert_coordinators
from rosella.case_notes.write_access import select_linkable_shifts, select_writable_participants
from rosella.database import db
from rosella.errors import InvalidInputError, NotFoundError
from rosella.incidents.queries import get_incident
from rosella.incidents.schemas import AddIncidentUpdateRequest, CreateIncidentRequest
from rosella.live_updates import publish_change
from rosella.models.alert import AlertKind
from rosella.models.incident import Incident, IncidentSeverity, IncidentStatus, IncidentUpdate, InformedParty
from rosella.models.user import User
from rosella.permissions import get_or_404

URGENT_SEVERITIES = (IncidentSeverity.HIGH, IncidentSeverity.CRITICAL)


def publish_incident_change(incident: Incident) -> None:
    publish_change("incident", incident.id, org_id=incident.org_id, worker_ids=[incident.reporter_id])


def validate_not_after(field_name: str, instant: datetime | None, *, limit: datetime) -> None:
    if instant and instant > limit:
        raise InvalidInputError({field_name: f"{instant.isoformat()} is after limit={limit.isoformat()}"})


def validate_report_access(body: CreateIncidentRequest, *, reporter: User, now: datetime) -> None:
    if body.shift_id:
        shift = get_or_404(select_linkable_shifts(reporter), body.shift_id)
        # A participant can disclose an incident that occurred long before the shift.
        if shift.participant_id == body.participant_id:
            return
    participants = select_writable_participants(reporter, written_at=body.occurred_at, now=now)
    get_or_404(participants, body.participant_id)


def report_incident(body: CreateIncidentRequest, *, reporter: User, now: datetime) -> tuple[Incident, bool]:
    """Return the stored incident, and whether this request created it."""
    if db.session.get(Incident, body.id):
        return get_incident(body.id, user=reporter), False

    validate_not_after("occurredAt", body.occurred_at, limit=now)
    validate_report_access(body, reporter=reporter, now=now)
    incident = Incident(
        **body.model_dump(),
        org_id=reporter.org_id,
        reporter_id=reporter.id,
        status=IncidentStatus.SUBMITTED,
        created_at=now,
        aware_at=now,
    )
    db.session.add(incident)
    db.session.flush()
    alert_coordinators(
        incident.org_id,
        AlertKind.INCIDENT_SUBMITTED,
        incident.id,
        f"{reporter.name} reported a {incident.severity}-severity incident.",
        now=now,
        is_urgent=incident.severity in URGENT_SEVERITIES,
    )
    publish_incident_change(incident)
    return incident, True


def add_incident_update(
    incident_id: str, body: AddIncidentUpdateRequest, *, author: User, now: datetime
) -> tuple[Incident, bool]:
    """Return the incident, and whether this request created the update."""
    incident = get_incident(incident_id, user=author)
    if stored_update := db.session.get(IncidentUpdate, body.id):
        if stored_update.incident_id != incident.id:
            raise NotFoundError(f"IncidentUpdate id={body.id} was not found in incidentId={incident.id}")
        return incident, False

    incident.updates.append(
        IncidentUpdate(
            id=body.id,
            org_id=incident.org_id,
            author=author,
            body=body.body,
            informed_parties=[party for party in InformedParty if party in body.informed_parties],
            created_at=now,
        )
    )
    if not author.is_coordinator:
        text = f"{author.name} added to their incident report."
        alert_coordinators(incident.org_id, AlertKind.INCIDENT_UPDATE_ADDED, incident.id, text, now=now)
    publish_incident_change(incident)
    return incident, True
