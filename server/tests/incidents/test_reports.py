import pytest

from rosella.models.incident import Incident
from rosella.models.user import Role
from tests.factories import create_other_coordinator, create_participant, create_shift, create_user
from tests.helpers import create_client, get_error, list_alert_kinds, list_alerts, list_records, set_time
from tests.incidents.factories import build_incident_body, format_instant


@pytest.fixture(autouse=True)
def shift(worker):
    return create_shift(worker)


def test_report_is_stored_with_every_field(worker_client, shift):
    body = build_incident_body(shiftId=shift.id, witnesses="Ada Okafor", emergencyServices=True)
    body["occurredAt"] = "2027-03-07T20:30:00Z"

    response = worker_client.post("/incidents", json=body)

    assert response.status_code == 201
    assert {name: response.json[name] for name in body} == body


def test_critical_report_is_submitted_and_unassessed(worker_client):
    incident = worker_client.post("/incidents", json=build_incident_body(severity="critical")).json

    assert (incident["status"], incident["reportableCategory"]) == ("submitted", None)


def test_aware_time_defaults_to_the_time_of_receipt(worker_client):
    incident = worker_client.post("/incidents", json=build_incident_body()).json

    assert incident["awareAt"] == format_instant("2027-03-08 08:00")


def test_report_alerts_every_coordinator(worker_client, coordinator):
    second_coordinator = create_user("Priya Nair", Role.COORDINATOR)

    worker_client.post("/incidents", json=build_incident_body())

    assert list_alert_kinds(coordinator) == list_alert_kinds(second_coordinator) == ["incident_submitted"]


def test_alert_holds_no_participant_name_or_report_text(worker_client, coordinator):
    worker_client.post("/incidents", json=build_incident_body())

    assert list_alerts(coordinator)[0].body == "Mia Rossi reported a high-severity incident."


@pytest.mark.parametrize(
    ("severity", "email_count"), [("low", 0), ("medium", 0), ("high", 1), ("critical", 1)]
)
def test_only_high_and_critical_reports_are_emailed(worker_client, sent_emails, severity, email_count):
    worker_client.post("/incidents", json=build_incident_body(severity=severity))

    assert len(sent_emails) == email_count


def test_retry_makes_no_second_incident_or_alert(worker_client, coordinator):
    body = build_incident_body()
    worker_client.post("/incidents", json=body)

    response = worker_client.post("/incidents", json=body)

    assert (response.status_code, len(list_records(Incident)), len(list_alerts(coordinator))) == (200, 1, 1)


def test_another_workers_incident_id_is_not_found(worker_client):
    body = build_incident_body()
    worker_client.post("/incidents", json=body)

    assert create_client(create_user()).post("/incidents", json=body).status_code == 404


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("occurredAt", "2027-03-08T08:01:00+11:00"),
        ("description", "   "),
        pytest.param("description", "x" * 5001, id="long-description"),
        ("severity", "extreme"),
    ],
)
def test_invalid_field_is_named(worker_client, name, value):
    response = worker_client.post("/incidents", json=build_incident_body() | {name: value})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [name])


def test_coordinator_can_report(coordinator_client):
    assert coordinator_client.post("/incidents", json=build_incident_body()).status_code == 201


def test_worker_cannot_report_on_a_participant_they_never_supported(worker_client):
    body = build_incident_body(create_participant("Grace Okafor"))

    assert worker_client.post("/incidents", json=body).status_code == 404


def test_draft_is_accepted_after_access_to_the_participant_has_ended(worker_client):
    set_time("2027-05-01 08:00")

    assert worker_client.post("/incidents", json=build_incident_body()).status_code == 201


def test_draft_is_accepted_after_its_shift_was_deleted(worker_client, coordinator_client, shift):
    coordinator_client.delete(f"/shifts/{shift.id}")

    assert worker_client.post("/incidents", json=build_incident_body(shiftId=shift.id)).status_code == 201


def test_draft_needs_no_shift_id_after_a_cancellation(worker_client, coordinator_client, shift):
    coordinator_client.post(f"/shifts/{shift.id}/cancel")

    assert worker_client.post("/incidents", json=build_incident_body()).status_code == 201


def test_coordinators_draft_is_accepted_after_its_shift_was_deleted(coordinator_client, shift):
    coordinator_client.delete(f"/shifts/{shift.id}")

    response = coordinator_client.post("/incidents", json=build_incident_body(shiftId=shift.id))

    assert response.status_code == 201


def test_another_workers_shift_is_not_found(worker_client):
    body = build_incident_body(shiftId=create_shift(create_user()).id)

    assert worker_client.post("/incidents", json=body).status_code == 404


def test_another_organisations_participant_is_not_found():
    client = create_client(create_other_coordinator())

    assert client.post("/incidents", json=build_incident_body()).status_code == 404


def test_incident_cannot_be_deleted(coordinator_client, incident):
    assert get_error(coordinator_client.delete(f"/incidents/{incident.id}")) == (405, "method_not_allowed")
