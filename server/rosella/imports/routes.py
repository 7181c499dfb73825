from apiflask import APIBlueprint
from flask import Response

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.csv_export import CSV_FILE, build_csv_response
from rosella.imports import service
from rosella.imports.columns import PARTICIPANT_COLUMNS, WORKER_COLUMNS, list_template_headers
from rosella.imports.schemas import ImportQuery, ImportRequest, ImportResponse
from rosella.models.user import Role

blueprint = APIBlueprint("imports", __name__)


@blueprint.post("/imports/workers")
@require_role(Role.COORDINATOR)
@blueprint.input(ImportQuery, location="query", arg_name="query")
@blueprint.input(ImportRequest, location="files", arg_name="body")
@blueprint.output(ImportResponse)
def import_workers(query: ImportQuery, body: ImportRequest) -> ImportResponse:
    return service.import_workers(
        body.file.read(), dry_run=query.dry_run, coordinator=get_current_user(), now=get_current_time()
    )


@blueprint.post("/imports/participants")
@require_role(Role.COORDINATOR)
@blueprint.input(ImportQuery, location="query", arg_name="query")
@blueprint.input(ImportRequest, location="files", arg_name="body")
@blueprint.output(ImportResponse)
def import_participants(query: ImportQuery, body: ImportRequest) -> ImportResponse:
    return service.import_participants(
        body.file.read(), dry_run=query.dry_run, coordinator=get_current_user(), now=get_current_time()
    )


@blueprint.get("/imports/workers/template")
@require_role(Role.COORDINATOR)
@blueprint.output(CSV_FILE, content_type="text/csv")
def get_worker_template() -> Response:
    return build_csv_response("workers-template.csv", list_template_headers(WORKER_COLUMNS), [])


@blueprint.get("/imports/participants/template")
@require_role(Role.COORDINATOR)
@blueprint.output(CSV_FILE, content_type="text/csv")
def get_participant_template() -> Response:
    return build_csv_response("participants-template.csv", list_template_headers(PARTICIPANT_COLUMNS), [])
