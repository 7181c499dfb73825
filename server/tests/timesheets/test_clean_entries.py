"""Each write that can flag an entry must clear its cached `is_clean` mark."""

import pytest

from rosella.models.timesheet import TimesheetEntry
from tests.factories import create_shift, find_first
from tests.timesheets.factories import (
    clock_shift,
    create_entry,
    get_detail,
    post_approval,
    post_correction,
    post_unflagged_approval,
    send_clock_event,
)


@pytest.fixture
def shift(worker):
    shift = create_shift(worker)
    clock_shift(shift)
    return shift


def get_state(client, shift):
    return get_detail(client, shift)["state"]


def move_participant_coordinates(client, shift):
    client.patch(f"/participants/{shift.participant_id}", json={"lat": -34, "lng": 151})


def test_clock_out_marks_an_unflagged_entry(shift):
    assert find_first(TimesheetEntry).is_clean is True


def test_late_synced_clock_in_that_overlaps_clears_the_mark(coordinator_client, worker, shift):
    next_shift = create_shift(worker, "2027-03-08 13:00", "2027-03-08 15:00")

    send_clock_event(next_shift, "in", "12:50", synced_at="16:00")

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_open_entry_whose_shift_is_moved_clears_the_mark(coordinator_client, worker, shift):
    other_shift = create_shift(worker, "2027-03-08 06:00", "2027-03-08 08:00")
    path = f"/shifts/{other_shift.id}"
    coordinator_client.patch(path, json={"version": 1, "workerId": None})
    event_id = send_clock_event(other_shift, "in", "12:50", worker=worker, synced_at="14:00")
    coordinator_client.post(
        f"/timesheets/{other_shift.id}/clock-events/accept", json={"clockEventIds": [event_id]}
    )

    coordinator_client.patch(path, json={"version": 2, "end": "2027-03-08T15:00:00+11:00"})

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_correction_with_variance_clears_the_mark(coordinator_client, shift):
    post_correction(coordinator_client, shift, "09:00", "12:00")

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_accepted_offline_event_clears_the_mark(coordinator_client, shift):
    event_id = send_clock_event(shift, "out", "13:05", synced_at="16:00")

    coordinator_client.post(f"/timesheets/{shift.id}/clock-events/accept", json={"clockEventIds": [event_id]})

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_distant_participant_coordinates_clear_the_mark(coordinator_client, shift):
    move_participant_coordinates(coordinator_client, shift)

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_position_adopted_from_another_shift_clears_the_mark(coordinator_client, worker):
    shift = create_shift(worker, address="Ashfield Pool")
    clock_shift(shift)
    next_shift = create_shift(worker, "2027-03-08 14:00", "2027-03-08 15:00", address="Ashfield Pool")
    event_id = send_clock_event(next_shift, "in", "14:00", lat=-34)

    coordinator_client.put(f"/timesheets/{next_shift.id}/location", json={"clockEventId": event_id})

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_withdrawal_finds_a_flag_that_arose_while_approved(coordinator_client, shift):
    post_approval(coordinator_client, shift)
    move_participant_coordinates(coordinator_client, shift)

    post_approval(coordinator_client, shift, approved=False)

    assert get_state(coordinator_client, shift) == "needs_attention"


def test_unflagged_approval_does_not_trust_the_mark(coordinator_client, worker):
    create_entry(worker, clock_out="14:00", is_clean=True)

    assert post_unflagged_approval(coordinator_client).json["entryCount"] == 0
