import pytest

from rosella.database import db
from rosella.models.shift import Shift
from tests.factories import build_shift_body, create_shift, create_user
from tests.helpers import set_time
from tests.timesheets.factories import (
    post_approval,
    post_correction,
    send_clock_event,
)


def list_history(client, shift):
    return client.get(f"/shifts/{shift.id}/history").json["items"]


@pytest.fixture
def approved_shift(coordinator_client, worker):
    shift_id = coordinator_client.post("/shifts", json=build_shift_body(worker)).json["id"]
    shift = db.session.get_one(Shift, shift_id)
    send_clock_event(shift, "in", "09:00")
    set_time("2027-03-09 08:00")
    post_correction(coordinator_client, shift)
    post_approval(coordinator_client, shift)
    return shift


def test_history_says_who_did_what_and_when(coordinator_client, approved_shift):
    events = list_history(coordinator_client, approved_shift)

    assert [(event["action"], event["actorName"], event["createdAt"]) for event in events] == [
        ("create", "Hannah Bell", "2027-03-07T21:00:00Z"),
        ("assign", "Hannah Bell", "2027-03-07T21:00:00Z"),
        ("clock_in", "Mia Rossi", "2027-03-07T22:00:00Z"),
        ("correct_times", "Hannah Bell", "2027-03-08T21:00:00Z"),
        ("approve", "Hannah Bell", "2027-03-08T21:00:00Z"),
    ]


def test_worker_sees_only_the_history_of_their_hours(worker_client, approved_shift):
    actions = [event["action"] for event in list_history(worker_client, approved_shift)]

    assert actions == ["clock_in", "correct_times", "approve"]


def test_correction_has_its_times_and_reason(coordinator_client, approved_shift):
    event = list_history(coordinator_client, approved_shift)[3]

    assert (event["start"], event["end"], event["reason"]) == (
        "2027-03-07T22:00:00Z",
        "2027-03-08T02:00:00Z",
        "Flat battery",
    )


def test_reassignment_names_both_workers(coordinator_client, worker):
    shift = create_shift(worker)
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": 1, "workerId": create_user().id})

    (event,) = list_history(coordinator_client, shift)

    assert (event["previousWorkerName"], event["workerName"]) == ("Mia Rossi", "Noah Patel")


def test_edit_names_the_changed_fields(coordinator_client, worker):
    shift = create_shift(worker)
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": 1, "notes": "Bring swimmers"})

    (event,) = list_history(coordinator_client, shift)

    assert (event["action"], event["changedFields"]) == ("edit", ["notes"])


def test_cancellation_says_who_asked(coordinator_client, worker):
    shift = create_shift(worker)
    coordinator_client.post(f"/shifts/{shift.id}/cancel", json={"requestedBy": "participant"})

    (event,) = list_history(coordinator_client, shift)

    assert (event["action"], event["cancellationRequestedBy"]) == ("cancel", "participant")
