from rosella.models.cover import OfferStatus
from rosella.models.shift import ShiftStatus
from tests.cover.factories import create_offer, create_time_off
from tests.factories import create_participant, create_shift, create_user


def list_candidates(client, shift, *field_names):
    candidates = client.get(f"/shifts/{shift.id}/candidates").json["items"]
    return [tuple(candidate[name] for name in field_names) for candidate in candidates]


def create_past_shift(worker, status=ShiftStatus.COMPLETED, participant=None):
    create_shift(worker, "2027-03-01 09:00", "2027-03-01 13:00", participant, status=status)


def test_order_is_most_completed_shifts_then_fewest_hours(coordinator_client, uncovered_shift):
    create_shift(create_user("Aisha Khan"), "2027-03-10 09:00", "2027-03-10 12:00")
    create_user("Jack Lee")
    familiar_worker = create_user("Noah Patel")
    create_past_shift(familiar_worker)
    create_shift(familiar_worker, "2027-03-10 09:00", "2027-03-10 17:00")

    assert list_candidates(
        coordinator_client, uncovered_shift, "name", "completedShiftCount", "weekMinutes"
    ) == [
        ("Noah Patel", 1, 480),
        ("Jack Lee", 0, 0),
        ("Aisha Khan", 0, 180),
    ]


def test_only_completed_shifts_with_this_participant_count(coordinator_client, worker, uncovered_shift):
    create_past_shift(worker, ShiftStatus.MISSED)
    create_past_shift(worker, participant=create_participant("Grace Okafor"))

    assert list_candidates(coordinator_client, uncovered_shift, "completedShiftCount") == [(0,)]


def test_ineligible_worker_is_listed_last_with_the_reason(coordinator_client, worker, uncovered_shift):
    create_past_shift(worker)
    create_time_off(worker)
    create_user("Noah Patel")

    name, reasons = list_candidates(coordinator_client, uncovered_shift, "name", "reasons")[-1]

    assert (name, reasons[0]["code"]) == ("Mia Rossi", "time_off")


def test_candidate_has_award_warnings(coordinator_client, worker, uncovered_shift):
    create_shift(worker, "2027-03-08 19:00", "2027-03-08 22:00")

    assert list_candidates(coordinator_client, uncovered_shift, "warnings") == [
        ([{"code": "daily_span", "clause": "25.6", "minutes": 780, "limitMinutes": 720}],)
    ]


def test_worker_who_reported_is_assignable_but_not_offerable(coordinator_client, worker, worker_client):
    shift = create_shift(worker)
    worker_client.post(f"/shifts/{shift.id}/unavailable", json={"reason": "illness"})

    assert list_candidates(coordinator_client, shift, "hasReportedUnavailable", "reasons", "isOfferable") == [
        (True, [], False)
    ]


def test_candidates_show_who_is_waiting_and_who_declined(coordinator_client, uncovered_shift):
    create_offer(uncovered_shift, create_user("Aisha Khan"))
    create_offer(uncovered_shift, create_user("Jack Lee"), OfferStatus.DECLINED)
    create_user("Noah Patel")

    assert list_candidates(coordinator_client, uncovered_shift, "name", "offerStatus") == [
        ("Aisha Khan", "pending"),
        ("Jack Lee", "declined"),
        ("Noah Patel", None),
    ]
