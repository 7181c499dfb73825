import pytest

from tests.factories import create_shift, create_user
from tests.helpers import get_error, set_time
from tests.timesheets.factories import (
    create_entry,
    get_detail,
    get_timesheets,
    list_values,
    post_approval,
    post_correction,
    post_unflagged_approval,
    send_clock_event,
)


@pytest.fixture
def morning_shift(worker):
    """Clocked out at 13:03, after the worker clocked in to the next shift at 12:58."""
    create_entry(worker, "13:00", "15:00", clock_in="12:58")
    set_time("2027-03-08 16:00")
    return create_entry(worker, clock_out="13:03")


def test_unflagged_approval_pays_only_the_later_entry(coordinator_client, morning_shift):
    post_unflagged_approval(coordinator_client)

    assert get_timesheets(coordinator_client)["totals"]["approvedMinutes"] == 122


def test_earlier_entry_cannot_be_approved(coordinator_client, morning_shift):
    assert get_error(post_approval(coordinator_client, morning_shift)) == (409, "hours_overlap")


def test_suggested_times_pay_each_minute_once(coordinator_client, morning_shift):
    suggested_times = get_detail(coordinator_client, morning_shift)["suggestedTimes"]

    post_correction(coordinator_client, morning_shift, **suggested_times)
    post_unflagged_approval(coordinator_client)

    assert get_timesheets(coordinator_client)["totals"]["approvedMinutes"] == 360


def test_clock_out_tapped_hours_late_suggests_the_rostered_end(coordinator_client, worker):
    shift = create_entry(worker, clock_out="20:00")
    create_entry(worker, "15:00", "18:00")

    assert get_detail(coordinator_client, shift)["suggestedTimes"]["clockOut"] == "2027-03-08T02:00:00Z"


def test_overtime_until_the_next_shift_is_kept_in_the_suggestion(coordinator_client, worker):
    shift = create_entry(worker, clock_out="14:02")
    create_entry(worker, "14:00", "18:00")

    assert get_detail(coordinator_client, shift)["suggestedTimes"]["clockOut"] == "2027-03-08T03:00:00Z"


def test_nothing_is_suggested_that_would_lose_rostered_work(coordinator_client, worker):
    shift = create_entry(worker)
    create_entry(worker, "13:00", "15:00", clock_in="12:45", clock_out="12:46")

    assert get_detail(coordinator_client, shift)["suggestedTimes"] is None


def test_entry_that_overlaps_an_open_later_entry_cannot_be_approved(coordinator_client, worker):
    shift = create_entry(worker, "07:00", "09:00")
    send_clock_event(create_shift(worker), "in", "08:50")

    assert get_error(post_approval(coordinator_client, shift)) == (409, "hours_overlap")


@pytest.fixture
def late_synced_shift(coordinator, worker):
    """Clocked in at 12:58, within an entry that is already approved until 13:03."""
    create_entry(worker, clock_out="13:03", approved_by=coordinator.id)
    return create_entry(worker, "13:00", "15:00", clock_in="12:58")


def test_entry_that_overlaps_an_approved_one_cannot_be_approved(coordinator_client, late_synced_shift):
    assert get_error(post_approval(coordinator_client, late_synced_shift)) == (409, "hours_overlap")


def test_entry_that_overlaps_an_approved_one_is_suggested_to_start_after_it(
    coordinator_client, late_synced_shift
):
    detail = get_detail(coordinator_client, late_synced_shift)

    assert detail["suggestedTimes"]["clockIn"] == "2027-03-08T02:03:00Z"


def test_overlap_is_found_at_the_end_of_the_longest_entry(coordinator_client, coordinator, worker):
    create_entry(worker, "2027-03-07 00:00", "00:00", "2027-03-06 23:45", "12:00", approved_by=coordinator.id)

    response = post_approval(coordinator_client, create_entry(worker, "11:59", "13:00"))

    assert get_error(response) == (409, "hours_overlap")


def test_taps_within_the_same_minute_do_not_overlap(coordinator_client, worker):
    create_entry(worker, clock_out="13:00:50")
    create_entry(worker, "13:00", "15:00", clock_in="13:00:10")

    assert list_values(coordinator_client, "hasOverlap") == [False, False]


def test_entries_of_different_workers_do_not_overlap(coordinator_client, worker):
    create_entry(worker)
    create_entry(create_user())

    assert list_values(coordinator_client, "hasOverlap") == [False, False]
