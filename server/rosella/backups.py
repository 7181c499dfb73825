"""The `flask backup` and `flask restore` commands. A backup is a directory shaped like DATA_DIRECTORY."""

import os
import shutil
import sqlite3
import tempfile
from contextlib import closing
from pathlib import Path

import click

from rosella.clock import get_current_time
from rosella.settings import get_settings

# A leftover write-ahead log would be replayed into the restored database.
DATABASE_SUFFIXES = ("", "-wal", "-shm")


def copy_data(source_directory: Path, target_directory: Path) -> None:
    """Copy a consistent snapshot of the database, then the uploads, and verify the copy."""
    settings = get_settings()
    source_path = source_directory / settings.database_path.name
    if not source_path.is_file():
        raise click.ClickException(f"{source_path} does not exist")
    try:
        with (
            closing(sqlite3.connect(source_path)) as source,
            closing(sqlite3.connect(target_directory / source_path.name)) as target,
        ):
            source.backup(target)
            (result,) = target.execute("PRAGMA integrity_check").fetchone()
            target.execute("SELECT version_num FROM alembic_version")
    except sqlite3.DatabaseError as error:
        raise click.ClickException(f"{source_path} cannot be copied: {error}") from None
    if result != "ok":
        raise click.ClickException(f"{source_path} fails integrity_check: {result}")

    # An upload is written before its row and never changed, so this covers every row of the snapshot.
    upload_directory = source_directory / settings.upload_directory.name
    if upload_directory.is_dir():
        shutil.copytree(upload_directory, target_directory / upload_directory.name)
    os.sync()


def is_database_open(database_path: Path) -> bool:
    """Return whether another connection is open. Even an idle one holds a shared lock in WAL mode."""
    try:
        with closing(sqlite3.connect(database_path, timeout=0)) as connection:
            connection.execute("PRAGMA locking_mode=EXCLUSIVE")
            connection.execute("BEGIN EXCLUSIVE")
    except sqlite3.DatabaseError as error:
        return error.sqlite_errorcode == sqlite3.SQLITE_BUSY
    return False


def move_data(source_directory: Path, target_directory: Path) -> None:
    settings = get_settings()
    database_names = [settings.database_path.name + suffix for suffix in DATABASE_SUFFIXES]
    for name in (settings.upload_directory.name, *database_names):
        if (source_directory / name).exists():
            (source_directory / name).rename(target_directory / name)


@click.command("backup")
@click.argument("backup_directory", type=click.Path(path_type=Path))
def backup_command(backup_directory: Path) -> None:
    """Copy the database and uploads to a new BACKUP_DIRECTORY while the server runs."""
    if backup_directory.exists():
        raise click.ClickException(f"{backup_directory} already exists")
    backup_directory.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=backup_directory.parent, prefix="incomplete-") as staging_directory:
        copy_data(get_settings().data_directory, Path(staging_directory))
        Path(staging_directory).rename(backup_directory)
    click.echo(f"Backed up to {backup_directory}")


@click.command("restore")
@click.argument("backup_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def restore_command(backup_directory: Path) -> None:
    """Replace the database and uploads with BACKUP_DIRECTORY's, keeping the replaced files."""
    settings = get_settings()
    if is_database_open(settings.database_path):
        raise click.ClickException(f"{settings.database_path} is in use; stop the Rosella services first")
    with tempfile.TemporaryDirectory(dir=settings.data_directory, prefix="incomplete-") as staging_directory:
        copy_data(backup_directory, Path(staging_directory))
        replaced_directory = tempfile.mkdtemp(
            dir=settings.data_directory, prefix=f"replaced-{get_current_time():%Y%m%d}-"
        )
        move_data(settings.data_directory, Path(replaced_directory))
        move_data(Path(staging_directory), settings.data_directory)
    click.echo(f"Restored {backup_directory}. The replaced data is in {replaced_directory}")
