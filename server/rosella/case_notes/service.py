from datetime import datetime

from sqlalchemy import select

from rosella.audit import assign_values, record_audit_event
from rosella.case_notes.queries import get_case_note
from rosella.case_notes.schemas import CreateCaseNoteRequest, UpdateCaseNoteRequest
from rosella.case_notes.write_access import (
    match_shift_participants,
    select_linkable_shifts,
    select_writable_participants,
)
from rosella.database import db
from rosella.errors import ForbiddenError, InvalidInputError, NotFoundError, RuleError
from rosella.live_updates import publish_change
from rosella.models.case_note import CaseNote
from rosella.models.participant import Participant
from rosella.models.user import User
from rosella.permissions import get_or_404, select_rostered_worker_ids


class CaseNoteLockedError(RuleError):
    code = "case_note_locked"


def publish_note_change(case_note: CaseNote, now: datetime) -> None:
    worker_ids = db.session.scalars(select_rostered_worker_ids([case_note.participant_id], now)).all()
    publish_change("case_note", case_note.id, org_id=case_note.org_id, worker_ids=worker_ids)


def find_retried_note(case_note_id: str, *, author: User) -> CaseNote | None:
    """Return the note that an earlier attempt stored, even if it has been deleted since."""
    case_note = db.session.get(CaseNote, case_note_id)
    if case_note and case_note.author_id != author.id:
        raise NotFoundError(f"CaseNote id={case_note_id} was not found")
    return case_note


def validate_note_shift(shift_id: str, participant_id: str, author: User) -> None:
    shifts = select_linkable_shifts(author).filter_by(id=shift_id)
    get_or_404(shifts, shift_id)
    participants = select(Participant).where(match_shift_participants(shifts))
    if not db.session.scalar(participants.filter_by(id=participant_id)):
        raise InvalidInputError(
            {"shiftId": f"shift id={shift_id} is not with participant id={participant_id}"}
        )


def create_case_note(request: CreateCaseNoteRequest, *, author: User, now: datetime) -> CaseNote:
    # The cap stops a fast phone clock from extending the edit window.
    written_at = request.created_at and min(request.created_at, now)
    participants = select_writable_participants(author, written_at=written_at, now=now)
    participant = get_or_404(participants, request.participant_id)
    if request.shift_id:
        validate_note_shift(request.shift_id, participant.id, author)
    case_note = CaseNote(
        **request.model_dump(exclude={"created_at"}),
        org_id=author.org_id,
        author=author,
        created_at=written_at or now,
    )
    db.session.add(case_note)
    publish_note_change(case_note, now)
    return case_note


def get_editable_note(case_note_id: str, user: User, now: datetime) -> CaseNote:
    case_note = get_case_note(case_note_id, user=user, now=now)
    if case_note.author_id != user.id:
        raise ForbiddenError(f"user id={user.id} is not the author of case note id={case_note.id}")
    if now >= case_note.editable_until:
        raise CaseNoteLockedError(
            f"case note id={case_note.id} is past editable_until={case_note.editable_until.isoformat()}"
        )
    return case_note


def update_case_note(
    case_note_id: str, request: UpdateCaseNoteRequest, *, user: User, now: datetime
) -> CaseNote:
    case_note = get_editable_note(case_note_id, user, now)
    if changes := assign_values(case_note, request.model_dump(exclude_unset=True)):
        case_note.edited_at = now
        record_audit_event(case_note, "edit", changes, actor=user, now=now)
        publish_note_change(case_note, now)
    return case_note


def delete_case_note(case_note_id: str, *, user: User, now: datetime) -> None:
    case_note = get_editable_note(case_note_id, user, now)
    changes = assign_values(case_note, {"deleted_at": now})
    record_audit_event(case_note, "delete", changes, actor=user, now=now)
    publish_note_change(case_note, now)
