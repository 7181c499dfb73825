"""Each test gets the real app on its own copy of a database that the migrations built.

The clock is held at Monday 2027-03-08 08:00 in Sydney. Celery tasks run as they are published.
"""

import shutil

import pytest
from flask_migrate import upgrade

from dev.clock import AdjustableClock
from dev.settings import build_dev_settings
from rosella.app import create_app
from rosella.database import db
from rosella.models.user import Role
from rosella.rate_limits import limiter
from rosella.settings import get_settings
from tests.factories import create_organisation, create_participant, create_user
from tests.helpers import IsolatedClient, create_client, set_time


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="session")
def shared_app(data_directory):
    """One app serves every test, because compiling its routes and SQL costs more than most tests."""
    app = create_app(build_dev_settings(data_directory), clock=AdjustableClock())
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["mail"].suppress = True
    return app


@pytest.fixture(scope="session")
def migrated_database(shared_app):
    with shared_app.app_context():
        upgrade()
        db.engine.dispose()
        return get_settings().database_path.read_bytes()


@pytest.fixture
def app(shared_app, data_directory, migrated_database):
    shutil.rmtree(data_directory)
    settings = shared_app.extensions["settings"] = build_dev_settings(data_directory)
    settings.database_path.write_bytes(migrated_database)
    celery = shared_app.extensions["celery"]
    celery.set_current()
    celery.conf.update(task_always_eager=True, task_eager_propagates=True)
    limiter.reset()
    with shared_app.app_context():
        set_time("2027-03-08 08:00")
        yield shared_app
        db.session.remove()
        db.engine.dispose()


@pytest.fixture
def sent_emails(app):
    with app.extensions["mail"].record_messages() as messages:
        yield messages


@pytest.fixture
def organisation(app):
    return create_organisation()


@pytest.fixture
def coordinator(organisation):
    return create_user(name="Hannah Bell", role=Role.COORDINATOR)


@pytest.fixture
def worker(coordinator):
    return create_user(name="Mia Rossi")


@pytest.fixture
def participant(organisation):
    return create_participant()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def coordinator_client(coordinator):
    return create_client(coordinator)


@pytest.fixture
def worker_client(worker):
    return create_client(worker)
