from apiflask import APIBlueprint

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.clock_events import service
from rosella.clock_events.schemas import ClockEventRequest, ClockEventResponse
from rosella.database import release_write_lock
from rosella.models.user import Role
from rosella.openapi import describe_repeated_id

blueprint = APIBlueprint("clock_events", __name__)


@blueprint.post("/clock-events")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.doc(responses=describe_repeated_id(ClockEventResponse))
@blueprint.input(ClockEventRequest, arg_name="body")
@blueprint.output(ClockEventResponse, 201)
def record_clock_event(body: ClockEventRequest) -> tuple[ClockEventResponse, int]:
    event, is_created = service.record_clock_event(body, worker=get_current_user(), now=get_current_time())
    # Hundreds of workers clock in at once, and each waits for the write lock.
    release_write_lock()
    return service.build_clock_event_response(event, worker=get_current_user()), 201 if is_created else 200
