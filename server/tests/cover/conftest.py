import pytest

from rosella.models.shift import ShiftStatus
from tests.factories import create_shift


@pytest.fixture
def uncovered_shift(coordinator):
    """Monday 2027-03-08, 09:00 to 13:00."""
    return create_shift(status=ShiftStatus.NEEDS_COVER)
