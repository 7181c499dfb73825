import pytest

from rosella.models.cover import Unavailability
from rosella.models.shift import ShiftStatus
from tests.factories import create_shift, create_user
from tests.helpers import get_error, list_alerts, list_records, set_time


def report_unavailable(client, shift, **fields):
    return client.post(
        f"/shifts/{shift.id}/unavailable", json={"reason": "illness", "note": "Fever", **fields}
    )


def test_report_leaves_the_shift_needing_cover_without_a_worker(worker, worker_client):
    shift = create_shift(worker)

    response = report_unavailable(worker_client, shift)

    assert (response.status_code, shift.status, shift.worker_id) == (201, "needs_cover", None)


def test_report_alerts_coordinators_without_the_reason(coordinator, worker, worker_client):
    report_unavailable(worker_client, create_shift(worker))

    (alert,) = list_alerts(coordinator)
    assert alert.kind == "cover_needed"
    assert "illness" not in alert.body
    assert "Fever" not in alert.body


def test_coordinator_records_a_report_for_the_worker(coordinator_client, worker):
    report_unavailable(coordinator_client, create_shift(worker))

    (record,) = list_records(Unavailability)
    assert (record.worker_id, record.reason, record.note) == (worker.id, "illness", "Fever")


def test_retried_report_returns_the_stored_one(worker, worker_client):
    shift = create_shift(worker)
    first_response = report_unavailable(worker_client, shift)

    second_response = report_unavailable(worker_client, shift)

    assert second_response.json["id"] == first_response.json["id"]


def test_worker_who_was_assigned_again_can_report_again(coordinator_client, worker, worker_client):
    shift = create_shift(worker)
    report_unavailable(worker_client, shift)
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": shift.version, "workerId": worker.id})

    report_unavailable(worker_client, shift)

    assert (shift.status, len(list_records(Unavailability))) == ("needs_cover", 2)


def test_report_for_a_replaced_worker_is_refused(coordinator_client, worker):
    response = report_unavailable(coordinator_client, create_shift(create_user()), workerId=worker.id)

    assert get_error(response) == (409, "worker_changed")


def test_report_for_another_workers_shift_is_not_found(worker_client):
    assert report_unavailable(worker_client, create_shift(create_user())).status_code == 404


def test_report_after_clock_in_is_refused(worker, worker_client):
    response = report_unavailable(worker_client, create_shift(worker, status=ShiftStatus.IN_PROGRESS))

    assert get_error(response) == (409, "invalid_transition")


def test_report_for_an_unfilled_shift_is_refused(coordinator_client):
    assert get_error(report_unavailable(coordinator_client, create_shift())) == (409, "invalid_transition")


def test_report_after_the_end_is_refused(worker, worker_client):
    set_time("2027-03-08 13:00")

    assert get_error(report_unavailable(worker_client, create_shift(worker))) == (409, "shift_ended")


@pytest.mark.parametrize(
    ("field_name", "value"), [("reason", "holiday"), ("note", "x" * 501)], ids=["reason", "note"]
)
def test_invalid_field_is_named(worker, worker_client, field_name, value):
    response = report_unavailable(worker_client, create_shift(worker), **{field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]
