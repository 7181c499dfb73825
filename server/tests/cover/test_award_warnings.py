import pytest

from rosella.cover.award_warnings import find_award_warnings
from tests.factories import SYDNEY, parse_local_time


def build_visit(day, start, end):
    """`day` is a day of March 2027, in which the 8th is a Monday."""
    return (parse_local_time(f"2027-03-{day:02} {start}"), parse_local_time(f"2027-03-{day:02} {end}"))


def measure_warnings(visit, *other_visits):
    return {warning.code: warning.minutes for warning in find_award_warnings(visit, other_visits, SYDNEY)}


THIRTY_SIX_HOURS = [build_visit(day, "08:00", "17:00") for day in range(8, 12)]


@pytest.mark.parametrize(("end", "expected"), [("10:59", {"short_period": 119}), ("11:00", {})])
def test_period_under_two_hours_warns(end, expected):
    assert measure_warnings(build_visit(8, "09:00", end)) == expected


@pytest.mark.parametrize(("next_start", "expected"), [("11:00", {}), ("11:01", {"short_period": 60})])
def test_visits_merge_across_a_gap_of_at_most_60_minutes(next_start, expected):
    assert measure_warnings(build_visit(8, "09:00", "10:00"), build_visit(8, next_start, "12:00")) == expected


@pytest.mark.parametrize(("end", "expected"), [("18:00", {}), ("18:01", {"daily_hours": 601})])
def test_over_ten_hours_in_a_day_warns(end, expected):
    assert measure_warnings(build_visit(8, "13:00", end), build_visit(8, "07:00", "12:00")) == expected


@pytest.mark.parametrize(("end", "expected"), [("11:00", {}), ("11:01", {"weekly_hours": 2281})])
def test_over_38_hours_in_a_week_warns(end, expected):
    assert measure_warnings(build_visit(14, "09:00", end), *THIRTY_SIX_HOURS) == expected


def test_weekly_hours_restart_on_monday():
    assert measure_warnings(build_visit(15, "09:00", "17:00"), *THIRTY_SIX_HOURS) == {}


@pytest.mark.parametrize(("end", "expected"), [("19:00", {}), ("19:01", {"daily_span": 721})])
def test_day_spanning_over_twelve_hours_warns(end, expected):
    assert measure_warnings(build_visit(8, "17:00", end), build_visit(8, "07:00", "09:00")) == expected


@pytest.mark.parametrize(("start", "expected"), [("08:00", {}), ("07:59", {"short_rest": 599})])
def test_under_ten_hours_of_rest_before_the_day_warns(start, expected):
    assert measure_warnings(build_visit(9, start, "12:00"), build_visit(8, "18:00", "22:00")) == expected


def test_under_ten_hours_of_rest_after_the_day_warns():
    warnings = measure_warnings(build_visit(8, "18:00", "22:00"), build_visit(9, "07:00", "12:00"))

    assert warnings == {"short_rest": 540}


def test_period_across_midnight_belongs_to_its_start_date():
    warnings = measure_warnings(build_visit(9, "00:00", "06:00"), build_visit(8, "18:00", "23:30"))

    assert warnings == {"daily_hours": 690}


def test_breach_on_another_day_is_not_reported():
    assert measure_warnings(build_visit(10, "09:00", "13:00"), build_visit(8, "06:00", "20:00")) == {}


def test_hours_are_elapsed_time_when_daylight_saving_ends():
    visit = (parse_local_time("2027-04-03 21:00"), parse_local_time("2027-04-04 07:00"))

    assert measure_warnings(visit) == {"daily_hours": 660}
