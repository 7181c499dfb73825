from datetime import date, datetime, time

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.organisation import Organisation


class ShiftSeries(OrganisationRecord):
    """A recurrence rule in local time, with the values that new occurrences are given."""

    __tablename__ = "shift_series"

    first_date: Mapped[date]
    until_date: Mapped[date]
    interval_weeks: Mapped[int]
    # ISO weekdays: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(JSON)
    start_time: Mapped[time]
    # An end time at or before the start time is on the next day.
    end_time: Mapped[time]

    participant_id: Mapped[str] = mapped_column(ForeignKey("participants.id"))
    worker_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    address: Mapped[str]
    notes: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    # None for a short or cancelled series, and once the alert is written.
    ending_alert_due_at: Mapped[datetime | None] = mapped_column(index=True)

    organisation: Mapped[Organisation] = relationship()
