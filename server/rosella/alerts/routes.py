from apiflask import APIBlueprint

from rosella.alerts import service
from rosella.alerts.schemas import AlertListResponse, MarkAlertsReadRequest, UnreadCountResponse
from rosella.auth.guards import get_current_user, require_role
from rosella.models.user import Role
from rosella.schemas import PageQuery

blueprint = APIBlueprint("alerts", __name__)


@blueprint.get("/alerts")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(AlertListResponse)
def list_alerts(query: PageQuery) -> AlertListResponse:
    return service.list_alerts(query.cursor, user=get_current_user())


@blueprint.post("/alerts/read")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(MarkAlertsReadRequest, arg_name="body")
@blueprint.output(UnreadCountResponse)
def mark_alerts_read(body: MarkAlertsReadRequest) -> UnreadCountResponse:
    service.mark_alerts_read(body.ids, user=get_current_user())
    return UnreadCountResponse(unread_count=service.count_unread_alerts(get_current_user()))
