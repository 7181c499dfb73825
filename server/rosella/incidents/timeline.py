"""An incident's timeline: its report, its updates, and the audit events of its review."""

from datetime import datetime

from sqlalchemy import select

from rosella.audit import Changes, record_audit_event
from rosella.database import db
from rosella.incidents.schemas import IncidentEventKind, IncidentEventResponse
from rosella.models.audit_event import AuditEvent
from rosella.models.incident import Incident
from rosella.models.user import User

ATTRIBUTE_NAMES_BY_KIND = {
    IncidentEventKind.ASSESSED: ("reportable_category", "harm_caused"),
    IncidentEventKind.AWARE_TIME_CHANGED: ("aware_at",),
    IncidentEventKind.NOTIFICATION_RECORDED: ("notified_at",),
    IncidentEventKind.FORM_RECORDED: ("five_day_form_submitted_at",),
    IncidentEventKind.REFERENCE_CHANGED: ("commission_reference",),
    IncidentEventKind.STATUS_CHANGED: ("status", "outcome"),
}


def record_timeline_events(incident: Incident, changes: Changes, *, actor: User, now: datetime) -> None:
    """Write one audit event for each kind in `changes`, holding all of that kind's attributes."""
    for kind, names in ATTRIBUTE_NAMES_BY_KIND.items():
        if any(name in changes for name in names):
            kind_changes = {name: changes.get(name, {"to": getattr(incident, name)}) for name in names}
            record_audit_event(incident, kind, kind_changes, actor=actor, now=now)


def list_review_events(incident: Incident) -> list[IncidentEventResponse]:
    statement = (
        select(AuditEvent, User.name)
        .join(AuditEvent.actor)
        .where(AuditEvent.record_type == Incident.__tablename__, AuditEvent.record_id == incident.id)
    )
    return [
        IncidentEventResponse(
            id=event.id,
            kind=event.action,
            actor_name=actor_name,
            created_at=event.created_at,
            **{name: change["to"] for name, change in event.changes.items()},
        )
        for event, actor_name in db.session.execute(statement)
    ]


def build_timeline(incident: Incident) -> list[IncidentEventResponse]:
    report_event = IncidentEventResponse(
        id=incident.id,
        kind=IncidentEventKind.REPORTED,
        actor_name=incident.reporter.name,
        created_at=incident.created_at,
    )
    update_events = [
        IncidentEventResponse(
            id=update.id,
            kind=IncidentEventKind.UPDATE_ADDED,
            actor_name=update.author.name,
            created_at=update.created_at,
            body=update.body,
            informed_parties=update.informed_parties,
        )
        for update in incident.updates
    ]
    later_events = update_events + list_review_events(incident)
    return [report_event, *sorted(later_events, key=lambda event: (event.created_at, event.id))]
