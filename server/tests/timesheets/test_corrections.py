import pytest

from tests.factories import create_shift
from tests.helpers import get_error, list_alerts, run_periodic_task_at, set_time
from tests.timesheets.factories import (
    clock_shift,
    create_entry,
    get_detail,
    post_approval,
    post_correction,
    send_clock_event,
)


@pytest.fixture
def shift(worker):
    shift = create_shift(worker)
    clock_shift(shift, "09:00:40", "13:00:10")
    set_time("2027-03-10 08:00")
    return shift


def test_correction_sets_the_minutes_and_marks_the_entry(coordinator_client, shift):
    detail = post_correction(coordinator_client, shift, "09:00", "13:10").json

    assert (detail["clockedMinutes"], detail["corrected"], detail["correctionReason"]) == (
        250,
        True,
        "Flat battery",
    )


def test_correction_leaves_the_clock_events_unchanged(coordinator_client, shift):
    original_events = get_detail(coordinator_client, shift)["clockEvents"]

    post_correction(coordinator_client, shift, "10:00", "12:00")

    assert get_detail(coordinator_client, shift)["clockEvents"] == original_events


def test_correction_alerts_the_worker(coordinator_client, worker, shift):
    post_correction(coordinator_client, shift, "09:00", "13:10")

    (alert,) = list_alerts(worker)
    assert (alert.kind, alert.body) == (
        "timesheet_corrected",
        "Your hours are now Mon 8 March, 09:00 – 13:10.",
    )


@pytest.mark.parametrize("advance_time", [set_time, run_periodic_task_at])
def test_correction_completes_a_missed_shift(coordinator_client, worker, advance_time):
    shift = create_shift(worker)
    advance_time("2027-03-08 14:00")

    detail = post_correction(coordinator_client, shift).json

    assert (detail["shiftStatus"], detail["clockedMinutes"], detail["flags"]) == ("completed", 240, [])


def test_correction_completes_an_open_shift(coordinator_client, worker):
    shift = create_shift(worker)
    send_clock_event(shift, "in", "09:00")
    set_time("2027-03-10 08:00")

    detail = post_correction(coordinator_client, shift).json

    assert (detail["shiftStatus"], detail["clockedMinutes"], detail["flags"]) == ("completed", 240, [])


def test_shift_that_has_not_started_cannot_be_corrected(coordinator_client, worker):
    response = post_correction(coordinator_client, create_shift(worker), "06:00", "07:00")

    assert get_error(response) == (409, "no_timesheet")


@pytest.mark.parametrize(
    ("clock_in", "clock_out", "expected_approved"),
    [
        ("09:01", "13:00", False),
        ("09:00", "13:01", False),
        ("10:00", "14:00", False),
        ("09:00", "13:00", True),
    ],
)
def test_correction_to_other_minutes_clears_the_approval(
    coordinator_client, shift, clock_in, clock_out, expected_approved
):
    post_approval(coordinator_client, shift)

    assert (
        post_correction(coordinator_client, shift, clock_in, clock_out).json["approved"] == expected_approved
    )


@pytest.mark.parametrize(
    ("clock_in", "clock_out", "expected_error"),
    [
        ("13:00", "09:00", (422, "invalid_clock_times")),
        ("09:00:10", "09:00:50", (422, "invalid_clock_times")),
        ("09:00", "2027-03-09 09:01", (409, "entry_too_long")),
        ("2027-03-07 09:00", "2027-03-07 13:00", (409, "time_far_from_shift")),
    ],
)
def test_impossible_times_are_refused(coordinator_client, shift, clock_in, clock_out, expected_error):
    assert get_error(post_correction(coordinator_client, shift, clock_in, clock_out)) == expected_error


def test_future_time_is_refused(coordinator_client, shift):
    set_time("2027-03-08 13:30")

    assert get_error(post_correction(coordinator_client, shift, "09:00", "13:31")) == (409, "time_in_future")


def test_blank_reason_is_refused(coordinator_client, shift):
    response = post_correction(coordinator_client, shift, reason="  ")

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["reason"])


def test_times_that_overlap_the_workers_other_hours_are_refused(coordinator_client, worker, shift):
    other_shift = create_entry(worker, "14:00", "16:00")

    error = post_correction(coordinator_client, shift, "09:00", "14:01").json

    assert (error["code"], error["details"]["shiftId"]) == ("hours_overlap", other_shift.id)


def test_times_may_end_when_the_workers_other_hours_begin(coordinator_client, worker, shift):
    create_entry(worker, "14:00", "16:00")

    assert post_correction(coordinator_client, shift, "09:00", "14:00").status_code == 201


def test_open_entry_counts_as_other_hours_until_its_rostered_end(coordinator_client, worker, shift):
    send_clock_event(create_shift(worker, "2027-03-08 06:00", "2027-03-08 08:00"), "in", "06:00")
    set_time("2027-03-10 08:00")

    assert get_error(post_correction(coordinator_client, shift, "07:59", "13:00")) == (409, "hours_overlap")


def test_correction_of_an_entry_that_changed_is_refused(coordinator_client, shift):
    loaded_version = get_detail(coordinator_client, shift)["version"]
    post_correction(coordinator_client, shift, "09:00", "13:10")

    assert get_error(post_correction(coordinator_client, shift, version=loaded_version)) == (
        409,
        "entry_changed",
    )
