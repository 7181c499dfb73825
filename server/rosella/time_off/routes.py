from apiflask import APIBlueprint, EmptySchema

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.models.user import Role
from rosella.time_off import service
from rosella.time_off.schemas import (
    CreatedTimeOffResponse,
    CreateTimeOffRequest,
    TimeOffListQuery,
    TimeOffListResponse,
    TimeOffPreviewResponse,
    TimeOffRange,
)

blueprint = APIBlueprint("time_off", __name__)


@blueprint.get("/time-off")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(TimeOffListQuery, "query", arg_name="query")
@blueprint.output(TimeOffListResponse)
def list_time_off(query: TimeOffListQuery) -> TimeOffListResponse:
    items = service.list_time_off(query.worker_id, user=get_current_user(), now=get_current_time())
    return TimeOffListResponse(items=items)


@blueprint.get("/time-off/preview")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(TimeOffRange, "query", arg_name="query")
@blueprint.output(TimeOffPreviewResponse)
def preview_time_off(query: TimeOffRange) -> TimeOffPreviewResponse:
    shift_count = service.count_affected_shifts(query, user=get_current_user(), now=get_current_time())
    return TimeOffPreviewResponse(shift_count=shift_count)


@blueprint.post("/time-off")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(CreateTimeOffRequest, arg_name="body")
@blueprint.output(CreatedTimeOffResponse, 201)
def create_time_off(body: CreateTimeOffRequest) -> CreatedTimeOffResponse:
    return service.create_time_off(body, user=get_current_user(), now=get_current_time())


@blueprint.delete("/time-off/<time_off_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(EmptySchema, 204)
def delete_time_off(time_off_id: str) -> None:
    service.delete_time_off(time_off_id, user=get_current_user(), now=get_current_time())
