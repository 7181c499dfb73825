import pytest

from rosella.models.cover import TimeOff
from rosella.models.shift import ShiftStatus
from tests.cover.factories import create_offer, create_time_off
from tests.factories import create_other_coordinator, create_shift, create_user
from tests.helpers import create_client, get_error, list_alert_kinds, list_records

DATES = {"from": "2027-03-08", "to": "2027-03-10"}


def post_time_off(client, **fields):
    return client.post("/time-off", json=DATES | fields)


def create_daily_shifts(worker, days):
    return [create_shift(worker, f"2027-03-{day:02} 09:00", f"2027-03-{day:02} 13:00") for day in days]


def list_worker_names(client, **parameters):
    return [item["workerName"] for item in client.get("/time-off", query_string=parameters).json["items"]]


def test_preview_counts_the_shifts_without_changing_them(worker, worker_client):
    shifts = create_daily_shifts(worker, [8, 10, 11])

    response = worker_client.get("/time-off/preview", query_string=DATES)

    assert response.json == {"shiftCount": 2}
    assert {shift.status for shift in shifts} == {"scheduled"}


def test_creation_returns_the_record_with_the_shift_count(worker, worker_client):
    create_daily_shifts(worker, [8, 9])

    response = post_time_off(worker_client, note="Exams")

    assert response.status_code == 201
    assert (
        response.json.items() >= (DATES | {"workerId": worker.id, "note": "Exams", "shiftCount": 2}).items()
    )


def test_only_shifts_on_the_dates_need_cover(worker, worker_client):
    shifts = create_daily_shifts(worker, [8, 10, 11])

    post_time_off(worker_client)

    assert [shift.status for shift in shifts] == ["needs_cover", "needs_cover", "scheduled"]


def test_started_and_ended_shifts_keep_their_worker(worker, worker_client):
    ended_shift = create_shift(worker, "2027-03-08 04:00", "2027-03-08 06:00")
    started_shift = create_shift(
        worker, "2027-03-08 07:00", "2027-03-08 10:00", status=ShiftStatus.IN_PROGRESS
    )

    post_time_off(worker_client)

    assert [ended_shift.worker_id, started_shift.worker_id] == [worker.id, worker.id]


def test_several_released_shifts_give_each_person_one_alert(coordinator, coordinator_client, worker):
    create_daily_shifts(worker, [8, 9, 10])

    post_time_off(coordinator_client, workerId=worker.id)

    assert (list_alert_kinds(coordinator), list_alert_kinds(worker)) == (["cover_needed"], ["shift_changed"])


def test_workers_entry_without_shifts_alerts_coordinators(coordinator, worker, worker_client):
    post_time_off(worker_client)

    assert (list_alert_kinds(coordinator), list_alert_kinds(worker)) == (["time_off_recorded"], [])


def test_coordinators_entry_without_shifts_alerts_the_worker(coordinator, coordinator_client, worker):
    post_time_off(coordinator_client, workerId=worker.id)

    assert (list_alert_kinds(coordinator), list_alert_kinds(worker)) == ([], ["time_off_recorded"])


def test_board_gives_time_off_as_the_cause(coordinator_client, worker, worker_client):
    create_shift(worker)
    post_time_off(worker_client)

    (shift,) = coordinator_client.get("/cover").json["items"]

    assert shift["unavailability"]["isTimeOff"] is True


def test_pending_offers_on_the_dates_expire(worker, worker_client):
    offers = [create_offer(shift, worker) for shift in create_daily_shifts(None, [10, 11])]

    post_time_off(worker_client)

    assert [offer.status for offer in offers] == ["expired", "pending"]


def test_retry_creates_no_second_record(worker_client):
    post_time_off(worker_client)

    response = post_time_off(worker_client)

    assert (response.status_code, len(list_records(TimeOff))) == (201, 1)


@pytest.mark.parametrize(
    "fields",
    [
        {"from": "2027-03-11"},
        {"to": "2028-03-09"},
        {"from": "2027-03-01", "to": "2027-03-07"},
        {"note": "x" * 501},
    ],
    ids=["reversed", "over_366_days", "past", "long_note"],
)
def test_invalid_request_is_refused(worker_client, fields):
    assert get_error(post_time_off(worker_client, **fields)) == (422, "invalid_input")


def test_coordinator_must_name_the_worker(coordinator_client):
    assert list(post_time_off(coordinator_client).json["details"]["fields"]) == ["workerId"]


def test_coordinator_lists_unended_time_off_soonest_first(coordinator_client, worker):
    create_time_off(worker, "2027-03-20", "2027-03-21")
    create_time_off(create_user("Noah Patel"), "2027-03-01", "2027-03-08")
    create_time_off(create_user("Jack Lee"), "2027-03-01", "2027-03-07")

    assert list_worker_names(coordinator_client) == ["Noah Patel", "Mia Rossi"]


def test_list_filters_by_worker(coordinator_client, worker):
    create_time_off(worker)
    create_time_off(create_user())

    assert list_worker_names(coordinator_client, workerId=worker.id) == ["Mia Rossi"]


def test_worker_lists_only_their_own_time_off(worker, worker_client):
    create_time_off(worker)
    create_time_off(create_user())

    assert list_worker_names(worker_client) == ["Mia Rossi"]


def test_worker_can_be_offered_a_released_shift_after_deletion(coordinator_client, worker, worker_client):
    shift = create_shift(worker)
    time_off_id = post_time_off(worker_client).json["id"]

    worker_client.delete(f"/time-off/{time_off_id}")

    (offer,) = coordinator_client.post(f"/shifts/{shift.id}/offers").json["items"]
    assert offer["workerId"] == worker.id


@pytest.mark.parametrize("create_caller", [create_user, create_other_coordinator])
def test_time_off_outside_the_callers_scope_is_not_found(worker, create_caller):
    time_off = create_time_off(worker)
    client = create_client(create_caller())

    responses = [
        client.get("/time-off", query_string={"workerId": worker.id}),
        client.get("/time-off/preview", query_string=DATES | {"workerId": worker.id}),
        post_time_off(client, workerId=worker.id),
        client.delete(f"/time-off/{time_off.id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
