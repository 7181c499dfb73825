from tests.factories import create_user
from tests.helpers import create_client, list_alert_kinds, set_time
from tests.incidents.factories import create_incident, format_instant, patch_incident


def post_update(client, incident, **fields):
    return client.post(f"/incidents/{incident.id}/updates", json={"body": "Ada is on her way.", **fields})


def test_timeline_lists_who_did_what_and_when(worker_client, coordinator_client, incident):
    set_time("2027-03-08 08:10")
    patch_incident(coordinator_client, incident, status="under_review")
    set_time("2027-03-08 08:20")

    timeline = post_update(worker_client, incident).json["timeline"]

    assert [(event["kind"], event["actorName"], event["createdAt"]) for event in timeline] == [
        ("reported", "Mia Rossi", format_instant("2027-03-08 08:00")),
        ("status_changed", "Hannah Bell", format_instant("2027-03-08 08:10")),
        ("update_added", "Mia Rossi", format_instant("2027-03-08 08:20")),
    ]


def test_update_records_who_was_told(coordinator_client, incident):
    response = post_update(coordinator_client, incident, body="", informedParties=["guardian", "family"])

    assert response.json["timeline"][-1]["informedParties"] == ["family", "guardian"]


def test_empty_update_is_refused(worker_client, incident):
    assert post_update(worker_client, incident, body=" ").status_code == 422


def test_retried_update_is_stored_once(worker_client, incident):
    post_update(worker_client, incident, id="update-1")

    response = post_update(worker_client, incident, id="update-1")

    assert (response.status_code, len(response.json["timeline"])) == (200, 2)


def test_update_id_of_another_incident_is_not_found(worker_client, worker, incident):
    post_update(worker_client, incident, id="update-1")

    assert post_update(worker_client, create_incident(worker), id="update-1").status_code == 404


def test_workers_update_alerts_coordinators(worker_client, coordinator, incident):
    post_update(worker_client, incident)

    assert list_alert_kinds(coordinator) == ["incident_update_added"]


def test_another_worker_cannot_add_an_update(incident):
    assert post_update(create_client(create_user()), incident).status_code == 404


def test_timeline_keeps_the_outcome_of_a_reopened_incident(coordinator_client, incident):
    patch_incident(coordinator_client, incident, status="closed", outcome="Handrail fitted.")

    timeline = patch_incident(coordinator_client, incident, status="under_review").json["timeline"]

    assert [(event["status"], event["outcome"]) for event in timeline[1:]] == [
        ("closed", "Handrail fitted."),
        ("under_review", None),
    ]


def test_change_of_harm_alone_still_names_the_category(coordinator_client, worker):
    incident = create_incident(worker, reportable_category="restrictive_practice", harm_caused=False)

    event = patch_incident(coordinator_client, incident, harmCaused=True).json["timeline"][-1]

    assert (event["reportableCategory"], event["harmCaused"]) == ("restrictive_practice", True)
