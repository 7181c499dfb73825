from datetime import date, datetime
from zoneinfo import ZoneInfo

from rosella.local_time import get_local_date


def is_screening_expired(expiry_date: date | None, shift_start: datetime, zone: ZoneInfo) -> bool:
    """A screening is valid through its expiry date. No recorded date blocks nothing."""
    return expiry_date is not None and get_local_date(shift_start, zone) > expiry_date
