"""Conversions between UTC instants and an organisation's local dates and times."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def combine_to_utc(local_date: date, local_time: time, zone: ZoneInfo) -> datetime:
    """Resolve a repeated time to its first occurrence, and move a nonexistent one past the gap."""
    return datetime.combine(local_date, local_time.replace(fold=0), zone).astimezone(UTC)


def get_day_start(local_date: date, zone: ZoneInfo) -> datetime:
    return combine_to_utc(local_date, time.min, zone)


def get_range_bounds(from_date: date, to_date: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval that covers the inclusive local dates."""
    return get_day_start(from_date, zone), get_day_start(to_date + timedelta(days=1), zone)


def get_week_start(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())


def get_week_bounds(instant: datetime, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval of the local week, from Monday, that contains `instant`."""
    monday = get_week_start(get_local_date(instant, zone))
    return get_range_bounds(monday, monday + timedelta(days=6), zone)


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(second=0, microsecond=0)


def count_minutes(start: datetime, end: datetime) -> int:
    """Return elapsed minutes. Both instants are truncated first, to match the times shown."""
    return (truncate_to_minute(end) - truncate_to_minute(start)) // timedelta(minutes=1)


def format_date(local_date: date) -> str:
    """Format as "Mon 8 March"."""
    return f"{local_date:%a} {local_date.day} {local_date:%B}"


def format_interval(start: datetime, end: datetime, zone: ZoneInfo) -> str:
    """Format as "Mon 8 March, 09:00 – 13:00"."""
    local_start = start.astimezone(zone)
    return f"{format_date(local_start)}, {local_start:%H:%M} – {end.astimezone(zone):%H:%M}"
