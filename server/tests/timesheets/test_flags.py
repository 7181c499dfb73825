import pytest

from tests.factories import create_participant, create_shift, parse_local_time
from tests.helpers import run_periodic_task_at, set_time
from tests.timesheets.factories import (
    ADDRESS_POSITION,
    clock_shift,
    get_detail,
    get_only_row,
    send_clock_event,
)


@pytest.fixture
def shift(worker):
    return create_shift(worker, participant=create_participant(**ADDRESS_POSITION))


@pytest.mark.parametrize(
    ("clock_in", "clock_out", "expected_minutes", "expected_flags"),
    [
        ("09:00:40", "13:16:10", 256, ["variance"]),
        ("09:00:00", "13:15:59.9999", 255, []),
        ("09:00:59.9999", "12:45:00", 225, []),
        ("09:00:00", "12:44:59", 224, ["variance"]),
    ],
)
def test_variance_is_more_than_15_whole_minutes(
    coordinator_client, shift, clock_in, clock_out, expected_minutes, expected_flags
):
    clock_shift(shift, clock_in, clock_out)

    row = get_only_row(coordinator_client)

    assert (row["clockedMinutes"], row["flags"]) == (expected_minutes, expected_flags)


def test_shift_synced_after_it_was_missed_has_only_offline_time(coordinator_client, shift):
    run_periodic_task_at("2027-03-08 14:00")
    clock_shift(shift, "08:58", "13:03", synced_at="15:00")

    row = get_only_row(coordinator_client)

    assert (row["clockedMinutes"], row["flags"]) == (245, ["offline time"])


@pytest.mark.parametrize(
    ("synced_at", "expected_flags"), [("09:05:00", []), ("09:05:00.1", ["offline time"])]
)
def test_offline_time_is_more_than_5_minutes(coordinator_client, shift, synced_at, expected_flags):
    send_clock_event(shift, "in", "09:00", synced_at=synced_at)

    assert get_only_row(coordinator_client)["flags"] == expected_flags


def test_fast_phone_clock_is_flagged_offline_time(coordinator_client, shift):
    send_clock_event(shift, "in", "09:00", deviceTime=parse_local_time("2027-03-08 09:06").isoformat())

    assert get_only_row(coordinator_client)["flags"] == ["offline time"]


@pytest.mark.parametrize(
    ("position", "expected_metres", "expected_flags"),
    [
        ({"lat": -33.8732}, 489, []),
        ({"lat": -33.8734}, 511, ["off-site"]),
        ({"lng": 151.2143}, 462, []),
        ({"lat": 33.8688, "lng": -28.7907}, 20_015_087, ["off-site"]),
    ],
)
def test_off_site_is_more_than_500_metres(
    coordinator_client, shift, position, expected_metres, expected_flags
):
    send_clock_event(shift, "in", "09:00", **position)

    detail = get_detail(coordinator_client, shift)

    assert (detail["clockEvents"][0]["distanceMetres"], detail["flags"]) == (expected_metres, expected_flags)


def test_distant_clock_out_is_off_site(coordinator_client, shift):
    send_clock_event(shift, "in", "09:00")
    send_clock_event(shift, "out", "13:00", lat=-33.9)

    assert get_only_row(coordinator_client)["flags"] == ["off-site"]


def test_address_without_coordinates_is_never_off_site(coordinator_client, worker):
    shift = create_shift(worker, participant=create_participant(**ADDRESS_POSITION), address="Ashfield Pool")
    clock_shift(shift, lat=-33.9)

    assert get_only_row(coordinator_client)["flags"] == []


def test_event_without_a_position_is_flagged_no_location(coordinator_client, shift):
    send_clock_event(shift, "in", "09:00", lat=None, lng=None)

    assert get_only_row(coordinator_client)["flags"] == ["no location"]


@pytest.mark.parametrize(
    ("now", "expected_flags"), [("2027-03-09 01:00:00", []), ("2027-03-09 01:00:01", ["no clock-out"])]
)
def test_no_clock_out_is_more_than_12_hours_after_the_end(coordinator_client, shift, now, expected_flags):
    send_clock_event(shift, "in", "09:00")
    set_time(now)

    row = get_only_row(coordinator_client)

    assert (row["clockedMinutes"], row["flags"]) == (None, expected_flags)
