from datetime import date

import pytest

from tests.factories import create_user
from tests.helpers import list_alert_kinds, list_alerts, run_periodic_task_at


@pytest.fixture(autouse=True)
def screened_worker(coordinator):
    return create_user(screening_expiry_date=date(2027, 5, 31))


def count_alerts_at(local_time, user):
    run_periodic_task_at(local_time)
    return len(list_alerts(user))


def test_coordinators_are_alerted_once_at_60_and_at_14_days(coordinator):
    times = ["03-31 23:59", "04-01 00:00", "05-16 23:59", "05-17 00:00", "05-18 00:00", "06-01 00:00"]

    assert [count_alerts_at(f"2027-{time}", coordinator) for time in times] == [0, 1, 1, 2, 2, 2]


def test_worker_is_told_the_expiry_date(screened_worker):
    run_periodic_task_at("2027-04-01 00:00")

    assert list_alerts(screened_worker)[0].body == "Your NDIS worker screening expires on Mon 31 May 2027."


def test_date_that_has_already_passed_gives_one_alert(screened_worker):
    run_periodic_task_at("2027-06-01 09:00")
    run_periodic_task_at("2027-06-01 09:01")

    assert [alert.body for alert in list_alerts(screened_worker)] == [
        "Your NDIS worker screening expired on Mon 31 May 2027."
    ]


def test_corrected_date_is_alerted_again(coordinator, screened_worker):
    run_periodic_task_at("2027-04-10 09:00")
    screened_worker.screening_expiry_date = date(2027, 5, 20)

    assert count_alerts_at("2027-04-10 09:01", coordinator) == 2


def test_inactive_worker_causes_no_alert(coordinator, screened_worker):
    screened_worker.active = False

    run_periodic_task_at("2027-04-01 00:00")

    assert list_alert_kinds(coordinator) == []
