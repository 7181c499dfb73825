"""The five flags and their figures, as SQL so that a list of any length sorts and totals by them.

The expressions read the shift, participant and entry of the enclosing `rows.select_rows`.
"""

from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, Integer, and_, cast, exists, func, or_

from rosella.models.clock_event import ClockEvent
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.shifts.queries import EFFECTIVE_LAT, EFFECTIVE_LNG
from rosella.shifts.times import CLOCK_OUT_GRACE
from rosella.timesheets.minutes import build_elapsed_count, build_minute_count

MAX_VARIANCE_MINUTES = 15
MAX_TIME_DIFFERENCE = timedelta(minutes=5)
MAX_DISTANCE_METRES = 500
EARTH_RADIUS_METRES = 6_371_000
MILLISECOND = timedelta(milliseconds=1)


class Flag(StrEnum):
    VARIANCE = "variance"
    OFFLINE_TIME = "offline time"
    OFF_SITE = "off-site"
    NO_LOCATION = "no location"
    NO_CLOCK_OUT = "no clock-out"


def build_event_distance() -> ColumnElement[int]:
    """Apply the haversine formula. The result is NULL unless event and address both have coordinates."""
    lat_term = func.pow(func.sin(func.radians(ClockEvent.lat - EFFECTIVE_LAT) * 0.5), 2)
    lng_term = func.pow(func.sin(func.radians(ClockEvent.lng - EFFECTIVE_LNG) * 0.5), 2)
    lng_scale = func.cos(func.radians(ClockEvent.lat)) * func.cos(func.radians(EFFECTIVE_LAT))
    half_angle = func.asin(func.sqrt(func.min(lat_term + lng_term * lng_scale, 1)))
    return cast(func.round(half_angle * 2 * EARTH_RADIUS_METRES), Integer)


ROSTERED_MINUTES = build_minute_count(Shift.start, Shift.end)
CLOCKED_MINUTES = build_minute_count(TimesheetEntry.clocked_in_at, TimesheetEntry.clocked_out_at)
EVENT_DISTANCE_METRES = build_event_distance()
EVENT_DELAY_MS = build_elapsed_count(ClockEvent.device_time, ClockEvent.server_time, MILLISECOND)
IS_ENTRY_EVENT = ClockEvent.id.in_([TimesheetEntry.clock_in_event_id, TimesheetEntry.clock_out_event_id])

# An entry has one of these flags if its clock-in or its clock-out matches.
EVENT_CONDITION_BY_FLAG: dict[Flag, ColumnElement[bool]] = {
    Flag.OFFLINE_TIME: func.abs(EVENT_DELAY_MS) > MAX_TIME_DIFFERENCE / MILLISECOND,
    Flag.OFF_SITE: EVENT_DISTANCE_METRES > MAX_DISTANCE_METRES,
    Flag.NO_LOCATION: ClockEvent.lat.is_(None),
}


def match_either_event(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(IS_ENTRY_EVENT, condition).correlate_except(ClockEvent)


HAS_VARIANCE = func.abs(CLOCKED_MINUTES - ROSTERED_MINUTES) > MAX_VARIANCE_MINUTES
# Reads each clock event once, where `build_flag_conditions` reads it once for each flag.
HAS_FLAGGED_EVENT = match_either_event(or_(*EVENT_CONDITION_BY_FLAG.values()))


def match_no_clock_out(now: datetime) -> ColumnElement[bool]:
    is_open = and_(TimesheetEntry.clocked_in_at.is_not(None), TimesheetEntry.clocked_out_at.is_(None))
    return and_(is_open, Shift.end < now - CLOCK_OUT_GRACE)


def build_flag_conditions(now: datetime) -> dict[Flag, ColumnElement[bool]]:
    return {Flag.VARIANCE: HAS_VARIANCE, Flag.NO_CLOCK_OUT: match_no_clock_out(now)} | {
        flag: match_either_event(condition) for flag, condition in EVENT_CONDITION_BY_FLAG.items()
    }
