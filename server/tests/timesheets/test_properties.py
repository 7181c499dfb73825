"""Seeded Hypothesis tests of the minutes that reach payroll."""

from collections import Counter
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from rosella.local_time import count_minutes, truncate_to_minute
from rosella.models.base import create_id
from rosella.timesheets.day_types import split_minutes
from tests.factories import create_user
from tests.timesheets.factories import (
    create_entry,
    get_timesheets,
    post_approval,
    read_export,
)

AUSTRALIAN_ZONES = [
    ZoneInfo(f"Australia/{city}")
    for city in (
        "Adelaide",
        "Brisbane",
        "Broken_Hill",
        "Darwin",
        "Eucla",
        "Hobart",
        "Lindeman",
        "Lord_Howe",
        "Melbourne",
        "Perth",
        "Sydney",
    )
]
# Daylight saving ends and starts early on these Sundays.
TRANSITION_DATES = [date(2027, 4, 4), date(2027, 10, 3)]
SPLIT_COLUMNS = ["Weekday minutes", "Saturday minutes", "Sunday minutes", "Public holiday minutes"]

# The examples of one test share a database, so each creates its own worker.
DATABASE_SETTINGS = settings(
    max_examples=12, deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@st.composite
def draw_interval(draw, transition_date):
    """Draw up to 36 hours that start on the Friday, Saturday or Sunday of the transition."""
    start = datetime.combine(transition_date, time.min, UTC) - timedelta(
        hours=draw(st.integers(0, 40)), seconds=draw(st.integers(0, 3599))
    )
    return start, start + timedelta(hours=draw(st.integers(0, 35)), seconds=draw(st.integers(60, 3600)))


def classify_minute(local_minute, holiday_starts):
    if local_minute.time() >= holiday_starts.get(local_minute.date(), time.max):
        return "public_holiday"
    return {"Sat": "saturday", "Sun": "sunday"}.get(f"{local_minute:%a}", "weekday")


@pytest.mark.parametrize("zone", AUSTRALIAN_ZONES, ids=str)
@pytest.mark.parametrize("transition_date", TRANSITION_DATES, ids=str)
@seed(1)
@settings(max_examples=40, deadline=None, database=None)
@given(data=st.data())
def test_split_minutes_sum_to_the_clocked_minutes(zone, transition_date, data):
    start, end = data.draw(draw_interval(transition_date))
    holiday_starts = {transition_date - timedelta(days=1): time(19)}

    assert sum(split_minutes(start, end, zone, holiday_starts).values()) == count_minutes(start, end)


@pytest.mark.parametrize("transition_date", TRANSITION_DATES, ids=str)
@seed(2)
@settings(max_examples=100, deadline=None, database=None)
@given(zone=st.sampled_from(AUSTRALIAN_ZONES), data=st.data())
def test_split_agrees_with_classifying_each_minute(transition_date, zone, data):
    start, end = data.draw(draw_interval(transition_date))
    nearby_dates = st.dates(transition_date - timedelta(days=2), transition_date + timedelta(days=1))
    holiday_starts = data.draw(
        st.dictionaries(nearby_dates, st.sampled_from([time(0), time(18), time(19)]), max_size=2)
    )
    minutes = [
        truncate_to_minute(start) + timedelta(minutes=index) for index in range(count_minutes(start, end))
    ]

    expected = Counter(classify_minute(minute.astimezone(zone), holiday_starts) for minute in minutes)

    assert Counter(split_minutes(start, end, zone, holiday_starts)) == expected


@pytest.mark.parametrize("transition_date", TRANSITION_DATES, ids=str)
@seed(3)
@DATABASE_SETTINGS
@given(zone=st.sampled_from(AUSTRALIAN_ZONES), data=st.data())
def test_payroll_columns_sum_to_the_screens_clocked_minutes(
    coordinator_client, coordinator, transition_date, zone, data
):
    coordinator.organisation.time_zone = zone.key
    worker = create_user(create_id())
    start, end = data.draw(draw_interval(transition_date))
    create_entry(worker, str(start), str(end), approved_by=coordinator.id)
    parameters = {"workerId": worker.id, "to": "2027-10-31"}

    (row,) = read_export(coordinator_client, "payroll-export", **parameters)

    totals = get_timesheets(coordinator_client, **parameters)["totals"]
    assert sum(int(row[column]) for column in SPLIT_COLUMNS) == totals["clockedMinutes"]


@seed(4)
@DATABASE_SETTINGS
@given(intervals=st.lists(draw_interval(TRANSITION_DATES[0]), min_size=2, max_size=4))
def test_approved_entries_never_share_a_minute_in_any_order_of_arrival(coordinator_client, intervals):
    worker = create_user(create_id())

    approved_intervals = [
        (start, end)
        for start, end in intervals
        if post_approval(coordinator_client, create_entry(worker, str(start), str(end))).status_code == 200
    ]

    assert approved_intervals[0] == intervals[0]
    for (_, previous_end), (next_start, _) in pairwise(sorted(approved_intervals)):
        assert count_minutes(previous_end, next_start) >= 0
