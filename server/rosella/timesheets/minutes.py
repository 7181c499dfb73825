"""SQL arithmetic on stored instants."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, String, cast, func

MINUTE_PREFIX_LENGTH = len("2027-03-08T09:00")

SqlInstant = SQLColumnExpression[Any]


def build_minute(instant: SqlInstant) -> ColumnElement[str]:
    """Truncate `instant` to the minute. The results compare chronologically."""
    return func.substr(instant, 1, MINUTE_PREFIX_LENGTH, type_=String)


def build_elapsed_count(start: SqlInstant, end: SqlInstant, unit: timedelta) -> ColumnElement[int]:
    elapsed_days = func.julianday(end) - func.julianday(start)
    return cast(func.round(elapsed_days * (timedelta(days=1) / unit)), Integer)


def build_minute_count(start: SqlInstant, end: SqlInstant) -> ColumnElement[int]:
    """The SQL form of `local_time.count_minutes`. It is NULL if either instant is."""
    return build_elapsed_count(build_minute(start), build_minute(end), timedelta(minutes=1))
