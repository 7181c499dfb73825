import pytest

from rosella.models.case_note import CaseNote
from tests.case_notes.factories import build_note_body, create_case_note
from tests.factories import create_participant, create_shift, create_user
from tests.helpers import get_error, list_records, set_time

pytestmark = pytest.mark.usefixtures("shift")


def test_worker_writes_a_note_for_their_shift(worker_client, shift):
    response = worker_client.post("/case-notes", json=build_note_body(shiftId=shift.id, category="health"))

    assert response.status_code == 201
    assert response.json["authorName"] == "Mia Rossi"
    assert (response.json["shiftId"], response.json["category"]) == (shift.id, "health")


def test_coordinator_writes_a_note_without_a_shift(coordinator_client):
    assert coordinator_client.post("/case-notes", json=build_note_body()).status_code == 201


@pytest.mark.parametrize(
    ("body", "status_code"),
    [("🙂" * 5000, 201), ("🙂" * 5001, 422), (" \n", 422)],
    ids=["5000 emoji", "5001 emoji", "blank"],
)
def test_body_length_is_counted_in_code_points(worker_client, body, status_code):
    assert worker_client.post("/case-notes", json=build_note_body(body=body)).status_code == status_code


def test_repeated_id_returns_the_stored_note(worker_client):
    body = build_note_body()
    worker_client.post("/case-notes", json=body)

    response = worker_client.post("/case-notes", json=body | {"body": "Other text"})

    assert response.status_code == 200
    assert [note.body for note in list_records(CaseNote)] == ["Walked to the library."]


def test_retry_does_not_restore_a_deleted_note(worker_client):
    body = build_note_body()
    worker_client.post("/case-notes", json=body)
    worker_client.delete(f"/case-notes/{body['id']}")

    assert worker_client.post("/case-notes", json=body).status_code == 200
    assert worker_client.get(f"/case-notes/{body['id']}").status_code == 404


def test_id_of_another_authors_note_does_not_return_that_note(worker_client, coordinator):
    note = create_case_note(coordinator)

    assert get_error(worker_client.post("/case-notes", json=build_note_body(id=note.id))) == (
        404,
        "not_found",
    )


def test_edit_window_starts_when_the_note_was_saved_on_the_phone(worker_client):
    response = worker_client.post("/case-notes", json=build_note_body(created_at="2027-03-07T05:00Z"))

    assert response.json["editableUntil"] == "2027-03-08T05:00:00Z"


def test_time_from_a_fast_phone_clock_is_capped_at_the_server_time(worker_client):
    set_time("2027-03-08T01:00Z")

    response = worker_client.post("/case-notes", json=build_note_body(created_at="2027-03-09T01:00Z"))

    assert response.json["createdAt"] == "2027-03-08T01:00:00Z"


def test_queued_note_is_accepted_after_access_has_ended(worker_client):
    set_time("2027-06-01 09:00")

    response = worker_client.post("/case-notes", json=build_note_body(created_at="2027-03-08 12:00"))

    assert response.status_code == 201


@pytest.fixture(params=["cancelled", "deleted", "reassigned", "other participant"])
def shift_removed_at_0830(request, shift, coordinator_client):
    set_time("2027-03-08 08:30")
    path = f"/shifts/{shift.id}"
    method, path, body = {
        "cancelled": ("POST", f"{path}/cancel", {}),
        "deleted": ("DELETE", path, None),
        "reassigned": ("PATCH", path, {"version": 1, "workerId": create_user().id}),
        "other participant": ("PATCH", path, {"version": 1, "participantId": create_participant("Ada").id}),
    }[request.param]
    assert coordinator_client.open(path, method=method, json=body).status_code in (200, 204)
    set_time("2027-03-08 15:00")
    return shift


def test_note_written_offline_after_the_shift_was_removed_is_accepted(worker_client, shift_removed_at_0830):
    body = build_note_body(created_at="2027-03-08 12:00", shiftId=shift_removed_at_0830.id)

    assert worker_client.post("/case-notes", json=body).status_code == 201


def test_queued_note_needs_no_shift_id_after_a_cancellation(worker_client, coordinator_client, shift):
    coordinator_client.post(f"/shifts/{shift.id}/cancel")
    set_time("2027-03-08 15:00")

    response = worker_client.post("/case-notes", json=build_note_body(created_at="2027-03-08 12:00"))

    assert response.status_code == 201


def test_note_without_a_device_time_needs_current_access(worker_client, coordinator_client, shift):
    coordinator_client.post(f"/shifts/{shift.id}/cancel")

    assert worker_client.post("/case-notes", json=build_note_body()).status_code == 404


def test_note_written_31_days_after_the_last_shift_is_refused(worker_client, shift):
    set_time("2027-04-08 15:00")
    body = build_note_body(created_at="2027-04-08 13:00", shiftId=shift.id)

    assert worker_client.post("/case-notes", json=body).status_code == 404


def test_queued_note_about_another_workers_participant_is_refused(worker_client):
    other_shift = create_shift(create_user(), participant=create_participant("Grace Okafor"))
    body = build_note_body(created_at="2027-03-08 07:00", participantId=other_shift.participant_id)

    assert worker_client.post("/case-notes", json=body).status_code == 404


def test_another_workers_shift_is_not_found(worker_client):
    other_shift = create_shift(worker=create_user())

    assert worker_client.post("/case-notes", json=build_note_body(shiftId=other_shift.id)).status_code == 404


def test_shift_with_another_participant_is_refused(coordinator_client):
    other_shift = create_shift(participant=create_participant("Grace Okafor"))

    response = coordinator_client.post("/case-notes", json=build_note_body(shiftId=other_shift.id))

    assert list(response.json["details"]["fields"]) == ["shiftId"]
