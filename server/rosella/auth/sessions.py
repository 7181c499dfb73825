"""Session rows, and the tokens that refer to them."""

from datetime import datetime, timedelta

import jwt
from sqlalchemy import Select, delete, select
from sqlalchemy.orm import contains_eager

from rosella.database import db
from rosella.errors import UnauthenticatedError
from rosella.models.base import create_id
from rosella.models.credentials import UserSession
from rosella.models.user import User
from rosella.settings import get_settings

SESSION_LIFETIME_DAYS = 90
TOKEN_ALGORITHM = "HS256"  # noqa: S105


def renew_session(session: UserSession, now: datetime) -> None:
    session.expires_at = now + timedelta(days=SESSION_LIFETIME_DAYS)


def create_session(user: User, now: datetime) -> UserSession:
    session = UserSession(id=create_id(), user=user)
    renew_session(session, now)
    db.session.add(session)
    db.session.flush()
    return session


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session: UserSession) -> str:
    """The token has no expiry claim: its session row decides."""
    claims = {"sub": session.user.auth_id, "sid": session.id}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def select_valid_sessions(now: datetime) -> Select[UserSession]:
    return select(UserSession).join(UserSession.user).where(UserSession.expires_at > now, User.active)


def authenticate_token(token: str, now: datetime) -> UserSession:
    try:
        claims = jwt.decode(token, load_signing_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("the bearer token is missing or invalid") from None
    statement = (
        select_valid_sessions(now)
        .where(UserSession.id == claims["sid"])
        .options(contains_eager(UserSession.user).joinedload(User.organisation))
    )
    session = db.session.scalar(statement)
    if session is None:
        raise UnauthenticatedError("the session has ended")
    return session


def end_user_sessions(user: User) -> None:
    user.push_token = None
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))
