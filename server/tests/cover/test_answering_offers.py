from datetime import date

import pytest

from tests.cover.factories import create_offer
from tests.factories import build_shift_body, create_shift, create_user, parse_local_time
from tests.helpers import create_client, get_error, list_alert_kinds, set_time


@pytest.fixture
def offer(uncovered_shift, worker):
    return create_offer(uncovered_shift, worker)


@pytest.fixture
def other_offer(uncovered_shift):
    return create_offer(uncovered_shift, create_user())


def accept_offer(offer):
    return create_client(offer.worker).post(f"/offers/{offer.id}/accept")


def decline_offer(offer):
    return create_client(offer.worker).post(f"/offers/{offer.id}/decline")


def test_acceptance_assigns_the_shift(offer, worker):
    response = accept_offer(offer)

    assert (response.json["status"], response.json["workerId"]) == ("scheduled", worker.id)


def test_acceptance_expires_the_other_offers(offer, other_offer):
    accept_offer(offer)

    assert (offer.status, other_offer.status) == ("accepted", "expired")


def test_acceptance_alerts_coordinators(offer, coordinator):
    accept_offer(offer)

    assert list_alert_kinds(coordinator) == ["cover_filled"]


def test_second_acceptor_is_told_already_covered(offer, other_offer):
    accept_offer(offer)

    assert get_error(accept_offer(other_offer)) == (409, "already_covered")


def test_acceptance_after_a_direct_assignment_is_told_already_covered(coordinator_client, offer):
    coordinator_client.patch(f"/shifts/{offer.shift_id}", json={"version": 1, "workerId": create_user().id})

    assert get_error(accept_offer(offer)) == (409, "already_covered")


def test_retried_acceptance_succeeds_and_changes_nothing(offer):
    first_response = accept_offer(offer)

    second_response = accept_offer(offer)

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_worker_cannot_accept_two_overlapping_offers(offer, worker):
    overlapping_offer = create_offer(create_shift(start="2027-03-08 12:00", end="2027-03-08 15:00"), worker)
    accept_offer(offer)

    assert get_error(accept_offer(overlapping_offer)) == (409, "shift_conflict")


def test_worker_cannot_accept_after_their_screening_expiry(offer, worker):
    worker.screening_expiry_date = date(2027, 3, 7)

    assert get_error(accept_offer(offer)) == (409, "screening_expired")


def test_offer_for_previous_times_cannot_be_accepted(coordinator_client, offer):
    end = parse_local_time("2027-03-08 17:00").isoformat()
    coordinator_client.patch(f"/shifts/{offer.shift_id}", json={"version": 1, "end": end})

    assert get_error(accept_offer(offer)) == (409, "offer_closed")


def test_offer_of_a_cancelled_shift_cannot_be_accepted(coordinator_client, offer):
    coordinator_client.post(f"/shifts/{offer.shift_id}/cancel", json={})

    assert get_error(accept_offer(offer)) == (409, "offer_closed")


def test_offer_closes_at_the_end_before_the_periodic_task_runs(offer):
    set_time("2027-03-08 13:00")

    assert get_error(accept_offer(offer)) == (409, "offer_closed")


def test_declined_offer_cannot_be_accepted(offer):
    decline_offer(offer)

    assert get_error(accept_offer(offer)) == (409, "offer_closed")


def test_accepted_offer_cannot_be_declined(offer):
    accept_offer(offer)

    assert get_error(decline_offer(offer)) == (409, "offer_closed")


def test_decline_records_the_response(offer):
    response = decline_offer(offer)

    assert (response.json["status"], response.json["respondedAt"]) == ("declined", "2027-03-07T21:00:00Z")


@pytest.mark.usefixtures("other_offer")
def test_decline_alerts_nobody_while_another_offer_is_pending(offer, coordinator):
    decline_offer(offer)

    assert list_alert_kinds(coordinator) == []


def test_last_decline_alerts_coordinators_once(offer, other_offer, coordinator):
    decline_offer(other_offer)

    decline_offer(offer)
    decline_offer(offer)

    assert list_alert_kinds(coordinator) == ["cover_declined"]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_another_workers_offer_is_not_found(worker_client, other_offer, action):
    assert worker_client.post(f"/offers/{other_offer.id}/{action}").status_code == 404


def test_last_eligible_workers_decline_alerts_coordinators(
    coordinator, coordinator_client, offer, other_offer
):
    coordinator_client.post("/shifts", json=build_shift_body(other_offer.worker))

    decline_offer(offer)

    assert list_alert_kinds(coordinator) == ["cover_declined"]


def test_rostering_the_last_waiting_worker_elsewhere_alerts_coordinators(
    coordinator, coordinator_client, offer
):
    coordinator_client.post("/shifts", json=build_shift_body(offer.worker))

    assert list_alert_kinds(coordinator) == ["cover_declined"]


def test_ineligible_workers_decline_gives_no_second_alert(coordinator, coordinator_client, offer):
    coordinator_client.post("/shifts", json=build_shift_body(offer.worker))

    decline_offer(offer)

    assert list_alert_kinds(coordinator) == ["cover_declined"]


@pytest.mark.parametrize(
    "fields", [{"active": False}, {"role": "coordinator"}, {"screeningExpiryDate": "2027-03-07"}]
)
def test_edit_that_makes_the_last_waiting_worker_ineligible_alerts_coordinators(
    coordinator, coordinator_client, offer, fields
):
    coordinator_client.patch(f"/users/{offer.worker_id}", json=fields)

    assert list_alert_kinds(coordinator) == ["cover_declined"]


def test_time_off_of_the_last_waiting_worker_alerts_coordinators(coordinator, coordinator_client, offer):
    coordinator_client.post(
        "/time-off", json={"workerId": offer.worker_id, "from": "2027-03-08", "to": "2027-03-08"}
    )

    assert list_alert_kinds(coordinator) == ["cover_declined"]
