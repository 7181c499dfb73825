from datetime import datetime, timedelta

from dev.seed.provider import DemoProvider
from rosella.incidents.review import update_incident
from rosella.incidents.schemas import AddIncidentUpdateRequest, CreateIncidentRequest, UpdateIncidentRequest
from rosella.incidents.service import add_incident_update, report_incident
from rosella.models.base import create_id
from rosella.models.incident import Incident

REPORT_DELAY = timedelta(minutes=25)


def create_report(
    provider: DemoProvider, worker_name: str, participant_name: str, age: timedelta, **fields: object
) -> Incident:
    reported_at = provider.now - age
    participant_id = provider.participants[participant_name].id
    body = CreateIncidentRequest.model_validate(
        {
            "id": create_id(),
            "participant_id": participant_id,
            "occurred_at": reported_at - REPORT_DELAY,
            "emergency_services": False,
            **fields,
        }
    )
    return report_incident(body, reporter=provider.workers[worker_name], now=reported_at)[0]


def review_report(provider: DemoProvider, incident: Incident, now: datetime, **fields: object) -> None:
    body = UpdateIncidentRequest.model_validate({"version": incident.version, **fields})
    update_incident(incident.id, body, coordinator=provider.coordinator, now=now)


def seed_closed_incident(provider: DemoProvider) -> None:
    incident = create_report(
        provider,
        "Mia",
        "Oliver",
        timedelta(days=6, hours=21),
        location="Kitchen",
        type="property",
        severity="low",
        description="Oliver knocked the kettle off the bench while reaching for a cup. It was empty.",
        actions_taken="Checked that he wasn’t hurt, swept up and told his mother.",
    )
    review_report(
        provider,
        incident,
        incident.created_at + timedelta(hours=3),
        reportable_category="not_reportable",
        status="closed",
        outcome="Kettle replaced. Cups now live on the lower shelf.",
    )


def seed_reportable_incident(provider: DemoProvider) -> None:
    incident = create_report(
        provider,
        "Mia",
        "Grace",
        timedelta(hours=15, minutes=12),
        location="Back steps at home",
        type="injury",
        severity="high",
        description="Grace slipped on the wet steps and landed on her left wrist. It swelled quickly.",
        actions_taken="Kept her seated, applied ice, called an ambulance and phoned her sister.",
        emergency_services=True,
    )
    review_report(provider, incident, incident.created_at + timedelta(minutes=12), status="under_review")
    update_time = incident.created_at + timedelta(hours=3)
    update = AddIncidentUpdateRequest.model_validate(
        {"body": "The hospital confirmed a fracture. Ada is with her.", "informed_parties": ["family"]}
    )
    add_incident_update(incident.id, update, author=provider.coordinator, now=update_time)
    review_report(
        provider, incident, update_time + timedelta(minutes=2), reportable_category="serious_injury"
    )


def seed_new_incident(provider: DemoProvider) -> None:
    create_report(
        provider,
        "Aisha",
        "Samir",
        timedelta(minutes=40),
        location="Home",
        type="medication",
        severity="medium",
        description="Last night’s tablets were still in the blister pack this morning.",
        actions_taken="Phoned the pharmacist, who said to give the morning dose and not to double up.",
        witnesses="Layla Haddad",
    )


def seed_incidents(provider: DemoProvider) -> None:
    seed_closed_incident(provider)
    seed_reportable_incident(provider)
    seed_new_incident(provider)
