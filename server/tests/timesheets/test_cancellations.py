import pytest

from rosella.timesheets import cancellations
from tests.factories import create_shift
from tests.helpers import set_time
from tests.timesheets.factories import (
    FORTNIGHT,
    get_timesheets,
    read_export,
)


def cancel_shift(client, shift, at="2027-03-06 09:00", requested_by="participant"):
    set_time(at)
    client.post(f"/shifts/{shift.id}/cancel", json={"requestedBy": requested_by})


def get_cancellations(client, **parameters):
    return client.get("/timesheets/cancellations", query_string=FORTNIGHT | parameters).json


@pytest.mark.parametrize(
    ("cancelled_at", "expected_count"),
    [("2027-03-01 08:59", 0), ("2027-03-01 09:00", 1), ("2027-03-08 09:20", 1)],
)
def test_short_notice_is_7_days_or_less(coordinator_client, worker, cancelled_at, expected_count):
    cancel_shift(coordinator_client, create_shift(worker), cancelled_at)

    assert len(get_cancellations(coordinator_client)["items"]) == expected_count


def test_providers_cancellation_is_not_listed(coordinator_client, worker):
    cancel_shift(coordinator_client, create_shift(worker), requested_by="provider")

    assert get_cancellations(coordinator_client)["items"] == []


def test_cancellation_is_totalled_apart_from_worked_hours(coordinator_client, worker):
    cancel_shift(coordinator_client, create_shift(worker))

    totals = get_timesheets(coordinator_client)["totals"]

    assert (totals["cancellationCount"], totals["cancellationMinutes"], totals["rosteredMinutes"]) == (
        1,
        240,
        0,
    )


def test_cursor_continues_after_the_first_page(coordinator_client, monkeypatch):
    monkeypatch.setattr(cancellations, "PAGE_SIZE", 2)
    shifts = [create_shift() for _ in range(3)]
    for shift in shifts:
        cancel_shift(coordinator_client, shift)

    page = get_cancellations(coordinator_client, cursor=get_cancellations(coordinator_client)["nextCursor"])

    assert [item["shiftId"] for item in page["items"]] == [shifts[2].id]


def test_supports_export_lists_a_cancellation_apart_from_delivered_minutes(coordinator_client):
    cancel_shift(coordinator_client, create_shift())

    (row,) = read_export(coordinator_client, "supports-export")

    assert ",".join(row.values()) == (
        "Oliver Tran,,Short-notice cancellation,2027-03-08,09:00,2027-03-08,13:00,,,240,48.0,,"
    )
