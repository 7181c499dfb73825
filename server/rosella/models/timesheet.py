from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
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
    approved_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    version: Mapped[int] = mapped_column(default=1)

    shift: Mapped[Shift] = relationship()
    clock_in_event: Mapped[ClockEvent | None] = relationship(foreign_keys=[clock_in_event_id])
    clock_out_event: Mapped[ClockEvent | None] = relationship(foreign_keys=[clock_out_event_id])
