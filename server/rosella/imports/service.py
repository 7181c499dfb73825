from datetime import datetime

from pydantic import BaseModel

from rosella.audit import assign_values, record_audit_events
from rosella.cover.pending_offers import recheck_offers
from rosella.database import db, insert_rows, restart_transaction
from rosella.imports.columns import PARTICIPANT_COLUMNS, WORKER_COLUMNS, Column
from rosella.imports.errors import InvalidRowsError
from rosella.imports.matching import PersonT, RowMatch, match_participants, match_workers
from rosella.imports.preview import build_preview
from rosella.imports.rows import ParsedFile, ParticipantValues, WorkerValues, parse_table
from rosella.imports.schemas import ImportResponse
from rosella.imports.table import read_table
from rosella.live_updates import publish_change
from rosella.models.participant import Participant
from rosella.models.user import Role, User
from rosella.people.participant_service import update_participants
from rosella.permissions import select_visible_participants, select_visible_users


def parse_without_write_lock(
    content: bytes, columns: tuple[Column, ...], model: type[BaseModel], *, dry_run: bool
) -> ParsedFile:
    """Parsing a large workbook takes seconds, during which clock events must not wait."""
    restart_transaction(is_write=False)
    parsed_file = parse_table(read_table(content, columns), model)
    restart_transaction(is_write=not dry_run)
    return parsed_file


def validate_rows(preview: ImportResponse) -> None:
    if invalid_rows := [row for row in preview.rows if row.errors]:
        raise InvalidRowsError(
            f"nothing was saved: the first invalid row is row_number={invalid_rows[0].row_number}",
            invalid_count=len(invalid_rows),
            rows=[row.model_dump(by_alias=True) for row in invalid_rows],
        )


def insert_new_records(
    model: type[PersonT],
    matches: list[RowMatch[PersonT]],
    values_model: type[BaseModel],
    **shared_values: str,
) -> None:
    # `insert_rows` needs the same keys in every row.
    defaults = {name: field.default for name, field in values_model.model_fields.items()}
    insert_rows(
        model, [defaults | match.row.values | shared_values for match in matches if match.record is None]
    )


def update_workers(matches: list[RowMatch[User]], *, coordinator: User, now: datetime) -> None:
    worker_changes = [
        (match.record.id, assign_values(match.record, match.changed_values))
        for match in matches
        if match.record and match.changed_values
    ]
    record_audit_events(User, "edit", worker_changes, actor=coordinator, now=now)
    recheck_offers(
        [worker_id for worker_id, changes in worker_changes if "screening_expiry_date" in changes], now
    )


def import_workers(content: bytes, *, dry_run: bool, coordinator: User, now: datetime) -> ImportResponse:
    """New workers are pending and get no email. An existing user keeps their role and status."""
    parsed_file = parse_without_write_lock(content, WORKER_COLUMNS, WorkerValues, dry_run=dry_run)
    matches = match_workers(parsed_file.rows, db.session.scalars(select_visible_users(coordinator)))
    preview = build_preview(parsed_file, matches)
    if dry_run:
        return preview

    validate_rows(preview)
    insert_new_records(User, matches, WorkerValues, org_id=coordinator.org_id, role=Role.WORKER)
    update_workers(matches, coordinator=coordinator, now=now)
    # Apps refetch by type, so one event covers every row.
    publish_change("user", coordinator.org_id, org_id=coordinator.org_id)
    return preview


def import_participants(content: bytes, *, dry_run: bool, coordinator: User, now: datetime) -> ImportResponse:
    parsed_file = parse_without_write_lock(content, PARTICIPANT_COLUMNS, ParticipantValues, dry_run=dry_run)
    participants = db.session.scalars(select_visible_participants(coordinator, now))
    matches = match_participants(parsed_file.rows, participants)
    preview = build_preview(parsed_file, matches)
    if dry_run:
        return preview

    validate_rows(preview)
    insert_new_records(Participant, matches, ParticipantValues, org_id=coordinator.org_id)
    values_by_participant = {match.record: match.changed_values for match in matches if match.record}
    update_participants(values_by_participant, coordinator=coordinator, now=now)
    publish_change("participant", coordinator.org_id, org_id=coordinator.org_id)
    return preview
