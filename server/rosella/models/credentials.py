from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import Record
from rosella.models.user import User


class SignInCode(Record):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    # None until the email task generates the code, so the broker never holds it.
    code_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    consumed_at: Mapped[datetime | None]


class FailedSignIn(Record):
    __tablename__ = "failed_sign_ins"

    email: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]


class UserSession(Record):
    __tablename__ = "user_sessions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
