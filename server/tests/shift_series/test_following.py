import pytest

from tests.factories import create_shift, create_user, parse_local_time
from tests.helpers import get_error, list_alert_kinds, post_clock_event, set_time
from tests.shift_series.helpers import create_series, format_local_times, list_occurrences


@pytest.fixture
def shifts(coordinator_client, worker):
    return create_series(coordinator_client, worker)


def update_following(client, shift, **fields):
    body = {"fromShiftId": shift.id, "version": shift.version, **fields}
    return client.patch(f"/shift-series/{shift.series_id}", json=body)


def test_new_times_apply_from_the_chosen_occurrence(coordinator_client, shifts):
    update_following(coordinator_client, shifts[2], end=parse_local_time("2027-03-22 14:00"))

    assert [times[6:] for times in format_local_times(shifts)] == [
        "09:00-13:00",
        "09:00-13:00",
        "09:00-14:00",
        "09:00-14:00",
    ]


def test_individually_changed_occurrence_is_kept(coordinator_client, shifts):
    coordinator_client.patch(f"/shifts/{shifts[2].id}", json={"version": shifts[2].version, "notes": "Pool"})

    update_following(coordinator_client, shifts[1], notes="Library")

    assert [shift.notes for shift in shifts] == ["", "Library", "Pool", "Library"]


def test_occurrence_that_its_worker_cannot_attend_is_kept(coordinator_client, worker_client, shifts):
    worker_client.post(f"/shifts/{shifts[2].id}/unavailable", json={"reason": "illness"})

    update_following(coordinator_client, shifts[1], workerId=create_user().id)

    assert shifts[2].status == "needs_cover"


def test_started_occurrence_is_kept(coordinator_client, worker_client, shifts):
    post_clock_event(worker_client, shifts[0], "in", "2027-03-08 09:00")

    response = update_following(coordinator_client, shifts[0], notes="Library")

    assert (response.json["shiftCount"], response.json["keptCount"]) == (3, 1)


def test_later_occurrence_that_ended_with_no_worker_is_kept(coordinator_client, worker):
    shifts = create_series(coordinator_client)
    set_time("2027-03-15 13:00")

    update_following(coordinator_client, shifts[0], workerId=worker.id)

    assert [shift.status for shift in shifts[1:]] == ["unfilled", "scheduled", "scheduled"]


def test_reassignment_gives_each_worker_one_alert(coordinator_client, worker, shifts):
    noah = create_user()

    update_following(coordinator_client, shifts[1], workerId=noah.id)

    assert list_alert_kinds(noah) == ["shift_assigned"]
    assert list_alert_kinds(worker) == ["shift_assigned", "shift_changed"]


def test_occurrence_that_the_new_worker_cannot_take_becomes_unfilled(coordinator_client, worker, shifts):
    noah = create_user()
    create_shift(noah, "2027-03-22 08:00", "2027-03-22 10:00")

    update_following(coordinator_client, shifts[1], workerId=noah.id)

    assert [shift.worker_id for shift in shifts] == [worker.id, noah.id, None, noah.id]


def test_reassignment_never_gives_one_worker_two_overlapping_occurrences(coordinator_client, shifts):
    noah = create_user()
    times = {"start": parse_local_time("2027-03-15 08:00"), "end": parse_local_time("2027-03-15 10:00")}
    coordinator_client.patch(
        f"/shifts/{shifts[0].id}", json={"version": shifts[0].version, "workerId": None, **times}
    )

    update_following(coordinator_client, shifts[0], workerId=noah.id)

    assert [shift.worker_id for shift in shifts] == [noah.id, None, noah.id, noah.id]


def test_following_occurrences_cannot_move_to_another_date(coordinator_client, shifts):
    times = {"start": parse_local_time("2027-03-16 09:00"), "end": parse_local_time("2027-03-16 13:00")}

    assert get_error(update_following(coordinator_client, shifts[1], **times)) == (422, "series_date_changed")


def test_stale_version_is_refused(coordinator_client, shifts):
    assert get_error(update_following(coordinator_client, shifts[1], version=0, notes="Pool")) == (
        409,
        "stale_version",
    )


def test_cancellation_applies_from_the_chosen_occurrence(coordinator_client, shifts):
    coordinator_client.post(f"/shift-series/{shifts[0].series_id}/cancel", json={"fromShiftId": shifts[2].id})

    assert [shift.status for shift in shifts] == ["scheduled", "scheduled", "cancelled", "cancelled"]


def test_extension_uses_the_latest_values(coordinator_client, shifts):
    update_following(coordinator_client, shifts[2], notes="Library")

    coordinator_client.post(f"/shift-series/{shifts[0].series_id}/extend", json={"untilDate": "2027-04-05"})

    assert list_occurrences()[4].notes == "Library"
