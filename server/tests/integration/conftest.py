"""Redis, two web processes, the socket process, a Celery worker and beat, all on loopback."""

import os
import shutil
from pathlib import Path

import pytest

from dev.production.stack import ProductionStack
from tests.integration.clients import create_coordinator, create_worker


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """Keep these tests on one xdist worker, so that the stack starts once."""
    for item in items:
        if item.path.parent == Path(__file__).parent:
            item.add_marker(pytest.mark.xdist_group("production_stack"))


def require_program(name):
    if shutil.which(name) is None:
        report = pytest.fail if os.environ.get("CI") else pytest.skip
        report(f"{name} is not on PATH")


@pytest.fixture(scope="package")
def stack(tmp_path_factory):
    require_program("redis-server")
    stack = ProductionStack(
        tmp_path_factory.mktemp("production"),
        WEB_CONCURRENCY="1",
        PERIODIC_TASK_INTERVAL_SECONDS="1",
        SIGN_IN_RATE_LIMIT="1000 per minute",
    )
    stack.add_unit("second_web", "web").environment["SIGN_IN_RATE_LIMIT"] = "3 per hour"
    with stack.run_processes():
        yield stack


@pytest.fixture
def coordinator(stack):
    return create_coordinator(stack)


@pytest.fixture
def worker(coordinator):
    return create_worker(coordinator)
