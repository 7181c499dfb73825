import re
import unicodedata
from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rosella.models.base import OrganisationRecord
from rosella.models.user import User

EDIT_WINDOW_HOURS = 24


def normalise_search_text(text: str) -> str:
    """Drop letter case, accents and apostrophes. SQLite's LIKE ignores only the case of ASCII letters."""
    return re.sub("[\u0300-\u036f'\u2019]", "", unicodedata.normalize("NFD", text.casefold()))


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
    search_text: Mapped[str] = mapped_column(server_default="", deferred=True)
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    # The row stays after deletion, so that a retried upload cannot restore the note.
    deleted_at: Mapped[datetime | None]

    author: Mapped[User] = relationship()

    @validates("body")
    def update_search_text(self, _name: str, body: str) -> str:
        self.search_text = normalise_search_text(body)
        return body

    @property
    def author_name(self) -> str:
        return self.author.name

    @property
    def editable_until(self) -> datetime:
        return self.created_at + timedelta(hours=EDIT_WINDOW_HOURS)
