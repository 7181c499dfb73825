from apiflask import APIBlueprint, EmptySchema
from flask import Response, jsonify

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.models.user import Role
from rosella.shifts import queries, service
from rosella.shifts.schemas import (
    CancelShiftRequest,
    CreateShiftRequest,
    ShiftDetailResponse,
    ShiftListQuery,
    ShiftListResponse,
    UpdateShiftRequest,
)

blueprint = APIBlueprint("shifts", __name__)


@blueprint.get("/shifts")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(ShiftListQuery, "query", arg_name="query")
@blueprint.output(ShiftListResponse)
def list_shifts(query: ShiftListQuery) -> Response:
    page = queries.list_shifts(query, user=get_current_user())
    # Returning a Response skips APIFlask's validation of each row.
    return jsonify(items=page.items, nextCursor=page.next_cursor)


@blueprint.post("/shifts")
@require_role(Role.COORDINATOR)
@blueprint.input(CreateShiftRequest, arg_name="body")
@blueprint.output(ShiftDetailResponse, 201)
def create_shift(body: CreateShiftRequest) -> ShiftDetailResponse:
    shift = service.create_shift(body, coordinator=get_current_user(), now=get_current_time())
    return queries.build_shift_detail(shift)


@blueprint.get("/shifts/<shift_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(ShiftDetailResponse)
def get_shift(shift_id: str) -> ShiftDetailResponse:
    return queries.build_shift_detail(service.get_shift(shift_id, user=get_current_user()))


@blueprint.patch("/shifts/<shift_id>")
@require_role(Role.COORDINATOR)
@blueprint.input(UpdateShiftRequest, arg_name="body")
@blueprint.output(ShiftDetailResponse)
def update_shift(shift_id: str, body: UpdateShiftRequest) -> ShiftDetailResponse:
    shift = service.update_shift(shift_id, body, coordinator=get_current_user(), now=get_current_time())
    return queries.build_shift_detail(shift)


@blueprint.delete("/shifts/<shift_id>")
@require_role(Role.COORDINATOR)
@blueprint.output(EmptySchema, 204)
def delete_shift(shift_id: str) -> None:
    service.delete_shift(shift_id, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/shifts/<shift_id>/cancel")
@require_role(Role.COORDINATOR)
@blueprint.input(CancelShiftRequest, arg_name="body")
@blueprint.output(ShiftDetailResponse)
def cancel_shift(shift_id: str, body: CancelShiftRequest) -> ShiftDetailResponse:
    shift = service.cancel_shift(
        shift_id, body.requested_by, coordinator=get_current_user(), now=get_current_time()
    )
    return queries.build_shift_detail(shift)
