import sqlite3
from contextlib import closing

import pytest
from flask_migrate import upgrade

from dev.settings import build_dev_settings
from rosella.app import create_app
from rosella.database import db

FIRST_REVISION = "0001"


def list_columns_by_table(connection):
    tables = connection.execute(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'alembic_version'"
    )
    return {
        table: [
            f'"{name}"' for (name,) in connection.execute("SELECT name FROM pragma_table_info(?)", [table])
        ]
        for (table,) in tables.fetchall()
    }


def read_rows(connection, columns_by_table):
    return {
        table: connection.execute(f"SELECT {', '.join(columns)} FROM {table} ORDER BY id").fetchall()
        for table, columns in columns_by_table.items()
    }


def populate_tables(connection, columns_by_table):
    """Row n holds n in every column, so each foreign key refers to row n of its parent table."""
    for table, columns in columns_by_table.items():
        rows = [[row_number] * len(columns) for row_number in (1, 2, 3)]
        connection.executemany(f"INSERT INTO {table} VALUES ({', '.join('?' * len(columns))})", rows)
    connection.commit()


@pytest.fixture
def first_revision_connection(tmp_path):
    settings = build_dev_settings(tmp_path)
    with create_app(settings).app_context(), closing(sqlite3.connect(settings.database_path)) as connection:
        upgrade(revision=FIRST_REVISION)
        yield connection
        db.engine.dispose()


def test_upgrade_from_the_first_revision_keeps_every_row_and_value(first_revision_connection):
    columns_by_table = list_columns_by_table(first_revision_connection)
    populate_tables(first_revision_connection, columns_by_table)
    expected_rows = read_rows(first_revision_connection, columns_by_table)

    upgrade()

    assert read_rows(first_revision_connection, columns_by_table) == expected_rows
    assert len(expected_rows["clock_events"]) == 3


def test_failed_upgrade_leaves_the_schema_unchanged(first_revision_connection):
    columns_by_table = list_columns_by_table(first_revision_connection)
    populate_tables(first_revision_connection, {"shifts": columns_by_table["shifts"]})

    with pytest.raises(SystemExit):
        upgrade()

    assert list_columns_by_table(first_revision_connection) == columns_by_table
