from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.user import User


class CaseNoteCategory(StrEnum):
    INTERACTION = auto()
    MILESTONE = auto()
    HEALTH = auto()
    OTHER = auto()


class CaseNote(OrganisationRecord):
    __tablename__ = "case_notes"
    __table_args__ = (Index(None, "participant_id", "created_at", "id"),)

    participant_id: Mapped[str] = mapped_column(ForeignKey("participants.id"))
    shift_id: Mapped[str | None] = mapped_column(ForeignKey("shifts.id"))
    author_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    category: Mapped[CaseNoteCategory]
    body: Mapped[str]
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    # The row stays after deletion, so that a retried upload cannot restore the note.
    deleted_at: Mapped[datetime | None]

    author: Mapped[User] = relationship()
