"""Configuration, read from environment variables and validated at start."""

from pathlib import Path
from typing import Annotated, Literal, cast

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, DirectoryPath, Field, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from rosella.fields import Email


def validate_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    secret_key: SecretStr = Field(min_length=32)
    data_directory: DirectoryPath
    # None keeps the broker, the socket rooms and the rate limit counters inside one process.
    redis_url: RedisDsn | None

    mail_server: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: Email

    allow_new_organisations: bool = True
    trusted_proxy_count: int = Field(default=1, ge=0)
    sign_in_rate_limit: RateLimit = "60 per minute; 600 per hour"
    max_daily_invite_count: int = Field(default=1000, ge=1)
    periodic_task_interval_seconds: float = Field(default=30, gt=0, le=60)

    @property
    def database_path(self) -> Path:
        return self.data_directory.resolve() / "rosella.sqlite3"

    @property
    def upload_directory(self) -> Path:
        return self.data_directory.resolve() / "uploads"


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
