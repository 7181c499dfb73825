import pytest

from tests.incidents.factories import create_incident


@pytest.fixture
def incident(worker):
    return create_incident(worker)
