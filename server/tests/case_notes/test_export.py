import csv
import io

from tests.case_notes.factories import create_case_note
from tests.factories import (
    create_other_coordinator,
    create_participant,
    get_default_participant,
    parse_local_time,
)
from tests.helpers import create_client


def get_export(client):
    return client.get(
        f"/case-notes/export?participantId={get_default_participant().id}&from=2027-03-01&to=2027-03-07"
    )


def list_exported_bodies(client):
    return [row["Note"] for row in csv.DictReader(io.StringIO(get_export(client).text))]


def test_export_has_one_row_for_each_note_in_local_time(coordinator_client, worker):
    create_participant(ndis_number="430000100")
    create_case_note(
        worker,
        'Said "hello",\nthen waved',
        "2027-03-02 09:30",
        edited_at=parse_local_time("2027-03-02 10:00"),
    )

    assert get_export(coordinator_client).text == (
        "\ufeffParticipant,NDIS number,Date,Time,Author,Category,Note,Last edited\r\n"
        "Oliver Tran,430000100,2027-03-02,09:30,Mia Rossi,Interaction,"
        '"Said ""hello"",\nthen waved",2027-03-02 10:00\r\n'
    )


def test_export_covers_whole_local_days(coordinator_client, worker):
    for created_at in ("2027-02-28 23:59", "2027-03-01 00:00", "2027-03-07 23:59", "2027-03-08 00:00"):
        create_case_note(worker, created_at, created_at)

    assert list_exported_bodies(coordinator_client) == ["2027-03-01 00:00", "2027-03-07 23:59"]


def test_export_keeps_a_formula_as_text(coordinator_client, worker):
    create_case_note(worker, "=1+1", "2027-03-02 09:30")

    assert list_exported_bodies(coordinator_client) == ["'=1+1"]


def test_export_leaves_out_deleted_notes(coordinator_client, worker):
    create_case_note(worker, created_at="2027-03-02 09:30", deleted_at=parse_local_time("2027-03-02 10:00"))

    assert list_exported_bodies(coordinator_client) == []


def test_worker_cannot_export(worker_client):
    assert get_export(worker_client).status_code == 403


def test_another_organisation_cannot_export(participant):
    assert get_export(create_client(create_other_coordinator())).status_code == 404
