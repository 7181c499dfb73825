import pytest

from tests.factories import create_other_coordinator, create_shift, create_user
from tests.helpers import create_client
from tests.timesheets.factories import (
    FORTNIGHT,
    build_times_body,
    clock_shift,
    create_entry,
    get_timesheets,
    list_values,
    post_approval,
    post_correction,
    post_correction_request,
    put_kilometres,
    send_clock_event,
)

SHARED_ROUTES = [
    "GET /timesheets",
    "GET /timesheets/cancellations",
    "GET /timesheets/{shift_id}/entries",
    "GET /shifts/{shift_id}/history",
    "PUT /timesheets/{shift_id}/kilometres",
]
WORKER_ROUTES = ["POST /timesheets/{shift_id}/correction-requests"]
COORDINATOR_ROUTES = [
    "GET /timesheets/export",
    "GET /timesheets/payroll-export",
    "GET /timesheets/supports-export",
    "POST /timesheets/approvals",
    "POST /timesheets/approvals/unflagged",
    "POST /timesheets/approvals/{approval_id}/undo",
    "POST /timesheets/{shift_id}/corrections",
    "POST /timesheets/{shift_id}/clock-events/accept",
    "POST /timesheets/{shift_id}/clock-events/dismiss",
    "PUT /timesheets/{shift_id}/location",
    "POST /correction-requests/{request_id}/accept",
    "POST /correction-requests/{request_id}/decline",
]


@pytest.fixture
def call_routes(coordinator_client, worker_client, worker):
    """Return a function that calls routes with the ids of `worker`'s records, and returns each status."""
    shift = create_shift(worker)
    event_ids = clock_shift(shift)
    path_ids = {
        "shift_id": shift.id,
        "approval_id": post_approval(coordinator_client, shift).json["approvalId"],
        "request_id": post_correction_request(worker_client, shift).json["correctionRequest"]["id"],
    }
    query = {**FORTNIGHT, "workerId": worker.id}
    body = build_times_body(
        **query,
        shiftIds=[shift.id],
        approved=False,
        kilometres=1,
        clockEventIds=event_ids,
        clockEventId=event_ids[0],
    )

    def send_requests(user, routes):
        client = create_client(user)
        status_by_route = {}
        for route in routes:
            method, path = route.format(**path_ids).split()
            status_by_route[route] = client.open(
                path, method=method, query_string=query, json=body
            ).status_code
        return status_by_route

    return send_requests


def test_worker_may_not_call_a_coordinator_route(call_routes, worker):
    assert call_routes(worker, COORDINATOR_ROUTES) == dict.fromkeys(COORDINATOR_ROUTES, 403)


def test_another_organisations_ids_are_not_found(call_routes):
    routes = SHARED_ROUTES + COORDINATOR_ROUTES

    assert call_routes(create_other_coordinator(), routes) == dict.fromkeys(routes, 404)


def test_another_workers_ids_are_not_found(call_routes):
    routes = SHARED_ROUTES + WORKER_ROUTES

    assert call_routes(create_user(), routes) == dict.fromkeys(routes, 404)


def test_another_organisations_shift_cannot_be_corrected(worker):
    shift = create_entry(worker)

    assert post_correction(create_client(create_other_coordinator()), shift).status_code == 404


def test_another_organisations_shift_cannot_be_approved(worker):
    shift = create_entry(worker)

    assert post_approval(create_client(create_other_coordinator()), shift).status_code == 404


def test_kilometres_cannot_be_set_on_another_workers_shift(worker_client):
    assert put_kilometres(worker_client, create_entry(create_user()), 5).status_code == 404


def test_worker_lists_only_their_own_rows(worker_client, worker):
    create_entry(worker)
    create_entry(create_user())

    assert list_values(worker_client, "workerName") == ["Mia Rossi"]


def test_another_organisation_lists_no_rows(worker):
    create_entry(worker, "01:00", "02:00")
    send_clock_event(create_shift(worker), "in", "07:00", synced_at="08:00")

    assert get_timesheets(create_client(create_other_coordinator()))["items"] == []
