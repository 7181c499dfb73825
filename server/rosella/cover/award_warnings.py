"""Prompts from the SCHADS award. They never block an assignment.

Sleepovers and shared supports are not modelled.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from itertools import pairwise
from zoneinfo import ZoneInfo

from rosella.local_time import get_local_date, get_week_start
from rosella.schemas import Schema

MINUTE = timedelta(minutes=1)
WEEK = timedelta(weeks=1)
MAX_MERGED_GAP = timedelta(minutes=60)


class AwardWarningCode(StrEnum):
    SHORT_PERIOD = auto()
    DAILY_HOURS = auto()
    WEEKLY_HOURS = auto()
    DAILY_SPAN = auto()
    SHORT_REST = auto()


class AwardWarning(Schema):
    code: AwardWarningCode
    clause: str
    minutes: int
    limit_minutes: int


@dataclass(frozen=True)
class AwardRule:
    code: AwardWarningCode
    clause: str
    limit: timedelta
    is_minimum: bool = False

    def is_broken_by(self, duration: timedelta) -> bool:
        return duration < self.limit if self.is_minimum else duration > self.limit


MIN_PERIOD = AwardRule(AwardWarningCode.SHORT_PERIOD, "10.5", timedelta(hours=2), is_minimum=True)
MAX_DAILY_HOURS = AwardRule(AwardWarningCode.DAILY_HOURS, "25.1", timedelta(hours=10))
MAX_WEEKLY_HOURS = AwardRule(AwardWarningCode.WEEKLY_HOURS, "25.1", timedelta(hours=38))
MAX_DAILY_SPAN = AwardRule(AwardWarningCode.DAILY_SPAN, "25.6", timedelta(hours=12))
MIN_REST = AwardRule(AwardWarningCode.SHORT_REST, "25.4", timedelta(hours=10), is_minimum=True)


# The start and end of one shift, in UTC so that their difference is elapsed time.
Visit = tuple[datetime, datetime]


@dataclass(slots=True)
class WorkPeriod:
    """Consecutive visits with gaps of at most MAX_MERGED_GAP."""

    local_date: date
    start: datetime
    end: datetime
    # Without the gaps.
    worked_duration: timedelta


def merge_visits(visits: Iterable[Visit], zone: ZoneInfo) -> list[WorkPeriod]:
    periods: list[WorkPeriod] = []
    for start, end in sorted(visits):
        if periods and start - periods[-1].end <= MAX_MERGED_GAP:
            periods[-1].end = max(periods[-1].end, end)
            periods[-1].worked_duration += end - start
        else:
            periods.append(WorkPeriod(get_local_date(start, zone), start, end, end - start))
    return periods


def sum_worked_durations(periods: list[WorkPeriod]) -> timedelta:
    return sum([period.worked_duration for period in periods], timedelta())


def list_adjacent_rests(period: WorkPeriod, periods: list[WorkPeriod]) -> list[timedelta]:
    """Return the gaps directly before and after `period` that separate two working days."""
    return [
        later.start - earlier.end
        for earlier, later in pairwise(periods)
        if (earlier is period or later is period) and earlier.local_date != later.local_date
    ]


def find_award_warnings(visit: Visit, other_visits: Iterable[Visit], zone: ZoneInfo) -> list[AwardWarning]:
    """Return the warnings for the work period, day and week that would contain `visit`.

    Gaps count towards a period's length and a day's span, but not towards daily or weekly hours.
    """
    periods = merge_visits([visit, *other_visits], zone)
    start, _end = visit
    period = next(other for other in periods if start < other.end)
    week_start = get_week_start(period.local_date)
    week_end = week_start + WEEK
    day_periods = [other for other in periods if other.local_date == period.local_date]
    week_periods = [other for other in periods if week_start <= other.local_date < week_end]

    measurements = [
        (MIN_PERIOD, period.end - period.start),
        (MAX_DAILY_HOURS, sum_worked_durations(day_periods)),
        (MAX_WEEKLY_HOURS, sum_worked_durations(week_periods)),
        (MAX_DAILY_SPAN, day_periods[-1].end - day_periods[0].start),
    ]
    if rests := list_adjacent_rests(period, periods):
        measurements.append((MIN_REST, min(rests)))
    return [
        AwardWarning(
            code=rule.code, clause=rule.clause, minutes=duration // MINUTE, limit_minutes=rule.limit // MINUTE
        )
        for rule, duration in measurements
        if rule.is_broken_by(duration)
    ]
