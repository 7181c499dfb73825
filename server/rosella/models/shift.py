from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord, Record
from rosella.models.organisation import Organisation
from rosella.models.participant import Participant
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User

MAX_SHIFT_HOURS = 24


class ShiftStatus(StrEnum):
    UNFILLED = auto()
    SCHEDULED = auto()
    NEEDS_COVER = auto()
    IN_PROGRESS = auto()
    COMPLETED = auto()
    MISSED = auto()
    CANCELLED = auto()


UNCOVERED_STATUSES = (ShiftStatus.UNFILLED, ShiftStatus.NEEDS_COVER)
NOT_STARTED_STATUSES = (*UNCOVERED_STATUSES, ShiftStatus.SCHEDULED)


class CancellationRequester(StrEnum):
    PARTICIPANT = auto()
    PROVIDER = auto()


class Shift(OrganisationRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "org_id", "start"),
        Index(None, "org_id", "status", "start"),
        Index(None, "worker_id", "start"),
        Index(None, "participant_id", "start"),
        Index(None, "series_id", "start"),
        Index(None, "status", "start"),
    )

    participant_id: Mapped[str] = mapped_column(ForeignKey("participants.id"))
    worker_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    address: Mapped[str]
    # The shift's own coordinates. `shifts.queries` falls back to the participant's.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[ShiftStatus]
    version: Mapped[int] = mapped_column(default=1)
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    assigned_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancellation_requested_by: Mapped[CancellationRequester | None]
    deleted_at: Mapped[datetime | None]
    # When the periodic task last alerted about the current status, worker and times.
    deadline_alerted_at: Mapped[datetime | None]
    series_id: Mapped[str | None] = mapped_column(ForeignKey("shift_series.id"))
    is_individually_changed: Mapped[bool] = mapped_column(default=False)

    organisation: Mapped[Organisation] = relationship()
    participant: Mapped[Participant] = relationship()
    worker: Mapped[User | None] = relationship(foreign_keys=[worker_id])
    series: Mapped[ShiftSeries | None] = relationship()


class FormerAssignment(Record):
    """A worker held this shift until `removed_at`."""

    __tablename__ = "former_assignments"

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id"), index=True)
    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    removed_at: Mapped[datetime]


def build_unended_condition(now: datetime) -> ColumnElement[bool]:
    """Match shifts that end after `now`."""
    # The bound on `start` is implied by the other, but lets SQLite use the indexes on `start`.
    return and_(Shift.start > now - timedelta(hours=MAX_SHIFT_HOURS), Shift.end > now)


def build_overlap_condition(start: datetime, end: datetime) -> ColumnElement[bool]:
    """Match shifts that overlap the half-open interval."""
    return and_(build_unended_condition(start), Shift.start < end)
