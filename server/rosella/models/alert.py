from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rosella.models.base import Record


class AlertKind(StrEnum):
    SHIFT_ASSIGNED = auto()
    SHIFT_CHANGED = auto()
    SHIFT_UNCOVERED = auto()
    SHIFT_MISSED = auto()
    SERIES_ENDING = auto()
    COVER_NEEDED = auto()
    COVER_OFFER = auto()
    COVER_FILLED = auto()
    COVER_DECLINED = auto()
    LATE_CLOCK_IN = auto()
    CLOCK_OUT_OVERDUE = auto()
    CLOCK_EVENT_REVIEW = auto()
    TIMESHEET_CORRECTED = auto()
    CORRECTION_REQUESTED = auto()
    CORRECTION_DECLINED = auto()
    INCIDENT_SUBMITTED = auto()
    INCIDENT_STATUS_CHANGED = auto()
    INCIDENT_UPDATE_ADDED = auto()
    INCIDENT_DEADLINE = auto()
    ACTIVATION_REQUESTED = auto()
    SCREENING_EXPIRING = auto()
    TIME_OFF_RECORDED = auto()


class Alert(Record):
    """An entry of a user's feed, and an outbox row until `delivered_at` is set."""

    __tablename__ = "alerts"
    __table_args__ = (Index(None, "user_id", "created_at", "id"), Index(None, "user_id", "read"))

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AlertKind]
    ref_id: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    delivered_at: Mapped[datetime | None] = mapped_column(index=True)
