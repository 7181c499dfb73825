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
from tests.factories import create_organisation, create_participant, create_user, parse_local_time
from tests.helpers import IsolatedClient, create_client


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    settings = build_dev_settings(tmp_path_factory.mktemp("migrated"))
    with create_app(settings).app_context():
        upgrade()
        db.engine.dispose()
    return settings.database_path


@pytest.fixture
def app(migrated_database_path, tmp_path):
    settings = build_dev_settings(tmp_path / "data")
    shutil.copy(migrated_database_path, settings.database_path)
    app = create_app(settings, clock=AdjustableClock(parse_local_time("2027-03-08 08:00")))
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        yield app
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
