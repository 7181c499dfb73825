"""Kills processes and takes backups while a client keeps writing."""

import sqlite3
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from datetime import datetime, timedelta
from itertools import cycle, islice
from threading import Event

import requests

from dev.production.processes import POLL_INTERVAL_SECONDS, wait_until
from tests.integration.clients import build_shift_body

KILL_COUNT = 20
MAX_WRITE_COUNT = 20_000


@contextmanager
def write_shifts_continuously(coordinator, worker):
    """Yield the growing list of shift ids that the server has acknowledged."""
    body = build_shift_body(coordinator, worker, starts_in=timedelta(days=3))
    acknowledged_ids = []
    stop_event = Event()

    def write_shifts():
        for index in range(MAX_WRITE_COUNT):
            start = datetime.fromisoformat(body["start"]) + timedelta(hours=index)
            times = {"start": start.isoformat(), "end": (start + timedelta(hours=1)).isoformat()}
            try:
                acknowledged_ids.append(coordinator.post_json("/shifts", body | times)["id"])
            except requests.RequestException:
                stop_event.wait(POLL_INTERVAL_SECONDS)
            if stop_event.is_set():
                return

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(write_shifts)
        try:
            yield acknowledged_ids
        finally:
            stop_event.set()
            future.result()


def wait_for_more_writes(acknowledged_ids):
    target_count = len(acknowledged_ids) + 5
    wait_until(lambda: len(acknowledged_ids) >= target_count, "more acknowledged writes")


def query_column(directory, sql, *parameters):
    with closing(sqlite3.connect(directory / "rosella.sqlite3")) as connection:
        return [value for (value,) in connection.execute(sql, parameters)]


def dump_database(directory):
    with closing(sqlite3.connect(directory / "rosella.sqlite3")) as connection:
        return list(connection.iterdump())


def test_sigkill_loses_no_acknowledged_write_and_doubles_no_alert(stack, coordinator, worker):
    with write_shifts_continuously(coordinator, worker) as acknowledged_ids:
        for name in islice(cycle(["redis", "worker", "web"]), KILL_COUNT):
            wait_for_more_writes(acknowledged_ids)
            stack.processes[name].kill_process()
            stack.processes[name].start_process()
        wait_for_more_writes(acknowledged_ids)
    undelivered_sql = "SELECT id FROM alerts WHERE delivered_at IS NULL"
    wait_until(lambda: not query_column(stack.directory, undelivered_sql), "the outbox to empty")

    shift_ids = query_column(
        stack.directory, "SELECT id FROM shifts WHERE worker_id = ? ORDER BY 1", worker.id
    )
    assert set(acknowledged_ids) <= set(shift_ids)
    assert (
        query_column(stack.directory, "SELECT ref_id FROM alerts WHERE user_id = ? ORDER BY 1", worker.id)
        == shift_ids
    )
    assert query_column(stack.directory, "PRAGMA integrity_check") == ["ok"]


def test_backup_taken_under_load_restores_to_the_same_data(stack, coordinator, worker, tmp_path):
    backup_directory = tmp_path / "backup"
    with write_shifts_continuously(coordinator, worker) as acknowledged_ids:
        wait_for_more_writes(acknowledged_ids)
        ids_before_backup = set(acknowledged_ids)
        stack.run_flask("backup", str(backup_directory)).check_returncode()

    stack.run_flask("restore", str(backup_directory), DATA_DIRECTORY=str(tmp_path)).check_returncode()

    assert dump_database(tmp_path) == dump_database(backup_directory)
    assert ids_before_backup <= set(query_column(tmp_path, "SELECT id FROM shifts"))
