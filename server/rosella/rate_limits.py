"""Limits by client address. `auth.codes` has the limits by email address."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from rosella.settings import Settings, get_settings
from rosella.task_queue import REDIS_TIMEOUT_SECONDS

limiter = Limiter(get_remote_address)

limit_sign_in = limiter.shared_limit(lambda: get_settings().sign_in_rate_limit, scope="sign_in")


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=str(settings.redis_url or "memory://"),
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
