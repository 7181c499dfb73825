import pytest

from tests.factories import create_shift
from tests.helpers import get_error
from tests.timesheets.factories import (
    create_entry,
    put_kilometres,
    send_clock_event,
)


@pytest.mark.parametrize(("sent", "expected"), [(12.5, 12.5), (12.46, 12.5), (0, None)])
def test_worker_sets_kilometres_on_a_finished_shift(worker_client, worker, sent, expected):
    shift = create_entry(worker, kilometres=3)

    assert put_kilometres(worker_client, shift, sent).json["kilometres"] == expected


@pytest.mark.parametrize("kilometres", [-1, 2000.1, "far", None])
def test_invalid_distance_is_refused(worker_client, worker, kilometres):
    assert put_kilometres(worker_client, create_entry(worker), kilometres).status_code == 422


def test_open_entry_takes_no_kilometres(worker_client, worker):
    shift = create_shift(worker)
    send_clock_event(shift, "in", "09:00")

    assert get_error(put_kilometres(worker_client, shift, 5)) == (409, "entry_not_finished")


def test_approved_entry_takes_no_kilometres(worker_client, coordinator, worker):
    shift = create_entry(worker, approved_by=coordinator.id)

    assert get_error(put_kilometres(worker_client, shift, 5)) == (409, "entry_approved")
