from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, false, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.shift import Shift
from rosella.models.user import User


class UnavailabilityReason(StrEnum):
    ILLNESS = auto()
    EMERGENCY = auto()
    OTHER = auto()


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class Unavailability(OrganisationRecord):
    __tablename__ = "unavailabilities"

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id"), index=True)
    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[UnavailabilityReason]
    note: Mapped[str]
    # True when time off released the shift, and false for a Can't attend report.
    is_time_off: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]

    shift: Mapped[Shift] = relationship()
    worker: Mapped[User] = relationship()

    @property
    def worker_name(self) -> str:
        return self.worker.name


class CoverOffer(OrganisationRecord):
    __tablename__ = "cover_offers"
    __table_args__ = (
        Index(None, "worker_id", "end"),
        Index(None, "shift_id", "worker_id"),
        Index(None, "status", "shift_id"),
    )

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id"))
    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # The shift's times when the offer was sent. A response applies only to these times.
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[OfferStatus]
    # For a pending offer, the result of the last eligibility check. `cover.pending_offers` maintains it.
    is_worker_eligible: Mapped[bool] = mapped_column(server_default=true())
    sent_at: Mapped[datetime]
    responded_at: Mapped[datetime | None]

    shift: Mapped[Shift] = relationship()
    worker: Mapped[User] = relationship()


class TimeOff(OrganisationRecord):
    """Inclusive local dates on which a worker is not available."""

    __tablename__ = "time_off"
    __table_args__ = (Index(None, "worker_id", "to_date"), Index(None, "org_id", "to_date"))

    worker_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    from_date: Mapped[date]
    to_date: Mapped[date]
    note: Mapped[str]
    created_at: Mapped[datetime]

    worker: Mapped[User] = relationship()

    @property
    def worker_name(self) -> str:
        return self.worker.name
