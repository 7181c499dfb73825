from apiflask import APIBlueprint

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.models.user import Role
from rosella.shift_series import following, service
from rosella.shift_series.schemas import (
    CancelSeriesRequest,
    CreateSeriesRequest,
    ExtendSeriesRequest,
    PreviewSeriesRequest,
    SeriesChangeResponse,
    SeriesPreviewResponse,
    UpdateSeriesRequest,
)

blueprint = APIBlueprint("shift_series", __name__)


@blueprint.post("/shift-series/preview")
@require_role(Role.COORDINATOR)
@blueprint.input(PreviewSeriesRequest, arg_name="body")
@blueprint.output(SeriesPreviewResponse)
def preview_series(body: PreviewSeriesRequest) -> SeriesPreviewResponse:
    return service.preview_series(body, coordinator=get_current_user())


@blueprint.post("/shift-series")
@require_role(Role.COORDINATOR)
@blueprint.input(CreateSeriesRequest, arg_name="body")
@blueprint.output(SeriesChangeResponse, 201)
def create_series(body: CreateSeriesRequest) -> SeriesChangeResponse:
    return service.create_series(body, coordinator=get_current_user(), now=get_current_time())


@blueprint.patch("/shift-series/<series_id>")
@require_role(Role.COORDINATOR)
@blueprint.input(UpdateSeriesRequest, arg_name="body")
@blueprint.output(SeriesChangeResponse)
def update_following(series_id: str, body: UpdateSeriesRequest) -> SeriesChangeResponse:
    return following.update_following(series_id, body, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/shift-series/<series_id>/cancel")
@require_role(Role.COORDINATOR)
@blueprint.input(CancelSeriesRequest, arg_name="body")
@blueprint.output(SeriesChangeResponse)
def cancel_following(series_id: str, body: CancelSeriesRequest) -> SeriesChangeResponse:
    return following.cancel_following(series_id, body, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/shift-series/<series_id>/extend")
@require_role(Role.COORDINATOR)
@blueprint.input(ExtendSeriesRequest, arg_name="body")
@blueprint.output(SeriesChangeResponse)
def extend_series(series_id: str, body: ExtendSeriesRequest) -> SeriesChangeResponse:
    return service.extend_series(
        series_id, body.until_date, coordinator=get_current_user(), now=get_current_time()
    )
