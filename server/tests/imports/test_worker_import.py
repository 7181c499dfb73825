from rosella.models.audit_event import AuditEvent
from rosella.models.user import Role, User
from tests.cover.factories import create_offer
from tests.factories import create_other_coordinator, create_shift, create_user
from tests.helpers import get_error, list_alert_kinds, list_records, record_queries
from tests.imports.helpers import upload_file

WORKERS_FILE = "Name,Email,Phone\nNoah Patel,noah.patel@example.org,0491570157\nTom Walsh,tom@example.org,\n"


def list_workers():
    return list_records(User, User.role == Role.WORKER)


def test_imported_workers_are_pending(coordinator_client):
    upload_file(coordinator_client, "/imports/workers", WORKERS_FILE)

    assert {worker.name: worker.status for worker in list_workers()} == {
        "Noah Patel": "pending",
        "Tom Walsh": "pending",
    }


def test_import_sends_no_email(coordinator_client, sent_emails):
    response = upload_file(coordinator_client, "/imports/workers", WORKERS_FILE)

    assert (response.json["newCount"], sent_emails) == (2, [])


def test_preview_saves_nothing(coordinator_client):
    response = upload_file(coordinator_client, "/imports/workers?dryRun=true", WORKERS_FILE)

    assert (response.json["newCount"], list_workers()) == (2, [])


def test_preview_lists_the_changed_values_of_an_existing_worker(coordinator_client):
    create_user("Noah Patel")

    row = upload_file(coordinator_client, "/imports/workers?dryRun=true", WORKERS_FILE).json["rows"][0]

    assert (row["status"], row["changes"]) == ("updated", {"phone": "0491570157"})


def test_preview_gives_an_invalid_rows_number_and_cause(coordinator_client):
    content = "Name,Email,Screening expiry\nBen,ben@example.org,soon"

    (row,) = upload_file(coordinator_client, "/imports/workers?dryRun=true", content).json["rows"]

    assert (row["rowNumber"], row["status"]) == (2, "invalid")
    assert [(error["field"], error["value"]) for error in row["errors"]] == [("screeningExpiryDate", "soon")]


def test_nothing_is_saved_while_a_row_is_invalid(coordinator_client):
    response = upload_file(coordinator_client, "/imports/workers", f"{WORKERS_FILE}Ben,ben@,\n")

    assert get_error(response) == (422, "import_invalid_rows")
    assert list_workers() == []


def test_repeated_email_names_its_first_row(coordinator_client):
    content = f"{WORKERS_FILE}Thomas Walsh,TOM@example.org,\n"

    (error,) = upload_file(coordinator_client, "/imports/workers?dryRun=true", content).json["rows"][2][
        "errors"
    ]

    assert (error["code"], error["otherRowNumber"]) == ("duplicate", 3)


def test_importing_again_adds_no_duplicates(coordinator_client):
    upload_file(coordinator_client, "/imports/workers", WORKERS_FILE)

    response = upload_file(coordinator_client, "/imports/workers", WORKERS_FILE)

    assert (response.json["unchangedCount"], len(list_workers())) == (2, 2)


def test_empty_cell_keeps_the_stored_value(coordinator_client):
    worker = create_user("Thomas Walsh", email="tom@example.org", phone="0491 570 159")

    upload_file(coordinator_client, "/imports/workers", WORKERS_FILE)

    assert (worker.name, worker.phone) == ("Tom Walsh", "0491 570 159")


def test_phone_without_its_spaces_is_unchanged(coordinator_client):
    create_user("Noah Patel", phone="0491 570 157")

    assert upload_file(coordinator_client, "/imports/workers", WORKERS_FILE).json["unchangedCount"] == 1


def test_update_leaves_an_audit_event(coordinator_client):
    worker = create_user("Noah Patel")

    upload_file(coordinator_client, "/imports/workers", WORKERS_FILE)

    (event,) = list_records(AuditEvent, AuditEvent.record_id == worker.id)
    assert event.changes == {"phone": {"from": None, "to": "0491570157"}}


def test_screening_expiry_of_the_last_offered_worker_alerts_coordinators(
    coordinator_client, coordinator, worker
):
    create_offer(create_shift(), worker)
    content = f"Name,Email,Screening expiry\nMia Rossi,{worker.email},2027-03-07"

    upload_file(coordinator_client, "/imports/workers", content)

    assert list_alert_kinds(coordinator) == ["cover_declined"]


def test_coordinator_in_the_file_keeps_their_role_and_access(coordinator_client, coordinator):
    upload_file(coordinator_client, "/imports/workers", f"Name,Email\nHannah B,{coordinator.email}")

    assert (coordinator.name, coordinator.role, coordinator.status) == ("Hannah B", "coordinator", "active")


def test_same_email_in_another_organisation_is_not_matched(coordinator_client):
    other_coordinator = create_other_coordinator()

    response = upload_file(
        coordinator_client, "/imports/workers", f"Name,Email\nLiv,{other_coordinator.email}"
    )

    assert (response.json["newCount"], other_coordinator.name) == (1, "Olivia Stone")


def test_import_makes_no_query_for_each_row(coordinator_client):
    rows = "".join(f"Worker {index},w{index}@example.org,{index % 2 or ''}\n" for index in range(100))

    with record_queries() as statements:
        response = upload_file(coordinator_client, "/imports/workers", f"Name,Email,Payroll ID\n{rows}")

    assert response.json["newCount"] == 100
    assert len(statements) < 15


def test_request_without_a_file_is_invalid(coordinator_client):
    assert get_error(coordinator_client.post("/imports/workers")) == (422, "invalid_input")


def test_worker_cannot_import(worker_client):
    assert upload_file(worker_client, "/imports/workers", WORKERS_FILE).status_code == 403


def test_template_lists_the_worker_columns(coordinator_client):
    response = coordinator_client.get("/imports/workers/template")

    assert response.text == "\ufeffName,Email,Phone,Payroll ID,Screening expiry date\r\n"
