import shutil

import pytest

from rosella.database import db
from rosella.models.participant import Participant
from rosella.settings import get_settings
from tests.factories import create_participant
from tests.helpers import list_records


@pytest.fixture
def backup_directory(app, participant, tmp_path):
    get_settings().upload_directory.mkdir()
    (get_settings().upload_directory / "photo.jpg").write_bytes(b"photo")
    assert app.test_cli_runner().invoke(args=["backup", str(tmp_path / "backup")]).exit_code == 0
    return tmp_path / "backup"


def close_database():
    db.session.remove()
    db.engine.dispose()


def restore_backup(app, backup_directory):
    return app.test_cli_runner().invoke(args=["restore", str(backup_directory)])


def list_participant_names():
    return [participant.name for participant in list_records(Participant)]


def test_restore_brings_back_the_uploads(app, backup_directory):
    shutil.rmtree(get_settings().upload_directory)
    close_database()

    restore_backup(app, backup_directory)

    assert (get_settings().upload_directory / "photo.jpg").read_bytes() == b"photo"


def test_restore_ignores_a_corrupt_database_and_its_leftover_log(app, backup_directory):
    create_participant("Grace Okafor")
    log_path = get_settings().data_directory / "rosella.sqlite3-wal"
    log_bytes = log_path.read_bytes()
    close_database()
    log_path.write_bytes(log_bytes)
    get_settings().database_path.write_bytes(b"corrupt" * 1000)

    restore_backup(app, backup_directory)

    assert list_participant_names() == ["Oliver Tran"]


def test_restore_keeps_the_replaced_data(app, backup_directory):
    close_database()

    restore_backup(app, backup_directory)

    assert sorted(path.name for path in get_settings().data_directory.glob("replaced-*/*")) == [
        "rosella.sqlite3",
        "uploads",
    ]


def test_restore_is_refused_while_the_server_runs(app, backup_directory):
    assert "is in use" in restore_backup(app, backup_directory).output


@pytest.mark.parametrize("content", [b"", b"corrupt" * 1000], ids=["empty", "corrupt"])
def test_damaged_backup_replaces_nothing(app, backup_directory, content):
    (backup_directory / "rosella.sqlite3").write_bytes(content)
    close_database()

    assert restore_backup(app, backup_directory).exit_code == 1
    assert list_participant_names() == ["Oliver Tran"]


def test_backup_never_overwrites_another(app, backup_directory):
    assert "already exists" in app.test_cli_runner().invoke(args=["backup", str(backup_directory)]).output
