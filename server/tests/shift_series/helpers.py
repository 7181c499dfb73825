from rosella.models.shift import Shift
from tests.factories import SYDNEY, build_shift_body
from tests.helpers import list_records


def build_series_body(worker=None, **fields):
    """By default, Mondays 09:00 to 13:00 from 8 to 29 March 2027."""
    return build_shift_body(
        worker, **{"intervalWeeks": 1, "weekdays": [1], "untilDate": "2027-03-29", **fields}
    )


def list_occurrences():
    return sorted(list_records(Shift, Shift.series_id.is_not(None)), key=lambda shift: shift.start)


def create_series(client, worker=None, **fields):
    assert client.post("/shift-series", json=build_series_body(worker, **fields)).status_code == 201
    return list_occurrences()


def format_local_times(shifts):
    return [
        f"{shift.start.astimezone(SYDNEY):%m-%d %H:%M}-{shift.end.astimezone(SYDNEY):%H:%M}"
        for shift in shifts
    ]
