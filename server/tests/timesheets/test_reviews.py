import pytest

from tests.factories import create_shift, create_user
from tests.helpers import get_error, list_alert_kinds, set_time
from tests.timesheets.factories import (
    clock_shift,
    create_entry,
    get_detail,
    get_only_row,
    get_timesheets,
    list_values,
    post_approval,
    post_correction,
    post_correction_request,
    read_export,
    send_clock_event,
)


def post_review(client, decision, shift, worker, event_ids, **fields):
    body = {"workerId": worker.id, "clockEventIds": event_ids, **fields}
    return client.post(f"/timesheets/{shift.id}/clock-events/{decision}", json=body)


@pytest.fixture
def shift(worker):
    return create_shift(worker)


@pytest.fixture
def cancelled_event_ids(coordinator_client, shift):
    """The worker clocked 08:58 to 13:03 offline, unaware that the participant had cancelled."""
    coordinator_client.post(f"/shifts/{shift.id}/cancel", json={"requestedBy": "participant"})
    return clock_shift(shift, "08:58", "13:03", synced_at="15:00")


@pytest.fixture
def shared_shift(coordinator_client, worker, shift):
    """Both the original worker, whose events are accepted, and the replacement worked this shift."""
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": 1, "workerId": create_user().id})
    clock_shift(shift)
    event_ids = clock_shift(shift, "08:58", "13:03", worker=worker, synced_at="15:00")
    post_review(coordinator_client, "accept", shift, worker, event_ids)
    return shift


def test_events_awaiting_review_are_listed_without_minutes(coordinator_client, cancelled_event_ids):
    row = get_only_row(coordinator_client)

    assert (row["needsReview"], row["state"], row["clockedMinutes"]) == (True, "needs_attention", None)


def test_accepted_events_become_the_workers_hours(coordinator_client, worker, shift, cancelled_event_ids):
    detail = post_review(coordinator_client, "accept", shift, worker, cancelled_event_ids).json

    assert (detail["needsReview"], detail["clockedMinutes"], detail["shiftStatus"]) == (
        False,
        245,
        "cancelled",
    )


def test_earliest_clock_in_and_latest_clock_out_are_accepted(
    coordinator_client, worker, shift, cancelled_event_ids
):
    event_ids = cancelled_event_ids + clock_shift(shift, "09:10", "12:00", synced_at="15:00")

    assert post_review(coordinator_client, "accept", shift, worker, event_ids).json["clockedMinutes"] == 245


def test_worked_shift_is_not_also_a_short_notice_cancellation(
    coordinator_client, worker, shift, cancelled_event_ids
):
    post_review(coordinator_client, "accept", shift, worker, cancelled_event_ids)

    assert get_timesheets(coordinator_client)["totals"]["cancellationCount"] == 0


def test_dismissed_events_leave_the_list(coordinator_client, worker, shift, cancelled_event_ids):
    post_review(coordinator_client, "dismiss", shift, worker, cancelled_event_ids, reason="Not worked")

    assert get_timesheets(coordinator_client)["items"] == []


def test_correction_request_after_a_dismissal_is_listed(
    coordinator_client, worker_client, worker, shift, cancelled_event_ids
):
    post_review(coordinator_client, "dismiss", shift, worker, cancelled_event_ids, reason="Not worked")

    post_correction_request(worker_client, shift)

    assert list_values(coordinator_client, "state") == ["needs_attention"]


def test_dismissed_events_stay_stored(coordinator_client, worker, shift, cancelled_event_ids):
    detail = post_review(
        coordinator_client, "dismiss", shift, worker, cancelled_event_ids, reason="Not worked"
    ).json

    assert [event["id"] for event in detail["clockEvents"]] == cancelled_event_ids


def test_dismissal_alerts_the_worker(coordinator_client, worker, shift, cancelled_event_ids):
    post_review(coordinator_client, "dismiss", shift, worker, cancelled_event_ids, reason="Not worked")

    assert list_alert_kinds(worker) == ["shift_changed", "correction_declined"]


def test_dismissal_needs_a_reason(coordinator_client, worker, shift, cancelled_event_ids):
    assert post_review(coordinator_client, "dismiss", shift, worker, cancelled_event_ids).status_code == 422


def test_event_is_reviewed_only_once(coordinator_client, worker, shift, cancelled_event_ids):
    post_review(coordinator_client, "dismiss", shift, worker, cancelled_event_ids, reason="Not worked")

    response = post_review(coordinator_client, "accept", shift, worker, cancelled_event_ids)

    assert get_error(response) == (409, "already_reviewed")


def test_clock_out_cannot_be_accepted_without_a_clock_in(
    coordinator_client, worker, shift, cancelled_event_ids
):
    response = post_review(coordinator_client, "accept", shift, worker, cancelled_event_ids[1:])

    assert get_error(response) == (409, "clock_in_missing")


def test_events_that_overlap_the_workers_other_hours_cannot_be_accepted(
    coordinator_client, worker, shift, cancelled_event_ids
):
    create_entry(worker, "12:00", "14:00")

    response = post_review(coordinator_client, "accept", shift, worker, cancelled_event_ids)

    assert get_error(response) == (409, "hours_overlap")


def test_both_workers_of_one_shift_can_be_paid(coordinator_client, shared_shift):
    post_approval(coordinator_client, shared_shift)

    rows = read_export(coordinator_client, "payroll-export")

    assert [(row["Worker"], row["Total minutes"]) for row in rows] == [
        ("Mia Rossi", "245"),
        ("Noah Patel", "240"),
    ]


def test_one_worker_of_a_shared_shift_can_be_approved_alone(coordinator_client, worker, shared_shift):
    post_approval(coordinator_client, shared_shift, workerId=worker.id)

    assert get_timesheets(coordinator_client)["totals"]["approvedMinutes"] == 245


def test_correction_of_a_shared_shift_defaults_to_the_rostered_worker(coordinator_client, shared_shift):
    assert post_correction(coordinator_client, shared_shift).json["workerName"] == "Noah Patel"


def test_worker_sees_only_their_own_part_of_a_shared_shift(worker_client, worker, shared_shift):
    detail = get_detail(worker_client, shared_shift)

    assert [event["workerId"] for event in detail["clockEvents"]] == [worker.id, worker.id]


def test_hours_on_a_deleted_shift_can_be_paid(coordinator_client, worker, shift):
    coordinator_client.delete(f"/shifts/{shift.id}")
    post_review(coordinator_client, "accept", shift, worker, clock_shift(shift, synced_at="15:00"))

    post_approval(coordinator_client, shift)

    assert get_timesheets(coordinator_client)["totals"]["approvedMinutes"] == 240


def test_worker_can_clock_out_after_an_early_clock_in_is_accepted(coordinator_client, worker, shift):
    event_id = send_clock_event(shift, "in", "08:30", synced_at="09:30")
    post_review(coordinator_client, "accept", shift, worker, [event_id])

    send_clock_event(shift, "out", "13:00")

    assert list_values(coordinator_client, "clockedMinutes") == [270]


def test_accepted_clock_out_replaces_an_approved_correction(coordinator_client, worker, shift):
    send_clock_event(shift, "in", "09:00")
    set_time("2027-03-08 14:00")
    post_correction(coordinator_client, shift)
    post_approval(coordinator_client, shift)
    event_id = send_clock_event(shift, "out", "13:20", synced_at="15:00")

    detail = post_review(coordinator_client, "accept", shift, worker, [event_id]).json

    assert (detail["clockedMinutes"], detail["approved"]) == (260, False)


def test_worker_who_is_rostered_again_after_an_accepted_clock_in_can_clock_out(
    coordinator_client, worker, shift
):
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": 1, "workerId": None})
    event_id = send_clock_event(shift, "in", "09:00", worker=worker, synced_at="09:30")
    post_review(coordinator_client, "accept", shift, worker, [event_id])
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": 2, "workerId": worker.id})

    send_clock_event(shift, "out", "13:00")

    assert list_values(coordinator_client, "clockedMinutes") == [240]
