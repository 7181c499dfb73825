import pytest

from rosella.models.audit_event import AuditEvent
from tests.case_notes.factories import create_case_note
from tests.helpers import get_error, list_records, set_time


@pytest.fixture
def note(shift, worker):
    return create_case_note(worker, "First draft", created_at="2027-03-08 07:00", shift_id=shift.id)


def test_author_edits_a_note_one_minute_before_it_locks(worker_client, note):
    set_time("2027-03-09 06:59")

    response = worker_client.patch(f"/case-notes/{note.id}", json={"body": "Second draft"})

    assert (response.json["body"], response.json["editedAt"]) == ("Second draft", "2027-03-08T19:59:00Z")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_note_is_locked_24_hours_after_it_was_saved(worker_client, note, method):
    set_time("2027-03-09 07:00")

    response = worker_client.open(f"/case-notes/{note.id}", method=method, json={"body": "Second draft"})

    assert get_error(response) == (409, "case_note_locked")


def test_edit_does_not_extend_the_edit_window(worker_client, note):
    response = worker_client.patch(f"/case-notes/{note.id}", json={"category": "health"})

    assert response.json["editableUntil"] == "2027-03-08T20:00:00Z"


def test_saving_the_same_text_does_not_mark_the_note_as_edited(worker_client, note):
    assert (
        worker_client.patch(f"/case-notes/{note.id}", json={"body": "First draft"}).json["editedAt"] is None
    )


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_coordinator_cannot_change_a_workers_note(coordinator_client, note, method):
    response = coordinator_client.open(f"/case-notes/{note.id}", method=method, json={"body": "Second draft"})

    assert get_error(response) == (403, "forbidden")


def test_null_body_is_refused(worker_client, note):
    assert worker_client.patch(f"/case-notes/{note.id}", json={"body": None}).status_code == 422


def test_edit_leaves_an_audit_event_with_both_texts(worker_client, worker, note):
    worker_client.patch(f"/case-notes/{note.id}", json={"body": "Second draft"})

    (event,) = list_records(AuditEvent, AuditEvent.record_id == note.id)
    assert (event.action, event.actor_id) == ("edit", worker.id)
    assert event.changes == {"body": {"from": "First draft", "to": "Second draft"}}


def test_deletion_leaves_an_audit_event(worker_client, worker, note):
    worker_client.delete(f"/case-notes/{note.id}")

    (event,) = list_records(AuditEvent, AuditEvent.record_id == note.id)
    assert (event.action, event.actor_id) == ("delete", worker.id)


def test_deleted_note_is_not_listed(worker_client, note):
    worker_client.delete(f"/case-notes/{note.id}")

    assert worker_client.get(f"/case-notes?participantId={note.participant_id}").json["items"] == []


def test_search_finds_the_edited_text(worker_client, note):
    worker_client.patch(f"/case-notes/{note.id}", json={"body": "Second draft"})

    response = worker_client.get(f"/case-notes?participantId={note.participant_id}&search=second")

    assert [item["id"] for item in response.json["items"]] == [note.id]
