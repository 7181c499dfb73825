from apiflask import APIBlueprint

from rosella.auth.guards import PUBLIC_ROUTE
from rosella.clock import get_current_time
from rosella.health.schemas import HealthResponse
from rosella.health.service import validate_background_health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(extensions=PUBLIC_ROUTE)
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Report that the API is reachable. Phones poll this route for their offline banner."""
    return HealthResponse(status="ok")


@blueprint.get("/health/background")
@blueprint.doc(extensions=PUBLIC_ROUTE)
@blueprint.output(HealthResponse)
def get_background_health() -> HealthResponse:
    """Answer 503 when the periodic task has stopped or an outbox is stuck."""
    validate_background_health(get_current_time())
    return HealthResponse(status="ok")
