"""Exports one participant's case notes as CSV."""

from collections.abc import Iterator
from datetime import datetime

from flask import Response

from rosella.case_notes.schemas import CaseNoteExportQuery
from rosella.csv_export import build_csv_response
from rosella.database import db
from rosella.local_time import get_range_bounds
from rosella.models.case_note import CaseNote
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_case_notes, select_visible_participants

HEADER = ("Participant", "NDIS number", "Date", "Time", "Author", "Category", "Note", "Last edited")
BATCH_ROW_COUNT = 500


def export_case_notes(query: CaseNoteExportQuery, *, coordinator: User, now: datetime) -> Response:
    participant = get_or_404(select_visible_participants(coordinator, now), query.participant_id)
    participant_cells = (participant.name, participant.ndis_number)
    zone = coordinator.organisation.zone
    start, end = get_range_bounds(query.from_date, query.to_date, zone)
    statement = (
        select_visible_case_notes(coordinator, now)
        .with_only_columns(
            CaseNote.created_at, User.name, CaseNote.category, CaseNote.body, CaseNote.edited_at
        )
        .join(CaseNote.author)
        .where(
            CaseNote.participant_id == participant.id, CaseNote.created_at >= start, CaseNote.created_at < end
        )
        .order_by(CaseNote.created_at, CaseNote.id)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )

    def generate_rows() -> Iterator[tuple[str | None, ...]]:
        for created_at, author_name, category, body, edited_at in db.session.execute(statement):
            yield (
                *participant_cells,
                f"{created_at.astimezone(zone):%Y-%m-%d}",
                f"{created_at.astimezone(zone):%H:%M}",
                author_name,
                category.capitalize(),
                body,
                f"{edited_at.astimezone(zone):%Y-%m-%d %H:%M}" if edited_at else None,
            )

    return build_csv_response(f"case-notes-{query.from_date}-to-{query.to_date}.csv", HEADER, generate_rows())
