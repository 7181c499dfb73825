from datetime import datetime
from typing import Annotated

from rosella.fields import OMITTED, Id, Instant, limit_text
from rosella.models.case_note import CaseNoteCategory
from rosella.schemas import DateRangeQuery, ListResponse, PageQuery, Schema

CaseNoteBody = Annotated[str, limit_text(5000, min_length=1)]


class CreateCaseNoteRequest(Schema):
    id: Id
    participant_id: Id
    shift_id: Id | None = None
    category: CaseNoteCategory
    body: CaseNoteBody
    created_at: Instant | None = None


class UpdateCaseNoteRequest(Schema):
    category: CaseNoteCategory = OMITTED
    body: CaseNoteBody = OMITTED


class RecentCaseNotesQuery(Schema):
    participant_id: Id


class CaseNoteListQuery(PageQuery):
    participant_id: Id
    category: CaseNoteCategory | None = None
    search: Annotated[str, limit_text(100)] = ""


class CaseNoteExportQuery(DateRangeQuery):
    participant_id: Id


class CaseNoteResponse(Schema):
    id: str
    participant_id: str
    shift_id: str | None
    author_id: str
    author_name: str
    category: CaseNoteCategory
    body: str
    created_at: datetime
    edited_at: datetime | None
    editable_until: datetime


class CaseNoteListResponse(ListResponse):
    items: list[CaseNoteResponse]
