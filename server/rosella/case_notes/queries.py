"""Reads the case notes that a user may see."""

from datetime import datetime

from sqlalchemy import Select, func
from sqlalchemy.orm import joinedload

from rosella.case_notes.schemas import CaseNoteListQuery
from rosella.database import db
from rosella.models.case_note import CaseNote, normalise_search_text
from rosella.models.user import User
from rosella.pagination import Page, load_page
from rosella.permissions import get_or_404, select_visible_case_notes, select_visible_participants

RECENT_NOTE_COUNT = 5


def get_case_note(case_note_id: str, *, user: User, now: datetime) -> CaseNote:
    return get_or_404(select_visible_case_notes(user, now), case_note_id)


def select_participant_notes(participant_id: str, user: User, now: datetime) -> Select[CaseNote]:
    participant = get_or_404(select_visible_participants(user, now), participant_id)
    return (
        select_visible_case_notes(user, now)
        .where(CaseNote.participant_id == participant.id)
        .options(joinedload(CaseNote.author))
    )


def list_case_notes(query: CaseNoteListQuery, *, user: User, now: datetime) -> Page[CaseNote]:
    statement = select_participant_notes(query.participant_id, user, now)
    if query.category:
        statement = statement.where(CaseNote.category == query.category)
    for word in normalise_search_text(query.search).split():
        statement = statement.where(func.instr(CaseNote.search_text, word) > 0)
    return load_page(statement, CaseNote.created_at, query.cursor)


def list_recent_case_notes(participant_id: str, *, user: User, now: datetime) -> Page[CaseNote]:
    """Return the few notes that a phone stores for offline use."""
    statement = (
        select_participant_notes(participant_id, user, now)
        .order_by(CaseNote.created_at.desc(), CaseNote.id.desc())
        .limit(RECENT_NOTE_COUNT)
    )
    return Page(list(db.session.scalars(statement)))
