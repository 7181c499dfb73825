"""Splits clocked time into the kinds of day that are paid at different rates."""

from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from rosella.local_time import combine_to_utc, count_minutes, get_day_start, get_local_date

# Maps the date of a public holiday to its local start time. Every holiday ends at midnight.
HolidayStarts = Mapping[date, time]


class DayType(StrEnum):
    WEEKDAY = auto()
    SATURDAY = auto()
    SUNDAY = auto()
    PUBLIC_HOLIDAY = auto()


DAY_TYPE_BY_ISO_WEEKDAY = {6: DayType.SATURDAY, 7: DayType.SUNDAY}


def split_minutes(
    start: datetime, end: datetime, zone: ZoneInfo, holiday_starts: HolidayStarts
) -> dict[DayType, int]:
    """Return the elapsed minutes of each day type, in the order of `DayType`."""
    minutes = dict.fromkeys(DayType, 0)
    while start < end:
        local_date = get_local_date(start, zone)
        day_end = min(end, get_day_start(local_date + timedelta(days=1), zone))
        ordinary_end = day_end
        if local_date in holiday_starts:
            holiday_start = combine_to_utc(local_date, holiday_starts[local_date], zone)
            ordinary_end = min(max(start, holiday_start), day_end)
            minutes[DayType.PUBLIC_HOLIDAY] += count_minutes(ordinary_end, day_end)
        ordinary_type = DAY_TYPE_BY_ISO_WEEKDAY.get(local_date.isoweekday(), DayType.WEEKDAY)
        minutes[ordinary_type] += count_minutes(start, ordinary_end)
        start = day_end
    return minutes
