import pytest

from rosella.models.alert import Alert
from rosella.models.user import Role
from tests.cover.factories import create_offer
from tests.factories import create_shift, create_user, parse_local_time
from tests.helpers import list_alert_kinds, list_records, post_clock_event, run_periodic_task_at


def count_alerts_after_each_run(kind, local_times):
    alert_counts = []
    for local_time in local_times:
        run_periodic_task_at(f"2027-03-{local_time}")
        alert_counts.append(len(list_records(Alert, Alert.kind == kind)))
    return alert_counts


def test_each_coordinator_gets_one_late_alert(worker):
    create_user(role=Role.COORDINATOR)
    create_shift(worker)

    counts = count_alerts_after_each_run("late_clock_in", ["08 09:09", "08 09:11", "08 09:11", "08 09:12"])

    assert counts == [0, 2, 2, 2]


def test_late_minutes_count_from_an_assignment_after_the_start(worker):
    create_shift(worker, assigned_at=parse_local_time("2027-03-08 09:30"))

    assert count_alerts_after_each_run("late_clock_in", ["08 09:39", "08 09:40"]) == [0, 1]


def test_replacement_worker_can_be_late_too(coordinator_client, worker):
    shift = create_shift(worker)
    run_periodic_task_at("2027-03-08 09:15")
    coordinator_client.patch(
        f"/shifts/{shift.id}", json={"version": shift.version, "workerId": create_user().id}
    )

    assert count_alerts_after_each_run("late_clock_in", ["08 09:24", "08 09:25"]) == [1, 2]


def test_clock_in_prevents_the_late_alert(worker, worker_client):
    post_clock_event(worker_client, create_shift(worker), "in", "2027-03-08 09:05")

    assert count_alerts_after_each_run("late_clock_in", ["08 09:11"]) == [0]


def test_late_alert_is_emailed(coordinator, worker, sent_emails):
    create_shift(worker)

    run_periodic_task_at("2027-03-08 09:10")

    assert [(email.recipients, email.subject) for email in sent_emails] == [
        ([coordinator.email], "Rosella: Late clock-in")
    ]


@pytest.mark.parametrize(("local_time", "expected_status"), [("12:59", "scheduled"), ("13:00", "missed")])
def test_shift_without_a_clock_in_is_missed_at_its_end(worker, local_time, expected_status):
    shift = create_shift(worker)

    run_periodic_task_at(f"2027-03-08 {local_time}")

    assert shift.status == expected_status


def test_uncovered_shift_is_reported_24_hours_and_2_hours_before_and_at_the_start(coordinator):
    create_shift(start="2027-03-10 09:00", end="2027-03-10 13:00")
    local_times = ["09 08:59", "09 09:00", "10 06:59", "10 07:00", "10 08:59", "10 09:00", "11 09:00"]

    assert count_alerts_after_each_run("shift_uncovered", local_times) == [0, 1, 1, 2, 2, 3, 3]


def test_shift_that_loses_a_late_worker_is_reported_as_uncovered(coordinator_client, worker):
    create_shift(worker)
    run_periodic_task_at("2027-03-08 09:15")

    coordinator_client.post(f"/users/{worker.id}/deactivate")

    assert count_alerts_after_each_run("shift_uncovered", ["08 09:16"]) == [1]


def test_only_the_latest_uncovered_alert_is_written(coordinator):
    create_shift()

    assert count_alerts_after_each_run("shift_uncovered", ["08 08:00", "08 08:01"]) == [1, 1]


def test_uncovered_shift_keeps_its_status_after_its_end(coordinator):
    shift = create_shift()

    run_periodic_task_at("2027-03-08 14:00")

    assert shift.status == "unfilled"


@pytest.mark.parametrize(("local_time", "expected_status"), [("12:59", "pending"), ("13:00", "expired")])
def test_offer_expires_at_the_end_of_its_shift(worker, local_time, expected_status):
    offer = create_offer(create_shift(), worker)

    run_periodic_task_at(f"2027-03-08 {local_time}")

    assert offer.status == expected_status


def test_worker_is_reminded_once_30_minutes_after_the_end(worker, worker_client):
    post_clock_event(worker_client, create_shift(worker), "in", "2027-03-08 09:00")

    assert count_alerts_after_each_run("clock_out_overdue", ["08 13:29", "08 13:30", "08 14:00"]) == [0, 1, 1]


def test_one_run_catches_up_after_two_hours(coordinator, worker, worker_client):
    post_clock_event(
        worker_client, create_shift(worker, "2027-03-08 08:00", "2027-03-08 09:00"), "in", "2027-03-08 08:00"
    )
    create_shift(create_user(), "2027-03-08 08:30", "2027-03-08 09:30")
    create_shift()

    run_periodic_task_at("2027-03-08 10:00")

    assert list_alert_kinds(coordinator) + list_alert_kinds(worker) == [
        "late_clock_in",
        "shift_missed",
        "shift_uncovered",
        "clock_out_overdue",
    ]
