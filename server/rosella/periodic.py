"""The one periodic task. Each step is idempotent and selects `deadline <= now` with no lower bound."""

from celery import shared_task

from rosella.alerts.service import replay_undelivered_alerts
from rosella.auth.cleanup import delete_expired_credentials
from rosella.auth.tasks import replay_unsent_codes
from rosella.clock import get_current_time
from rosella.cover.screening_alerts import alert_expiring_screenings
from rosella.database import open_transaction
from rosella.emails.service import replay_unsent_emails
from rosella.health.service import record_periodic_run
from rosella.incidents.deadline_alerts import alert_incident_deadlines
from rosella.shift_series.deadlines import alert_ending_series
from rosella.shifts.deadlines import (
    alert_late_clock_ins,
    alert_overdue_clock_outs,
    alert_uncovered_shifts,
    expire_ended_offers,
    mark_missed_shifts,
)

PERIODIC_STEPS = [
    replay_undelivered_alerts,
    replay_unsent_emails,
    replay_unsent_codes,
    alert_late_clock_ins,
    mark_missed_shifts,
    expire_ended_offers,
    alert_uncovered_shifts,
    alert_overdue_clock_outs,
    alert_incident_deadlines,
    alert_expiring_screenings,
    alert_ending_series,
    delete_expired_credentials,
]


@shared_task
def run_periodic_task() -> None:
    with open_transaction(is_write=True):
        now = get_current_time()
        for run_step in PERIODIC_STEPS:
            run_step(now)
        record_periodic_run(now)
