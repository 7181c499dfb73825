import pytest

from rosella.shifts import queries
from rosella.shifts.schemas import ShiftResponse
from tests.factories import create_participant, create_shift, create_user

WEEK = "/shifts?from=2027-03-08&to=2027-03-14"


def list_shift_ids(client, path=WEEK):
    return [item["id"] for item in client.get(path).json["items"]]


def test_rows_have_exactly_the_documented_shape(coordinator_client, worker):
    create_shift(worker)

    (item,) = coordinator_client.get(WEEK).json["items"]

    assert item == ShiftResponse.model_validate(item).model_dump(mode="json", by_alias=True)


def test_shift_belongs_to_its_local_start_date(coordinator_client):
    create_shift(start="2027-03-07 23:59", end="2027-03-08 06:00")
    first_shift = create_shift(start="2027-03-08 00:00", end="2027-03-08 06:00")
    last_shift = create_shift(start="2027-03-14 23:59", end="2027-03-15 06:00")
    create_shift(start="2027-03-15 00:00", end="2027-03-15 06:00")

    assert list_shift_ids(coordinator_client) == [first_shift.id, last_shift.id]


def test_worker_lists_only_their_own_shifts(worker, worker_client):
    own_shift = create_shift(worker)
    create_shift(create_user())
    create_shift()

    assert list_shift_ids(worker_client) == [own_shift.id]


def test_colleagues_shift_is_not_found(worker_client):
    assert worker_client.get(f"/shifts/{create_shift(create_user()).id}").status_code == 404


def test_status_filter_selects_shifts(coordinator_client, worker):
    create_shift(worker)
    unfilled_shift = create_shift()

    assert list_shift_ids(coordinator_client, f"{WEEK}&status=unfilled") == [unfilled_shift.id]


def test_server_sends_the_clock_window(worker, worker_client):
    shift = worker_client.get(f"/shifts/{create_shift(worker).id}").json

    assert (shift["clockInOpensAt"], shift["clockOutClosesAt"]) == (
        "2027-03-07T21:45:00Z",
        "2027-03-08T14:00:00Z",
    )


@pytest.mark.parametrize(
    ("address", "expected_lat"), [("14 banksia st, Marrickville", -33.8), ("Ashfield pool", None)]
)
def test_participants_coordinates_apply_only_at_their_address(coordinator_client, address, expected_lat):
    shift = create_shift(participant=create_participant(lat=-33.8, lng=151.2), address=address)

    assert coordinator_client.get(f"/shifts/{shift.id}").json["lat"] == expected_lat


def test_cursor_continues_a_full_page(coordinator_client, monkeypatch):
    monkeypatch.setattr(queries, "SHIFT_PAGE_SIZE", 2)
    shifts = [create_shift() for _ in range(3)]

    cursor = coordinator_client.get(WEEK).json["nextCursor"]

    assert list_shift_ids(coordinator_client, f"{WEEK}&cursor={cursor}") == [shifts[2].id]


@pytest.mark.parametrize(
    "query", ["from=2027-03-08", "from=2027-03-08&to=2027-03-07", "from=2027-01-01&to=2028-01-03"]
)
def test_missing_reversed_or_long_range_is_refused(coordinator_client, query):
    response = coordinator_client.get(f"/shifts?{query}")

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["to"])
