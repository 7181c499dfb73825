"""The SQLite connection and the transaction that wraps each request and task."""

import sqlite3
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any, cast

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, event, insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from rosella.errors import ApiError
from rosella.models.base import Base

BUSY_TIMEOUT_SECONDS = 5
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def configure_connection(connection: sqlite3.Connection, _connection_record: object) -> None:
    # The driver must not emit its own deferred BEGIN: `emit_begin` chooses the mode.
    connection.isolation_level = None
    connection.execute("PRAGMA journal_mode=WAL")
    # A phone deletes a queued event once it is acknowledged, so a commit must survive power loss.
    connection.execute("PRAGMA synchronous=FULL")
    connection.execute("PRAGMA foreign_keys=ON")


def begin_immediate(connection: Connection) -> None:
    """Take the write lock before the first read, so that a check still holds at the commit.

    SQLite's own wait backs off to 100 ms, which leaves the lock idle during a burst of clock-ins.
    This waits 1 ms at a time instead.
    """
    driver_connection = cast(sqlite3.Connection, connection.connection.driver_connection)
    deadline = time.monotonic() + BUSY_TIMEOUT_SECONDS
    driver_connection.execute("PRAGMA busy_timeout=1")
    try:
        while not driver_connection.in_transaction:
            try:
                connection.exec_driver_sql("BEGIN IMMEDIATE")
            except OperationalError as error:
                is_busy = cast(sqlite3.Error, error.orig).sqlite_errorname.startswith("SQLITE_BUSY")
                if not is_busy or time.monotonic() > deadline:
                    raise
    finally:
        driver_connection.execute(f"PRAGMA busy_timeout={BUSY_TIMEOUT_SECONDS * 1000}")


@event.listens_for(db.session, "after_begin")
def emit_begin(session: Session, _transaction: object, connection: Connection) -> None:
    if session.info.get("is_write"):
        begin_immediate(connection)
    else:
        connection.exec_driver_sql("BEGIN")


def init_database(app: Flask, database_path: Path) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = f"sqlite:///{database_path}"
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {"timeout": BUSY_TIMEOUT_SECONDS},
        "pool_size": 16,
        "hide_parameters": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        event.listen(db.engine, "connect", configure_connection)


def restart_transaction(*, is_write: bool) -> None:
    """Roll back the open transaction. The next query begins a new one in the given mode.

    A POST route calls this with `is_write=False` before slow work, such as decoding an upload, so
    that it does not hold the write lock meanwhile, and with `is_write=True` before it writes.
    """
    db.session.rollback()
    db.session.info.clear()
    db.session.info["is_write"] = is_write


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer I/O until the open transaction has committed. A rollback discards the callback."""
    db.session.info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop("after_commit", []):
        callback()


def release_write_lock() -> None:
    """Commit now, and run the rest of the request in a read transaction."""
    commit_transaction()
    db.session.info["is_write"] = False


@contextmanager
def open_transaction(*, is_write: bool) -> Iterator[None]:
    restart_transaction(is_write=is_write)
    try:
        yield
        commit_transaction()
    except ApiError as error:
        if error.commits_transaction:
            commit_transaction()
        raise
    finally:
        restart_transaction(is_write=False)


def insert_rows(model: type[Base], rows: list[dict[str, Any]]) -> None:
    """Insert many rows with the same keys, without the ORM's cost for each row."""
    if rows:
        db.session.execute(insert(model).execution_options(dml_strategy="raw"), rows)
