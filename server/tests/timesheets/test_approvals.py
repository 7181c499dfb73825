from tests.factories import create_shift, create_user
from tests.helpers import get_error, set_time
from tests.timesheets.factories import (
    clock_shift,
    create_entry,
    get_only_row,
    get_timesheets,
    list_values,
    post_approval,
    post_correction_request,
    post_unflagged_approval,
    put_kilometres,
    send_clock_event,
)


def test_approval_records_the_coordinator(coordinator_client, coordinator, worker):
    post_approval(coordinator_client, create_entry(worker))

    row = get_only_row(coordinator_client)

    assert (row["approved"], row["approvedBy"]) == (True, coordinator.id)


def test_approval_can_be_withdrawn(coordinator_client, coordinator, worker):
    post_approval(coordinator_client, create_entry(worker, approved_by=coordinator.id), approved=False)

    assert list_values(coordinator_client, "approved") == [False]


def test_repeated_approval_changes_nothing(coordinator_client, worker):
    shift = create_entry(worker)
    post_approval(coordinator_client, shift, version=1)

    assert post_approval(coordinator_client, shift, version=1).json["entryCount"] == 0


def test_open_entry_cannot_be_approved(coordinator_client, worker):
    shift = create_shift(worker)
    send_clock_event(shift, "in", "09:00")

    assert get_error(post_approval(coordinator_client, shift)) == (409, "entry_not_finished")


def test_refused_request_approves_none_of_its_shifts(coordinator_client, worker):
    post_approval(coordinator_client, create_entry(worker, "01:00", "02:00"), create_shift(worker))

    assert list_values(coordinator_client, "approved") == [False]


def test_entry_that_changed_after_it_was_loaded_is_refused(coordinator_client, worker_client, worker):
    shift = create_entry(worker)
    loaded_version = get_only_row(coordinator_client)["version"]
    put_kilometres(worker_client, shift, 80)

    response = post_approval(coordinator_client, shift, version=loaded_version)

    assert get_error(response) == (409, "entry_changed")


def test_entry_with_a_correction_request_since_it_was_loaded_is_refused(
    coordinator_client, worker_client, worker
):
    set_time("2027-03-08 14:00")
    shift = create_entry(worker)
    loaded_version = get_only_row(coordinator_client)["version"]
    post_correction_request(worker_client, shift, "09:00", "13:30")

    response = post_approval(coordinator_client, shift, version=loaded_version)

    assert get_error(response) == (409, "entry_changed")


def test_unflagged_approval_leaves_flagged_entries(coordinator_client, worker):
    create_entry(worker, "01:00", "02:00", clock_out="03:00")
    create_entry(worker)

    post_unflagged_approval(
        coordinator_client, unflaggedDigest=get_timesheets(coordinator_client)["unflaggedDigest"]
    )

    assert list_values(coordinator_client, "approved") == [False, True]


def test_unflagged_approval_leaves_an_entry_with_a_flagged_clock_event(coordinator_client, worker):
    clock_shift(create_shift(worker), lat=None, lng=None)

    assert post_unflagged_approval(coordinator_client).json["entryCount"] == 0


def test_unflagged_approval_leaves_an_entry_with_a_correction_request(
    coordinator_client, worker_client, worker
):
    set_time("2027-03-08 14:00")
    post_correction_request(worker_client, create_entry(worker), "09:00", "13:30")

    assert post_unflagged_approval(coordinator_client).json["entryCount"] == 0


def test_unflagged_approval_keeps_to_the_range_and_worker(coordinator_client, worker):
    create_entry(worker)
    create_entry(worker, "2027-02-28 09:00", "2027-02-28 13:00")
    create_entry(create_user())

    assert post_unflagged_approval(coordinator_client, workerId=worker.id).json["entryCount"] == 1


def test_unflagged_approval_is_refused_after_an_entry_changed(coordinator_client, worker_client, worker):
    shift = create_entry(worker)
    loaded_digest = get_timesheets(coordinator_client)["unflaggedDigest"]
    put_kilometres(worker_client, shift, 80)

    response = post_unflagged_approval(coordinator_client, unflaggedDigest=loaded_digest)

    assert get_error(response) == (409, "entry_changed")


def test_undo_keeps_earlier_approvals(coordinator_client, worker):
    create_entry(worker, "01:00", "02:00")
    post_approval(coordinator_client, create_entry(worker))
    approval_id = post_unflagged_approval(coordinator_client).json["approvalId"]

    coordinator_client.post(f"/timesheets/approvals/{approval_id}/undo")

    assert get_timesheets(coordinator_client)["totals"]["approvedMinutes"] == 240
