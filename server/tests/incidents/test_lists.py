from tests.factories import create_other_coordinator, create_participant, create_user, parse_local_time
from tests.helpers import create_client, record_queries
from tests.incidents.factories import create_incident

SENT_AT = parse_local_time("2027-03-08 08:00")


def list_ids(client, path="/incidents", **query):
    return [item["id"] for item in client.get(path, query_string=query).json["items"]]


def test_worker_lists_only_their_own_reports(worker_client, incident):
    create_incident(create_user())

    assert list_ids(worker_client) == [incident.id]


def test_another_workers_incident_is_not_found(incident):
    assert create_client(create_user()).get(f"/incidents/{incident.id}").status_code == 404


def test_another_organisations_incident_is_not_found(incident):
    assert create_client(create_other_coordinator()).get(f"/incidents/{incident.id}").status_code == 404


def test_list_filters_by_status(coordinator_client, worker, incident):
    reviewed = create_incident(worker, status="under_review")

    assert list_ids(coordinator_client, status="under_review") == [reviewed.id]


def test_list_filters_by_participant(coordinator_client, worker, incident):
    create_incident(worker, participant=create_participant("Grace Okafor"))

    assert list_ids(coordinator_client, participantId=incident.participant_id) == [incident.id]


def test_second_page_holds_the_earliest_incident(coordinator_client, worker):
    earliest = create_incident(worker, "2027-03-01 08:00")
    for _ in range(50):
        create_incident(worker)

    cursor = coordinator_client.get("/incidents").json["nextCursor"]

    assert list_ids(coordinator_client, cursor=cursor) == [earliest.id]


def test_query_count_does_not_depend_on_the_row_count(coordinator_client, incident):
    with record_queries() as one_row_queries:
        coordinator_client.get("/incidents")
    for name in ("Noah Patel", "Aisha Khan"):
        create_incident(create_user(name), participant=create_participant(name), reportable_category="death")

    with record_queries() as three_row_queries:
        coordinator_client.get("/incidents")

    assert len(three_row_queries) == len(one_row_queries)


def test_outstanding_incidents_are_ordered_by_urgency(coordinator_client, worker):
    unassessed = create_incident(worker, status="under_review")
    form_due = create_incident(worker, "2027-03-05 08:00", reportable_category="death", notified_at=SENT_AT)
    notification_due = create_incident(worker, "2027-03-07 12:00", reportable_category="death")

    ids = list_ids(coordinator_client, "/incidents/outstanding")

    assert ids == [notification_due.id, form_due.id, unassessed.id]


def test_closed_incident_with_an_unmet_deadline_is_outstanding(coordinator_client, worker):
    incident = create_incident(
        worker,
        status="closed",
        reportable_category="death",
        harm_caused=False,
        five_day_form_submitted_at=SENT_AT,
    )

    assert list_ids(coordinator_client, "/incidents/outstanding") == [incident.id]


def test_assessed_incident_with_nothing_to_send_is_not_outstanding(coordinator_client, worker):
    create_incident(worker, status="under_review", reportable_category="not_reportable")
    create_incident(
        worker,
        status="under_review",
        reportable_category="restrictive_practice",
        harm_caused=False,
        five_day_form_submitted_at=SENT_AT,
    )

    assert list_ids(coordinator_client, "/incidents/outstanding") == []
