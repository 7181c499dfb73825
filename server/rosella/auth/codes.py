"""Sign-in codes, and their limits for each email address."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import func, select, update

from rosella.database import db
from rosella.errors import RateLimitedError, UnauthenticatedError
from rosella.models.credentials import FailedSignIn, SignInCode
from rosella.settings import get_settings

CODE_LIFETIME_MINUTES = 10
LIMIT_WINDOW_MINUTES = 15
MAX_REQUEST_COUNT = 5
MAX_FAILURE_COUNT = 5
MAX_DAILY_FAILURE_COUNT = 20


class InvalidCodeError(UnauthenticatedError):
    code = "invalid_code"
    commits_transaction = True


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


def count_since(model: type[SignInCode | FailedSignIn], email: str, since: datetime) -> int:
    statement = select(func.count()).where(model.email == email, model.created_at > since)
    return db.session.execute(statement).scalar_one()


def validate_request_count(email: str, now: datetime) -> None:
    if count_since(SignInCode, email, now - timedelta(minutes=LIMIT_WINDOW_MINUTES)) >= MAX_REQUEST_COUNT:
        raise RateLimitedError(f"{MAX_REQUEST_COUNT} codes were requested in {LIMIT_WINDOW_MINUTES} minutes")


def validate_failure_count(email: str, now: datetime) -> None:
    if count_since(FailedSignIn, email, now - timedelta(days=1)) >= MAX_DAILY_FAILURE_COUNT:
        raise RateLimitedError(
            f"{MAX_DAILY_FAILURE_COUNT} wrong codes were sent in 24 hours", is_daily_limit=True
        )
    if count_since(FailedSignIn, email, now - timedelta(minutes=LIMIT_WINDOW_MINUTES)) >= MAX_FAILURE_COUNT:
        raise RateLimitedError(f"{MAX_FAILURE_COUNT} wrong codes were sent in {LIMIT_WINDOW_MINUTES} minutes")


def validate_code(email: str, code: str, now: datetime) -> None:
    """Count and refuse a wrong code. A right one stays usable until `consume_codes`."""
    validate_failure_count(email, now)
    statement = select(SignInCode.id).where(
        SignInCode.email == email,
        SignInCode.code_hash == hash_code(email, code),
        SignInCode.consumed_at.is_(None),
        SignInCode.created_at > now - timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    if db.session.scalar(statement) is None:
        db.session.add(FailedSignIn(email=email, created_at=now))
        raise InvalidCodeError("code is wrong, expired or already used")


def consume_codes(email: str, now: datetime) -> None:
    db.session.execute(update(SignInCode).where(SignInCode.email == email).values(consumed_at=now))
