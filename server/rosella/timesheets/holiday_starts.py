from datetime import timedelta

from rosella.models.organisation import Organisation
from rosella.public_holidays.service import load_holiday_calendar
from rosella.schemas import DateRangeQuery
from rosella.timesheets.day_types import HolidayStarts
from rosella.timesheets.entry_times import MAX_EVENT_OFFSET
from rosella.timesheets.overlaps import MAX_ENTRY_DURATION

# A row is in the range by its rostered start, and its clocked time can lie this far outside.
RANGE_MARGIN = MAX_EVENT_OFFSET + MAX_ENTRY_DURATION + timedelta(days=1)


def load_holiday_starts(organisation: Organisation, query: DateRangeQuery) -> HolidayStarts:
    calendar = load_holiday_calendar(organisation)
    return calendar.get_start_times(query.from_date - RANGE_MARGIN, query.to_date + RANGE_MARGIN)
