"""The application's only source of the current time."""

from collections.abc import Callable
from datetime import UTC, datetime

from flask import current_app

Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_current_time() -> datetime:
    clock: Clock = current_app.extensions["clock"]
    return clock()
