import pytest

from rosella.models.shift import ShiftStatus
from tests.factories import create_shift, create_user, parse_local_time
from tests.helpers import get_error, list_alert_kinds, list_alerts


def update_shift(client, shift, **fields):
    return client.patch(f"/shifts/{shift.id}", json={"version": shift.version, **fields})


def test_assigning_a_worker_schedules_the_shift(coordinator_client, worker):
    response = update_shift(coordinator_client, create_shift(), workerId=worker.id)

    assert (response.json["status"], response.json["workerName"]) == ("scheduled", "Mia Rossi")


def test_removing_the_worker_unfills_the_shift(coordinator_client, worker):
    assert update_shift(coordinator_client, create_shift(worker), workerId=None).json["status"] == "unfilled"


def test_reassignment_alerts_both_workers(coordinator_client, worker):
    noah = create_user()

    update_shift(coordinator_client, create_shift(worker), workerId=noah.id)

    assert (list_alert_kinds(worker), list_alert_kinds(noah)) == (["shift_changed"], ["shift_assigned"])


@pytest.mark.parametrize("fields", [{"notes": "Bring a towel"}, {"end": "2027-03-08T14:00:00+11:00"}])
def test_shift_does_not_conflict_with_itself(coordinator_client, worker, fields):
    assert update_shift(coordinator_client, create_shift(worker), **fields).status_code == 200


def test_new_times_are_checked_for_conflicts(coordinator_client, worker):
    create_shift(worker, "2027-03-08 13:00", "2027-03-08 15:00")

    response = update_shift(
        coordinator_client, create_shift(worker), end=parse_local_time("2027-03-08 13:01")
    )

    assert get_error(response) == (409, "shift_conflict")


def test_new_start_is_checked_against_the_stored_end(coordinator_client):
    response = update_shift(coordinator_client, create_shift(), start=parse_local_time("2027-03-08 14:00"))

    assert get_error(response) == (422, "invalid_shift_times")


def test_unedited_start_keeps_its_instant_in_a_repeated_hour(coordinator_client):
    shift = create_shift(start="2027-04-04 02:30+11:00", end="2027-04-04 06:00")

    response = update_shift(coordinator_client, shift, end=parse_local_time("2027-04-04 07:00"))

    assert (response.json["start"], response.json["end"]) == ("2027-04-03T15:30:00Z", "2027-04-03T21:00:00Z")


def test_stale_version_is_refused(coordinator_client):
    shift = create_shift()
    read_version = shift.version
    update_shift(coordinator_client, shift, notes="First")

    assert get_error(update_shift(coordinator_client, shift, version=read_version, notes="Second")) == (
        409,
        "stale_version",
    )


def test_unchanged_values_alert_nobody(coordinator_client, worker):
    update_shift(coordinator_client, create_shift(worker), workerId=worker.id, notes="")

    assert list_alerts(worker) == []


def test_new_address_clears_the_coordinates(coordinator_client):
    response = update_shift(coordinator_client, create_shift(lat=-33.8, lng=151.2), address="Ashfield pool")

    assert (response.json["lat"], response.json["lng"]) == (None, None)


def test_started_shift_cannot_be_edited(coordinator_client, worker):
    shift = create_shift(worker, status=ShiftStatus.IN_PROGRESS)

    assert get_error(update_shift(coordinator_client, shift, notes="Late change")) == (
        409,
        "invalid_transition",
    )


def test_deleted_shift_disappears_from_the_api(coordinator_client, worker):
    shift = create_shift(worker)

    coordinator_client.delete(f"/shifts/{shift.id}")

    assert coordinator_client.get(f"/shifts/{shift.id}").status_code == 404


def test_only_a_scheduled_shift_can_be_deleted(coordinator_client):
    assert get_error(coordinator_client.delete(f"/shifts/{create_shift().id}")) == (409, "invalid_transition")


def test_cancellation_needs_no_body(coordinator_client):
    assert coordinator_client.post(f"/shifts/{create_shift().id}/cancel").json["status"] == "cancelled"


def test_cancellation_records_who_asked_and_when(coordinator_client):
    response = coordinator_client.post(
        f"/shifts/{create_shift().id}/cancel", json={"requestedBy": "participant"}
    )

    assert (response.json["cancellationRequestedBy"], response.json["cancelledAt"]) == (
        "participant",
        "2027-03-07T21:00:00Z",
    )


@pytest.mark.parametrize(
    ("start", "expected_email_count"), [("2027-03-10 08:00", 1), ("2027-03-10 08:01", 0)]
)
def test_change_within_48_hours_is_also_emailed(
    coordinator_client, worker, sent_emails, start, expected_email_count
):
    coordinator_client.post(f"/shifts/{create_shift(worker, start, '2027-03-10 12:00').id}/cancel")

    assert len(sent_emails) == expected_email_count


def test_moving_an_imminent_shift_to_next_week_is_emailed(coordinator_client, worker, sent_emails):
    times = {"start": parse_local_time("2027-03-15 09:00"), "end": parse_local_time("2027-03-15 13:00")}

    update_shift(coordinator_client, create_shift(worker), **times)

    assert [email.recipients for email in sent_emails] == [[worker.email]]


def test_email_names_neither_the_participant_nor_the_address(coordinator_client, worker, sent_emails):
    update_shift(coordinator_client, create_shift(), workerId=worker.id)

    assert (
        sent_emails[0].body
        == "You’re rostered for Mon 8 March, 09:00 – 13:00.\n\nOpen Rosella for the details.\n"
    )
