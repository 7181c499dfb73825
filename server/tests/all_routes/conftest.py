import pytest

from dev.synthetic.example_requests import ExampleRequests
from dev.synthetic.provider import generate_provider
from dev.synthetic.scenario import Scenario
from rosella.clock import get_current_time
from tests.helpers import set_time


@pytest.fixture
def create_examples(app):
    """Return a function that adds a provider, and returns one valid request of its for each route."""
    set_time("2027-03-10 06:00")

    def create_provider_examples(worker_count=3):
        provider = generate_provider(worker_count, week_count=5, now=get_current_time())
        return ExampleRequests(Scenario(provider, 0))

    return create_provider_examples
