import pytest

from tests.factories import create_shift


@pytest.fixture
def shift(worker):
    return create_shift(worker, "2027-03-08 09:00", "2027-03-08 13:00")
