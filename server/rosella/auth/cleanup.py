"""Deletes credentials that no limit or sign-in can refer to any more."""

from datetime import datetime, timedelta

from sqlalchemy import delete

from rosella.database import db
from rosella.models.credentials import FailedSignIn, SignInCode, UserSession


def delete_expired_credentials(now: datetime) -> None:
    cutoff = now - timedelta(days=1)
    db.session.execute(delete(SignInCode).where(SignInCode.created_at <= cutoff))
    db.session.execute(delete(FailedSignIn).where(FailedSignIn.created_at <= cutoff))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
