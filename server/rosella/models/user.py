from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rosella.models.base import OrganisationRecord, create_id
from rosella.models.organisation import Organisation


class Role(StrEnum):
    COORDINATOR = auto()
    WORKER = auto()


class UserStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class User(OrganisationRecord):
    """A person's membership of one organisation. One email address can have several."""

    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("email", "org_id"), Index(None, "org_id", "role"))

    # The subject of this user's session tokens.
    auth_id: Mapped[str] = mapped_column(default=create_id)
    role: Mapped[Role]
    name: Mapped[str]
    email: Mapped[str]
    phone: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=False)
    invited_at: Mapped[datetime | None]
    activation_requested_at: Mapped[datetime | None]
    deactivated_at: Mapped[datetime | None]
    push_token: Mapped[str | None]
    payroll_id: Mapped[str | None]
    screening_expiry_date: Mapped[date | None]
    screening_alerted_at: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship()

    @validates("screening_expiry_date")
    def reset_screening_alert(self, _name: str, expiry_date: date | None) -> date | None:
        if expiry_date != self.screening_expiry_date:
            self.screening_alerted_at = None
        return expiry_date

    @property
    def is_coordinator(self) -> bool:
        return self.role == Role.COORDINATOR

    @property
    def status(self) -> UserStatus:
        if self.active:
            return UserStatus.ACTIVE
        return UserStatus.DEACTIVATED if self.deactivated_at else UserStatus.PENDING
