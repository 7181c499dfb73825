"""The notification is due on 9 March at 08:00, and the five-day form by the end of 15 March."""

import pytest

from rosella.models.user import Role
from tests.factories import create_user, parse_local_time
from tests.helpers import list_alerts, run_periodic_task_at
from tests.incidents.factories import create_incident, format_instant, patch_incident

SENT_AT = parse_local_time("2027-03-08 08:00")


@pytest.fixture
def reportable_incident(worker):
    return create_incident(worker, reportable_category="serious_injury")


def count_alerts_after_each_run(user, *local_times):
    alert_counts = []
    for local_time in local_times:
        run_periodic_task_at(f"2027-{local_time}")
        alert_counts.append(len(list_alerts(user)))
    return alert_counts


def test_notification_alerts_once_at_12_hours_2_hours_and_the_deadline(coordinator, reportable_incident):
    run_times = ["03-08 19:59", "03-08 20:00", "03-09 05:59", "03-09 06:00", "03-09 08:00", "03-10 08:00"]

    assert count_alerts_after_each_run(coordinator, *run_times) == [0, 1, 1, 2, 3, 3]


def test_form_alerts_once_at_12_hours_2_hours_and_the_deadline(coordinator, worker):
    create_incident(worker, reportable_category="serious_injury", notified_at=SENT_AT)
    run_times = ["03-15 11:59", "03-15 12:00", "03-15 21:59", "03-15 22:00", "03-16 00:00", "03-17 00:00"]

    assert count_alerts_after_each_run(coordinator, *run_times) == [0, 1, 1, 2, 3, 3]


def test_reminder_is_emailed_to_every_coordinator(reportable_incident, sent_emails):
    create_user("Priya Nair", Role.COORDINATOR)

    run_periodic_task_at("2027-03-08 20:00")

    assert sorted(email.recipients[0] for email in sent_emails) == [
        "hannah.bell@example.org",
        "priya.nair@example.org",
    ]


def test_only_the_overdue_alert_is_sent_after_an_outage(coordinator, reportable_incident):
    run_periodic_task_at("2027-03-09 09:00")

    assert [alert.body for alert in list_alerts(coordinator)] == [
        "An incident’s 24-hour notification is overdue. It was due by 08:00 on Tue 9 March. "
        "Send it through the Commission’s portal, then record it in Rosella."
    ]


def test_closing_does_not_stop_reminders(coordinator_client, coordinator, reportable_incident):
    patch_incident(coordinator_client, reportable_incident, status="closed", outcome="Handrail fitted.")

    assert count_alerts_after_each_run(coordinator, "03-08 20:00") == [1]


def test_earlier_aware_time_alerts_that_the_deadline_has_passed(
    coordinator_client, coordinator, reportable_incident
):
    run_periodic_task_at("2027-03-08 20:00")
    patch_incident(coordinator_client, reportable_incident, awareAt=format_instant("2027-03-07 12:00"))

    run_periodic_task_at("2027-03-08 20:01")

    assert "is overdue" in list_alerts(coordinator)[-1].body


def test_restrictive_practice_without_harm_gets_only_form_reminders(coordinator, worker):
    create_incident(worker, reportable_category="restrictive_practice", harm_caused=False)

    assert count_alerts_after_each_run(coordinator, "03-09 08:00", "03-15 12:00") == [0, 1]


@pytest.mark.parametrize(
    "values",
    [
        {"reportable_category": None},
        {"reportable_category": "not_reportable"},
        {"reportable_category": "death", "notified_at": SENT_AT, "five_day_form_submitted_at": SENT_AT},
    ],
)
def test_incident_without_an_unmet_deadline_gets_no_reminder(coordinator, worker, values):
    create_incident(worker, **values)

    assert count_alerts_after_each_run(coordinator, "03-20 08:00") == [0]
