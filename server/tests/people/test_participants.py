import pytest

from rosella.models.shift import ShiftStatus
from tests.factories import create_participant, create_shift
from tests.helpers import get_error

BODY = {"name": "Grace Okafor", "address": "8 Wattle Ave", "supportSummary": "Walks with a frame."}


def test_ndis_number_is_stored_without_spaces(coordinator_client):
    response = coordinator_client.post("/participants", json={**BODY, "ndisNumber": " 430 123 456"})

    assert response.json["ndisNumber"] == "430123456"


@pytest.mark.parametrize(
    ("fields", "expected_names"),
    [
        ({"ndisNumber": "43012345"}, ["ndisNumber"]),
        ({"lat": -33.8}, ["lat", "lng"]),
        ({"lat": 91, "lng": 0}, ["lat"]),
        ({"name": None}, ["name"]),
    ],
)
def test_invalid_field_is_named(coordinator_client, fields, expected_names):
    response = coordinator_client.post("/participants", json=BODY | fields)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, expected_names)


def test_retry_with_the_same_id_creates_no_duplicate(coordinator_client):
    for _ in range(2):
        coordinator_client.post("/participants", json={**BODY, "id": "participant-1"})

    assert len(coordinator_client.get("/participants").json["items"]) == 1


def test_same_id_with_other_values_is_refused(coordinator_client, participant):
    response = coordinator_client.post("/participants", json={**BODY, "id": participant.id})

    assert get_error(response) == (409, "already_created")


def test_worker_never_sees_the_ndis_number(worker, worker_client):
    participant = create_participant(ndis_number="430123456")
    create_shift(worker, participant=participant)

    assert worker_client.get(f"/participants/{participant.id}").json["ndisNumber"] is None
    assert worker_client.get("/participants").json["items"][0]["ndisNumber"] is None


@pytest.mark.parametrize(
    ("shift_date", "expected_status"),
    [("2027-02-07", 200), ("2027-02-05", 404), ("2027-04-06", 200), ("2027-04-08", 404)],
)
def test_worker_sees_participants_rostered_within_30_days(worker, worker_client, shift_date, expected_status):
    shift = create_shift(worker, f"{shift_date} 09:00", f"{shift_date} 13:00")

    assert worker_client.get(f"/participants/{shift.participant_id}").status_code == expected_status


def test_cancelled_shift_gives_no_access(worker, worker_client):
    create_shift(worker, status=ShiftStatus.CANCELLED)

    assert worker_client.get("/participants").json["items"] == []


def test_new_address_clears_the_coordinates(coordinator_client):
    participant = create_participant(lat=-33.8, lng=151.2)

    coordinator_client.patch(f"/participants/{participant.id}", json={"address": "1 New St"})

    assert (participant.lat, participant.lng) == (None, None)


def test_new_address_moves_only_future_shifts_at_the_previous_one(coordinator_client, participant):
    shifts = [
        create_shift(),
        create_shift(address="Ashfield pool"),
        create_shift(None, "2027-03-01 09:00", "2027-03-01 13:00"),
    ]

    coordinator_client.patch(f"/participants/{participant.id}", json={"address": "1 New St"})

    assert [shift.address for shift in shifts] == ["1 New St", "Ashfield pool", "14 Banksia St, Marrickville"]


def test_deactivation_cancels_shifts_that_have_not_started(coordinator_client, worker, participant):
    shifts = [create_shift(), create_shift(worker, "2027-03-08 07:00", status=ShiftStatus.IN_PROGRESS)]

    coordinator_client.post(f"/participants/{participant.id}/deactivate")

    assert [shift.status for shift in shifts] == ["cancelled", "in_progress"]


def test_deactivated_participant_can_be_reactivated(coordinator_client):
    participant = create_participant(active=False)

    assert coordinator_client.post(f"/participants/{participant.id}/activate").json["active"] is True
