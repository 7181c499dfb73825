import pytest

from tests.factories import create_shift
from tests.helpers import get_error, list_alert_kinds, set_time
from tests.timesheets.factories import (
    create_entry,
    get_detail,
    get_only_row,
    post_correction,
    post_correction_request,
)


@pytest.fixture
def shift(worker):
    set_time("2027-03-08 18:00")
    return create_entry(worker)


@pytest.fixture
def request_path(worker_client, shift):
    detail = post_correction_request(worker_client, shift, "09:00", "13:30").json
    return f"/correction-requests/{detail['correctionRequest']['id']}"


def test_request_needs_attention_and_changes_no_minutes(coordinator_client, request_path):
    row = get_only_row(coordinator_client)

    assert (row["correctionRequested"], row["state"], row["clockedMinutes"]) == (True, "needs_attention", 240)


def test_repeated_request_alerts_coordinators_once(worker_client, coordinator, shift, request_path):
    post_correction_request(worker_client, shift, "09:00", "13:30")

    assert list_alert_kinds(coordinator) == ["correction_requested"]


def test_accepting_corrects_the_entry_with_the_workers_reason(coordinator_client, request_path):
    detail = coordinator_client.post(f"{request_path}/accept").json

    assert (detail["clockedMinutes"], detail["correctionReason"]) == (270, "Flat battery")
    assert detail["correctionRequest"]["status"] == "accepted"


def test_worker_sees_why_a_request_was_declined(coordinator_client, worker_client, shift, request_path):
    coordinator_client.post(f"{request_path}/decline", json={"reason": "The family says 13:00"})

    request = get_detail(worker_client, shift)["correctionRequest"]

    assert (request["status"], request["declineReason"]) == ("declined", "The family says 13:00")


def test_declining_alerts_the_worker(coordinator_client, worker, request_path):
    coordinator_client.post(f"{request_path}/decline", json={"reason": "The family says 13:00"})

    assert list_alert_kinds(worker) == ["correction_declined"]


def test_request_that_the_worker_replaced_cannot_be_accepted(
    coordinator_client, worker_client, shift, request_path
):
    post_correction_request(worker_client, shift, "09:00", "14:00")

    assert get_error(coordinator_client.post(f"{request_path}/accept")) == (
        409,
        "correction_request_answered",
    )


def test_correction_to_other_times_supersedes_the_request(coordinator_client, shift, request_path):
    detail = post_correction(coordinator_client, shift, "09:00", "13:15").json

    assert detail["correctionRequest"]["status"] == "superseded"


def test_request_that_now_overlaps_other_hours_cannot_be_accepted(coordinator_client, worker, request_path):
    create_entry(worker, "13:00", "15:00")

    assert get_error(coordinator_client.post(f"{request_path}/accept")) == (409, "hours_overlap")


def test_request_for_a_future_time_is_refused(worker_client, shift):
    assert get_error(post_correction_request(worker_client, shift, "09:00", "18:01")) == (
        409,
        "time_in_future",
    )


def test_worker_can_ask_for_the_hours_of_a_missed_shift(worker_client, worker):
    set_time("2027-03-08 18:00")

    assert post_correction_request(worker_client, create_shift(worker)).json["correctionRequested"] is True
