from rosella.models.cover import OfferStatus
from rosella.models.shift import ShiftStatus
from tests.cover.factories import create_offer
from tests.factories import create_participant, create_shift, create_user
from tests.helpers import set_time


def list_offers(client):
    return client.get("/offers").json["items"]


def test_offer_shows_the_first_name_and_suburb(worker, worker_client):
    create_offer(create_shift(participant=create_participant(suburb="Marrickville")), worker)

    (offer,) = list_offers(worker_client)

    assert (offer["participantFirstName"], offer["suburb"]) == ("Oliver", "Marrickville")


def test_offer_at_another_address_has_no_suburb(worker, worker_client):
    participant = create_participant(suburb="Marrickville")
    create_offer(create_shift(participant=participant, address="Ashfield Pool"), worker)

    assert list_offers(worker_client)[0]["suburb"] is None


def test_offer_reveals_no_other_personal_details(coordinator_client, worker_client):
    shift = create_shift(create_user("Tom Walsh"), notes="Key under the mat")
    coordinator_client.post(f"/shifts/{shift.id}/unavailable", json={"reason": "illness", "note": "Fever"})
    coordinator_client.post(f"/shifts/{shift.id}/offers")

    text = worker_client.get("/offers").text

    details = ["Oliver", "Tran", "Banksia", "Key under", "Tom", "illness", "Fever"]
    assert [detail for detail in details if detail in text] == ["Oliver"]


def test_offer_gives_no_access_to_the_shift(worker, worker_client, uncovered_shift):
    create_offer(uncovered_shift, worker)

    assert worker_client.get(f"/shifts/{uncovered_shift.id}").status_code == 404


def test_offer_states_the_minutes_rostered_in_its_week(worker, worker_client, uncovered_shift):
    create_shift(worker, "2027-03-14 22:00", "2027-03-15 06:00")
    create_shift(worker, "2027-03-15 18:00", "2027-03-15 21:00")
    create_shift(worker, "2027-03-09 09:00", "2027-03-09 13:00", status=ShiftStatus.CANCELLED)
    create_offer(uncovered_shift, worker)

    assert list_offers(worker_client)[0]["weekMinutes"] == 480


def test_open_offer_states_why_it_cannot_be_accepted(worker, worker_client, uncovered_shift):
    create_offer(uncovered_shift, worker)
    create_shift(worker)

    assert [reason["code"] for reason in list_offers(worker_client)[0]["reasons"]] == ["shift_conflict"]


def test_outcome_follows_the_offer_and_its_shift(worker, worker_client):
    create_offer(create_shift(), worker)
    create_offer(create_shift(worker), worker, OfferStatus.ACCEPTED)
    create_offer(create_shift(), worker, OfferStatus.DECLINED)
    create_offer(create_shift(create_user()), worker, OfferStatus.EXPIRED)
    create_offer(create_shift(worker, status=ShiftStatus.CANCELLED), worker, OfferStatus.ACCEPTED)

    outcomes = [offer["outcome"] for offer in list_offers(worker_client)]

    assert outcomes == ["open", "assigned", "declined", "already_covered", "withdrawn"]


def test_only_the_latest_offer_of_a_shift_is_listed(worker, worker_client, uncovered_shift):
    create_offer(uncovered_shift, worker, OfferStatus.DECLINED)
    create_offer(uncovered_shift, worker)

    assert [offer["status"] for offer in list_offers(worker_client)] == ["pending"]


def test_offer_is_not_listed_a_week_after_its_end(worker, worker_client, uncovered_shift):
    create_offer(uncovered_shift, worker, OfferStatus.EXPIRED)
    set_time("2027-03-15 13:00")

    assert list_offers(worker_client) == []


def test_other_workers_offers_are_not_listed(worker_client, uncovered_shift):
    create_offer(uncovered_shift, create_user())

    assert list_offers(worker_client) == []
