from datetime import time, timedelta

from rosella.models.organisation import Organisation
from rosella.public_holidays.service import get_evening_holiday_starts, get_public_holiday_dates
from rosella.schemas import DateRangeQuery
from rosella.timesheets.day_types import HolidayStarts
from rosella.timesheets.entry_times import MAX_EVENT_OFFSET
from rosella.timesheets.overlaps import MAX_ENTRY_DURATION

# A row is in the range by its rostered start, and its clocked time can lie this far outside.
RANGE_MARGIN = MAX_EVENT_OFFSET + MAX_ENTRY_DURATION + timedelta(days=1)


def load_holiday_starts(organisation: Organisation, query: DateRangeQuery) -> HolidayStarts:
    from_date, to_date = query.from_date - RANGE_MARGIN, query.to_date + RANGE_MARGIN
    whole_days = dict.fromkeys(get_public_holiday_dates(organisation, from_date, to_date), time.min)
    return get_evening_holiday_starts(organisation, from_date, to_date) | whole_days
