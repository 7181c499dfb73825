from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.csv_export import CSV_FILE, build_csv_response
from rosella.incidents import photos, queries, register, review, service
from rosella.incidents.photo_storage import get_photo_path
from rosella.incidents.schemas import (
    AddIncidentPhotoRequest,
    AddIncidentUpdateRequest,
    CreateIncidentRequest,
    IncidentDetailResponse,
    IncidentListQuery,
    IncidentListResponse,
    IncidentPhotoQuery,
    IncidentPhotoResponse,
    UpdateIncidentRequest,
)
from rosella.models.incident import IncidentPhoto
from rosella.models.user import Role
from rosella.openapi import describe_repeated_id
from rosella.schemas import DateRangeQuery

blueprint = APIBlueprint("incidents", __name__)


@blueprint.get("/incidents")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(IncidentListQuery, "query", arg_name="query")
@blueprint.output(IncidentListResponse)
def list_incidents(query: IncidentListQuery) -> IncidentListResponse:
    return queries.list_incidents(query, user=get_current_user())


@blueprint.post("/incidents")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.doc(responses=describe_repeated_id(IncidentDetailResponse))
@blueprint.input(CreateIncidentRequest, arg_name="body")
@blueprint.output(IncidentDetailResponse, 201)
def report_incident(body: CreateIncidentRequest) -> tuple[IncidentDetailResponse, int]:
    incident, is_created = service.report_incident(body, reporter=get_current_user(), now=get_current_time())
    return queries.build_incident_detail(incident), 201 if is_created else 200


@blueprint.get("/incidents/outstanding")
@require_role(Role.COORDINATOR)
@blueprint.output(IncidentListResponse)
def list_outstanding_incidents() -> IncidentListResponse:
    return queries.list_outstanding_incidents(get_current_user())


@blueprint.get("/incidents/export")
@require_role(Role.COORDINATOR)
@blueprint.input(DateRangeQuery, "query", arg_name="query")
@blueprint.output(CSV_FILE, content_type="text/csv")
def export_incident_register(query: DateRangeQuery) -> Response:
    rows = register.list_register_rows(query, coordinator=get_current_user())
    file_name = f"incident-register-{query.from_date}-to-{query.to_date}.csv"
    return build_csv_response(file_name, register.REGISTER_HEADER, rows)


@blueprint.get("/incidents/<incident_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(IncidentDetailResponse)
def get_incident(incident_id: str) -> IncidentDetailResponse:
    return queries.build_incident_detail(queries.get_incident(incident_id, user=get_current_user()))


@blueprint.patch("/incidents/<incident_id>")
@require_role(Role.COORDINATOR)
@blueprint.input(UpdateIncidentRequest, arg_name="body")
@blueprint.output(IncidentDetailResponse)
def update_incident(incident_id: str, body: UpdateIncidentRequest) -> IncidentDetailResponse:
    incident = review.update_incident(
        incident_id, body, coordinator=get_current_user(), now=get_current_time()
    )
    return queries.build_incident_detail(incident)


@blueprint.post("/incidents/<incident_id>/updates")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.doc(responses=describe_repeated_id(IncidentDetailResponse))
@blueprint.input(AddIncidentUpdateRequest, arg_name="body")
@blueprint.output(IncidentDetailResponse, 201)
def add_incident_update(
    incident_id: str, body: AddIncidentUpdateRequest
) -> tuple[IncidentDetailResponse, int]:
    incident, is_created = service.add_incident_update(
        incident_id, body, author=get_current_user(), now=get_current_time()
    )
    return queries.build_incident_detail(incident), 201 if is_created else 200


@blueprint.post("/incidents/<incident_id>/photos")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.doc(responses=describe_repeated_id(IncidentPhotoResponse))
@blueprint.input(AddIncidentPhotoRequest, "form_and_files", arg_name="body")
@blueprint.output(IncidentPhotoResponse, 201)
def add_incident_photo(incident_id: str, body: AddIncidentPhotoRequest) -> tuple[IncidentPhoto, int]:
    photo, is_created = photos.add_photo(incident_id, body, user=get_current_user(), now=get_current_time())
    return photo, 201 if is_created else 200


@blueprint.get("/incidents/<incident_id>/photos/<photo_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(IncidentPhotoQuery, "query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_incident_photo(incident_id: str, photo_id: str, query: IncidentPhotoQuery) -> Response:
    photo = photos.get_photo(queries.get_incident(incident_id, user=get_current_user()), photo_id)
    return send_file(
        get_photo_path(photo.storage_key, query.size), "image/jpeg", download_name=photo.file_name
    )
