"""Warns coordinators before a long series ends."""

from datetime import datetime, timedelta

from sqlalchemy import select

from rosella.alerts.service import alert_coordinators
from rosella.database import db
from rosella.local_time import get_day_start
from rosella.models.alert import AlertKind
from rosella.models.shift import NOT_STARTED_STATUSES, Shift
from rosella.models.shift_series import ShiftSeries
from rosella.shifts.change_alerts import format_shift_times

ENDING_ALERT_LEAD = timedelta(days=28)


def schedule_ending_alert(series: ShiftSeries) -> None:
    alert_date = series.until_date - ENDING_ALERT_LEAD
    is_long_series = alert_date > series.first_date
    series.ending_alert_due_at = (
        get_day_start(alert_date, series.organisation.zone) if is_long_series else None
    )


def alert_ending_series(now: datetime) -> None:
    for series in db.session.scalars(select(ShiftSeries).where(ShiftSeries.ending_alert_due_at <= now)).all():
        series.ending_alert_due_at = None
        remaining_shifts = select(Shift).where(
            Shift.series_id == series.id, Shift.status.in_(NOT_STARTED_STATUSES)
        )
        if last_shift := db.session.scalar(remaining_shifts.order_by(Shift.start.desc()).limit(1)):
            body = f"The last one is {format_shift_times(last_shift)}. Extend it to keep it going."
            alert_coordinators(series.org_id, AlertKind.SERIES_ENDING, last_shift.id, body, now=now)
