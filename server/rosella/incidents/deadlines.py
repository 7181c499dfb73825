"""The NDIS Commission's two deadlines for a reportable incident. Both run from `aware_at`."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from rosella.local_time import get_day_start, get_local_date
from rosella.models.incident import Incident, ReportableCategory
from rosella.public_holidays.holiday_calendar import HolidayCalendar

NOTIFICATION_PERIOD = timedelta(hours=24)
FORM_PERIOD_BUSINESS_DAYS = 5
REMINDER_LEADS = (timedelta(hours=12), timedelta(hours=2), timedelta(0))


@dataclass(frozen=True)
class Deadlines:
    """A deadline that does not apply is None. One that has been met keeps its value."""

    notification_due_at: datetime | None = None
    five_day_form_due_date: date | None = None
    # The local midnight that ends `five_day_form_due_date`.
    five_day_form_due_at: datetime | None = None


def is_notification_required(incident: Incident) -> bool:
    """A restrictive practice is exempt only once `harm_caused` is known to be False."""
    is_exempt = (
        incident.reportable_category == ReportableCategory.RESTRICTIVE_PRACTICE
        and incident.harm_caused is False
    )
    return incident.is_reportable and not is_exempt


def compute_deadlines(incident: Incident, calendar: HolidayCalendar, zone: ZoneInfo) -> Deadlines:
    if not incident.is_reportable:
        return Deadlines()
    due_date = calendar.add_business_days(get_local_date(incident.aware_at, zone), FORM_PERIOD_BUSINESS_DAYS)
    notification_due_at = incident.aware_at + NOTIFICATION_PERIOD
    return Deadlines(
        notification_due_at=notification_due_at if is_notification_required(incident) else None,
        five_day_form_due_date=due_date,
        five_day_form_due_at=get_day_start(due_date + timedelta(days=1), zone),
    )


def find_latest_reminder_time(due_at: datetime, now: datetime) -> datetime | None:
    """Return the last scheduled reminder that `now` has reached, so that earlier ones are skipped."""
    return max((due_at - lead for lead in REMINDER_LEADS if due_at - lead <= now), default=None)
