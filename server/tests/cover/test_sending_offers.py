from datetime import date

import pytest

from rosella.models.cover import OfferStatus
from tests.cover.factories import create_offer, create_time_off
from tests.factories import create_organisation, create_shift, create_user
from tests.helpers import get_error, list_alert_kinds, record_queries, set_time


def send_offers(client, shift):
    return client.post(f"/shifts/{shift.id}/offers")


def list_recipient_ids(response):
    return [offer["workerId"] for offer in response.json["items"]]


def test_offers_go_only_to_eligible_workers(coordinator_client, worker, uncovered_shift):
    create_shift(create_user("Busy Worker"), "2027-03-08 12:00", "2027-03-08 15:00")
    create_time_off(create_user("Absent Worker"))
    create_user("Unscreened Worker", screening_expiry_date=date(2027, 3, 7))
    create_user("Pending Worker", active=False)
    create_user("External Worker", organisation=create_organisation("Harbour Care"))

    assert list_recipient_ids(send_offers(coordinator_client, uncovered_shift)) == [worker.id]


def test_worker_who_reported_gets_no_offer(coordinator_client, worker, worker_client):
    other_worker = create_user()
    shift = create_shift(worker)
    worker_client.post(f"/shifts/{shift.id}/unavailable", json={"reason": "illness"})

    assert list_recipient_ids(send_offers(coordinator_client, shift)) == [other_worker.id]


def test_unfilled_shift_can_be_offered(coordinator_client, worker):
    assert list_recipient_ids(send_offers(coordinator_client, create_shift())) == [worker.id]


def test_sending_twice_makes_no_second_pending_offer(coordinator_client, worker, uncovered_shift):
    send_offers(coordinator_client, uncovered_shift)

    response = send_offers(coordinator_client, uncovered_shift)

    assert list_recipient_ids(response) == []
    assert list_alert_kinds(worker) == ["cover_offer"]


def test_worker_who_declined_can_be_offered_again(coordinator_client, worker, uncovered_shift):
    create_offer(uncovered_shift, worker, OfferStatus.DECLINED)

    assert list_recipient_ids(send_offers(coordinator_client, uncovered_shift)) == [worker.id]


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize(("start", "email_count"), [("2027-03-10 08:00", 1), ("2027-03-10 08:01", 0)])
def test_offer_is_emailed_within_48_hours_of_the_start(coordinator_client, sent_emails, start, email_count):
    send_offers(coordinator_client, create_shift(start=start, end="2027-03-10 12:00"))

    assert len(sent_emails) == email_count


def test_scheduled_shift_cannot_be_offered(coordinator_client, worker):
    assert get_error(send_offers(coordinator_client, create_shift(worker))) == (409, "cover_not_needed")


def test_ended_shift_cannot_be_offered(coordinator_client, uncovered_shift):
    set_time("2027-03-08 13:00")

    assert get_error(send_offers(coordinator_client, uncovered_shift)) == (409, "shift_ended")


def count_sending_queries(client):
    shift = create_shift(start="2027-03-20 09:00", end="2027-03-20 13:00")
    with record_queries() as statements:
        send_offers(client, shift)
    return len(statements)


@pytest.mark.usefixtures("worker")
def test_query_count_does_not_depend_on_the_worker_count(coordinator_client):
    expected_count = count_sending_queries(coordinator_client)
    for index in range(10):
        create_user(f"Worker {index}")

    assert count_sending_queries(coordinator_client) == expected_count
