"""Runs all pending migrations in one transaction. There are no downgrades: restore a backup."""

from typing import Any, Literal

from alembic import context

from rosella.database import db
from rosella.models.base import Base, UtcDateTime


def render_item(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render `UtcDateTime` as its storage type, so that migrations import no application code."""
    return "sa.String()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations() -> None:
    with db.engine.connect() as connection:
        # This connection never returns to the pool, because its foreign keys are turned off.
        connection.detach()
        # Batch mode drops and recreates a table, which would fail on or cascade to its child rows.
        connection.exec_driver_sql("PRAGMA foreign_keys=OFF")
        connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
            transactional_ddl=True,
        )
        context.run_migrations()
        if violations := connection.exec_driver_sql("PRAGMA foreign_key_check").all():
            raise RuntimeError(f"the migration breaks foreign keys: violations={violations[:10]}")
        connection.commit()


run_migrations()
