from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.organisation import Organisation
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


class ReportableCategory(StrEnum):
    NOT_REPORTABLE = auto()
    DEATH = auto()
    SERIOUS_INJURY = auto()
    ABUSE_NEGLECT = auto()
    UNLAWFUL_CONTACT = auto()
    SEXUAL_MISCONDUCT = auto()
    RESTRICTIVE_PRACTICE = auto()


REPORTABLE_CATEGORIES = tuple(
    category for category in ReportableCategory if category != ReportableCategory.NOT_REPORTABLE
)


class InformedParty(StrEnum):
    FAMILY = auto()
    GUARDIAN = auto()
    SUPPORT_COORDINATOR = auto()
    DOCTOR = auto()
    POLICE = auto()


class IncidentUpdate(OrganisationRecord):
    """Text added after the report, which is never edited."""

    __tablename__ = "incident_updates"

    incident_id: Mapped[str] = mapped_column(ForeignKey("incidents.id"), index=True)
    author_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    informed_parties: Mapped[list[str]] = mapped_column(JSON)
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship(lazy="joined")


class IncidentPhoto(OrganisationRecord):
    __tablename__ = "incident_photos"

    incident_id: Mapped[str] = mapped_column(ForeignKey("incidents.id"), index=True)
    uploaded_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # The download name only.
    file_name: Mapped[str]
    # Names the files on disk, and sorts by upload time.
    storage_key: Mapped[str]
    created_at: Mapped[datetime]


class Incident(OrganisationRecord):
    """The deadlines are not stored, because a change of holidays, state or time zone moves them."""

    __tablename__ = "incidents"
    __table_args__ = (
        Index(None, "org_id", "occurred_at"),
        Index(None, "org_id", "status", "occurred_at"),
        Index(None, "reportable_category", "five_day_form_submitted_at", "notified_at"),
    )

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
    witnesses: Mapped[str] = mapped_column(server_default="")
    status: Mapped[IncidentStatus]
    outcome: Mapped[str | None]
    created_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(default=1)

    # None until a coordinator has assessed the incident.
    reportable_category: Mapped[ReportableCategory | None]
    harm_caused: Mapped[bool | None]
    aware_at: Mapped[datetime]
    notified_at: Mapped[datetime | None]
    five_day_form_submitted_at: Mapped[datetime | None]
    commission_reference: Mapped[str | None]
    # The scheduled time of the latest reminder that was sent for each deadline.
    notification_reminder_at: Mapped[datetime | None]
    five_day_form_reminder_at: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship()
    participant: Mapped[Participant] = relationship()
    reporter: Mapped[User] = relationship()
    updates: Mapped[list[IncidentUpdate]] = relationship()
    photos: Mapped[list[IncidentPhoto]] = relationship(order_by=IncidentPhoto.storage_key)

    @property
    def is_reportable(self) -> bool:
        return self.reportable_category in REPORTABLE_CATEGORIES
