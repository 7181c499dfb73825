from uuid import uuid4

from rosella.models.case_note import CaseNote, CaseNoteCategory
from tests.factories import get_default_participant, parse_local_time, save_record


def create_case_note(
    author, body="Walked to the library.", created_at="2027-03-08 07:00", participant=None, **values
):
    participant = participant or get_default_participant(author.organisation)
    values = {"category": CaseNoteCategory.INTERACTION, **values}
    return save_record(
        CaseNote(
            org_id=author.org_id,
            participant_id=participant.id,
            author_id=author.id,
            body=body,
            created_at=parse_local_time(created_at),
            **values,
        )
    )


def build_note_body(created_at=None, **fields):
    return {
        "id": str(uuid4()),
        "participantId": get_default_participant().id,
        "category": "interaction",
        "body": "Walked to the library.",
        "createdAt": created_at and parse_local_time(created_at).isoformat(),
        **fields,
    }
