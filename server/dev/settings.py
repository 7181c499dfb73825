from pathlib import Path
from typing import Any

from rosella.settings import Settings

DEFAULT_DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"
DEV_SECRET_KEY = "development-only-secret-key-0123456789"  # noqa: S105


def build_dev_settings(data_directory: Path, **overrides: Any) -> Settings:
    """Return settings that need no Redis, no proxy and no environment variable."""
    data_directory.mkdir(parents=True, exist_ok=True)
    values = {
        "secret_key": DEV_SECRET_KEY,
        "data_directory": data_directory,
        "redis_url": None,
        "mail_server": "127.0.0.1",
        "mail_security": "none",
        "mail_username": None,
        "mail_sender": "rosella@example.org",
        "trusted_proxy_count": 0,
        "sign_in_rate_limit": "10000 per minute",
    }
    return Settings(**(values | overrides))
