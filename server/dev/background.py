"""A real Celery worker and beat in threads, on the in-process broker."""

import threading

from celery import Celery
from celery.beat import EmbeddedService

BROKER_POLL_INTERVAL_SECONDS = 0.02


def start_background_threads(celery: Celery) -> None:
    celery.conf.update(
        broker_transport_options={"polling_interval": BROKER_POLL_INTERVAL_SECONDS},
        result_backend_thread_safe=True,
        worker_prefetch_multiplier=0,
    )
    worker = celery.WorkController(
        pool_cls="solo", without_heartbeat=True, without_mingle=True, without_gossip=True
    )
    threading.Thread(target=worker.start, name="celery-worker", daemon=True).start()
    EmbeddedService(celery, thread=True, scheduler_cls="celery.beat:Scheduler").start()
