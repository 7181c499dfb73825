import pytest

from rosella.imports.cells import join_address
from rosella.models.participant import Participant
from tests.factories import create_participant
from tests.helpers import list_records, record_queries
from tests.imports.helpers import upload_file


def import_rows(client, *rows, dry_run=False):
    """Import rows of name, address and NDIS number, and return their statuses."""
    content = "\n".join(["Name,Address,NDIS number", *rows])
    response = upload_file(client, f"/imports/participants?dryRun={dry_run}", content)
    return [row["status"] for row in response.json["rows"]]


def test_filled_template_sets_every_field(coordinator_client):
    template = coordinator_client.get("/imports/participants/template").text
    row = 'Grace Okafor,8 Wattle Ave,Ashfield,Uses a frame,"Falls risk\r\nLatex",Ada,491570006,430 000 101'

    upload_file(coordinator_client, "/imports/participants", template + row)

    (participant,) = coordinator_client.get("/participants").json["items"]
    expected_fields = {
        "name": "Grace Okafor",
        "address": "8 Wattle Ave, Ashfield",
        "suburb": "Ashfield",
        "supportSummary": "Uses a frame",
        "safetyAlerts": "Falls risk\nLatex",
        "emergencyContactName": "Ada",
        "emergencyContactPhone": "0491570006",
        "ndisNumber": "430000101",
    }
    assert {name: participant[name] for name in expected_fields} == expected_fields


def test_ndis_number_matches_a_renamed_participant(coordinator_client):
    participant = create_participant("Grace Okafor", ndis_number="430000101")

    import_rows(coordinator_client, "Grace Adeyemi,8 Wattle Ave,430000101")

    assert participant.name == "Grace Adeyemi"


def test_name_matches_without_regard_to_case_or_punctuation(coordinator_client):
    create_participant("Liam O\u2019Brien")

    assert import_rows(coordinator_client, "LIAM O'BRIEN,8 Wattle Ave,") == ["updated"]


def test_missing_column_keeps_the_stored_safety_alerts(coordinator_client):
    participant = create_participant(safety_alerts="Peanut allergy")

    import_rows(coordinator_client, "Oliver Tran,8 Wattle Ave,")

    assert (participant.address, participant.safety_alerts) == ("8 Wattle Ave", "Peanut allergy")


def test_new_address_clears_the_coordinates(coordinator_client):
    participant = create_participant(lat=-33.9, lng=151.1)

    import_rows(coordinator_client, "Oliver Tran,8 Wattle Ave,")

    assert (participant.lat, participant.lng) == (None, None)


def test_respelled_address_keeps_the_coordinates(coordinator_client):
    participant = create_participant(address="8 Wattle Ave, Ashfield", lat=-33.9, lng=151.1)

    assert import_rows(coordinator_client, "Oliver Tran,8 WATTLE AVE. ASHFIELD,") == ["unchanged"]
    assert participant.lat == -33.9


@pytest.mark.parametrize(
    ("address", "expected_address"),
    [
        ("8 Ashfield Rd", "8 Ashfield Rd, Ashfield"),
        ("8 Wattle Ave, Ashfield", "8 Wattle Ave, Ashfield"),
        ("8 Wattle Ave ASHFIELD NSW 2131", "8 Wattle Ave ASHFIELD NSW 2131"),
    ],
)
def test_suburb_is_added_to_an_address_that_lacks_it(address, expected_address):
    assert join_address(address, "Ashfield") == expected_address


def test_namesake_with_another_ndis_number_is_new(coordinator_client):
    create_participant("Sam Lee", ndis_number="430000101")

    assert import_rows(coordinator_client, "Sam Lee,8 Wattle Ave,430000102") == ["new"]


def test_namesake_listed_beside_the_existing_participant_is_new(coordinator_client):
    create_participant("Sam Lee", address="3 Myrtle St")

    assert import_rows(coordinator_client, "Sam Lee,8 Wattle Ave,", "Sam Lee,3 Myrtle St,") == [
        "new",
        "unchanged",
    ]


def test_importing_namesakes_again_adds_no_duplicates(coordinator_client):
    rows = ("Sam Lee,8 Wattle Ave,", "Sam Lee,3 Myrtle St,")
    import_rows(coordinator_client, *rows)

    import_rows(coordinator_client, *rows)

    assert len(list_records(Participant)) == 2


def test_row_that_could_be_either_namesake_is_invalid(coordinator_client):
    create_participant("Sam Lee", address="3 Myrtle St")
    create_participant("Sam Lee", address="8 Wattle Ave")

    assert import_rows(coordinator_client, "Sam Lee,61 Paperbark St,", dry_run=True) == ["invalid"]


def test_repeated_ndis_number_is_invalid(coordinator_client):
    rows = ("Sam Lee,8 Wattle Ave,430000101", "Ada Lin,3 Myrtle St,430 000 101")

    assert import_rows(coordinator_client, *rows, dry_run=True) == ["new", "invalid"]


def test_repeated_name_and_address_is_invalid(coordinator_client):
    rows = ("Sam Lee,8 Wattle Ave,", "sam lee,8 Wattle Ave.,")

    assert import_rows(coordinator_client, *rows, dry_run=True) == ["new", "invalid"]


def test_rows_with_different_empty_cells_are_inserted_together(coordinator_client):
    rows = "".join(f"Person {index},8 Wattle Ave,{index % 2 or ''}\n" for index in range(10))

    with record_queries() as statements:
        upload_file(coordinator_client, "/imports/participants", f"Name,Address,Safety alerts\n{rows}")

    assert sum(statement.startswith("INSERT INTO participants") for statement in statements) == 1
