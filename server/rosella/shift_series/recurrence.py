"""Expands a recurrence rule in local time into UTC intervals."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from dateutil.rrule import MO, WEEKLY, rrule

from rosella.errors import InvalidInputError
from rosella.local_time import combine_to_utc
from rosella.models.shift import MAX_SHIFT_HOURS
from rosella.shifts.times import validate_shift_times

MAX_SERIES_MONTHS = 12


class InvalidUntilDateError(InvalidInputError):
    code = "invalid_until_date"


@dataclass(frozen=True)
class Occurrence:
    start: datetime
    end: datetime
    # True when daylight saving gives it other local times than the rule's.
    is_moved: bool


def validate_until_date(until_date: date, *, earliest_date: date, base_date: date) -> None:
    latest_date = base_date + relativedelta(months=MAX_SERIES_MONTHS)
    if not earliest_date <= until_date <= latest_date:
        raise InvalidUntilDateError(
            {"untilDate": f"untilDate={until_date} is not from {earliest_date} to {latest_date}"}
        )


def get_local_times(start: datetime, end: datetime, zone: ZoneInfo) -> tuple[time, time]:
    """Return the local start and end time, which must also be valid on a day with no clock change."""
    local_start = start.astimezone(zone).replace(tzinfo=None)
    local_end = end.astimezone(zone).replace(tzinfo=None)
    validate_shift_times(local_start, local_end)
    return local_start.time(), local_end.time()


def list_occurrence_dates(
    first_date: date, until_date: date, interval_weeks: int, iso_weekdays: list[int]
) -> list[date]:
    weekday_indexes = [weekday - 1 for weekday in iso_weekdays]
    rule = rrule(WEEKLY, first_date, interval_weeks, wkst=MO, until=until_date, byweekday=weekday_indexes)
    return [occurrence.date() for occurrence in rule]


def build_occurrence(local_date: date, start_time: time, end_time: time, zone: ZoneInfo) -> Occurrence:
    next_date = local_date + timedelta(days=1)
    start = combine_to_utc(local_date, start_time, zone)
    gap = start.astimezone(zone).replace(tzinfo=None) - datetime.combine(local_date, start_time)
    end_date = local_date if end_time > start_time else next_date
    if gap:
        end = start + (datetime.combine(end_date, end_time) - datetime.combine(local_date, start_time))
    else:
        end = combine_to_utc(end_date, end_time, zone)
    # A clock change must not stretch a shift past the limit or into the next day's occurrence.
    end = min(end, start + timedelta(hours=MAX_SHIFT_HOURS), combine_to_utc(next_date, start_time, zone))
    return Occurrence(start, end, is_moved=bool(gap) or end.astimezone(zone).time() != end_time)
