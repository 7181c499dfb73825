import pytest

from tests.factories import create_shift


@pytest.fixture
def shift(worker, participant):
    """Today's shift, which gives `worker` access to `participant`."""
    return create_shift(worker=worker, participant=participant)
