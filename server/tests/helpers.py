"""Actions and observations that tests share."""

from contextlib import contextmanager
from unittest.mock import patch
from uuid import uuid4

from celery import Task
from flask import current_app
from flask.testing import FlaskClient
from kombu.exceptions import OperationalError
from sqlalchemy import event, select

from rosella.auth.sessions import create_session, encode_token
from rosella.database import db
from rosella.models.alert import Alert
from rosella.periodic import run_periodic_task
from tests.factories import parse_local_time


def refresh_test_session():
    """Commit the test's own changes, and reload its records on their next use."""
    db.session.commit()
    db.session.expire_all()


class IsolatedClient(FlaskClient):
    """Gives each request its own app context, and so its own database session, as a server does."""

    def open(self, *args, **kwargs):
        refresh_test_session()
        with self.application.app_context():
            return super().open(*args, **{**kwargs, "buffered": True})


def create_token(user):
    """Return a token that stays valid wherever a test moves the clock."""
    session = create_session(user, parse_local_time("2090-01-01 00:00"))
    db.session.commit()
    return encode_token(session)


def create_client(user):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    return client


def set_time(local_time):
    current_app.extensions["clock"].held_time = parse_local_time(local_time)


def run_periodic_task_at(local_time):
    set_time(local_time)
    refresh_test_session()
    run_periodic_task()


def stop_broker():
    return patch.object(Task, "apply_async", side_effect=OperationalError)


def post_clock_event(client, shift, kind, at, *, synced_at=None, **fields):
    """Send an online event at `at`, or with `synced_at` a queued one. The clock stays there."""
    set_time(synced_at or at)
    body = {
        "id": str(uuid4()),
        "shiftId": shift.id,
        "kind": kind,
        "deviceTime": parse_local_time(at).isoformat(),
        "source": "queued" if synced_at else "online",
    }
    return client.post("/clock-events", json=body | fields)


def list_records(model, *conditions):
    return db.session.scalars(select(model).where(*conditions).order_by(model.id)).all()


def list_alerts(user):
    return list_records(Alert, Alert.user_id == user.id)


def list_alert_kinds(user):
    return [alert.kind for alert in list_alerts(user)]


def get_error(response):
    return response.status_code, response.json["code"]


@contextmanager
def record_queries():
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)
