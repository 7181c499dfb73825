import pytest

from rosella.timesheets import listing
from tests.factories import create_shift, create_user
from tests.helpers import record_queries, run_periodic_task_at, set_time
from tests.timesheets.factories import (
    create_entry,
    get_only_row,
    get_timesheets,
    list_values,
    post_unflagged_approval,
    send_clock_event,
)


def test_shift_that_has_not_started_is_not_listed(coordinator_client, worker):
    create_shift(worker)

    assert get_timesheets(coordinator_client)["items"] == []


@pytest.mark.parametrize("advance_time", [set_time, run_periodic_task_at])
def test_missed_shift_is_listed_without_minutes(coordinator_client, worker, advance_time):
    create_shift(worker)
    advance_time("2027-03-08 13:00")

    row = get_only_row(coordinator_client)

    assert (row["missed"], row["clockedMinutes"], row["state"]) == (True, None, "needs_attention")


def test_range_selects_shifts_by_local_start_date(coordinator_client, worker):
    create_entry(worker, "2027-02-28 22:00", "2027-03-01 00:00")
    create_entry(worker, "2027-03-01 00:00", "2027-03-01 02:00")
    create_entry(worker, "2027-03-14 23:00", "2027-03-15 00:00")
    create_entry(worker, "2027-03-15 00:00", "2027-03-15 02:00")

    assert list_values(coordinator_client, "date") == ["2027-03-01", "2027-03-14"]


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"),
    [("2027-04-03 22:00", "2027-04-04 06:00", 540), ("2027-10-02 22:00", "2027-10-03 06:00", 420)],
)
def test_rostered_minutes_are_elapsed_time_when_clocks_change(
    coordinator_client, worker, start, end, expected_minutes
):
    create_entry(worker, start, end)

    assert list_values(coordinator_client, "rosteredMinutes", to="2027-10-31") == [expected_minutes]


def test_flagged_rows_come_first_and_approved_rows_last(coordinator_client, coordinator, worker):
    create_entry(worker, "01:00", "02:00", approved_by=coordinator.id)
    send_clock_event(create_shift(worker), "in", "09:00")
    create_entry(worker, "14:00", "15:00")
    create_entry(worker, "16:00", "17:00", clock_out="18:00")

    assert list_values(coordinator_client, "state") == [
        "needs_attention",
        "unflagged",
        "in_progress",
        "approved",
    ]


def test_workers_rows_are_in_date_order(worker_client, coordinator, worker):
    create_entry(worker, approved_by=coordinator.id)
    create_entry(worker, "16:00", "17:00", clock_out="18:00")

    assert list_values(worker_client, "state") == ["approved", "needs_attention"]


@pytest.fixture
def paged_shifts(worker, monkeypatch):
    monkeypatch.setattr(listing, "PAGE_SIZE", 2)
    return [create_entry(worker, f"{hour}:00", f"{hour + 1}:00", kilometres=0.1) for hour in (10, 11, 12)]


def test_cursor_continues_after_the_first_page(coordinator_client, paged_shifts):
    cursor = get_timesheets(coordinator_client)["nextCursor"]

    page = get_timesheets(coordinator_client, cursor=cursor)

    assert ([row["shiftId"] for row in page["items"]], page["nextCursor"]) == ([paged_shifts[2].id], None)


def test_totals_cover_every_page(coordinator_client, paged_shifts):
    totals = get_timesheets(coordinator_client)["totals"]

    assert (totals["unflaggedCount"], totals["clockedMinutes"], totals["kilometres"]) == (3, 180, 0.3)


def test_unflagged_approval_covers_every_page(coordinator_client, paged_shifts):
    assert post_unflagged_approval(coordinator_client).json["entryCount"] == 3


def test_invalid_cursor_is_refused(coordinator_client):
    assert get_timesheets(coordinator_client, cursor="page-2")["code"] == "invalid_input"


def test_worker_filter_leaves_out_other_workers(coordinator_client, worker):
    create_entry(worker)
    create_entry(create_user())

    assert list_values(coordinator_client, "workerName", workerId=worker.id) == ["Mia Rossi"]


def test_deactivated_workers_hours_stay_listed(coordinator_client, worker):
    create_entry(worker)

    coordinator_client.post(f"/users/{worker.id}/deactivate")

    assert list_values(coordinator_client, "clockedMinutes") == [240]


def test_workers_totals_are_split_by_day_type(worker_client, worker):
    create_entry(worker, "2027-03-05 22:00", "2027-03-06 06:00")
    create_entry(worker, "2027-03-07 09:00", "2027-03-07 10:00")

    minutes = get_timesheets(worker_client)["totals"]["minutesByDayType"]

    assert minutes == {"weekday": 120, "saturday": 360, "sunday": 60, "publicHoliday": 0}


def test_query_count_does_not_depend_on_row_count(coordinator_client, worker):
    create_entry(worker)
    with record_queries() as one_row_queries:
        get_timesheets(coordinator_client)
    for index in range(5):
        create_entry(create_user(f"Worker {index}"))

    with record_queries() as six_row_queries:
        get_timesheets(coordinator_client)

    assert len(six_row_queries) == len(one_row_queries)
