import pytest

from dev.seed import seed_demo_provider
from rosella.clock import get_current_time
from rosella.models.shift import Shift, ShiftStatus
from tests.helpers import list_records, set_time


@pytest.mark.parametrize("local_time", ["2027-03-08 00:05", "2027-10-03 03:10", "2027-12-25 23:50"])
def test_seed_has_every_shift_status_whenever_it_runs(app, local_time):
    set_time(local_time)
    app.extensions["celery"].conf.task_always_eager = False

    seed_demo_provider(get_current_time())

    assert {shift.status for shift in list_records(Shift)} == set(ShiftStatus)
