from datetime import datetime

import pytest

from rosella.models.organisation import AustralianState
from tests.factories import create_participant, create_shift, create_user
from tests.helpers import set_time
from tests.timesheets.factories import (
    FORTNIGHT,
    clock_shift,
    create_entry,
    get_timesheets,
    read_export,
)


def get_export_text(client, export_name):
    return client.get(f"/timesheets/{export_name}", query_string=FORTNIGHT).text


def sum_column(rows, column_name):
    return sum(float(row[column_name] or 0) for row in rows)


def test_timesheet_export_starts_with_the_specified_columns(coordinator_client, worker):
    clock_shift(create_shift(worker), "09:00", "13:30", lat=None, lng=None)

    assert get_export_text(coordinator_client, "export") == (
        "\ufeffWorker,Participant,Date,Rostered minutes,Clocked minutes,Flags,"
        "Clock in,Clock out,Kilometres,Approved,Corrected\r\n"
        "Mia Rossi,Oliver Tran,2027-03-08,240,270,variance; no location,"
        "2027-03-08 09:00,2027-03-08 13:30,,No,No\r\n"
    )


def test_missed_shift_has_empty_clocked_minutes(coordinator_client, worker):
    create_shift(worker)
    set_time("2027-03-08 14:00")

    assert [row["Clocked minutes"] for row in read_export(coordinator_client, "export")] == [""]


@pytest.mark.parametrize("export_name", ["export", "supports-export"])
def test_name_that_looks_like_a_formula_stays_text(coordinator_client, worker, export_name):
    create_entry(worker, participant=create_participant("=1+1"))

    assert [row["Participant"] for row in read_export(coordinator_client, export_name)] == ["'=1+1"]


def test_export_leaves_the_stored_name_unchanged(coordinator_client, worker):
    participant = create_participant("=1+1")
    create_entry(worker, participant=participant)

    read_export(coordinator_client, "export")

    assert coordinator_client.get(f"/participants/{participant.id}").json["name"] == "=1+1"


def test_payroll_export_splits_minutes_at_local_midnight(coordinator_client, coordinator):
    worker = create_user(payroll_id="E102")
    create_entry(worker, "2027-03-05 22:00", "2027-03-06 06:00", kilometres=12.5, approved_by=coordinator.id)

    assert get_export_text(coordinator_client, "payroll-export") == (
        "\ufeffPayroll ID,Worker,Start date,Start time,End date,End time,Weekday minutes,"
        "Saturday minutes,Sunday minutes,Public holiday minutes,Total minutes,Kilometres\r\n"
        "E102,Noah Patel,2027-03-05,22:00,2027-03-06,06:00,120,360,0,0,480,12.5\r\n"
    )


def test_payroll_export_leaves_out_unapproved_entries(coordinator_client, coordinator, worker):
    create_entry(worker)
    create_entry(worker, "14:00", "15:00", approved_by=coordinator.id)

    assert [row["Start time"] for row in read_export(coordinator_client, "payroll-export")] == ["14:00"]


@pytest.mark.parametrize(
    ("state", "time_zone", "local_date", "expected_minutes"),
    [
        ("QLD", "Australia/Brisbane", "2027-12-24", "240"),
        ("QLD", "Australia/Brisbane", "2027-12-31", "0"),
        ("SA", "Australia/Adelaide", "2027-12-24", "180"),
        ("SA", "Australia/Adelaide", "2027-12-31", "180"),
        ("NT", "Australia/Darwin", "2027-12-24", "180"),
        ("NT", "Australia/Darwin", "2027-12-31", "180"),
        ("NSW", "Australia/Sydney", "2027-12-24", "0"),
    ],
)
def test_evening_holiday_counts_from_its_hour(
    coordinator_client, coordinator, worker, state, time_zone, local_date, expected_minutes
):
    organisation = coordinator.organisation
    organisation.state, organisation.time_zone = AustralianState(state), time_zone
    start = datetime.fromisoformat(f"{local_date} 16:00").replace(tzinfo=organisation.zone)
    create_entry(worker, str(start), str(start.replace(hour=22)), approved_by=coordinator.id)

    (row,) = read_export(coordinator_client, "payroll-export", to="2027-12-31")

    assert row["Public holiday minutes"] == expected_minutes


def test_holiday_on_the_day_after_the_range_counts_for_an_overnight_shift(
    coordinator_client, coordinator, worker
):
    coordinator_client.post("/public-holidays", json={"date": "2027-03-15", "name": "Show day"})
    create_entry(worker, "2027-03-14 22:00", "2027-03-15 06:00", approved_by=coordinator.id)

    (row,) = read_export(coordinator_client, "payroll-export")

    assert (row["Sunday minutes"], row["Public holiday minutes"]) == ("120", "360")


def test_supports_export_is_ordered_by_participant(coordinator_client, coordinator, worker):
    create_entry(worker, kilometres=8, approved_by=coordinator.id)
    create_entry(
        worker, "14:00", "15:00", participant=create_participant("Grace Okafor", ndis_number="430000101")
    )

    assert get_export_text(coordinator_client, "supports-export") == (
        "\ufeffParticipant,NDIS number,Type,Start date,Start time,End date,End time,"
        "Delivered minutes,Kilometres,Cancelled minutes,Notice hours,Worker,Approved\r\n"
        "Grace Okafor,430000101,Delivered,2027-03-08,14:00,2027-03-08,15:00,60,,,,Mia Rossi,No\r\n"
        "Oliver Tran,,Delivered,2027-03-08,09:00,2027-03-08,13:00,240,8.0,,,Mia Rossi,Yes\r\n"
    )


@pytest.mark.parametrize(
    ("total_name", "export_name", "column_name", "expected_total"),
    [
        ("rosteredMinutes", "export", "Rostered minutes", 960),
        ("clockedMinutes", "export", "Clocked minutes", 739),
        ("kilometres", "export", "Kilometres", 20.5),
        ("approvedMinutes", "payroll-export", "Total minutes", 256),
        ("clockedMinutes", "supports-export", "Delivered minutes", 739),
    ],
)
def test_screen_total_equals_csv_total(
    coordinator_client, coordinator, worker, total_name, export_name, column_name, expected_total
):
    create_entry(worker, clock_in="09:00:40", clock_out="13:16:10", kilometres=8, approved_by=coordinator.id)
    create_entry(worker, "2027-03-07 22:00", "06:00", clock_out="06:03:59", kilometres=12.5)
    create_shift(worker, "2027-03-02 09:00", "2027-03-02 13:00")

    screen_total = get_timesheets(coordinator_client)["totals"][total_name]

    assert (
        screen_total
        == sum_column(read_export(coordinator_client, export_name), column_name)
        == expected_total
    )
