import pytest

from rosella.models.shift import ShiftStatus
from tests.case_notes.factories import build_note_body, create_case_note
from tests.factories import create_other_coordinator, create_shift
from tests.helpers import create_client

READ_PATHS = [
    "/case-notes?participantId={note.participant_id}",
    "/case-notes?participantId={note.participant_id}&search=library",
    "/case-notes/recent?participantId={note.participant_id}",
    "/case-notes/{note.id}",
]


def list_read_statuses(client, note):
    return [client.get(path.format(note=note)).status_code for path in READ_PATHS]


@pytest.mark.parametrize(
    ("shift_date", "status_code"),
    [("2027-02-07", 200), ("2027-02-05", 404), ("2027-04-06", 200), ("2027-04-08", 404)],
    ids=["29 days ago", "31 days ago", "in 29 days", "in 31 days"],
)
def test_worker_reads_notes_within_30_days_of_a_shift(
    worker_client, worker, coordinator, shift_date, status_code
):
    create_shift(worker=worker, start=f"{shift_date} 09:00", end=f"{shift_date} 13:00")

    assert list_read_statuses(worker_client, create_case_note(coordinator)) == [status_code] * 4


def test_cancelled_shift_gives_no_access(worker_client, worker, coordinator):
    create_shift(worker=worker, status=ShiftStatus.CANCELLED)

    assert list_read_statuses(worker_client, create_case_note(coordinator)) == [404] * 4


def test_worker_cannot_write_about_a_participant_last_rostered_31_days_ago(worker_client, worker):
    create_shift(worker=worker, start="2027-02-05 09:00", end="2027-02-05 13:00")

    assert worker_client.post("/case-notes", json=build_note_body()).status_code == 404


def test_another_organisation_cannot_read_notes(coordinator):
    note = create_case_note(coordinator)

    assert list_read_statuses(create_client(create_other_coordinator()), note) == [404] * 4


def test_another_organisation_cannot_write_a_note(participant):
    other_client = create_client(create_other_coordinator())

    assert (
        other_client.post("/case-notes", json=build_note_body(participantId=participant.id)).status_code
        == 404
    )
