from apiflask import APIBlueprint

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.models.participant import Participant
from rosella.models.user import Role
from rosella.people import participant_service
from rosella.people.schemas import (
    CreateParticipantRequest,
    ParticipantDetailResponse,
    ParticipantListResponse,
    ParticipantResponse,
    UpdateParticipantRequest,
)

blueprint = APIBlueprint("participants", __name__)


@blueprint.get("/participants")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(ParticipantListResponse)
def list_participants() -> ParticipantListResponse:
    participants = participant_service.list_participants(user=get_current_user(), now=get_current_time())
    return ParticipantListResponse(items=participants)


@blueprint.post("/participants")
@require_role(Role.COORDINATOR)
@blueprint.input(CreateParticipantRequest, arg_name="body")
@blueprint.output(ParticipantResponse, 201)
def create_participant(body: CreateParticipantRequest) -> Participant:
    return participant_service.create_participant(
        body, coordinator=get_current_user(), now=get_current_time()
    )


@blueprint.get("/participants/<participant_id>")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(ParticipantDetailResponse)
def get_participant(participant_id: str) -> ParticipantDetailResponse:
    return participant_service.get_participant_detail(
        participant_id, user=get_current_user(), now=get_current_time()
    )


@blueprint.patch("/participants/<participant_id>")
@require_role(Role.COORDINATOR)
@blueprint.input(UpdateParticipantRequest, arg_name="body")
@blueprint.output(ParticipantResponse)
def update_participant(participant_id: str, body: UpdateParticipantRequest) -> Participant:
    return participant_service.update_participant(
        participant_id, body, coordinator=get_current_user(), now=get_current_time()
    )


@blueprint.post("/participants/<participant_id>/activate")
@require_role(Role.COORDINATOR)
@blueprint.output(ParticipantResponse)
def activate_participant(participant_id: str) -> Participant:
    return participant_service.set_participant_active(
        participant_id, active=True, coordinator=get_current_user(), now=get_current_time()
    )


@blueprint.post("/participants/<participant_id>/deactivate")
@require_role(Role.COORDINATOR)
@blueprint.output(ParticipantResponse)
def deactivate_participant(participant_id: str) -> Participant:
    return participant_service.set_participant_active(
        participant_id, active=False, coordinator=get_current_user(), now=get_current_time()
    )
