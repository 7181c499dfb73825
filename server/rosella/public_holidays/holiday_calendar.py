"""A state's public holidays with an organisation's additions and removals applied."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date, time, timedelta
from functools import cache

import holidays

from rosella.models.organisation import AustralianState

LAST_BUSINESS_ISO_WEEKDAY = 5

# The `holidays` package gives an evening holiday's start only as part of its name.
EVENING_START_BY_STATE: dict[AustralianState | None, time] = {
    AustralianState.NT: time(19),
    AustralianState.QLD: time(18),
    AustralianState.SA: time(19),
}


@dataclass(frozen=True)
class PublicHoliday:
    date: date
    name: str
    # None for a whole day.
    start_time: time | None = None
    is_added: bool = False
    is_removed: bool = False


@cache
def get_state_holidays(state: AustralianState | None, year: int) -> Mapping[date, PublicHoliday]:
    """Return the national holidays when `state` is None."""
    whole_days = holidays.country_holidays("AU", state, year, language="en_AU")
    evenings = holidays.country_holidays("AU", state, year, language="en_AU", categories=holidays.HALF_DAY)
    return {
        **{day: PublicHoliday(day, name, EVENING_START_BY_STATE[state]) for day, name in evenings.items()},
        **{day: PublicHoliday(day, name) for day, name in whole_days.items()},
    }


@dataclass(frozen=True)
class HolidayCalendar:
    state: AustralianState | None
    # Maps a date to the name of an added holiday, or to None for a removed one.
    overrides: Mapping[date, str | None]

    def find_holiday(self, day: date) -> PublicHoliday | None:
        """Return a removed holiday too, with `is_removed` set."""
        if added_name := self.overrides.get(day):
            return PublicHoliday(day, added_name, is_added=True)
        holiday = get_state_holidays(self.state, day.year).get(day)
        return holiday and replace(holiday, is_removed=day in self.overrides)

    def list_holidays(self, from_date: date, to_date: date) -> list[PublicHoliday]:
        days = (from_date + timedelta(days=offset) for offset in range((to_date - from_date).days + 1))
        return [holiday for day in days if (holiday := self.find_holiday(day))]

    def get_start_times(self, from_date: date, to_date: date) -> dict[date, time]:
        """Map each holiday between the inclusive dates to its local start. It ends at midnight."""
        return {
            holiday.date: holiday.start_time or time.min
            for holiday in self.list_holidays(from_date, to_date)
            if not holiday.is_removed
        }

    def is_whole_day_holiday(self, day: date) -> bool:
        holiday = self.find_holiday(day)
        return holiday is not None and not holiday.is_removed and holiday.start_time is None

    def add_business_days(self, start_date: date, business_day_count: int) -> date:
        """Count from the day after `start_date`. An evening holiday is a business day."""
        day = start_date
        for _ in range(business_day_count):
            day += timedelta(days=1)
            while day.isoweekday() > LAST_BUSINESS_ISO_WEEKDAY or self.is_whole_day_holiday(day):
                day += timedelta(days=1)
        return day
