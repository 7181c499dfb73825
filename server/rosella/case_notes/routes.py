from apiflask import APIBlueprint, EmptySchema
from flask import Response

from rosella.auth.guards import get_current_user, require_role
from rosella.case_notes import export, queries, service
from rosella.case_notes.schemas import (
    CaseNoteExportQuery,
    CaseNoteListQuery,
    CaseNoteListResponse,
    CaseNoteResponse,
    CreateCaseNoteRequest,
    RecentCaseNotesQuery,
    UpdateCaseNoteRequest,
)
from rosella.clock import get_current_time
from rosella.csv_export import CSV_FILE
from rosella.models.case_note import CaseNote
from rosella.models.user import Role
from rosella.openapi import describe_repeated_id
from rosella.pagination import Page

blueprint = APIBlueprint("case_notes", __name__)


@blueprint.get("/case-notes")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(CaseNoteListQuery, location="query", arg_name="query")
@blueprint.output(CaseNoteListResponse)
def list_case_notes(query: CaseNoteListQuery) -> Page[CaseNote]:
    return queries.list_case_notes(query, user=get_current_user(), now=get_current_time())


@blueprint.get("/case-notes/recent")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(RecentCaseNotesQuery, location="query", arg_name="query")
@blueprint.output(CaseNoteListResponse)
def list_recent_case_notes(query: RecentCaseNotesQuery) -> Page[CaseNote]:
    return queries.list_recent_case_notes(
        query.participant_id, user=get_current_user(), now=get_current_time()
    )


@blueprint.get("/case-notes/export")
@require_role(Role.COORDINATOR)
@blueprint.input(CaseNoteExportQuery, location="query", arg_name="query")
@blueprint.output(CSV_FILE, content_type="text/csv")
def export_case_notes(query: CaseNoteExportQuery) -> Response:
    return export.export_case_notes(query, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/case-notes")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.doc(responses=describe_repeated_id(CaseNoteResponse))
@blueprint.input(CreateCaseNoteRequest, arg_name="body")
@blueprint.output(CaseNoteResponse, 201)
def create_case_note(body: CreateCaseNoteRequest) -> tuple[CaseNote, int]:
    author = get_current_user()
    if stored_note := service.find_retried_note(body.id, author=author):
        return stored_note, 200
    return service.create_case_note(body, author=author, now=get_current_time()), 201


@blueprint.get("/case-notes/<case_note_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(CaseNoteResponse)
def get_case_note(case_note_id: str) -> CaseNote:
    return queries.get_case_note(case_note_id, user=get_current_user(), now=get_current_time())


@blueprint.patch("/case-notes/<case_note_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(UpdateCaseNoteRequest, arg_name="body")
@blueprint.output(CaseNoteResponse)
def update_case_note(case_note_id: str, body: UpdateCaseNoteRequest) -> CaseNote:
    return service.update_case_note(case_note_id, body, user=get_current_user(), now=get_current_time())


@blueprint.delete("/case-notes/<case_note_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(EmptySchema, 204)
def delete_case_note(case_note_id: str) -> None:
    service.delete_case_note(case_note_id, user=get_current_user(), now=get_current_time())
