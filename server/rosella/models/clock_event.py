from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.shift import Shift
from rosella.models.user import User


class ClockKind(StrEnum):
    IN = auto()
    OUT = auto()


class ClockSource(StrEnum):
    ONLINE = auto()
    QUEUED = auto()


class ClockMismatch(StrEnum):
    """Why an event does not fit its shift: the error code if online, the review reason if queued."""

    SHIFT_CANCELLED = auto()
    SHIFT_DELETED = auto()
    SHIFT_REASSIGNED = auto()
    SHIFT_CORRECTED = auto()
    OUTSIDE_CLOCK_IN_WINDOW = auto()
    OUTSIDE_CLOCK_OUT_WINDOW = auto()
    ALREADY_CLOCKED_IN = auto()
    ALREADY_CLOCKED_OUT = auto()
    NOT_CLOCKED_IN = auto()
    CLOCK_OUT_BEFORE_CLOCK_IN = auto()


class ClockEvent(OrganisationRecord):
    """A tap of the clock button, as received. It is never updated."""

    __tablename__ = "clock_events"
    __table_args__ = (Index(None, "org_id", "review_reason"),)

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id"), index=True)
    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ClockKind]
    device_time: Mapped[datetime]
    server_time: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_metres: Mapped[float | None]
    source: Mapped[ClockSource]
    review_reason: Mapped[ClockMismatch | None]

    shift: Mapped[Shift] = relationship()
    worker: Mapped[User] = relationship()

    @property
    def effective_time(self) -> datetime:
        return self.server_time if self.source == ClockSource.ONLINE else self.device_time

    @property
    def needs_review(self) -> bool:
        return self.review_reason is not None
