from apiflask import APIBlueprint

from rosella.auth.guards import get_current_user, require_role
from rosella.models.organisation import Organisation
from rosella.models.user import Role
from rosella.organisations import service
from rosella.organisations.schemas import OrganisationResponse, UpdateOrganisationRequest

blueprint = APIBlueprint("organisations", __name__)


@blueprint.patch("/organisation")
@require_role(Role.COORDINATOR)
@blueprint.input(UpdateOrganisationRequest, arg_name="body")
@blueprint.output(OrganisationResponse)
def update_organisation(body: UpdateOrganisationRequest) -> Organisation:
    return service.update_organisation(body, coordinator=get_current_user())
