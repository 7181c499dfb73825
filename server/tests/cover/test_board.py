import pytest

from rosella.cover import board
from rosella.models.cover import OfferStatus
from rosella.models.shift import ShiftStatus
from tests.cover.factories import create_offer
from tests.factories import (
    build_shift_body,
    create_shift,
    create_user,
    parse_local_time,
)
from tests.helpers import set_time


def create_day_shift(day, status=ShiftStatus.NEEDS_COVER):
    return create_shift(start=f"{day} 09:00", end=f"{day} 13:00", status=status)


def list_board(client):
    return client.get("/cover").json["items"]


def test_board_lists_shifts_needing_cover_soonest_first_then_unfilled_ones(coordinator_client, worker):
    create_shift(worker)
    unfilled_shift = create_day_shift("2027-03-08", ShiftStatus.UNFILLED)
    later_shift = create_day_shift("2027-06-01")
    sooner_shift = create_day_shift("2027-03-09")

    shift_ids = [shift["id"] for shift in list_board(coordinator_client)]

    assert shift_ids == [sooner_shift.id, later_shift.id, unfilled_shift.id]


def test_unfilled_shift_beyond_14_days_is_not_listed(coordinator_client):
    create_day_shift("2027-03-22", ShiftStatus.UNFILLED)

    assert list_board(coordinator_client) == []


@pytest.mark.usefixtures("uncovered_shift")
@pytest.mark.parametrize(("now", "shift_count"), [("2027-03-08 12:59", 1), ("2027-03-08 13:00", 0)])
def test_shift_leaves_the_board_at_its_end(coordinator_client, now, shift_count):
    set_time(now)

    assert len(list_board(coordinator_client)) == shift_count


def test_board_reports_that_it_is_truncated(coordinator_client, monkeypatch):
    monkeypatch.setattr(board, "MAX_SHIFTS_PER_STATUS", 1)
    create_day_shift("2027-03-09")
    create_day_shift("2027-03-10")

    response = coordinator_client.get("/cover")

    assert (len(response.json["items"]), response.json["isTruncated"]) == (1, True)


def test_board_shows_the_latest_report(coordinator_client, worker):
    shift = create_shift(worker)
    coordinator_client.post(f"/shifts/{shift.id}/unavailable", json={"reason": "illness"})
    coordinator_client.patch(f"/shifts/{shift.id}", json={"version": 2, "workerId": create_user().id})
    coordinator_client.post(f"/shifts/{shift.id}/unavailable", json={"reason": "other", "note": "Flat tyre"})

    report = list_board(coordinator_client)[0]["unavailability"]

    assert (report["workerName"], report["reason"], report["note"]) == ("Noah Patel", "other", "Flat tyre")


def test_board_counts_each_workers_latest_offer(coordinator_client, worker, uncovered_shift):
    create_offer(uncovered_shift, worker, OfferStatus.DECLINED)
    create_offer(uncovered_shift, worker)
    create_offer(uncovered_shift, create_user(), OfferStatus.DECLINED)

    (shift,) = list_board(coordinator_client)

    assert (shift["pendingOfferCount"], shift["declinedOfferCount"]) == (1, 1)


def test_decline_of_previous_times_is_not_counted(coordinator_client, worker, uncovered_shift):
    create_offer(uncovered_shift, worker, OfferStatus.DECLINED)
    uncovered_shift.start = parse_local_time("2027-03-08 10:00")

    assert list_board(coordinator_client)[0]["declinedOfferCount"] == 0


def test_decline_from_before_the_shift_was_last_held_is_not_counted(
    coordinator_client, worker, uncovered_shift
):
    create_offer(uncovered_shift, worker, OfferStatus.DECLINED)
    path = f"/shifts/{uncovered_shift.id}"
    coordinator_client.patch(path, json={"version": 1, "workerId": create_user().id})

    coordinator_client.post(f"{path}/unavailable", json={"reason": "illness"})

    assert list_board(coordinator_client)[0]["declinedOfferCount"] == 0


def test_worker_with_a_conflict_is_not_counted_as_waiting(coordinator_client, worker, uncovered_shift):
    create_offer(uncovered_shift, worker)

    coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert list_board(coordinator_client)[0]["pendingOfferCount"] == 0


def test_worker_is_waiting_again_once_the_conflict_is_cancelled(coordinator_client, worker, uncovered_shift):
    create_offer(uncovered_shift, worker)
    conflicting_shift_id = coordinator_client.post("/shifts", json=build_shift_body(worker)).json["id"]

    coordinator_client.post(f"/shifts/{conflicting_shift_id}/cancel")

    assert list_board(coordinator_client)[0]["pendingOfferCount"] == 1


def test_count_includes_only_unended_shifts_needing_cover(coordinator_client):
    create_day_shift("2027-03-07")
    create_day_shift("2027-03-09")
    create_day_shift("2027-03-09", ShiftStatus.UNFILLED)

    assert coordinator_client.get("/cover/count").json == {"count": 1}


def test_covered_shift_names_its_worker(coordinator_client, worker):
    response = coordinator_client.get(f"/shifts/{create_shift(worker).id}/cover")

    assert response.json["workerName"] == "Mia Rossi"
