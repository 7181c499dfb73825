import pytest

from tests.factories import create_other_coordinator
from tests.helpers import create_client, get_error, list_alerts
from tests.incidents.factories import create_incident, format_instant, patch_incident


def test_coordinator_sets_an_incident_under_review(coordinator_client, incident):
    response = patch_incident(coordinator_client, incident, status="under_review")

    assert (response.json["status"], response.json["version"]) == ("under_review", 2)


def test_coordinator_closes_an_incident_with_an_outcome(coordinator_client, incident):
    response = patch_incident(coordinator_client, incident, status="closed", outcome="Handrail fitted.")

    assert (response.json["status"], response.json["outcome"]) == ("closed", "Handrail fitted.")


def test_closing_without_an_outcome_is_refused_and_changes_nothing(coordinator_client, incident):
    response = patch_incident(coordinator_client, incident, status="closed")

    assert (list(response.json["details"]["fields"]), incident.status) == (["outcome"], "submitted")


def test_reopening_clears_the_outcome(coordinator_client, worker):
    incident = create_incident(worker, status="closed", outcome="Handrail fitted.")

    assert patch_incident(coordinator_client, incident, status="under_review").json["outcome"] is None


def test_status_cannot_return_to_submitted(coordinator_client, worker):
    incident = create_incident(worker, status="under_review")

    response = patch_incident(coordinator_client, incident, status="submitted")

    assert get_error(response) == (409, "invalid_incident_transition")


def test_worker_cannot_change_the_status(worker_client, incident):
    assert patch_incident(worker_client, incident, status="under_review").status_code == 403


def test_another_organisation_cannot_change_the_status(incident):
    client = create_client(create_other_coordinator())

    response = client.patch(f"/incidents/{incident.id}", json={"version": 1, "status": "under_review"})

    assert response.status_code == 404


def test_stale_version_is_refused(coordinator_client, incident):
    patch_incident(coordinator_client, incident, status="under_review")

    response = patch_incident(coordinator_client, incident, version=1, reportableCategory="death")

    assert get_error(response) == (409, "stale_version")


def test_report_text_cannot_be_edited(coordinator_client, incident):
    response = patch_incident(coordinator_client, incident, description="Nothing happened.")

    assert response.json["description"] == "Slipped on the wet steps."


def test_status_change_alerts_the_reporter(coordinator_client, worker, incident):
    patch_incident(coordinator_client, incident, status="under_review")

    assert [(alert.kind, alert.body) for alert in list_alerts(worker)] == [
        ("incident_status_changed", "The incident you reported on Mon 8 March is under review.")
    ]


def test_assessment_does_not_alert_the_reporter(coordinator_client, worker, incident):
    patch_incident(coordinator_client, incident, reportableCategory="not_reportable")

    assert list_alerts(worker) == []


def test_notification_is_recorded_with_its_reference(coordinator_client, worker):
    incident = create_incident(worker, reportable_category="serious_injury")
    fields = {"notifiedAt": format_instant("2027-03-08 08:00"), "commissionReference": "RI-4021"}

    response = patch_incident(coordinator_client, incident, **fields)

    assert {name: response.json[name] for name in fields} == fields


@pytest.mark.parametrize("name", ["awareAt", "notifiedAt", "fiveDayFormSubmittedAt"])
def test_future_time_is_refused(coordinator_client, worker, name):
    incident = create_incident(worker, reportable_category="serious_injury")

    response = patch_incident(coordinator_client, incident, **{name: format_instant("2027-03-08 08:01")})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [name])


def test_aware_time_cannot_be_later_than_the_report(coordinator_client, worker):
    incident = create_incident(worker, "2027-03-07 12:00")

    response = patch_incident(coordinator_client, incident, awareAt=format_instant("2027-03-07 12:01"))

    assert response.status_code == 422


def test_notification_needs_a_reportable_incident(coordinator_client, incident):
    response = patch_incident(coordinator_client, incident, notifiedAt=format_instant("2027-03-08 08:00"))

    assert get_error(response) == (409, "incident_not_reportable")
