from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.participant import Participant
from rosella.models.user import User


class IncidentType(StrEnum):
    INJURY = auto()
    BEHAVIOUR = auto()
    MEDICATION = auto()
    PROPERTY = auto()
    ABUSE_NEGLECT = auto()
    OTHER = auto()


class IncidentSeverity(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()
    CRITICAL = auto()


class IncidentStatus(StrEnum):
    SUBMITTED = auto()
    UNDER_REVIEW = auto()
    CLOSED = auto()


class Incident(OrganisationRecord):
    __tablename__ = "incidents"
    __table_args__ = (Index(None, "org_id", "occurred_at"),)

    participant_id: Mapped[str] = mapped_column(ForeignKey("participants.id"), index=True)
    shift_id: Mapped[str | None] = mapped_column(ForeignKey("shifts.id"))
    reporter_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    occurred_at: Mapped[datetime]
    location: Mapped[str]
    type: Mapped[IncidentType]
    severity: Mapped[IncidentSeverity]
    description: Mapped[str]
    actions_taken: Mapped[str]
    emergency_services: Mapped[bool]
    status: Mapped[IncidentStatus]
    outcome: Mapped[str | None]
    created_at: Mapped[datetime]
    aware_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(default=1)

    participant: Mapped[Participant] = relationship()
    reporter: Mapped[User] = relationship()
