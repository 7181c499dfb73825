"""Parse the date spellings that spreadsheets and people write."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from enum import StrEnum

from dateutil import parser
from openpyxl.utils.datetime import WINDOWS_EPOCH

NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})(,? +\d+:\d+.*)?")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
# A date cell without a date format is saved as a count of days.
SERIAL_NUMBER_PATTERN = re.compile(r"[3-6]\d{4}(\.\d+)?")
MONTH_COUNT = 12
CENTURY_YEARS = range(2000, 2100)

# dateutil fills a missing day, month or year from its default. Two defaults expose the gap.
DISTINCT_DEFAULTS = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-02"))


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"
    ASSUMED_DAY_FIRST = "assumed_day_first"


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order of a column's numeric dates, or None if it has none."""
    matches = [match for text in texts if (match := NUMERIC_DATE_PATTERN.fullmatch(text))]
    if not matches:
        return None
    if any(int(match[1]) > MONTH_COUNT for match in matches):
        return DateOrder.DAY_FIRST
    if any(int(match[2]) > MONTH_COUNT for match in matches):
        return DateOrder.MONTH_FIRST
    return DateOrder.ASSUMED_DAY_FIRST


def parse_date(text: str, order: DateOrder | None) -> date | None:
    """Return None unless `text` gives a day, a month and a year in CENTURY_YEARS."""
    try:
        if match := NUMERIC_DATE_PATTERN.fullmatch(text):
            parsed_date = _parse_numeric_date(match, order)
        elif SERIAL_NUMBER_PATTERN.fullmatch(text):
            parsed_date = (WINDOWS_EPOCH + timedelta(days=float(text))).date()
        else:
            parsed_date = _parse_written_date(text)
    except (ValueError, ArithmeticError):
        return None
    return parsed_date if parsed_date.year in CENTURY_YEARS else None


def _parse_numeric_date(match: re.Match[str], order: DateOrder | None) -> date:
    day, month = (match[2], match[1]) if order is DateOrder.MONTH_FIRST else (match[1], match[2])
    year = int(match[3]) if len(match[3]) == len("yyyy") else CENTURY_YEARS[int(match[3])]
    return date(year, int(month), int(day))


def _parse_written_date(text: str) -> date:
    # With dayfirst=True, dateutil reads 2027-03-08 as 3 August.
    is_day_first = YEAR_FIRST_PATTERN.match(text) is None
    first_date, second_date = (
        parser.parse(text, dayfirst=is_day_first, default=default, ignoretz=True).date()
        for default in DISTINCT_DEFAULTS
    )
    if first_date != second_date:
        raise ValueError(f"text={text!r} lacks a day, month or year")
    return first_date
