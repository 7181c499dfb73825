import pytest

from rosella.models.clock_event import ClockEvent
from tests.factories import create_shift, create_user
from tests.helpers import create_client, get_error, list_records, post_clock_event


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("08:44:59", 409), ("08:45", 201), ("12:59:59", 201), ("13:00", 409)]
)
def test_clock_in_window_runs_from_15_minutes_early_to_the_end(
    worker_client, shift, local_time, expected_status
):
    assert (
        post_clock_event(worker_client, shift, "in", f"2027-03-08 {local_time}").status_code
        == expected_status
    )


def test_clock_in_starts_the_shift(worker_client, shift):
    assert (
        post_clock_event(worker_client, shift, "in", "2027-03-08 09:00").json["shift"]["status"]
        == "in_progress"
    )


def test_clock_out_completes_the_shift(worker_client, shift):
    post_clock_event(worker_client, shift, "in", "2027-03-08 09:00")

    assert (
        post_clock_event(worker_client, shift, "out", "2027-03-08 13:00").json["shift"]["status"]
        == "completed"
    )


def test_server_time_is_the_effective_time(worker_client, shift):
    response = post_clock_event(
        worker_client, shift, "in", "2027-03-08 09:30", deviceTime="2027-03-08T06:00:00+11:00"
    )

    assert response.json["shift"]["clockedInAt"] == "2027-03-07T22:30:00Z"


@pytest.mark.parametrize(("local_time", "expected_status"), [("01:00", 201), ("01:00:01", 409)])
def test_clock_out_closes_12_hours_after_the_end(worker_client, shift, local_time, expected_status):
    post_clock_event(worker_client, shift, "in", "2027-03-08 09:00")

    assert (
        post_clock_event(worker_client, shift, "out", f"2027-03-09 {local_time}").status_code
        == expected_status
    )


def test_repeated_id_returns_the_stored_event(worker_client, shift):
    first_response = post_clock_event(worker_client, shift, "in", "2027-03-08 09:00", id="event-1")

    response = post_clock_event(
        worker_client, shift, "in", "2027-03-08 09:00", synced_at="2027-03-08 10:00", id="event-1"
    )

    assert (response.status_code, response.json) == (200, first_response.json)


def test_id_of_another_workers_event_reveals_nothing(worker_client, shift):
    post_clock_event(worker_client, shift, "in", "2027-03-08 09:00", id="event-1")
    noah = create_user()

    assert (
        post_clock_event(
            create_client(noah), create_shift(noah), "in", "2027-03-08 09:00", id="event-1"
        ).status_code
        == 404
    )


def test_second_clock_in_is_refused_and_not_stored(worker_client, shift):
    post_clock_event(worker_client, shift, "in", "2027-03-08 09:00")

    response = post_clock_event(worker_client, shift, "in", "2027-03-08 09:01")

    assert get_error(response) == (409, "already_clocked_in")
    assert len(list_records(ClockEvent)) == 1


def test_second_clock_out_is_refused(worker_client, shift):
    post_clock_event(worker_client, shift, "in", "2027-03-08 09:00")
    post_clock_event(worker_client, shift, "out", "2027-03-08 13:00")

    assert get_error(post_clock_event(worker_client, shift, "out", "2027-03-08 13:01")) == (
        409,
        "already_clocked_out",
    )


def test_clock_out_needs_a_clock_in(worker_client, shift):
    assert get_error(post_clock_event(worker_client, shift, "out", "2027-03-08 12:00")) == (
        409,
        "not_clocked_in",
    )


def test_open_shift_does_not_block_the_next_clock_in(worker, worker_client, shift):
    post_clock_event(
        worker_client, create_shift(worker, "2027-03-07 22:00", "2027-03-08 06:00"), "in", "2027-03-07 22:00"
    )

    assert post_clock_event(worker_client, shift, "in", "2027-03-08 08:50").status_code == 201
