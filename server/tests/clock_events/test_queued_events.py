import pytest

from tests.factories import create_shift, create_user
from tests.helpers import list_alert_kinds, post_clock_event, run_periodic_task_at


def sync_event(client, shift, kind, local_time):
    return post_clock_event(client, shift, kind, f"2027-03-08 {local_time}", synced_at="2027-03-08 15:00")


@pytest.mark.parametrize("periodic_run_time", ["2027-03-08 08:00", "2027-03-08 14:00"])
def test_device_times_apply_whether_or_not_the_shift_was_marked_missed(
    worker_client, shift, periodic_run_time
):
    run_periodic_task_at(periodic_run_time)

    sync_event(worker_client, shift, "in", "08:58")
    result = sync_event(worker_client, shift, "out", "13:03").json["shift"]

    assert (result["status"], result["clockedInAt"], result["clockedOutAt"]) == (
        "completed",
        "2027-03-07T21:58:00Z",
        "2027-03-08T02:03:00Z",
    )


def test_event_outside_the_window_is_stored_for_review(worker_client, shift):
    event = sync_event(worker_client, shift, "in", "08:30").json

    assert (event["needsReview"], event["reviewReason"]) == (True, "outside_clock_in_window")


def test_event_under_review_leaves_the_shift_unchanged(worker_client, shift):
    result = sync_event(worker_client, shift, "in", "08:30").json["shift"]

    assert (result["status"], result["clockedInAt"]) == ("scheduled", None)


def test_event_under_review_alerts_coordinators(coordinator, worker_client, shift):
    sync_event(worker_client, shift, "in", "08:30")

    assert list_alert_kinds(coordinator) == ["clock_event_review"]


def test_event_for_a_cancelled_shift_is_stored_for_review(coordinator_client, worker_client, shift):
    coordinator_client.post(f"/shifts/{shift.id}/cancel")

    assert sync_event(worker_client, shift, "in", "09:00").json["reviewReason"] == "shift_cancelled"


def test_event_for_a_deleted_shift_is_stored_for_review(coordinator_client, worker_client, shift):
    coordinator_client.delete(f"/shifts/{shift.id}")

    assert sync_event(worker_client, shift, "in", "09:00").json["reviewReason"] == "shift_deleted"


def test_event_for_a_reassigned_shift_is_stored_without_revealing_the_shift(
    coordinator_client, worker_client, shift
):
    coordinator_client.patch(
        f"/shifts/{shift.id}", json={"version": shift.version, "workerId": create_user().id}
    )

    event = sync_event(worker_client, shift, "in", "09:00").json

    assert (event["reviewReason"], event["shift"]) == ("shift_reassigned", None)


def test_clock_out_before_the_clock_in_is_stored_for_review(worker_client, shift):
    sync_event(worker_client, shift, "in", "10:00")

    assert (
        sync_event(worker_client, shift, "out", "09:59").json["reviewReason"] == "clock_out_before_clock_in"
    )


def test_second_clock_in_is_stored_for_review(worker_client, shift):
    sync_event(worker_client, shift, "in", "09:30")

    assert sync_event(worker_client, shift, "in", "09:00").json["reviewReason"] == "already_clocked_in"


def test_shift_that_the_worker_never_held_is_not_found(worker_client):
    assert sync_event(worker_client, create_shift(create_user()), "in", "09:00").status_code == 404


def test_event_queued_before_a_promotion_is_stored(coordinator_client, worker, worker_client, shift):
    run_periodic_task_at("2027-03-08 14:00")
    coordinator_client.patch(f"/users/{worker.id}", json={"role": "coordinator"})

    assert sync_event(worker_client, shift, "in", "09:00").json["shift"]["status"] == "in_progress"


def test_coordinator_cannot_clock_another_persons_shift(coordinator_client, shift):
    assert sync_event(coordinator_client, shift, "in", "09:00").status_code == 403
