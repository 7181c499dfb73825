from apiflask import APIBlueprint, EmptySchema

from rosella.auth.guards import get_current_user, require_role
from rosella.models.user import Role
from rosella.public_holidays import service
from rosella.public_holidays.holiday_calendar import PublicHoliday
from rosella.public_holidays.schemas import (
    AddPublicHolidayRequest,
    PublicHolidayDateRequest,
    PublicHolidayListQuery,
    PublicHolidayListResponse,
    PublicHolidayResponse,
)

blueprint = APIBlueprint("public_holidays", __name__)


@blueprint.get("/public-holidays")
@require_role(Role.COORDINATOR)
@blueprint.input(PublicHolidayListQuery, "query", arg_name="query")
@blueprint.output(PublicHolidayListResponse)
def list_public_holidays(query: PublicHolidayListQuery) -> PublicHolidayListResponse:
    holidays = service.list_public_holidays(get_current_user().organisation, query.year)
    return PublicHolidayListResponse(items=holidays)


@blueprint.post("/public-holidays")
@require_role(Role.COORDINATOR)
@blueprint.input(AddPublicHolidayRequest, arg_name="body")
@blueprint.output(PublicHolidayResponse, 201)
def add_public_holiday(body: AddPublicHolidayRequest) -> PublicHoliday:
    return service.add_public_holiday(get_current_user().organisation, body.date, body.name)


@blueprint.post("/public-holidays/remove")
@require_role(Role.COORDINATOR)
@blueprint.input(PublicHolidayDateRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
def remove_public_holiday(body: PublicHolidayDateRequest) -> None:
    service.remove_public_holiday(get_current_user().organisation, body.date)


@blueprint.post("/public-holidays/restore")
@require_role(Role.COORDINATOR)
@blueprint.input(PublicHolidayDateRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
def restore_public_holiday(body: PublicHolidayDateRequest) -> None:
    service.restore_public_holiday(get_current_user().organisation, body.date)
