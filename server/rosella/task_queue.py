"""Celery configuration, and task publishing after a commit."""

import logging
from datetime import datetime, timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from rosella.database import run_after_commit
from rosella.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1
REPLAY_DELAY_SECONDS = 2


def init_task_queue(app: Flask, settings: Settings, *, periodic_task: "Task[[], None]") -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("rosella", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=str(settings.redis_url or "memory://localhost"),
        # Publishing fails at once while the broker is down, so that no request waits for it.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS * 2,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        beat_schedule={
            "periodic": {
                "task": periodic_task.name,
                "schedule": settings.periodic_task_interval_seconds,
            }
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_after_commit(task: "Task[..., None]", *args: object) -> None:
    """Publish `task` once the transaction commits. The periodic task replays what is not published."""

    def publish_task() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.warning("broker is unreachable; task=%s is left to the periodic replay", task.name)

    run_after_commit(publish_task)


def get_replay_cutoff(now: datetime) -> datetime:
    """Return the creation time up to which an outbox row's own task counts as lost."""
    return now - timedelta(seconds=REPLAY_DELAY_SECONDS)
