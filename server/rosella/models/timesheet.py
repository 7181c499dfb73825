from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.clock_event import ClockEvent
from rosella.models.shift import Shift


class TimesheetEntry(OrganisationRecord):
    """The time that one worker spent on one shift. A clock-in or a correction creates it."""

    __tablename__ = "timesheet_entries"
    __table_args__ = (UniqueConstraint("shift_id", "worker_id"), Index(None, "worker_id", "clocked_in_at"))

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id"))
    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    clocked_in_at: Mapped[datetime]
    clocked_out_at: Mapped[datetime | None]
    clock_in_event_id: Mapped[str | None] = mapped_column(ForeignKey("clock_events.id"))
    clock_out_event_id: Mapped[str | None] = mapped_column(ForeignKey("clock_events.id"))
    corrected_at: Mapped[datetime | None]
    correction_reason: Mapped[str | None]
    kilometres: Mapped[float | None]
    # A cache: finished, with no flag and no overlap. See `timesheets.clean_entries`.
    is_clean: Mapped[bool] = mapped_column(server_default=false())
    approved_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    # Identifies the request that last approved this entry, so that Undo finds all of its entries.
    approval_id: Mapped[str | None] = mapped_column(index=True)
    # Counts changes to what a coordinator approves. Approval itself does not increment it.
    version: Mapped[int] = mapped_column(default=1)

    shift: Mapped[Shift] = relationship()
    clock_in_event: Mapped[ClockEvent | None] = relationship(foreign_keys=[clock_in_event_id])
    clock_out_event: Mapped[ClockEvent | None] = relationship(foreign_keys=[clock_out_event_id])


class CorrectionRequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    # Replaced by the worker's next request, or by a correction to other times.
    SUPERSEDED = auto()


class CorrectionRequest(OrganisationRecord):
    """Times that a worker asks a coordinator to set."""

    __tablename__ = "correction_requests"
    __table_args__ = (Index(None, "shift_id", "worker_id", "status"),)

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id"))
    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime]
    reason: Mapped[str]
    status: Mapped[CorrectionRequestStatus] = mapped_column(default=CorrectionRequestStatus.PENDING)
    decline_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class ClockEventReview(OrganisationRecord):
    """A coordinator's decision on a clock event that needs review. The audit trail has who and why."""

    __tablename__ = "clock_event_reviews"

    clock_event_id: Mapped[str] = mapped_column(ForeignKey("clock_events.id"), unique=True)
    accepted: Mapped[bool]


# Every timesheet row checks for events that need review, and few have any.
HAS_REVIEW_REASON = ClockEvent.review_reason.is_not(None)
Index(
    "ix_clock_events_review_by_shift",
    ClockEvent.shift_id,
    ClockEvent.worker_id,
    sqlite_where=HAS_REVIEW_REASON,
)
Index("ix_clock_events_review_by_worker", ClockEvent.worker_id, sqlite_where=HAS_REVIEW_REASON)
