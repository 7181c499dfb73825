"""Builds timesheet rows and calls their routes. A time without a date is on 2027-03-08."""

import csv
import io

from rosella.models.shift import ShiftStatus
from rosella.models.timesheet import TimesheetEntry
from tests.factories import create_shift, parse_local_time, save_record
from tests.helpers import create_client, post_clock_event

FORTNIGHT = {"from": "2027-03-01", "to": "2027-03-14"}
ADDRESS_POSITION = {"lat": -33.8688, "lng": 151.2093}


def add_default_date(local_time):
    return local_time if " " in local_time else f"2027-03-08 {local_time}"


def send_clock_event(shift, kind, at, *, worker=None, synced_at=None, **fields):
    """Send an event from `ADDRESS_POSITION`, and return its id."""
    response = post_clock_event(
        create_client(worker or shift.worker),
        shift,
        kind,
        add_default_date(at),
        synced_at=synced_at and add_default_date(synced_at),
        **(ADDRESS_POSITION | fields),
    )
    return response.json["id"]


def clock_shift(shift, clock_in="09:00", clock_out="13:00", **fields):
    """Send both events, and return their ids."""
    return [
        send_clock_event(shift, "in", clock_in, **fields),
        send_clock_event(shift, "out", clock_out, **fields),
    ]


def create_entry(
    worker, start="09:00", end="13:00", clock_in=None, clock_out=None, participant=None, **values
):
    """Return a completed shift whose entry has the rostered times unless others are given."""
    shift = create_shift(
        worker, add_default_date(start), add_default_date(end), participant, status=ShiftStatus.COMPLETED
    )
    save_record(
        TimesheetEntry(
            org_id=shift.org_id,
            shift_id=shift.id,
            worker_id=worker.id,
            clocked_in_at=parse_local_time(add_default_date(clock_in or start)),
            clocked_out_at=parse_local_time(add_default_date(clock_out or end)),
            **values,
        )
    )
    return shift


def build_times_body(clock_in="09:00", clock_out="13:00", **fields):
    return {
        "clockIn": parse_local_time(add_default_date(clock_in)).isoformat(),
        "clockOut": parse_local_time(add_default_date(clock_out)).isoformat(),
        "reason": "Flat battery",
        **fields,
    }


def post_correction(client, shift, *times, **fields):
    return client.post(f"/timesheets/{shift.id}/corrections", json=build_times_body(*times, **fields))


def post_correction_request(client, shift, *times, **fields):
    return client.post(f"/timesheets/{shift.id}/correction-requests", json=build_times_body(*times, **fields))


def post_approval(client, *shifts, approved=True, **fields):
    body = {"shiftIds": [shift.id for shift in shifts], "approved": approved, **fields}
    return client.post("/timesheets/approvals", json=body)


def post_unflagged_approval(client, **fields):
    return client.post("/timesheets/approvals/unflagged", json=FORTNIGHT | fields)


def put_kilometres(client, shift, kilometres):
    return client.put(f"/timesheets/{shift.id}/kilometres", json={"kilometres": kilometres})


def get_timesheets(client, **parameters):
    return client.get("/timesheets", query_string=FORTNIGHT | parameters).json


def list_values(client, field_name, **parameters):
    """Return one field of each listed row."""
    return [row[field_name] for row in get_timesheets(client, **parameters)["items"]]


def get_only_row(client, **parameters):
    (row,) = get_timesheets(client, **parameters)["items"]
    return row


def get_detail(client, shift):
    (detail,) = client.get(f"/timesheets/{shift.id}/entries").json["items"]
    return detail


def read_export(client, export_name, **parameters):
    response = client.get(f"/timesheets/{export_name}", query_string=FORTNIGHT | parameters)
    return list(csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"))))
